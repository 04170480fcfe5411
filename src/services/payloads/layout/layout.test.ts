import fc from 'fast-check';

import { jsonTextArbitrary } from '../../../../dev/testing/jsonTextArbitrary';
import { formatJson } from '../jsonLines';
import { collapseLayout, expandToOffset, listTopLevelPaths } from './collapseLayout';
import { getBytesPerRow, layOutHex } from './hexLayout';
import { getJsonIndent, layOutJson } from './jsonLayout';
import { ROWS_PER_SLICE } from './rowLayout';
import { getHexSpans, getTextSpans } from './rowSpans';
import { layOutText } from './textLayout';

const NO_MATCHES = { ranges: [], activeRange: undefined };
const NESTED_JSON = '{"a":{"b":[1,2]},"c":[3],"d":4}';

function layOutAllSlices(layout) {
  return layout.layOutNextSlice ? layOutAllSlices(layout.layOutNextSlice()) : layout;
}

function listRows(layout) {
  return Array.from({ length: layout.rowCount }, (_, rowIndex) => layout.getRow(rowIndex));
}

function joinSpans(spans) {
  return spans.map((span) => span.text).join('');
}

function listRowTexts(text, layout) {
  return listRows(layout).map((row) => joinSpans(getTextSpans(text, row, NO_MATCHES)));
}

describe('text', () => {
  test.each([
    ['splits at LF and CRLF', 'a\r\n\nb\n', ['a', '', 'b']],
    ['wraps after a space', 'living room lamp', ['living ', 'room lamp']],
    ['wraps a long word at the column limit', 'abcdefghijkl', ['abcdefghij', 'kl']],
    ['counts a wide character as two columns', '温度温度温度', ['温度温度温', '度']],
    ['keeps a surrogate pair in one row', 'abcdefgh🌡', ['abcdefgh', '🌡']],
    ['shows a control character as a dot', 'a\0b', ['a·b']],
  ])('%s', (_description, text, expectedRows) => {
    expect(listRowTexts(text, layOutText(text, 10))).toEqual(expectedRows);
  });

  test('lays out only the first slice of one very long line', () => {
    const layout = layOutText('a'.repeat(1_000_000), 40);

    expect(layout.getRow(ROWS_PER_SLICE - 1)).toBeDefined();
    expect(layout.getRow(ROWS_PER_SLICE)).toBeUndefined();
    expect(layout.rowCount).toBe(25_000);
  });

  test('finds the row of an offset once its slice is laid out', () => {
    const layout = layOutText('a'.repeat(100_000), 40);

    expect(layout.findRowIndex(99_999)).toBeUndefined();
    expect(layOutAllSlices(layout).findRowIndex(99_999)).toBe(2_499);
  });
});

describe('JSON', () => {
  test('shows the lines of formatJson', () => {
    fc.assert(
      fc.property(jsonTextArbitrary, ({ text }) => {
        const expectedLines = formatJson(text).split('\n');

        expect(listRowTexts(text, layOutJson(text, 200))).toEqual(
          expectedLines.map((line) => line.trimStart()),
        );
      }),
      { seed: 1 },
    );
  });

  test('wraps lines to the column count without losing a character', () => {
    fc.assert(
      fc.property(jsonTextArbitrary, fc.integer({ min: 8, max: 20 }), ({ text }, columnCount) => {
        const layout = layOutJson(text, columnCount);
        const rowTexts = listRowTexts(text, layout);
        const rowWidths = listRows(layout).map(
          (row, index) =>
            getJsonIndent(row.jsonLine.depth, !row.lineNumber, columnCount) + rowTexts[index].length,
        );

        expect(rowTexts.join('')).toBe(formatJson(text).replace(/\n */g, ''));
        expect(Math.max(...rowWidths)).toBeLessThanOrEqual(columnCount);
      }),
      { seed: 1 },
    );
  });

  test('moves a value to its own row before splitting it', () => {
    const text = '{"address":"0x00158d00"}';

    expect(listRowTexts(text, layOutJson(text, 20))).toEqual(['{', '"address": ', '"0x00158d00"', '}']);
  });

  test('shows any prefix of a document', () => {
    for (let length = 1; length < NESTED_JSON.length; length += 1) {
      const prefix = NESTED_JSON.slice(0, length);

      expect(listRowTexts(prefix, layOutJson(prefix, 40)).join('').replaceAll(' ', '')).toBe(prefix);
    }
  });

  test.each([
    [256, undefined],
    [257, true],
  ])('%i levels of nesting set isTooDeep to %s', (depth, expectedValue) => {
    expect(layOutAllSlices(layOutJson('['.repeat(depth) + ']'.repeat(depth), 40)).isTooDeep).toBe(
      expectedValue,
    );
  });

  test('highlights a match that spans several tokens', () => {
    const match = { start: 3, end: 8 };
    const text = '{"ab":"cd"}';

    const spans = getTextSpans(text, layOutJson(text, 40).getRow(1), { ranges: [match], activeRange: match });

    expect(joinSpans(spans.filter((span) => span.highlight === 'activeMatch'))).toBe('b": "c');
  });
});

describe('collapsing', () => {
  const layout = layOutJson(NESTED_JSON, 40);
  const allPaths = new Set(layout.containers.keys());

  test('hides the children of collapsed containers', () => {
    const collapsedLayout = collapseLayout(layout, new Set(listTopLevelPaths(layout)));

    expect(listRowTexts(NESTED_JSON, collapsedLayout)).toEqual(['{', '"a": {', '"c": [', '"d": 4', '}']);
  });

  test('leaves one row when the root is collapsed', () => {
    expect(collapseLayout(layout, allPaths).rowCount).toBe(1);
  });

  test('opens only the containers around an offset', () => {
    const offset = NESTED_JSON.indexOf('3');

    const collapsedLayout = collapseLayout(layout, expandToOffset(layout, allPaths, offset));

    expect(listRowTexts(NESTED_JSON, collapsedLayout)).toEqual([
      '{',
      '"a": {',
      '"c": [',
      '3',
      '],',
      '"d": 4',
      '}',
    ]);
    expect(collapsedLayout.findRowIndex(offset)).toBe(3);
  });

  test('keeps a container collapsed when the lines before it change', () => {
    const nextText = '{"new":0,"c":[3,4]}';

    const collapsedLayout = collapseLayout(layOutJson(nextText, 40), new Set(listTopLevelPaths(layout)));

    expect(listRowTexts(nextText, collapsedLayout)).toEqual(['{', '"new": 0,', '"c": [', '}']);
  });

  test('tells repeated keys apart', () => {
    expect(listTopLevelPaths(layOutJson('{"a":[1],"a":[2]}', 40))).toHaveLength(2);
  });
});

describe('hex', () => {
  test.each([
    [36, 4],
    [37, 8],
    [80, 16],
  ])('%i columns hold %i bytes per row', (columnCount, expectedByteCount) => {
    expect(getBytesPerRow(100, columnCount)).toBe(expectedByteCount);
  });

  test('shows the last, shorter row in hex and ASCII', () => {
    const bytes = Uint8Array.of(1, 2, 3, 4, 0x00, 0xff, 0x41);

    const { hexSpans, asciiSpans } = getHexSpans(bytes, layOutHex(bytes.length, 4).getRow(1), NO_MATCHES);

    expect([joinSpans(hexSpans), joinSpans(asciiSpans)]).toEqual(['00 FF 41', '··A']);
  });
});
