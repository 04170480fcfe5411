import { formatHexByte } from '../hex';
import { getJsonTokenType, type JsonTokenType } from '../highlightJson';
import { skipWhitespace } from '../jsonScanner';
import type { OffsetRange } from '../searchQuery';
import type { PayloadRow } from './rowLayout';

export type SpanType = JsonTokenType | 'printableByte' | 'zeroByte';

/** A run of text with one style. */
export interface TextSpan {
  readonly type: SpanType;
  readonly text: string;
  readonly highlight?: 'match' | 'activeMatch';
}

/** The search matches that overlap one row. */
export interface RowMatches {
  readonly ranges: readonly OffsetRange[];
  readonly activeRange: OffsetRange | undefined;
}

/** Characters that have no glyph, or that would break or reorder a row. */
const INVISIBLE_CHARACTER_PATTERN = /[\x00-\x1f\x7f-\x9f\u2028-\u202e\ufeff]/g;

function getHighlight(offset: number, matches: RowMatches): TextSpan['highlight'] {
  const range = matches.ranges.find(({ start, end }) => start <= offset && offset < end);
  return range && (range === matches.activeRange ? 'activeMatch' : 'match');
}

/** Returns the spans of `text` from `start` to `end`, split where a match begins or ends. */
function splitSpan(
  text: string,
  type: SpanType,
  start: number,
  end: number,
  matches: RowMatches,
): TextSpan[] {
  const matchOffsets = matches.ranges.flatMap((range) => [range.start, range.end]);
  const offsets = [start, ...new Set(matchOffsets.filter((offset) => offset > start && offset < end)), end];
  return offsets.slice(0, start < end ? -1 : 0).map((offset, index) => ({
    type,
    text: text
      .slice(offset, offsets[index + 1])
      .replaceAll('\t', ' ')
      .replace(INVISIBLE_CHARACTER_PATTERN, '·'),
    highlight: getHighlight(offset, matches),
  }));
}

/** Returns the spans of a text or JSON row, without its indent. */
export function getTextSpans(text: string, row: PayloadRow, matches: RowMatches): TextSpan[] {
  const createSpans = (type: SpanType, start: number, end: number): TextSpan[] =>
    splitSpan(text, type, Math.max(start, row.start), Math.min(end, row.end), matches);

  const line = row.jsonLine;
  if (!line) {
    return createSpans('plain', row.start, row.end);
  }
  const spans = createSpans('key', line.start, line.keyEnd);
  if (line.keyEnd > line.start) {
    const colonOffset = skipWhitespace(text, line.keyEnd);
    const colonSpans = createSpans('punctuation', colonOffset, colonOffset + 1);
    spans.push(...colonSpans.map((span) => ({ ...span, text: ': ' })));
  }
  const valueType = getJsonTokenType(text.slice(line.valueStart, line.valueEnd) || ' ', false);
  const valueSpans = createSpans(valueType, line.valueStart, line.valueEnd);
  // An empty object or array may hold whitespace.
  const removeWhitespace = (span: TextSpan): TextSpan => ({ ...span, text: span.text.replace(/[ ·]/g, '') });
  spans.push(...(valueType === 'punctuation' ? valueSpans.map(removeWhitespace) : valueSpans));
  if (line.hasComma) {
    const commaOffset = skipWhitespace(text, line.valueEnd);
    spans.push(...createSpans('punctuation', commaOffset, commaOffset + 1));
  }
  return spans;
}

/** Returns the spans of a row's hex column and ASCII column. */
export function getHexSpans(
  bytes: Uint8Array,
  row: PayloadRow,
  matches: RowMatches,
): { hexSpans: TextSpan[]; asciiSpans: TextSpan[] } {
  const hexSpans: TextSpan[] = [];
  const asciiSpans: TextSpan[] = [];
  for (let offset = row.start; offset < row.end; offset += 1) {
    const byte = bytes[offset];
    const isPrintable = byte >= 0x20 && byte < 0x7f;
    const highlight = getHighlight(offset, matches);
    if (offset > row.start) {
      hexSpans.push({ type: 'plain', text: ' ' });
    }
    const type = isPrintable ? 'printableByte' : byte === 0 ? 'zeroByte' : 'plain';
    hexSpans.push({ type, text: formatHexByte(byte), highlight });
    asciiSpans.push({ type: 'plain', text: isPrintable ? String.fromCharCode(byte) : '·', highlight });
  }
  return { hexSpans, asciiSpans };
}
