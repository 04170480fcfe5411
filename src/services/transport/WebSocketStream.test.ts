import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { WebSocketServer } from 'ws';

import { readBytes } from '../../../dev/testing/byteStreams';
import { LOOPBACK_HOST } from '../../../dev/testing/loopbackServer';
import { setUpLoopbackServers } from '../../../dev/testing/setUpLoopbackServers';
import { createServerFrame } from '../../../dev/testing/webSocketFixtures';
import { openNodeSocket } from '../../../dev/transport/nodeSocket';
import { openTransport } from './openTransport';
import { WebSocketStream } from './WebSocketStream';

const listen = setUpLoopbackServers();

async function connectToWsServer() {
  const server = http.createServer();
  const connection = once(new WebSocketServer({ server, path: '/custom/path' }), 'connection');
  const options = { host: LOOPBACK_HOST, port: await listen(server), timeoutMs: 10_000 };
  const stream = await openTransport(openNodeSocket, { ...options, webSocketPath: '/custom/path' });
  const [peer, request] = await connection;
  return { stream, peer, tcpPeer: request.socket };
}

test('selects the mqtt subprotocol at a custom path', async () => {
  expect((await connectToWsServer()).peer.protocol).toBe('mqtt');
});

test.each([1, 2, 3, 4, 125, 126, 65_535, 65_536, 1_000_003])(
  'echoes %i bytes through the ws library',
  async (length) => {
    const { stream, peer } = await connectToWsServer();
    peer.on('message', (message) => peer.send(message));
    const content = randomBytes(length);

    await stream.writeChunk(content);

    expect((await readBytes(stream, length)).equals(content)).toBe(true);
  },
);

test("leaves the caller's chunk unmasked", async () => {
  const { stream } = await connectToWsServer();
  const chunk = new Uint8Array(64);

  await stream.writeChunk(chunk);

  expect(chunk).toEqual(new Uint8Array(64));
});

test('answers a Ping with its payload', async () => {
  const { stream, peer } = await connectToWsServer();
  const reading = stream.readChunk();

  peer.ping('probe');

  expect(await once(peer, 'pong')).toEqual([Buffer.from('probe')]);
  stream.close();
  await reading;
});

test('keeps one Pong in flight while the peer pings and does not read', async () => {
  const chunks = Array.from({ length: 100 }, () => createServerFrame(0x89));
  const socket = {
    readChunk: async () => chunks.pop() ?? null,
    writeChunk: jest.fn(() => new Promise(() => {})),
  };

  await new WebSocketStream(socket, new Uint8Array(0)).readChunk();
  await waitForNextTurn();

  expect(socket.writeChunk).toHaveBeenCalledTimes(1);
});

test("ends the stream at the server's Close frame", async () => {
  const { stream, peer } = await connectToWsServer();

  peer.send(Buffer.from('last'));
  peer.close();

  expect((await readBytes(stream)).toString()).toBe('last');
});

test('closes with status 1000', async () => {
  const { stream, peer } = await connectToWsServer();

  stream.close();

  expect((await once(peer, 'close'))[0]).toBe(1000);
});

test('delivers the payload before a malformed frame, then rejects', async () => {
  const { stream, tcpPeer } = await connectToWsServer();

  tcpPeer.write(Buffer.concat([createServerFrame(0x82, 'valid'), createServerFrame(0x83)]));

  expect((await readBytes(stream, 5)).toString()).toBe('valid');
  await expect(stream.readChunk()).rejects.toMatchObject({ code: 'webSocketProtocolError' });
});
