import type { ConnectionFailure } from '../../types/mqtt';
import type { ByteSocket } from '../../types/transport';
import { SocketError } from '../transport/SocketError';
import { waitForDelay } from '../waitForDelay';
import { Deferred } from './Deferred';
import { MqttError, toConnectionFailure } from './MqttError';
import { PacketSplitter, type RawPacket } from './PacketSplitter';

const CONNACK_FIRST_BYTE = 0x20;

/** A chunk is handled in slices, because 256 KB of the smallest messages would take several frames. */
const SLICE_BYTE_COUNT = 16 * 1024;
/** Half a frame at 60 Hz. After handling packets for this long, the read loop yields to the UI. */
const MAX_BUSY_MS = 8;
/** A read that took this long has let the event loop run. */
const MIN_IDLE_MS = 4;

/** Twice what all 65,535 packet identifiers need, so only a broker that has stopped reading reaches it. */
const MAX_UNWRITTEN_ACKNOWLEDGEMENT_BYTE_COUNT = 512 * 1024;

const CLOSE_TIMEOUT_MS = 1_000;

/** The first byte of each acknowledgement (MQTT 5, section 2.1.2). */
export const PUBACK = 0x40;
export const PUBREC = 0x50;
export const PUBREL = 0x62;
export const PUBCOMP = 0x70;

export interface PacketChannelHandlers {
  onPacket(packet: RawPacket): void;
  /** Called at most once, and not after `close` or `closeGracefully`. */
  onFailure(failure: ConnectionFailure): void;
}

/** Carries packets over one socket. It reads only as fast as `onPacket` returns. */
export class PacketChannel {
  /** Rises whenever data arrives. */
  receivedChunkCount = 0;
  /** Epoch milliseconds for the packets that are being handled. */
  sliceReceivedAt = 0;
  /** Once false, `onPacket` may still get the rest of the current slice. */
  isOpen = true;
  private readonly closed = new Deferred<void>();
  private readonly splitter: PacketSplitter;
  private busySince = 0;
  private lastHandledAt = 0;
  private acknowledgementBytes: number[] = [];
  private unwrittenAcknowledgementByteCount = 0;
  private lastAcknowledgementWrite: Promise<unknown> | undefined;

  constructor(
    private readonly socket: ByteSocket,
    private readonly handlers: PacketChannelHandlers,
  ) {
    this.splitter = new PacketSplitter(handlers.onPacket);
    this.runReadLoop().catch((error) => this.fail(error));
  }

  /**
   * Resolves with whether the socket took `packet`. The read loop reports a broken socket, since it
   * also gets the cause, such as a TLS alert or a DISCONNECT.
   */
  writePacket(packet: Uint8Array): Promise<boolean> {
    return this.socket.writeChunk(packet).then(
      () => true,
      () => false,
    );
  }

  /** Call from `onPacket`. A slice's acknowledgements are written together, in call order. */
  queueAcknowledgement(firstByte: number, packetId: number): void {
    this.acknowledgementBytes.push(firstByte, 2, packetId >> 8, packetId & 0xff);
  }

  /**
   * Writes `lastPacket` and discards input until the broker closes its side. Closing with unread
   * input would reset the connection, and the broker could lose what was written last.
   */
  closeGracefully(lastPacket: Uint8Array): Promise<void> {
    this.isOpen = false;
    this.closed.startTimeout(CLOSE_TIMEOUT_MS, () => this.close());
    this.flushAcknowledgements();
    void this.writePacket(lastPacket);
    return this.closed.promise;
  }

  close(): void {
    this.isOpen = false;
    this.socket.close();
    this.closed.resolve();
  }

  private fail(error: unknown): void {
    const wasOpen = this.isOpen;
    this.close();
    if (wasOpen) this.handlers.onFailure(toConnectionFailure(error));
  }

  private async runReadLoop(): Promise<void> {
    for (let chunk = await this.socket.readChunk(); chunk; chunk = await this.socket.readChunk()) {
      if (chunk.length === 0) continue;
      if (this.receivedChunkCount === 0 && chunk[0] !== CONNACK_FIRST_BYTE) {
        throw new MqttError('notMqttPort', `The first byte is ${chunk[0]}, which does not start a CONNACK`);
      }
      this.receivedChunkCount += 1;

      for (let offset = 0; offset < chunk.length && this.isOpen; offset += SLICE_BYTE_COUNT) {
        this.handleSlice(chunk.subarray(offset, offset + SLICE_BYTE_COUNT));
        if (this.lastHandledAt - this.busySince >= MAX_BUSY_MS) await this.yieldToEventLoop();
      }
      if (this.unwrittenAcknowledgementByteCount > MAX_UNWRITTEN_ACKNOWLEDGEMENT_BYTE_COUNT) {
        await this.lastAcknowledgementWrite;
      }
    }
    throw new SocketError('connectionClosed', 'The broker closed the connection');
  }

  private handleSlice(slice: Uint8Array): void {
    this.sliceReceivedAt = Date.now();
    if (this.sliceReceivedAt - this.lastHandledAt >= MIN_IDLE_MS) this.busySince = this.sliceReceivedAt;
    this.splitter.addChunk(slice);
    this.flushAcknowledgements();
    this.lastHandledAt = Date.now();
  }

  private async yieldToEventLoop(): Promise<void> {
    await waitForDelay(0);
    this.busySince = Date.now();
  }

  private flushAcknowledgements(): void {
    const byteCount = this.acknowledgementBytes.length;
    if (byteCount === 0) return;
    const packets = new Uint8Array(this.acknowledgementBytes);
    this.acknowledgementBytes = [];
    this.unwrittenAcknowledgementByteCount += byteCount;
    this.lastAcknowledgementWrite = this.writePacket(packets).then(() => {
      this.unwrittenAcknowledgementByteCount -= byteCount;
    });
  }
}
