import {
  findByteMatches,
  findTextMatches,
  type OffsetRange,
  type SearchQuery,
} from '../payloads/searchQuery';
import { decodeTextPayload, getUtf8Prefix } from '../payloads/textEncoding';

/** A larger payload is searched in windows of this size, so that no step of a scan takes long. */
export const WINDOW_BYTE_COUNT = 16_384;

/** Bounds the overlap between windows. The search field takes no more. */
export const MAX_QUERY_LENGTH = 1_000;

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** The first match in a window. `range` is in characters of `text`, or in bytes when `text` is undefined. */
export interface WindowMatch {
  bytes: Uint8Array;
  text: string | undefined;
  range: OffsetRange;
}

export function getWindowCount(payload: Uint8Array): number {
  return Math.ceil(payload.length / WINDOW_BYTE_COUNT);
}

/** Windows start and end at character boundaries, and overlap so that a match can cross from one to the next. */
export function findWindowMatch(
  payload: Uint8Array,
  windowIndex: number,
  query: SearchQuery,
): WindowMatch | undefined {
  const overlapByteCount = (query.text.length + 1) * MAX_UTF8_BYTES_PER_CODE_UNIT;
  const start = getUtf8Prefix(payload, windowIndex * WINDOW_BYTE_COUNT).length;
  const bytes = getUtf8Prefix(payload, (windowIndex + 1) * WINDOW_BYTE_COUNT + overlapByteCount).subarray(
    start,
  );
  const text = decodeTextPayload(bytes);
  const [range] = text === undefined ? findByteMatches(bytes, query, 1) : findTextMatches(text, query, 1);
  return range && { bytes, text, range };
}
