import { Buffer } from 'buffer';

import { MqttError } from './MqttError';

export const MAX_INCOMING_PACKET_BYTE_COUNT = 16 * 1024 * 1024;

/** What is kept of an oversized packet: room for the longest topic and for its usual properties. */
const OVERSIZED_HEAD_BYTE_COUNT = 128 * 1024;

const MAX_FIXED_HEADER_BYTE_COUNT = 5;

/** One packet, as a range of `bytes`. */
export interface RawPacket {
  readonly bytes: Uint8Array;
  readonly start: number;
  /** The offset after the fixed header. */
  readonly bodyStart: number;
  readonly end: number;
  /** The number of bytes that followed `end` and were discarded. Zero unless the packet is oversized. */
  readonly skippedByteCount: number;
}

/** Splits a byte stream into packets (MQTT 5, section 2.1). Only a packet that spans chunks is copied. */
export class PacketSplitter {
  private partialHeader: Uint8Array | undefined;
  private partialPacket: RawPacket | undefined;
  private partialByteCount = 0;

  constructor(
    private readonly onPacket: (packet: RawPacket) => void,
    private readonly maxPacketByteCount = MAX_INCOMING_PACKET_BYTE_COUNT,
  ) {}

  /** Calls `onPacket` for each packet that `chunk` completes. Throws `malformedPacket`. */
  addChunk(chunk: Uint8Array): void {
    const { onPacket, maxPacketByteCount, partialHeader, partialPacket } = this;
    const bytes = partialHeader ? Buffer.concat([partialHeader, chunk]) : chunk;
    const byteCount = bytes.length;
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
      if (end <= byteCount && end - start <= maxPacketByteCount) {
        onPacket({ bytes, start, bodyStart, end, skippedByteCount: 0 });
        start = end;
      } else {
        start = this.continuePacket(this.allocatePacket(bodyStart - start, end - start), bytes, start);
      }
    }
  }

  private allocatePacket(headerByteCount: number, packetByteCount: number): RawPacket {
    const { maxPacketByteCount } = this;
    const keptByteCount =
      packetByteCount > maxPacketByteCount
        ? Math.min(OVERSIZED_HEAD_BYTE_COUNT, maxPacketByteCount)
        : packetByteCount;
    this.partialByteCount = 0;
    this.partialPacket = {
      bytes: new Uint8Array(keptByteCount),
      start: 0,
      bodyStart: headerByteCount,
      end: keptByteCount,
      skippedByteCount: packetByteCount - keptByteCount,
    };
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
