import { formatHex } from '../payloads/hex';
import type { TextSpan } from '../payloads/layout/rowSpans';
import { findTextMatches, type OffsetRange, type SearchQuery } from '../payloads/searchQuery';
import { findWindowMatch } from './payloadMatches';

const TRAILING_CHARACTER_COUNT = 120;
const LEADING_BYTE_COUNT = 4;
const TRAILING_BYTE_COUNT = 24;

function createSpans(before: string, match: string, after: string): TextSpan[] {
  return [
    { type: 'plain', text: before },
    { type: 'plain', text: match, highlight: 'match' },
    { type: 'plain', text: after },
  ];
}

/** Keeps at most `leadingCount` characters before the match, so that it is in view on one line. */
function createTextExcerpt(
  text: string,
  { start, end }: OffsetRange,
  leadingCount: number,
  isCut = false,
): TextSpan[] {
  const lineStart = start === 0 ? 0 : text.lastIndexOf('\n', start - 1) + 1;
  const excerptStart = Math.max(lineStart, start - leadingCount);
  return createSpans(
    (excerptStart > 0 || isCut ? '…' : '') + text.slice(excerptStart, start).trimStart(),
    text.slice(start, end),
    text.slice(end, end + TRAILING_CHARACTER_COUNT).split(/[\r\n]/)[0],
  );
}

function createHexExcerpt(bytes: Uint8Array, { start, end }: OffsetRange, isCut: boolean): TextSpan[] {
  const excerptStart = Math.max(0, start - LEADING_BYTE_COUNT);
  return createSpans(
    `${excerptStart > 0 || isCut ? '…' : ''}${formatHex(bytes.subarray(excerptStart, start))} `.trimStart(),
    formatHex(bytes.subarray(start, end)),
    ` ${formatHex(bytes.subarray(end, end + TRAILING_BYTE_COUNT))}`,
  );
}

/** Returns the line of `topic` with its first match highlighted. */
export function getTopicExcerpt(
  topic: string,
  query: SearchQuery,
  leadingCount: number,
): TextSpan[] | undefined {
  const [range] = findTextMatches(topic, query, 1);
  return range && createTextExcerpt(topic, range, leadingCount);
}

/** Returns the line, or the bytes, around the first match in one window of `payload`. */
export function getPayloadExcerpt(
  payload: Uint8Array,
  windowIndex: number,
  query: SearchQuery,
  leadingCount: number,
): TextSpan[] | undefined {
  const match = findWindowMatch(payload, windowIndex, query);
  if (!match) return undefined;
  return match.text === undefined
    ? createHexExcerpt(match.bytes, match.range, windowIndex > 0)
    : createTextExcerpt(match.text, match.range, leadingCount, windowIndex > 0);
}
