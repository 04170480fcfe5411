import fc from 'fast-check';

import { createMessage } from '../../../dev/testing/createMessage';
import { encodeText } from '../payloads/textEncoding';
import {
  comparePayloads,
  getChangedRanges,
  MAX_CHANGE_COUNT,
  MAX_LIVE_COMPARISON_BYTE_COUNT,
} from './comparePayloads';

const compareTexts = (previousText, text) => comparePayloads(encodeText(previousText), encodeText(text));

const summarizeChanges = ({ changes }) =>
  changes.map(({ type, location, previousExcerpt, excerpt }) => [
    type,
    location.path ?? location.lineNumber ?? location.offset,
    previousExcerpt,
    excerpt,
  ]);

describe('JSON', () => {
  test('reports added, removed and changed keys', () => {
    expect(
      summarizeChanges(compareTexts('{"a":1,"b":{"c":2},"d":3}', '{"a":1,"b":{"c":5},"e":[4]}')),
    ).toEqual([
      ['changed', ['b', 'c'], '2', '5'],
      ['added', ['e'], undefined, '[4]'],
      ['removed', ['d'], '3', undefined],
    ]);
  });

  test('sees a change in the last digit of a 64-bit integer', () => {
    expect(summarizeChanges(compareTexts('[9007199254740992]', '[9007199254740993]'))).toEqual([
      ['changed', [0], '9007199254740992', '9007199254740993'],
    ]);
  });

  test('reports a change of type', () => {
    expect(summarizeChanges(compareTexts('{"a":"1"}', '{"a":1}'))).toEqual([['changed', ['a'], '"1"', '1']]);
  });

  test('ignores whitespace, escapes and key order', () => {
    expect(compareTexts('{"a":"\\u00fc","b":[1]}', '{ "b": [ 1 ], "a": "ü" }')).toMatchObject({
      changes: [],
      isIdentical: false,
    });
  });

  test('pairs the occurrences of a repeated key in order', () => {
    expect(summarizeChanges(compareTexts('{"a":1,"a":2,"a":3}', '{"a":1,"a":5}'))).toEqual([
      ['changed', ['a'], '2', '5'],
      ['removed', ['a'], '3', undefined],
    ]);
  });

  test('treats __proto__ as an ordinary key', () => {
    expect(summarizeChanges(compareTexts('{}', '{"__proto__":1}'))).toEqual([
      ['added', ['__proto__'], undefined, '1'],
    ]);
  });

  test('reports an insertion into an array as one addition', () => {
    expect(summarizeChanges(compareTexts('[1,2,3]', '[1,9,2,3]'))).toEqual([['added', [1], undefined, '9']]);
  });

  test('shows the differing part of two long strings', () => {
    const [change] = compareTexts(`"${'a'.repeat(1_000)}old"`, `"${'a'.repeat(1_000)}new"`).changes;

    expect([change.previousExcerpt, change.excerpt]).toEqual([
      `…${'a'.repeat(24)}old"`,
      `…${'a'.repeat(24)}new"`,
    ]);
  });

  test.each([
    ['21.1', '21.4', '+0.3'],
    ['10', '7.25', '−2.75'],
    ['5.0', '5', undefined],
    ['9007199254740992', '9007199254740993', undefined],
  ])('gives the delta from %s to %s as %s', (previousText, text, expectedDelta) => {
    expect(compareTexts(previousText, text).changes[0].delta).toBe(expectedDelta);
  });

  test('finds changes exactly when the parsed values differ', () => {
    const value = fc.letrec((tie) => ({
      value: fc.oneof(
        { maxDepth: 3 },
        fc.nat(1),
        fc.array(tie('value'), { maxLength: 2 }),
        fc.record({ a: tie('value'), b: tie('value') }, { requiredKeys: [] }),
      ),
    })).value;
    const property = fc.property(
      value.map(JSON.stringify),
      value.map(JSON.stringify),
      (previousText, text) => {
        expect(compareTexts(previousText, text).changes.length > 0).toBe(previousText !== text);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 1_000 });
  });
});

describe('text', () => {
  test('reports changed, removed and added lines', () => {
    expect(summarizeChanges(compareTexts('a\nb\nc\nd\ne', 'a\nB\nc\ne\nf'))).toEqual([
      ['changed', 2, 'b', 'B'],
      ['removed', 4, 'd', undefined],
      ['added', 5, undefined, 'f'],
    ]);
  });

  test('compares JSON with other text by line', () => {
    expect(compareTexts('{"a":1}', 'offline').kind).toBe('text');
  });

  test('reports an empty payload as a removal', () => {
    expect(summarizeChanges(compareTexts('ON', ''))).toEqual([['removed', 1, 'ON', undefined]]);
  });

  test('makes a changed line ending visible', () => {
    expect(summarizeChanges(compareTexts('a\nb', 'a\r\nb'))).toEqual([['changed', 1, 'a', 'a\\r']]);
  });

  test('pairs lines by number when most of them differ', () => {
    const createText = (suffix) =>
      Array.from({ length: 600 }, (_, index) => `line ${index}${index % 2 ? suffix : ''}`).join('\n');

    expect(compareTexts(createText('a'), createText('b')).changes).toHaveLength(300);
  });
});

describe('binary', () => {
  test('reports runs of changed bytes and an added tail', () => {
    expect(
      summarizeChanges(comparePayloads(Uint8Array.of(0, 1, 2, 3, 4), Uint8Array.of(0, 9, 9, 3, 5, 255))),
    ).toEqual([
      ['changed', 1, '01 02', '09 09'],
      ['changed', 4, '04', '05'],
      ['added', 5, undefined, 'FF'],
    ]);
  });

  test('reports a removed tail', () => {
    expect(summarizeChanges(comparePayloads(Uint8Array.of(0, 1), Uint8Array.of(0)))).toEqual([
      ['removed', 1, '01', undefined],
    ]);
  });

  test('recognizes identical payloads', () => {
    expect(comparePayloads(Uint8Array.of(0), Uint8Array.of(0)).isIdentical).toBe(true);
  });

  test('lists at most MAX_CHANGE_COUNT changes', () => {
    const comparison = comparePayloads(
      new Uint8Array(10_000),
      new Uint8Array(10_000).map((_, index) => index % 2),
    );

    expect([comparison.changes.length, comparison.hasMoreChanges]).toEqual([MAX_CHANGE_COUNT, true]);
  });
});

describe('getChangedRanges', () => {
  test('gives character offsets of changed and added JSON values', () => {
    const ranges = getChangedRanges(
      createMessage({ text: '{"ü":1,"x":0}' }),
      createMessage({ text: '{"ü":22,"b":3}' }),
    );

    expect(ranges).toEqual({
      unit: 'character',
      ranges: [
        { start: 5, end: 7 },
        { start: 12, end: 13 },
      ],
    });
  });

  test('gives byte offsets for binary payloads', () => {
    const ranges = getChangedRanges(createMessage({ text: '\0a' }), createMessage({ text: '\0b' }));

    expect(ranges).toEqual({ unit: 'byte', ranges: [{ start: 1, end: 2 }] });
  });

  test('gives no ranges for a payload too large to compare live', () => {
    const message = createMessage({ text: 'b'.repeat(MAX_LIVE_COMPARISON_BYTE_COUNT + 1) });

    expect(getChangedRanges(createMessage({ text: 'a' }), message).ranges).toEqual([]);
  });
});
