import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import tls from 'node:tls';

import {
  createTlsOptions,
  readServerCredentials,
} from '../../../dev/certificates/brokers/brokerCertificates';
import { readBytes, readChunks } from '../../../dev/testing/byteStreams';
import { setUpLoopbackServers } from '../../../dev/testing/setUpLoopbackServers';
import { describeEachSocket } from './describeEachSocket';

const KIB = 1024;
/** More than the kernel's socket buffers hold. */
const BLOCKING_BYTE_COUNT = 24 * KIB * KIB;

const listen = setUpLoopbackServers();

describeEachSocket((openTestTransport) => {
  describe.each(['TCP', 'TLS'])('over %s', (protocol) => {
    async function openPair() {
      const isTls = protocol === 'TLS';
      const server = isTls ? tls.createServer(readServerCredentials()) : net.createServer();
      const [[tcpPeer], [peer], socket] = await Promise.all([
        once(server, 'connection'),
        once(server, isTls ? 'secureConnection' : 'connection'),
        openTestTransport(await listen(server), { tls: isTls ? createTlsOptions() : undefined }),
      ]);
      return { socket, peer, tcpPeer };
    }

    test('carries unawaited writes complete and in order', async () => {
      const { socket, peer } = await openPair();
      peer.pipe(peer);
      const chunks = Array.from({ length: 300 }, (_, index) => randomBytes(1 + ((index * 7919) % 9000)));
      const expected = Buffer.concat(chunks);

      const [received] = await Promise.all([
        readBytes(socket, expected.length),
        ...chunks.map((chunk) => socket.writeChunk(chunk)),
      ]);

      expect(received.equals(expected)).toBe(true);
    });

    test('writes only the bytes of a view', async () => {
      const { socket, peer } = await openPair();

      await socket.writeChunk(Uint8Array.of(1, 2, 3, 4).subarray(1, 3));

      expect(await once(peer, 'data')).toEqual([Buffer.of(2, 3)]);
    });

    test('reads at most 256 KB at a time', async () => {
      const { socket, peer } = await openPair();
      peer.end(Buffer.alloc(2048 * KIB));
      await sleep(200);

      const chunks = await readChunks(socket);

      expect(Math.max(...chunks.map(({ length }) => length))).toBeLessThanOrEqual(256 * KIB);
    });

    test('joins small writes that arrived since the last read', async () => {
      const { socket, peer } = await openPair();
      for (let index = 0; index < 200; index += 1) {
        await new Promise((resolve) => peer.write('packet', resolve));
      }
      peer.end();
      await sleep(200);

      expect((await readChunks(socket)).length).toBeLessThan(100);
    });

    test('blocks the sender while nothing is read', async () => {
      const { peer } = await openPair();

      peer.write(Buffer.alloc(BLOCKING_BYTE_COUNT));
      await sleep(1000);

      expect(peer.writableLength).toBeGreaterThan(0);
    });

    test('delivers the last bytes before the end of the stream', async () => {
      const { socket, peer } = await openPair();

      peer.end('last');
      await once(peer, 'finish');

      expect((await readBytes(socket)).toString()).toBe('last');
    });

    test('reports a reset as connectionClosed', async () => {
      const { socket, tcpPeer } = await openPair();
      const reading = socket.readChunk();

      tcpPeer.resetAndDestroy();

      await expect(reading).rejects.toMatchObject({ name: 'SocketError', code: 'connectionClosed' });
    });

    test('close resolves a pending read with null', async () => {
      const { socket } = await openPair();
      const reading = socket.readChunk();

      socket.close();

      expect(await reading).toBeNull();
    });

    test('close rejects a write that the peer does not read', async () => {
      const { socket } = await openPair();
      const writing = socket.writeChunk(new Uint8Array(BLOCKING_BYTE_COUNT));

      socket.close();

      await expect(writing).rejects.toMatchObject({ code: 'connectionClosed' });
    });

    test('the peer receives an awaited write before the close', async () => {
      const { socket, peer } = await openPair();

      await socket.writeChunk(Buffer.from('disconnect'));
      socket.close();

      expect(await once(peer, 'data')).toEqual([Buffer.from('disconnect')]);
    });

    test('close ends the connection at the peer', async () => {
      const { socket, peer } = await openPair();

      socket.close();
      await new Promise((resolve) => peer.resume().on('close', resolve));

      expect(peer.destroyed).toBe(true);
    });

    test('a read after two closes resolves with null', async () => {
      const { socket } = await openPair();

      socket.close();
      socket.close();

      expect(await socket.readChunk()).toBeNull();
    });

    test('a write after close is rejected', async () => {
      const { socket } = await openPair();

      socket.close();

      await expect(socket.writeChunk(Uint8Array.of(1))).rejects.toMatchObject({ code: 'connectionClosed' });
    });
  });
});
