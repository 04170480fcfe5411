import fc from 'fast-check';

import { jsonTextArbitrary } from '../../../dev/testing/jsonTextArbitrary';
import { walkJson } from './jsonTree';
import { parseJson } from './parseJson';

function listScalars(text) {
  const scalars = [];
  walkJson(parseJson(text).root, (node, path) => 'source' in node && scalars.push([path, node.source]));
  return scalars;
}

function isAcceptedByJsonParse(text) {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

test('keeps digits, key order and repeated keys', () => {
  expect(listScalars('{"id":9007199254740993,"v":5.0,"1":[true],"v":null}')).toEqual([
    [['id'], '9007199254740993'],
    [['v'], '5.0'],
    [['1', 0], 'true'],
    [['v'], 'null'],
  ]);
});

test('unescapes a string and keeps its source', () => {
  expect(parseJson(' "\\u00fc\\\\" ').root).toEqual({
    type: 'string',
    start: 1,
    end: 11,
    source: '"\\u00fc\\\\"',
    text: 'ü\\',
  });
});

test.each([
  ['', 'unexpectedEnd', 1, 1],
  ['{"a":1', 'unexpectedEnd', 1, 7],
  ['{\n  "a": ON\n}', 'expectedValue', 2, 8],
  ['{“a”:1}', 'expectedKey', 1, 2],
  ['{"a" 1}', 'expectedColon', 1, 6],
  ['[1 2]', 'expectedCommaOrClose', 1, 4],
  ['[1,\r\n]', 'trailingComma', 1, 3],
  ['{} // note', 'trailingContent', 1, 4],
  ['{"a:1}', 'unterminatedString', 1, 2],
  ['{"a":"b,\n"c":1}', 'unterminatedString', 1, 6],
  ['"\\x"', 'invalidString', 1, 1],
  ['[01]', 'invalidNumber', 1, 2],
])('reports %j as %s at line %i, column %i', (text, code, line, column) => {
  expect(parseJson(text).error).toMatchObject({ code, line, column });
});

test('accepts 256 levels of nesting', () => {
  expect(parseJson('['.repeat(256) + ']'.repeat(256)).error).toBeUndefined();
});

test.each([257, 100_000])('refuses %i levels of nesting', (depth) => {
  expect(parseJson('['.repeat(depth) + ']'.repeat(depth)).error.code).toBe('tooDeep');
});

test('accepts exactly what JSON.parse accepts after a random edit', () => {
  const insertedText = fc.constantFrom('', ...'"\\,:[]{}0.e- \n\0\u00a0');
  fc.assert(
    fc.property(
      jsonTextArbitrary,
      fc.nat(),
      fc.nat(1),
      insertedText,
      ({ text }, seed, deleteCount, insertion) => {
        const offset = seed % text.length;
        const editedText = text.slice(0, offset) + insertion + text.slice(offset + deleteCount);

        expect(parseJson(editedText).error === undefined).toBe(isAcceptedByJsonParse(editedText));
      },
    ),
    { seed: 1, numRuns: 2_000 },
  );
});
