import { startSampleTraffic } from '../../dev/sampleBroker/startSampleTraffic';
import { startBroker } from '../../dev/sampleBroker/startBroker';
import { createBrokerSettings } from '../../dev/testing/createBrokerSettings';
import { findFreePorts } from '../../dev/testing/loopbackServer';
import { formatBrokerFile } from '../../src/services/transfer/brokerFile';
import { createBroker } from '../../src/stores/brokerStore';
import { expect, setNetworkType, test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

async function pickBrokerFile(page, text) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import from a file' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'brokers.json', mimeType: 'application/json', buffer: Buffer.from(text) });
  await expect(page.getByRole('dialog')).toBeVisible();
}

test('fresh install and import', async ({ page, openApp }) => {
  await openApp();
  await expect(page.getByText('Add your first broker')).toBeVisible();
  await captureScreen(page, 'brokers-empty');

  await pickBrokerFile(page, '{"format": "topicscope-brokers",\n"version" 1}');
  await captureScreen(page, 'import-refused');
  await page.getByRole('button', { name: 'OK' }).click();

  const home = createBroker(
    createBrokerSettings({ host: 'homeassistant.local', username: 'me' }),
    'password',
  );
  const workbench = createBroker(
    createBrokerSettings({ name: 'Workbench', port: 8883, tls: true, validation: 'insecure' }),
    undefined,
  );
  await pickBrokerFile(page, formatBrokerFile([home, workbench], [], [{ brokerId: home.id, path: 'a' }]));
  await captureScreen(page, 'import-preview');
});

test('brokers in every state', async ({ page, broker, addBroker, openApp }) => {
  const lockedBroker = await startBroker({ logins: {} });
  const [closedPort] = await findFreePorts(1);
  const stopTraffic = await startSampleTraffic(broker);
  await addBroker();
  await addBroker({ name: 'Factory line 2', port: closedPort, mqttVersion: '5', tls: true });
  await addBroker({ name: 'Staging', port: lockedBroker.ports.ws, transport: 'ws' });
  await addBroker(
    { name: 'Workbench', host: 'workbench.example', port: 8883, tls: true, validation: 'insecure' },
    { isConnected: false },
  );
  await openApp();
  await page.waitForTimeout(10_000);
  await captureScreen(page, 'brokers');

  await page.getByRole('button', { name: 'Actions for Staging' }).click();
  await captureScreen(page, 'brokers-menu');
  await page.getByRole('button', { name: 'Delete' }).click();
  await captureScreen(page, 'brokers-delete');
  stopTraffic();
  await lockedBroker.close();
});

test('long names, offline and a storage notice', async ({ page, storedApp, addBroker, openApp }) => {
  const name = 'The greenhouse controller behind the garage, second generation';
  await addBroker(
    { name, host: 'a1b2c3d4e5f6g7-ats.iot.eu-central-1.cloud.example' },
    { isConnected: false },
  );
  await addBroker({}, { isConnected: false });
  storedApp.device.items.set('settings', 'damaged');
  await openApp();
  await expect(page.getByText(name)).toBeVisible();
  await setNetworkType(page, 'none');
  await page.getByRole('switch', { name: 'Connect Home' }).click();
  await captureScreen(page, 'brokers-offline');
});
