import fc from 'fast-check';
import { generate, type IPublishPacket } from 'mqtt-packet';

const textArbitrary = fc.string({ unit: 'binary', maxLength: 12 });
const topicArbitrary = fc.string({ unit: 'binary', minLength: 1, maxLength: 40 });

/** The lengths cross the 1-, 2- and 3-byte forms of Remaining Length. */
const payloadArbitrary = fc.oneof(
  fc.uint8Array({ maxLength: 300, size: 'max' }).map((bytes) => Buffer.from(bytes)),
  fc.integer({ min: 16_300, max: 16_400 }).map((byteCount) => Buffer.alloc(byteCount, 'payload')),
);

const propertiesArbitrary = fc.record(
  {
    payloadFormatIndicator: fc.boolean(),
    messageExpiryInterval: fc.integer({ min: 0, max: 0xffff_ffff }),
    contentType: textArbitrary,
    responseTopic: topicArbitrary,
    correlationData: fc.uint8Array().map((bytes) => Buffer.from(bytes)),
    subscriptionIdentifier: fc.array(fc.integer({ min: 1, max: 268_435_455 }), {
      minLength: 1,
      maxLength: 3,
    }),
    userProperties: fc.dictionary(textArbitrary, textArbitrary, { minKeys: 1, maxKeys: 3 }),
  },
  { requiredKeys: [] },
);

export const publishPacketArbitrary: fc.Arbitrary<IPublishPacket> = fc.record({
  cmd: fc.constant('publish' as const),
  topic: topicArbitrary,
  payload: payloadArbitrary,
  qos: fc.constantFrom(0 as const, 1 as const, 2 as const),
  retain: fc.boolean(),
  dup: fc.boolean(),
  messageId: fc.integer({ min: 1, max: 0xffff }),
  properties: propertiesArbitrary,
});

/** A valid MQTT 5 stream with some bytes overwritten, which reaches deeper than random bytes do. */
export const corruptedStreamArbitrary = fc
  .tuple(
    fc.array(publishPacketArbitrary, { minLength: 1, maxLength: 3 }),
    fc.array(fc.tuple(fc.nat(200), fc.nat(255)), { minLength: 1, maxLength: 4 }),
  )
  .map(([packets, corruptions]) => {
    const stream = Buffer.concat(packets.map((packet) => generate(packet, { protocolVersion: 5 })));
    for (const [offset, byte] of corruptions) stream[offset % stream.length] = byte;
    return stream;
  });

export const chunkSizesArbitrary = fc.array(
  fc.oneof(fc.integer({ min: 1, max: 5 }), fc.integer({ min: 1, max: 20_000 })),
  {
    minLength: 1,
  },
);
