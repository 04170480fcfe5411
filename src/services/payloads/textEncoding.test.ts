import { Buffer } from 'buffer';
import fc from 'fast-check';

import {
  decodeText,
  decodeTextPayload,
  encodeText,
  findNonLatin1Character,
  getUtf8Prefix,
} from './textEncoding';

const LATIN1_GREETING = Uint8Array.of(0x47, 0x72, 0xfc, 0xdf, 0x65);

describe('decodeTextPayload', () => {
  test.each(['', 'ON', '100% a+b %41', 'a\tb\r\n', 'Grüße 🌡', '\ufeffwith a BOM', '\ufffd'])(
    'reads %j as text',
    (text) => {
      expect(decodeTextPayload(encodeText(text))).toBe(text);
    },
  );

  test.each([
    ['a NUL byte', [0x41, 0x00]],
    ['an escape character', [0x1b]],
    ['DEL', [0x7f]],
    ['a C1 control character', [0xc2, 0x85]],
    ['Latin-1 text', [...LATIN1_GREETING]],
    ['an overlong sequence', [0xc0, 0xaf]],
    ['an encoded surrogate', [0xed, 0xa0, 0x80]],
    ['a truncated sequence', [0xe2, 0x82]],
  ])('treats %s as binary', (_description, bytes) => {
    expect(decodeTextPayload(Uint8Array.from(bytes))).toBeUndefined();
  });

  test('decodes a character that spans two chunks', () => {
    const text = `${'a'.repeat(8_191)}€${'b'.repeat(500_000)}`;

    expect(decodeTextPayload(encodeText(text))).toBe(text);
  });
});

describe('decodeText', () => {
  test('reads 47 72 FC DF 65 as "Grüße" in Latin-1', () => {
    expect(decodeText(LATIN1_GREETING, 'latin1')).toBe('Grüße');
  });

  test.each(['utf8', 'latin1'] as const)('agrees with Buffer on any bytes in %s', (encoding) => {
    fc.assert(
      fc.property(fc.uint8Array(), (bytes) => {
        expect(decodeText(bytes, encoding)).toBe(Buffer.from(bytes).toString(encoding));
      }),
      { seed: 1 },
    );
  });
});

describe('encodeText', () => {
  test('writes one byte per character in Latin-1', () => {
    expect(encodeText('Grüße', 'latin1')).toEqual(LATIN1_GREETING);
  });

  test('names a character that Latin-1 cannot encode', () => {
    expect(() => encodeText('5 €', 'latin1')).toThrow('"€"');
  });
});

test('findNonLatin1Character returns both halves of a surrogate pair', () => {
  expect(findNonLatin1Character('ü🌡€')).toBe('🌡');
});

test.each([1, 2, 3, 4])('getUtf8Prefix drops a character that is cut at %i bytes', (maxByteCount) => {
  expect(decodeText(getUtf8Prefix(encodeText('a🌡b'), maxByteCount))).toBe('a');
});
