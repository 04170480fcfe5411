import { once } from 'node:events';
import net from 'node:net';
import { WebSocket } from 'ws';

import { createPageSocketOpener } from '../testing/createPageSocketOpener';
import { LOOPBACK_HOST } from '../testing/loopbackServer';
import { setUpLoopbackServers } from '../testing/setUpLoopbackServers';
import { startSocketProxy } from './socketProxy';

const PREVIEW_ORIGIN = 'http://localhost:8081';

const listen = setUpLoopbackServers();
let proxy;

beforeEach(async () => {
  proxy = await startSocketProxy({ port: 0, allowedOrigins: [PREVIEW_ORIGIN] });
});
afterEach(() => proxy.close());

async function openFromPreview() {
  const options = { host: LOOPBACK_HOST, port: await listen(net.createServer()), timeoutMs: 10_000 };
  return createPageSocketOpener(proxy.url, PREVIEW_ORIGIN)(options);
}

test.each(['http://other.test', 'http://localhost:80811', 'null', undefined])(
  'refuses the origin %s',
  async (origin) => {
    await expect(once(new WebSocket(proxy.url, { origin }), 'open')).rejects.toThrow('403');
  },
);

test('serves other clients after one sends a malformed message', async () => {
  const client = new WebSocket(proxy.url, { origin: PREVIEW_ORIGIN });
  await once(client, 'open');
  client.send('{');
  await once(client, 'close');

  await expect(openFromPreview()).resolves.toMatchObject({ peerCertificates: [] });
});

test('a pending read fails when the proxy stops', async () => {
  const reading = (await openFromPreview()).readChunk();

  await Promise.all([expect(reading).rejects.toMatchObject({ code: 'socketFailed' }), proxy.close()]);
});

test('the error names the proxy when it is not running', async () => {
  await proxy.close();

  await expect(openFromPreview()).rejects.toThrow(proxy.url);
});
