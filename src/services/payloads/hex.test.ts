import fc from 'fast-check';

import { formatHex, parseHex } from './hex';

test.each(['AB CD', 'abcd', 'A BC D', 'AB:CD', '0xAB, 0xCD', '0xABCD', '0XAB 0XCD', 'AB\r\nCD\n'])(
  'parses %j as two bytes',
  (text) => {
    expect(parseHex(text).bytes).toEqual(Uint8Array.of(0xab, 0xcd));
  },
);

test('parses blank text as zero bytes', () => {
  expect(parseHex(' \n').bytes).toHaveLength(0);
});

test.each(['ABC', '0xA, 0xB', 'A:B'])('reports an odd number of digits in %j', (text) => {
  expect(parseHex(text).error).toEqual({ code: 'oddLength' });
});

test.each([
  ['AB CG', 'G'],
  ['AB 🌡', '🌡'],
])('names the invalid digit in %j', (text, character) => {
  expect(parseHex(text).error).toEqual({ code: 'invalidDigit', character });
});

test('formats bytes as uppercase pairs', () => {
  expect(formatHex(Uint8Array.of(0x00, 0xff, 0x10))).toBe('00 FF 10');
});

test('parses any formatted bytes back', () => {
  fc.assert(
    fc.property(fc.uint8Array(), (bytes) => {
      expect(parseHex(formatHex(bytes)).bytes).toEqual(bytes);
    }),
    { seed: 1 },
  );
});
