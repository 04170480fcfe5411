import { parseHex } from './hex';
import { decodeLatin1, decodeTextPayload, encodeText, type TextEncoding } from './textEncoding';

/** A half-open range of character or byte offsets. */
export interface OffsetRange {
  readonly start: number;
  readonly end: number;
}

/** A literal substring query. */
export interface SearchQuery {
  readonly text: string;
  readonly matchCase: boolean;
  /** Set when `text` is `0x` followed by whole bytes. The query then also matches these bytes. */
  readonly bytes: Uint8Array | undefined;
}

/** Returns `undefined` for an empty `text`. Whitespace is significant. */
export function parseSearchQuery(text: string, matchCase: boolean): SearchQuery | undefined {
  if (text === '') {
    return undefined;
  }
  const bytes = /^0x/i.test(text) ? parseHex(text).bytes : undefined;
  return { text, matchCase, bytes: bytes?.length ? bytes : undefined };
}

/**
 * Lowercases `text` so that offsets in the result apply to `text`. Plain `toLowerCase` turns İ into
 * two characters, and Σ into ς or σ depending on its neighbors.
 */
export function foldCase(text: string): string {
  return text.replaceAll('İ', 'i').toLowerCase().replaceAll('ς', 'σ');
}

function findOccurrences(text: string, pattern: string, maxCount: number): OffsetRange[] {
  const ranges: OffsetRange[] = [];
  let start = text.indexOf(pattern);
  while (start !== -1 && ranges.length < maxCount) {
    ranges.push({ start, end: start + pattern.length });
    start = text.indexOf(pattern, start + pattern.length);
  }
  return ranges;
}

/** Returns the first `maxCount` ranges in offset order, without any that overlaps an earlier one. */
function mergeRanges(ranges: OffsetRange[], maxCount: number): OffsetRange[] {
  const mergedRanges: OffsetRange[] = [];
  let previousEnd = 0;
  for (const range of ranges.sort((first, second) => first.start - second.start)) {
    if (range.start >= previousEnd && mergedRanges.length < maxCount) {
      mergedRanges.push(range);
      previousEnd = range.end;
    }
  }
  return mergedRanges;
}

function findMatches(
  text: string,
  patterns: { text: string[]; bytes: string | undefined },
  matchCase: boolean,
  maxCount: number,
): OffsetRange[] {
  const normalizeCase = matchCase ? String : foldCase;
  const normalizedText = normalizeCase(text);
  const textRanges = [...new Set(patterns.text)].flatMap((pattern) =>
    findOccurrences(normalizedText, normalizeCase(pattern), maxCount),
  );
  const byteRanges = patterns.bytes ? findOccurrences(text, patterns.bytes, maxCount) : [];
  return mergeRanges(textRanges.concat(byteRanges), maxCount);
}

/**
 * Returns character ranges in `text`, in order and without overlap. The query's bytes match where
 * they spell whole characters in `encoding`.
 */
export function findTextMatches(
  text: string,
  query: SearchQuery,
  maxCount: number,
  encoding: TextEncoding = 'utf8',
): OffsetRange[] {
  const decodeBytes = encoding === 'latin1' ? decodeLatin1 : decodeTextPayload;
  const patterns = { text: [query.text], bytes: query.bytes && decodeBytes(query.bytes) };
  return findMatches(text, patterns, query.matchCase, maxCount);
}

/** Returns byte ranges in `bytes`, in order and without overlap. Text matches as UTF-8 or Latin-1. */
export function findByteMatches(bytes: Uint8Array, query: SearchQuery, maxCount: number): OffsetRange[] {
  const patterns = {
    text: [query.text, decodeLatin1(encodeText(query.text))],
    bytes: query.bytes && decodeLatin1(query.bytes),
  };
  return findMatches(decodeLatin1(bytes), patterns, query.matchCase, maxCount);
}
