import { gzipSync } from 'node:zlib';

import { expect } from '../e2e/support/fixtures';
import { getDetailsPath, searchPayload, test } from '../e2e/support/topicDetails';
import { startMosquitto } from '../interop/support/mosquitto';
import { runMosquittoPub } from '../interop/support/mosquittoClients';
import { captureScreen } from './captureScreen';

const CLIMATE_TOPIC = 'zigbee2mqtt/Kitchen climate';
const PROPERTY_ARGUMENTS = [
  ['content-type', 'application/json'],
  ['response-topic', 'zigbee2mqtt/Kitchen climate/reply'],
  ['user-property', 'source', 'gateway-2'],
  ['user-property', 'trace', '4bf92f3577b34da6'],
].flatMap((property) => ['-D', 'publish', ...property]);

function createClimateState(temperature: number, linkquality: number) {
  const update = { state: 'idle', latest_version: null };
  return JSON.stringify({
    temperature,
    humidity: 48.2,
    battery: 87,
    battery_low: false,
    linkquality,
    update,
  });
}

test('JSON with MQTT 5 properties', async ({ page, addBroker, openApp }) => {
  const mosquitto = await startMosquitto();
  const publishState = (payload: string) =>
    runMosquittoPub({
      port: mosquitto.ports.tcp,
      topic: CLIMATE_TOPIC,
      payload,
      retain: true,
      mqttVersion: '5',
      extraArguments: PROPERTY_ARGUMENTS,
    });
  try {
    await publishState(createClimateState(21.1, 150));
    const { id } = await addBroker({ port: mosquitto.ports.tcp, mqttVersion: '5' });
    await openApp(getDetailsPath(id, CLIMATE_TOPIC));
    await expect(page.getByText('Latest of 1')).toBeVisible();
    for (const temperature of [21.4, 21.6, 21.5]) {
      await publishState(createClimateState(temperature, 156));
    }
    await expect(page.getByText('Latest of 4')).toBeVisible();
    await page.getByRole('button', { name: 'Older' }).click({ clickCount: 2, delay: 100 });
    await searchPayload(page, 'batt');
    await captureScreen(page, 'details-json');

    await page.getByRole('button', { name: 'Close search' }).click();
    await page.getByRole('button', { name: 'Collapse all' }).click();
    await captureScreen(page, 'details-collapsed');

    await page.getByRole('tab', { name: 'History' }).click();
    await captureScreen(page, 'details-history');

    await page.getByRole('button', { name: 'Message menu' }).click();
    await captureScreen(page, 'details-menu');

    await page.getByRole('button', { name: 'Properties' }).click();
    await captureScreen(page, 'details-properties');
  } finally {
    await mosquitto.close();
  }
});

test('binary', async ({ page, openPayload }) => {
  const readings = Array.from({ length: 94 }, (_, index) => (index % 3 === 0 ? 0 : index * 37));
  await openPayload(
    'meters/0041/frame',
    Uint8Array.of(0, 0xff, 0x10, 0, ...Buffer.from('METR'), ...readings),
  );
  await searchPayload(page, '0xff10');
  await captureScreen(page, 'details-hex');
});

test('long text on a long topic', async ({ page, openPayload }) => {
  const log = [
    '09:40:51 INFO  Filter of the heat recovery unit in the utility room is due for replacement in 12 days',
    '09:40:52 WARN  客厅温度传感器的电池电量不足，请尽快更换电池 🔋🔋',
    '\tat ventilation.schedule (line 14)',
    'Grüße aus der Küche',
  ].join('\r\n');
  await openPayload(`factory/${'assembly-line-north/'.repeat(8)}maintenance log of the night shift `, log);
  await captureScreen(page, 'details-text');
});

test('payload over 1 MB', async ({ page, openPayload }) => {
  const devices = Array.from({ length: 30_000 }, (_, id) => ({
    ieee_address: `0x00158d00${id.toString(16).padStart(8, '0')}`,
    description: 'Temperature, humidity and pressure sensor',
  }));
  await openPayload('zigbee2mqtt/bridge/devices', JSON.stringify(devices));
  await captureScreen(page, 'details-truncated');

  await searchPayload(page, '0x00158d0000007000');
  await expect(page.getByText('1 of 1', { exact: true })).toBeVisible();
  await expect(page.getByText(/^Part /)).toBeVisible();
  await captureScreen(page, 'details-large-search');
});

test('decoded payload', async ({ page, broker, openPayload }) => {
  const payload = gzipSync(createClimateState(21.4, 156));
  await openPayload('gateway/report', payload);
  await captureScreen(page, 'details-decoded');

  await broker.publish('gateway/report', payload.subarray(0, 60));
  await expect(page.getByRole('radio', { name: 'Hex' })).toBeChecked();
  await captureScreen(page, 'details-decode-failure');
});

test('empty payload', async ({ page, broker, openPayload }) => {
  await openPayload('doorbell/ring', 'pressed');
  await broker.publish('doorbell/ring', '');
  await expect(page.getByRole('heading', { name: 'Empty' })).toBeVisible();
  await captureScreen(page, 'details-empty');
});

test('JSON nested too deeply', async ({ page, openPayload }) => {
  await openPayload('tests/nesting', '['.repeat(300) + ']'.repeat(300));
  await captureScreen(page, 'details-too-deep');
});

test('skipped payload', async ({ page, openPayload }) => {
  await openPayload('cameras/gate/clip', new Uint8Array(17 * 1024 * 1024));
  await captureScreen(page, 'details-too-large');
});

test('no message, offline', async ({ page, addBroker, openApp }) => {
  await openApp(getDetailsPath((await addBroker({}, { isConnected: false })).id, CLIMATE_TOPIC));
  await expect(page.getByText('No stored message')).toBeVisible();
  await captureScreen(page, 'details-offline');
});
