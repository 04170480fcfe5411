import { once } from 'node:events';
import net from 'node:net';

import { toSocketError } from '../../src/services/transport/SocketError';
import { waitWithTimeout } from '../../src/services/transport/waitWithTimeout';
import type { ByteSocket, OpenSocket, SocketOptions } from '../../src/types/transport';
import { NodeByteSocket, STREAM_OPTIONS } from './NodeByteSocket';
import { mapSocketError } from './nodeErrors';
import { connectTls } from './nodeTls';

async function connectSocket(options: SocketOptions, systemRoots?: Uint8Array[]): Promise<ByteSocket> {
  const startedAt = performance.now();
  const tcpSocket = new net.Socket(STREAM_OPTIONS as net.SocketConstructorOpts).setNoDelay();
  let tcpConnectMs: number | undefined;

  async function runHandshakes(): Promise<ByteSocket> {
    await once(tcpSocket.connect(options.port, options.host), 'connect').catch((error: Error) => {
      throw mapSocketError(error);
    });
    tcpConnectMs = Math.round(performance.now() - startedAt);
    return options.tls
      ? connectTls(tcpSocket, tcpConnectMs, options.tls, systemRoots)
      : new NodeByteSocket(tcpSocket, { tcpConnectMs, peerCertificates: [] }, mapSocketError);
  }

  try {
    return await waitWithTimeout(runHandshakes(), options.timeoutMs, options.signal);
  } catch (error) {
    tcpSocket.destroy();
    throw toSocketError(error, { tcpConnectMs });
  }
}

/** Opens a `ByteSocket` on Node's `net` and `tls`. */
export const openNodeSocket: OpenSocket = (options) => connectSocket(options);

/** Returns an `openNodeSocket` whose `full` validation trusts `systemRoots` (DER) in place of Node's roots. */
export function createNodeSocketOpener(systemRoots: Uint8Array[]): OpenSocket {
  return (options) => connectSocket(options, systemRoots);
}
