import { encode as encodeMessagePack, ExtData } from '@msgpack/msgpack';
import { gzipSync } from 'node:zlib';

import { RFC_8949_ENCODINGS } from './cborExamples';
import { EXAMPLE_IMAGES } from './imageExamples';
import { SPARKPLUG_EXAMPLES } from './sparkplugExamples';

const fromHex = (hex: string) => Buffer.from(hex, 'hex');

const GZIP_TEXT = JSON.stringify(Array.from({ length: 2_000 }, (_, index) => index * index));
const GZIP_BOMB = gzipSync(Buffer.alloc(17 * 1024 * 1024));

function createHugePng() {
  const png = Buffer.from(EXAMPLE_IMAGES.png);
  png.writeUInt32BE(50_000, 16);
  png.writeUInt32BE(50_000, 20);
  return png;
}

/** For each decoder: a name, a payload and the expected `describeDecodeResult`. */
const EXAMPLES_BY_DECODER = {
  cbor: [
    ...RFC_8949_ENCODINGS.flatMap(([json, ...encodings]) =>
      encodings.map((hex) => [`RFC 8949 ${hex}`, fromHex(hex), json]),
    ),
    ['key order and repeated keys', fromHex('a3616201613102616203'), '{"b":1,"1":2,"b":3}'],
    ['a container as a key', fromHex('a1810102'), '[{"key":[1],"value":2}]'],
    ['the self-described tag', fromHex('d9d9f78101'), '[1]'],
    ['a C1 control character', fromHex('62c285'), '"\\u0085"'],
    ['64 levels', fromHex(`${'81'.repeat(64)}01`), `${'['.repeat(64)}1${']'.repeat(64)}`],
    ['10,000 levels', fromHex(`${'81'.repeat(10_000)}01`), 'failure tooDeep'],
    ['a truncated map', fromHex('a261610161'), 'failure truncated'],
    ['an array length beyond the input', fromHex('9b7fffffffffffffff01'), 'failure truncated'],
    ['a string length beyond the input', fromHex('5affffffff01'), 'failure truncated'],
    ['bytes after the item', fromHex('0101'), 'failure trailingData'],
    ['reserved additional information', fromHex('1c'), 'failure invalid'],
    ['more than 1 MiB', Buffer.alloc(1024 * 1024 + 1), 'failure inputTooLarge'],
  ],
  messagePack: [
    [
      'the example of msgpack.org',
      fromHex('82a7636f6d70616374c3a6736368656d6100'),
      '{"compact":true,"schema":0}',
    ],
    [
      'each scalar type',
      encodeMessagePack([null, false, -1.5, 'Grüße', Uint8Array.of(0, 255)]),
      '[null,false,-1.5,"Grüße","0x00FF"]',
    ],
    [
      '64-bit integers',
      encodeMessagePack([2n ** 64n - 1n, -(2n ** 63n)], { useBigInt64: true }),
      '[18446744073709551615,-9223372036854775808]',
    ],
    ['key order and repeated keys', fromHex('83a162010102a16203'), '{"b":1,"1":2,"b":3}'],
    ['a timestamp', encodeMessagePack(new Date(1_700_000_000_120)), '"2023-11-14T22:13:20.120Z"'],
    ['a timestamp with nanoseconds', fromHex('d7ff0000000400000001'), '"1970-01-01T00:00:01.000000001Z"'],
    [
      'an unknown extension',
      encodeMessagePack(new ExtData(5, Uint8Array.of(1))),
      '{"extension":5,"data":"0x01"}',
    ],
    ['10,000 levels', fromHex(`${'91'.repeat(10_000)}01`), 'failure tooDeep'],
    ['a truncated map', fromHex('82a16101a1'), 'failure truncated'],
    ['an array length beyond the input', fromHex('ddffffffff01'), 'failure truncated'],
    ['a string length beyond the input', fromHex('dbffffffff01'), 'failure truncated'],
    ['bytes after the item', fromHex('0101'), 'failure trailingData'],
    ['the unused type byte', fromHex('c1'), 'failure invalid'],
  ],
  protobuf: [
    ['the varint of the encoding guide', fromHex('089601'), '{"1":150}'],
    ['the string of the encoding guide', fromHex('120774657374696e67'), '{"2":"testing"}'],
    ['the submessage of the encoding guide', fromHex('1a03089601'), '{"3":{"1":150}}'],
    ['a repeated field', fromHex('280122016828022803'), '{"5":[1,2,3],"4":"h"}'],
    ['a varint above 2^53', fromHex('088180808080808010'), '{"1":9007199254740993}'],
    [
      'a negative varint',
      fromHex('08feffffffffffffffff01'),
      '{"1":{"int64":-2,"uint64":18446744073709551614}}',
    ],
    ['a fixed32', fromHex('0d3333ab41'), '{"1":{"float":21.4,"fixed32":1101738803}}'],
    ['a fixed64', fromHex('09000000000000f03f'), '{"1":{"double":1,"fixed64":4607182418800017408}}'],
    ['bytes', fromHex('0a0200ff'), '{"1":"0x00FF"}'],
    ['text that is also a message', fromHex('0a026869'), '{"1":"hi"}'],
    [
      'a submessage that is also text',
      fromHex(`0a220a20${'61'.repeat(32)}`),
      `{"1":{"1":"${'a'.repeat(32)}"}}`,
    ],
    ['a truncated varint', fromHex('0896'), 'failure truncated'],
    ['a length beyond the input', fromHex('0affffffff0f01'), 'failure truncated'],
    ['a length above 2^32', fromHex('0a818080801061'), 'failure truncated'],
    ['a length above 2^63', fromHex('0af5ffffffffffffffff01'), 'failure truncated'],
    ['field number 0', fromHex('0001'), 'failure invalid'],
  ],
  sparkplug: [
    ...SPARKPLUG_EXAMPLES,
    ['a truncated payload', SPARKPLUG_EXAMPLES[0][1].subarray(0, -1), 'failure truncated'],
    ['another Protobuf schema', fromHex('0a026869'), 'failure invalid'],
  ],
  gzip: [
    ['the output of zlib', gzipSync(GZIP_TEXT), GZIP_TEXT],
    ['empty content', gzipSync(''), ''],
    ['two members', Buffer.concat([gzipSync('first '), gzipSync('second')]), 'first second'],
    ['half of a member', gzipSync(GZIP_TEXT).subarray(0, 2_000), 'failure truncated'],
    ['a member without its trailer', gzipSync(GZIP_TEXT).subarray(0, -8), 'failure truncated'],
    ['a changed byte', gzipSync('stored', { level: 0 }).fill('S', 15, 16), 'failure invalid'],
    ['a bomb', GZIP_BOMB, 'failure outputTooLarge'],
    [
      'a bomb that declares a small size',
      Buffer.concat([GZIP_BOMB, gzipSync('a')]),
      'failure outputTooLarge',
    ],
  ],
  image: [
    ...Object.entries(EXAMPLE_IMAGES).flatMap(([format, bytes]) => [
      [`a ${format} file`, bytes, `image ${format} 3x2`],
      [`a truncated ${format} file`, bytes.subarray(0, -4), 'failure truncated'],
    ]),
    ['a JPEG with padding', Buffer.concat([EXAMPLE_IMAGES.jpeg, Buffer.alloc(100)]), 'image jpeg 3x2'],
    ['a PNG of 50,000 × 50,000 pixels', createHugePng(), 'failure tooManyPixels'],
    ['no signature', fromHex('000102'), 'failure invalid'],
  ],
};

export const DECODER_EXAMPLES = Object.entries(EXAMPLES_BY_DECODER).flatMap(([decoderId, examples]) =>
  examples.map(([name, payload, expected]) => ({
    decoderId,
    name,
    payload: new Uint8Array(payload),
    expected,
  })),
);
