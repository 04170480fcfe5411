import fc from 'fast-check';

import { highlightJson } from './highlightJson';

function listValueTokens(text) {
  return highlightJson(text)
    .filter(({ type }) => type !== 'punctuation' && type !== 'plain')
    .map((token) => `${token.type} ${token.text}`);
}

test('tells keys from strings, numbers and literals', () => {
  expect(listValueTokens('{"a": ["b", "c\\"", -1.5], "d": null}')).toEqual([
    'key "a"',
    'string "b"',
    'string "c\\""',
    'number -1.5',
    'key "d"',
    'literal null',
  ]);
});

test('highlights a key that is still being typed', () => {
  expect(listValueTokens('{"a":1,"bri')).toEqual(['key "a"', 'number 1', 'key "bri']);
});

test('ends an unterminated string at the line break', () => {
  expect(listValueTokens('["a\n1]')).toEqual(['string "a', 'number 1']);
});

test('returns tokens that concatenate to any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'{}[]:,"\\ \r\na1🌡') }), (text) => {
      const tokenTexts = highlightJson(text).map((token) => token.text);

      expect(tokenTexts.join('')).toBe(text);
    }),
    { seed: 1, numRuns: 500 },
  );
});
