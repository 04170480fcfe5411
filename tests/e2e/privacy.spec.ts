import { startSampleTraffic } from '../../dev/sampleBroker/startSampleTraffic';
import { expect, test } from './support/fixtures';

test("contacts nothing but the user's broker", async ({ page, baseURL, broker, proxyUrl, openBroker }) => {
  const contactedAddresses = new Set();
  page.on('request', (request) => {
    const { protocol, origin, host } = new URL(request.url());
    // The preview's own files stand for the installed app.
    if (protocol.startsWith('http') && origin !== baseURL) contactedAddresses.add(host);
  });
  page.on('websocket', (socket) => {
    if (!socket.url().startsWith(proxyUrl)) contactedAddresses.add(socket.url());
    socket.on('framesent', ({ payload }) => {
      const request = typeof payload === 'string' ? JSON.parse(payload) : undefined;
      if (request?.type === 'open') contactedAddresses.add(`${request.options.host}:${request.options.port}`);
    });
  });
  const stopTraffic = await startSampleTraffic(broker);
  await broker.publish('link', '{"image":"http://127.0.0.1:9/pixel.png"}', { retain: true });

  await openBroker();
  for (const name of ['Live', 'Devices', 'Stats', 'Topics']) {
    await page.getByRole('tab', { name }).click();
  }
  await page.getByText('link', { exact: true }).click();
  await page.getByRole('button', { name: 'Publish to this topic' }).click();
  await page.getByRole('button', { name: 'Send' }).click();
  await expect.poll(() => broker.clientMessages).toHaveLength(1);
  await page.goto('/about');
  await page.getByRole('button', { name: 'Open-source licenses' }).click();
  stopTraffic();

  expect([...contactedAddresses]).toEqual([`127.0.0.1:${broker.ports.tcp}`]);
});
