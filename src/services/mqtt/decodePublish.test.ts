import fc from 'fast-check';
import { generate, type IPublishPacket } from 'mqtt-packet';

import { splitBytes } from '../../../dev/testing/byteStreams';
import {
  chunkSizesArbitrary,
  corruptedStreamArbitrary,
  publishPacketArbitrary,
} from '../../../dev/testing/mqtt/packetArbitraries';
import type { MqttMessage, OutgoingMessage } from '../../types/mqtt';
import { decodePublish, readPublishPacketId } from './decodePublish';
import { createPublishPacket, encodePacket } from './packetCodec';
import { PacketSplitter } from './PacketSplitter';

const RECEIVED_AT = 1_700_000_000_000;

function decodeChunks(chunks: Uint8Array[], isVersion5 = true) {
  const messages: (MqttMessage & { packetId?: number })[] = [];
  const splitter = new PacketSplitter((packet) => {
    const message = decodePublish(packet, isVersion5, RECEIVED_AT);
    messages.push({ ...message, packetId: message.qos > 0 ? readPublishPacketId(packet) : undefined });
  });
  chunks.forEach((chunk) => splitter.addChunk(chunk));
  return messages;
}

function encodeMessage(fields: Partial<OutgoingMessage>) {
  const message = { topic: 't', payload: new Uint8Array(0), qos: 0, retain: false, ...fields } as const;
  return encodePacket(createPublishPacket(message, 1), '5');
}

function getExpectedProperties({ properties = {} }: IPublishPacket) {
  if (Object.keys(properties).length === 0) return undefined;
  const { correlationData, userProperties } = properties;
  return {
    isUtf8Payload: properties.payloadFormatIndicator,
    messageExpirySec: properties.messageExpiryInterval,
    contentType: properties.contentType,
    responseTopic: properties.responseTopic,
    correlationData: correlationData && Buffer.from(correlationData).toString('hex'),
    subscriptionIdentifiers: properties.subscriptionIdentifier,
    userProperties: userProperties && Object.entries(userProperties).map(([key, value]) => ({ key, value })),
  };
}

/** Bytes become hex, which Jest compares much faster. */
function toComparable({ payload, properties, ...fields }: MqttMessage) {
  const correlationData =
    properties?.correlationData && Buffer.from(properties.correlationData).toString('hex');
  return {
    ...fields,
    payload: Buffer.from(payload).toString('hex'),
    properties: properties && { ...properties, correlationData },
  };
}

test.each([4, 5])('decodes what mqtt-packet encodes for protocol version %i', (protocolVersion) => {
  const property = fc.property(
    fc.array(publishPacketArbitrary),
    chunkSizesArbitrary,
    (packets, chunkSizes) => {
      const stream = Buffer.concat(packets.map((packet) => generate(packet, { protocolVersion })));

      const messages = decodeChunks(splitBytes(stream, chunkSizes), protocolVersion === 5);

      expect(messages.map(toComparable)).toEqual(
        packets.map((packet) => ({
          id: 0,
          topic: packet.topic,
          payload: packet.payload.toString('hex'),
          size: packet.payload.length,
          qos: packet.qos,
          retain: packet.retain,
          receivedAt: RECEIVED_AT,
          packetId: packet.qos > 0 ? packet.messageId : undefined,
          properties: protocolVersion === 5 ? getExpectedProperties(packet) : undefined,
        })),
      );
    },
  );

  fc.assert(property, { seed: 3, numRuns: 300 });
});

test('gives corrupted bytes a typed error or a message that fits in them', () => {
  const streamArbitrary = fc.oneof(fc.uint8Array({ maxLength: 200, size: 'max' }), corruptedStreamArbitrary);
  const property = fc.property(streamArbitrary, fc.boolean(), (stream, isVersion5) => {
    let messages;
    try {
      messages = decodeChunks([stream], isVersion5);
    } catch (error) {
      return (error as { code?: string }).code === 'malformedPacket';
    }
    return messages.every(
      ({ topic, payload, size }) => topic !== '' && size === payload.length && size < stream.length,
    );
  });

  fc.assert(property, { seed: 4, numRuns: 5_000 });
});

test.each([
  ['QoS 3', [0x36, 6, 0, 1, 0x74, 0, 1, 0]],
  ['no body', [0x30, 0]],
  ['an empty topic', [0x30, 3, 0, 0, 0]],
  ['a topic longer than the packet', [0x30, 3, 0, 9, 0x74]],
  ['a topic that is not UTF-8', [0x30, 4, 0, 1, 0xff, 0]],
  ['packet identifier 0', [0x32, 6, 0, 1, 0x74, 0, 0, 0]],
  ['properties longer than the packet', [0x30, 4, 0, 1, 0x74, 5]],
  ['a property that runs into the payload', [0x30, 9, 0, 1, 0x74, 2, 0x02, 0, 0, 0, 0]],
  ['a topic alias', [0x30, 7, 0, 1, 0x74, 3, 0x23, 0, 1]],
])('refuses a PUBLISH with %s', (_, bytes) => {
  expect(() => decodeChunks([Uint8Array.from(bytes)])).toThrow(
    expect.objectContaining({ code: 'malformedPacket' }),
  );
});

test('keeps repeated and numeric user property keys in packet order', () => {
  const userProperties = [
    { key: 'b', value: '1' },
    { key: '1', value: '2' },
    { key: 'b', value: '3' },
    { key: '__proto__', value: '' },
  ];

  const [message] = decodeChunks([encodeMessage({ properties: { userProperties } })]);

  expect(message.properties?.userProperties).toEqual(userProperties);
});

test('decodes a non-ASCII topic of 65,535 bytes', () => {
  const topic = '温'.repeat(21_845);

  expect(decodeChunks([encodeMessage({ topic })])[0].topic).toBe(topic);
});

test('copies the payload out of its chunk', () => {
  const [{ payload }] = decodeChunks([encodeMessage({ payload: Uint8Array.of(1, 2, 3) })]);

  expect(payload.buffer.byteLength).toBe(3);
});

test('gives an oversized message its topic, size and properties, and no payload', () => {
  const size = 17 * 1024 * 1024;
  const packet = encodeMessage({ payload: new Uint8Array(size), properties: { contentType: 'image/png' } });

  const [message] = decodeChunks(splitBytes(packet, [65_536]));

  expect(message).toMatchObject({ topic: 't', size, properties: { contentType: 'image/png' } });
  expect(message.payload).toHaveLength(0);
});

test('gives an oversized message its size when its properties exceed the kept head', () => {
  const userProperties = Array(300).fill({ key: 'key', value: 'v'.repeat(60_000) });
  const packet = encodeMessage({ payload: new Uint8Array(5), properties: { userProperties } });

  expect(decodeChunks([packet])[0]).toMatchObject({ topic: 't', size: 5, properties: undefined });
});
