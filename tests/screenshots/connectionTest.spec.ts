import net from 'node:net';

import { listenOnLoopback } from '../../dev/testing/loopbackServer';
import { expect, setNetworkType, test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

test('untrusted certificate', async ({ page, broker, addBroker, openApp }) => {
  const { id } = await addBroker(
    { host: 'localhost', port: broker.ports.tls, tls: true, username: 'operator', clientId: 'press-02' },
    { password: 'test-password', isConnected: false },
  );
  await openApp(`/connection-test?brokerId=${id}`);
  await expect(page.getByRole('button', { name: 'Import its CA' })).toBeVisible();
  await captureScreen(page, 'test-untrusted');

  await page.getByRole('button', { name: 'Trust this certificate' }).click();
  await captureScreen(page, 'test-trust');

  await page.getByRole('button', { name: 'Trust', exact: true }).click();
  await expect(page.getByText('These settings work.')).toBeVisible();
  await captureScreen(page, 'test-passed');
});

test('wrong transport, rejected filter and no network', async ({ page, broker, addBroker, openApp }) => {
  const subscriptions = ['home/#', 'secret/#'].map((filter) => ({ filter, qos: 1 }));
  const { id } = await addBroker(
    { port: broker.ports.wss, tls: true, validation: 'insecure', subscriptions },
    { isConnected: false },
  );
  await openApp(`/connection-test?brokerId=${id}`);
  await expect(page.getByRole('button', { name: 'Use WebSocket' })).toBeVisible();
  await captureScreen(page, 'test-wrong-transport');

  await page.getByRole('button', { name: 'Use WebSocket' }).click();
  await expect(page.getByRole('button', { name: 'Remove rejected' })).toBeVisible();
  await captureScreen(page, 'test-rejected');

  await setNetworkType(page, 'none');
  await page.getByRole('button', { name: 'Test again' }).click();
  await expect(page.getByText('No network')).toBeVisible();
  await captureScreen(page, 'test-offline');
});

test('running', async ({ page, addBroker, openApp }) => {
  const silentServer = await listenOnLoopback(net.createServer());
  const { id } = await addBroker({ port: silentServer.port, connectTimeoutSec: 300 }, { isConnected: false });
  await openApp(`/connection-test?brokerId=${id}`);
  await expect(page.getByRole('img', { name: 'Sign in: Running' })).toBeVisible();
  await captureScreen(page, 'test-running');
  await silentServer.close();
});

test('nothing to test', async ({ page, openApp }) => {
  await openApp('/connection-test');
  await expect(page.getByText('Nothing to test')).toBeVisible();
  await captureScreen(page, 'test-empty');
});
