import { createManyDevices, SAMPLE_DEVICES } from '../../dev/sampleBroker/zigbee/sampleDevices';
import { ZigbeeHome } from '../../dev/sampleBroker/zigbee/ZigbeeHome';
import { expect } from '../e2e/support/fixtures';
import { chooseDeviceAction, filterDevices, openDevice, test } from '../e2e/support/zigbeeHome';
import { captureScreen } from './captureScreen';

async function scrollContent(page, distance) {
  await page.mouse.move(8, 500);
  await page.mouse.wheel(0, distance);
}

test('device list', async ({ page, openHome }) => {
  await openHome();
  await expect(page.getByText('Needs attention')).toBeVisible();
  await captureScreen(page, 'devices-list');
  await scrollContent(page, 560);
  await captureScreen(page, 'devices-list-middle');
  await scrollContent(page, 2_000);
  await captureScreen(page, 'devices-list-end');
  await filterDevices(page, 'toaster');
  await captureScreen(page, 'devices-no-match');
});

test('joining', async ({ page, openHome }) => {
  const home = await openHome({ devices: [] });
  await captureScreen(page, 'devices-empty');
  await page.getByRole('button', { name: 'Allow joining' }).click();
  await home.joinDevice();
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScreen(page, 'devices-joining');
});

test('unknown and stale states', async ({ page, broker, openHome }) => {
  const devices = SAMPLE_DEVICES.slice(0, 4).map((device) => ({ ...device, isSilent: true }));
  const home = await openHome({ devices });
  await captureScreen(page, 'devices-unknown');
  await home.reportState('Desk lamp', {});
  await home.reportState('Kitchen climate', {});
  await expect(page.getByText('21.4 °C')).toBeVisible();
  broker.dropConnections();
  await expect(page.getByText(/^Stale/).first()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Refresh Desk lamp' })).toBeVisible();
  await captureScreen(page, 'devices-stale');
  await home.setBridgeOnline(false);
  await captureScreen(page, 'devices-bridge-offline');
  await broker.close();
  await openDevice(page, 'Desk lamp');
  await captureScreen(page, 'device-disconnected');
});

test('many devices, long names and a second bridge', async ({ page, broker, openHome }) => {
  const longName = 'Annex/Second floor/Guest bathroom/Ceiling light above the mirror';
  const devices = [
    {
      ...SAMPLE_DEVICES[0],
      name: longName,
      isOffline: true,
      state: { state: 'ON', brightness: 9, linkquality: 4 },
    },
    { name: '0x00124b00251f6a11', ieeeAddress: '0x00124b00251f6a11', model: null, state: {}, isSilent: true },
    ...createManyDevices(498),
  ];
  (await ZigbeeHome.start(broker, { baseTopic: 'zigbee2mqtt-garage', devices: [] })).stop();
  await openHome({ devices });
  await expect(page.getByText('Online · 500 devices')).toBeVisible();
  await captureScreen(page, 'devices-many');
  await openDevice(page, '0x00124b00251f6a11');
  await captureScreen(page, 'device-unidentified');
});

test('malformed device list', async ({ page, broker, openHome }) => {
  await openHome();
  await broker.publish('zigbee2mqtt/bridge/devices', '[{');
  await expect(page.getByText('The device list can’t be read')).toBeVisible();
  await captureScreen(page, 'devices-malformed');
});

test('lamp', async ({ page, openHome }) => {
  await openHome();
  await openDevice(page, 'Living room/Floor lamp');
  await captureScreen(page, 'device-lamp');
  await page.getByRole('button', { name: 'Save as shortcut' }).click();
  await captureScreen(page, 'device-shortcuts');
});

test('settings, details and renaming', async ({ page, openHome }) => {
  await openHome();
  await openDevice(page, 'Desk lamp');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen(page, 'device-settings');
  await page.getByRole('tab', { name: 'Details' }).click();
  await captureScreen(page, 'device-details');
  await chooseDeviceAction(page, 'Rename');
  await captureScreen(page, 'device-rename');
});

test('sensor', async ({ page, openHome }) => {
  const home = await openHome();
  await openDevice(page, 'Kitchen climate');
  for (const temperature of [21.6, 21.9, 21.7, 22.3, 22.1]) {
    await home.reportState('Kitchen climate', { temperature, humidity: 70 - temperature });
    await page.waitForTimeout(100);
  }
  await captureScreen(page, 'device-sensor');
});

test('pending command', async ({ page, openHome }) => {
  await openHome();
  await openDevice(page, 'Garden plug');
  await page.getByRole('switch', { name: 'Power' }).click();
  await captureScreen(page, 'device-pending');
});

for (const [name, screenName] of [
  ['Radiator', 'thermostat'],
  ['Back door lock', 'lock'],
  ['Bedroom/Blind', 'cover'],
  ['Kitchen switch', 'two-gang'],
  ['Porch fan', 'unknown'],
]) {
  test(screenName, async ({ page, openHome }) => {
    await openHome();
    await openDevice(page, name);
    await captureScreen(page, `device-${screenName}`);
  });
}
