import fc from 'fast-check';
import { generate, type Packet } from 'mqtt-packet';

import { splitBytes } from '../../../dev/testing/byteStreams';
import {
  chunkSizesArbitrary,
  corruptedStreamArbitrary,
  publishPacketArbitrary,
} from '../../../dev/testing/mqtt/packetArbitraries';
import { MAX_INCOMING_PACKET_BYTE_COUNT, PacketSplitter, type RawPacket } from './PacketSplitter';

function splitPackets(chunks: Uint8Array[]) {
  const packets: RawPacket[] = [];
  const splitter = new PacketSplitter((packet) => packets.push({ ...packet }));
  chunks.forEach((chunk) => splitter.addChunk(chunk));
  return packets;
}

function toHex({ bytes, start, end }: RawPacket) {
  return Buffer.from(bytes.subarray(start, end)).toString('hex');
}

function createPublish(packetByteCount: number) {
  const HEADER_BYTE_COUNT = 8;
  const payload = Buffer.alloc(packetByteCount - HEADER_BYTE_COUNT);
  return generate({ cmd: 'publish', topic: 't', payload, qos: 0, retain: false, dup: false });
}

test('returns the packets that mqtt-packet encoded, at any chunk boundaries', () => {
  const packetArbitrary = fc.oneof(publishPacketArbitrary, fc.constant<Packet>({ cmd: 'pingresp' }));
  const property = fc.property(fc.array(packetArbitrary), chunkSizesArbitrary, (packets, chunkSizes) => {
    const encodedPackets = packets.map((packet) => generate(packet, { protocolVersion: 5 }));

    const rawPackets = splitPackets(splitBytes(Buffer.concat(encodedPackets), chunkSizes));

    expect(rawPackets.map(toHex)).toEqual(encodedPackets.map((bytes) => bytes.toString('hex')));
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('gives arbitrary bytes the same packets or typed error at any chunk boundaries', () => {
  function getOutcome(chunks: Uint8Array[]) {
    try {
      return splitPackets(chunks).map(toHex);
    } catch (error) {
      expect(error).toMatchObject({ code: 'malformedPacket' });
      return 'malformedPacket';
    }
  }
  const streamArbitrary = fc.oneof(fc.uint8Array({ maxLength: 400, size: 'max' }), corruptedStreamArbitrary);
  const property = fc.property(streamArbitrary, chunkSizesArbitrary, (stream, chunkSizes) => {
    expect(getOutcome(splitBytes(stream, chunkSizes))).toEqual(getOutcome([stream]));
  });

  fc.assert(property, { seed: 2, numRuns: 1_000 });
});

test('refuses a Remaining Length of five bytes', () => {
  expect(() => splitPackets([Uint8Array.of(0x30, 0x80, 0x80, 0x80, 0x80)])).toThrow('Remaining Length');
});

test('keeps a packet of exactly 16 MiB whole', () => {
  const [packet] = splitPackets(splitBytes(createPublish(MAX_INCOMING_PACKET_BYTE_COUNT), [65_536]));

  expect([packet.end - packet.start, packet.skippedByteCount]).toEqual([MAX_INCOMING_PACKET_BYTE_COUNT, 0]);
});

test('buffers only the head of a packet over 16 MiB', () => {
  const [packet] = splitPackets(splitBytes(createPublish(MAX_INCOMING_PACKET_BYTE_COUNT + 1), [65_536]));

  expect(packet.bytes.length).toBe(128 * 1024);
  expect(packet.end + packet.skippedByteCount).toBe(MAX_INCOMING_PACKET_BYTE_COUNT + 1);
});

test('resumes at the packet after a skipped one', () => {
  const stream = Buffer.concat([createPublish(MAX_INCOMING_PACKET_BYTE_COUNT + 1), Buffer.of(0xd0, 0)]);

  expect(toHex(splitPackets(splitBytes(stream, [100_000]))[1])).toBe('d000');
});
