import fc from 'fast-check';
import { gzipSync } from 'node:zlib';

import { createMessage } from '../../../dev/testing/createMessage';
import { DECODER_EXAMPLES } from '../../../dev/testing/decoders/decoderExamples';
import { describeDecodeResult } from '../../../dev/testing/decoders/describeDecodeResult';
import { EXAMPLE_IMAGES } from '../../../dev/testing/decoders/imageExamples';
import { parseJson } from '../payloads/parseJson';
import { decodeTextPayload } from '../payloads/textEncoding';
import { decodeMessage, getDecodedMessage, getDefaultDecoderId, getOfferedDecoderIds } from './decodeMessage';

const createHexMessage = (hex, fields = {}) =>
  createMessage({ payload: new Uint8Array(Buffer.from(hex, 'hex')), ...fields });

describe('decodeMessage', () => {
  test.each(DECODER_EXAMPLES)('$decoderId: $name', ({ decoderId, payload, expected }) => {
    expect(describeDecodeResult(payload, decoderId)).toBe(expected);
  });

  test.each(['cbor', 'messagePack', 'sparkplug', 'protobuf'])(
    '%s gives valid JSON or a failure for mutated input',
    (decoderId) => {
      const payloads = DECODER_EXAMPLES.filter(
        (example) => example.decoderId === decoderId && example.payload.length < 200,
      ).map(({ payload }) => payload);
      const property = fc.property(
        fc.constantFrom(...payloads),
        fc.nat(),
        fc.nat(255),
        (original, index, byte) => {
          const payload = original.slice();
          payload[index % payload.length] = byte;

          const result = decodeMessage(createMessage({ payload }), decoderId);

          return (
            result.kind === 'failure' ||
            parseJson(decodeTextPayload(result.message.payload)).error === undefined
          );
        },
      );

      fc.assert(property, { seed: 1, numRuns: 3_000 });
    },
  );

  test('decompresses any sequence of gzip members', () => {
    const contents = fc.array(fc.uint8Array({ maxLength: 1_500, size: 'max' }), {
      minLength: 1,
      maxLength: 4,
    });
    const property = fc.property(contents, (members) => {
      const payload = Buffer.concat(members.map((member) => gzipSync(member)));

      const { message } = decodeMessage(createMessage({ payload }), 'gzip');

      return Buffer.concat(members).equals(message.payload);
    });

    fc.assert(property, { seed: 1, numRuns: 1_000 });
  });

  test('keeps the identity and time of the message', () => {
    const message = createHexMessage('8101', { id: 7, receivedAt: 1_000 });

    expect(decodeMessage(message, 'cbor').message).toMatchObject({ id: 7, receivedAt: 1_000, size: 3 });
  });

  test('applies a lower maxByteCount to the decompressed size', () => {
    const message = createMessage({ payload: gzipSync('a'.repeat(1_001)) });

    expect(decodeMessage(message, 'gzip', 1_000).failure.code).toBe('outputTooLarge');
  });
});

test('getDecodedMessage returns the raw message after a failure', () => {
  const message = createHexMessage('1c');

  expect(getDecodedMessage(message, 'cbor')).toBe(message);
});

describe('getDefaultDecoderId', () => {
  test.each([
    ...Object.entries(EXAMPLE_IMAGES).map(([format, payload]) => [format, payload, 'image']),
    ['gzip', gzipSync('a'), 'gzip'],
    ['self-described CBOR', Uint8Array.of(0xd9, 0xd9, 0xf7, 0x01), 'cbor'],
  ])('selects by the %s signature', (_name, payload, expected) => {
    expect(getDefaultDecoderId(createMessage({ payload }))).toBe(expected);
  });

  test.each([
    ['application/cbor', 'cbor'],
    ['application/senml+cbor', 'cbor'],
    ['Application/X-MsgPack; version=5', 'messagePack'],
    ['application/vnd.google.protobuf', 'protobuf'],
    ['application/octet-stream', undefined],
  ])('selects by the content type %s', (contentType, expected) => {
    expect(getDefaultDecoderId(createHexMessage('01', { properties: { contentType } }))).toBe(expected);
  });

  test.each([
    ['spBv1.0/plant/DDATA/node/pump', 'sparkplug'],
    ['spBv1.0/STATE/host', undefined],
    ['other/spBv1.0/plant', undefined],
  ])('selects by the topic %s', (topic, expected) => {
    expect(getDefaultDecoderId(createHexMessage('1801', { topic }))).toBe(expected);
  });

  test('prefers the signature to the content type', () => {
    const message = createMessage({
      payload: gzipSync('a'),
      properties: { contentType: 'application/cbor' },
    });

    expect(getDefaultDecoderId(message)).toBe('gzip');
  });

  test.each([
    ['an empty Sparkplug message', createMessage({ topic: 'spBv1.0/plant/NDATA/node' })],
    ['text that starts like a GIF', createMessage({ text: 'GIF89a is a format' })],
    ['CBOR without evidence', createHexMessage('a1616101')],
  ])('selects nothing for %s', (_name, message) => {
    expect(getDefaultDecoderId(message)).toBeUndefined();
  });
});

describe('getOfferedDecoderIds', () => {
  test.each([
    ['a1616101', ['cbor']],
    ['81a16101', ['messagePack']],
    ['089601', ['protobuf']],
    ['00ff10', []],
  ])('offers the decoders that read all of %s', (hex, expected) => {
    expect(getOfferedDecoderIds(createHexMessage(hex))).toEqual(expected);
  });

  test('offers nothing for text that is also valid MessagePack', () => {
    expect(getOfferedDecoderIds(createMessage({ text: '1' }))).toEqual([]);
  });

  test('offers the default decoder even if it fails, so that the failure is shown', () => {
    expect(getOfferedDecoderIds(createHexMessage('1f8b08'))).toEqual(['gzip']);
  });
});
