import { Buffer } from 'buffer';

import { MqttError } from './MqttError';

export const MAX_INCOMING_PACKET_BYTE_COUNT = 16 * 1024 * 1024;

/** What is kept of an oversized packet: room for the longest topic and for its usual properties. */
const OVERSIZED_HEAD_BYTE_COUNT = 128 * 1024;

const MAX_FIXED_HEADER_BYTE_COUNT = 5;

/** One packet, as a range of `bytes`. The splitter reuses the object for the chunk's next packet. */
export interface RawPacket {
  readonly bytes: Uint8Array;
  /** `bytes.buffer` and `bytes.byteOffset`. On Hermes, each read of those is a native call. */
  readonly buffer: ArrayBufferLike;
  readonly byteOffset: number;
  start: number;
  /** The offset after the fixed header. */
  bodyStart: number;
  end: number;
  /** The number of bytes that followed `end` and were discarded. Zero unless the packet is oversized. */
  readonly skippedByteCount: number;
}

function createRawPacket(bytes: Uint8Array, bodyStart: number, skippedByteCount: number): RawPacket {
  const { buffer, byteOffset, length } = bytes;
  return { bytes, buffer, byteOffset, start: 0, bodyStart, end: length, skippedByteCount };
}

/** Splits a byte stream into packets (MQTT 5, section 2.1). Only a packet that spans chunks is copied. */
export class PacketSplitter {
  private partialHeader: Uint8Array | undefined;
  private partialPacket: RawPacket | undefined;
  private partialByteCount = 0;

  constructor(private readonly onPacket: (packet: RawPacket) => void) {}

  /** Calls `onPacket` for each packet that `chunk` completes. Throws `malformedPacket`. */
  addChunk(chunk: Uint8Array): void {
    const { onPacket, partialHeader, partialPacket } = this;
    const bytes = partialHeader ? Buffer.concat([partialHeader, chunk]) : chunk;
    const byteCount = bytes.length;
    const packet = createRawPacket(bytes, 0, 0);
    this.partialHeader = undefined;

    let start = partialPacket ? this.continuePacket(partialPacket, bytes, 0) : 0;
    while (start < byteCount) {
      let bodyStart = start + 1;
      let remainingLength = 0;
      let lengthByte = 0x80;
      for (let shift = 0; lengthByte >= 0x80; shift += 7) {
        if (bodyStart - start === MAX_FIXED_HEADER_BYTE_COUNT) {
          throw new MqttError('malformedPacket', 'Remaining Length is longer than 4 bytes');
        }
        if (bodyStart === byteCount) {
          this.partialHeader = bytes.subarray(start);
          return;
        }
        lengthByte = bytes[bodyStart++];
        remainingLength |= (lengthByte & 0x7f) << shift;
      }

      const end = bodyStart + remainingLength;
      if (end <= byteCount && end - start <= MAX_INCOMING_PACKET_BYTE_COUNT) {
        packet.start = start;
        packet.bodyStart = bodyStart;
        packet.end = end;
        onPacket(packet);
        start = end;
      } else {
        start = this.continuePacket(this.allocatePacket(bodyStart - start, end - start), bytes, start);
      }
    }
  }

  private allocatePacket(headerByteCount: number, packetByteCount: number): RawPacket {
    const isOversized = packetByteCount > MAX_INCOMING_PACKET_BYTE_COUNT;
    const bytes = new Uint8Array(isOversized ? OVERSIZED_HEAD_BYTE_COUNT : packetByteCount);
    this.partialByteCount = 0;
    this.partialPacket = createRawPacket(bytes, headerByteCount, packetByteCount - bytes.length);
    return this.partialPacket;
  }

  /** Consumes the packet's bytes from `start` on, and returns the offset after them. */
  private continuePacket(packet: RawPacket, bytes: Uint8Array, start: number): number {
    const missingByteCount = packet.end + packet.skippedByteCount - this.partialByteCount;
    const consumedByteCount = Math.min(missingByteCount, bytes.length - start);
    const copiedByteCount = Math.min(consumedByteCount, packet.end - this.partialByteCount);
    if (copiedByteCount > 0) {
      packet.bytes.set(bytes.subarray(start, start + copiedByteCount), this.partialByteCount);
    }
    this.partialByteCount += consumedByteCount;

    if (consumedByteCount === missingByteCount) {
      this.partialPacket = undefined;
      this.onPacket(packet);
    }
    return start + consumedByteCount;
  }
}
