import fc from 'fast-check';

import { jsonTextArbitrary } from '../../../dev/testing/jsonTextArbitrary';
import { extractJsonValue, formatJson } from './jsonLines';

test('keeps digits, key order and repeated keys', () => {
  expect(formatJson('{"id":9007199254740993,"v":5.0,"1":[],"v":{ }}')).toBe(
    '{\n  "id": 9007199254740993,\n  "v": 5.0,\n  "1": [],\n  "v": {}\n}',
  );
});

test('changes only the whitespace between tokens', () => {
  fc.assert(
    fc.property(jsonTextArbitrary, ({ text, tokens }) => {
      const compactText = formatJson(text).replace(/("(?:[^"\\]|\\.)*")|\s+/g, '$1');

      expect(compactText).toBe(tokens.join(''));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('indents as JSON.stringify does', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (value) => {
      expect(formatJson(JSON.stringify(value))).toBe(JSON.stringify(value, null, 2));
    }),
    { seed: 1 },
  );
});

test.each([
  ['a number with its digits', '9007199254740993', '9007199254740993'],
  ['a string without quotes and escapes', '"a\\"\\u00fc"', 'a"ü'],
  ['an object as it was sent', '{"v": 5.0,"v":[ ]}', '{"v": 5.0,"v":[ ]}'],
])('extracts %s', (_description, source, expectedText) => {
  expect(extractJsonValue(`{"a":${source},"b":2}`, 5)).toBe(expectedText);
});
