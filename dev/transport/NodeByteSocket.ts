import type { Socket } from 'node:net';

import { toPlainUint8Array } from '../../src/services/bytes';
import { SocketError } from '../../src/services/transport/SocketError';
import type { ByteSocket } from '../../src/types/transport';

const MAX_CHUNK_BYTE_COUNT = 256 * 1024;

/** Lets Node buffer one full chunk between two reads. */
export const STREAM_OPTIONS = { highWaterMark: MAX_CHUNK_BYTE_COUNT };

type Handshake = Pick<ByteSocket, 'peerCertificates' | 'tcpConnectMs'>;

/** Adapts a connected Node socket. It stays paused, so Node stops reading at its high-water mark. */
export class NodeByteSocket implements ByteSocket {
  readonly peerCertificates: Uint8Array[];
  readonly tcpConnectMs: number;

  private readonly socket: Socket;
  private readonly mapError: (error: Error) => SocketError;
  private failure: SocketError | undefined;
  private resumeRead: (() => void) | undefined;
  private isClosed = false;

  constructor(socket: Socket, handshake: Handshake, mapError: (error: Error) => SocketError) {
    this.socket = socket;
    this.mapError = mapError;
    this.peerCertificates = handshake.peerCertificates;
    this.tcpConnectMs = handshake.tcpConnectMs;

    socket.on('error', (error) => {
      this.failure ??= mapError(error);
      socket.destroy();
    });
    for (const eventName of ['readable', 'end', 'close']) socket.on(eventName, () => this.resumeRead?.());
  }

  async readChunk(): Promise<Uint8Array | null> {
    while (!this.isClosed) {
      const chunk: Buffer | null = this.socket.read(
        Math.min(this.socket.readableLength, MAX_CHUNK_BYTE_COUNT),
      );
      // A plain Uint8Array, as on the phone: `slice` on a Buffer would not copy.
      if (chunk) return toPlainUint8Array(chunk);
      if (this.failure) throw this.failure;
      if (this.socket.readableEnded || this.socket.closed) break;
      await new Promise<void>((resolve) => {
        this.resumeRead = resolve;
      });
    }
    return null;
  }

  writeChunk(chunk: Uint8Array): Promise<void> {
    return new Promise((resolve, reject) => {
      this.socket.write(chunk, (error) => {
        // Node reports no error for a write that `destroy` cancelled.
        if (this.isClosed) reject(new SocketError('connectionClosed', 'The socket closed before the write'));
        // This callback runs before the `error` event, so `failure` may still be unset.
        else if (error) reject(this.failure ?? this.mapError(error));
        else resolve();
      });
    });
  }

  close(): void {
    this.isClosed = true;
    this.socket.destroy();
    this.resumeRead?.();
  }
}
