import type { PayloadFormat } from './inspectPayload';
import { findByteMatches, findTextMatches, type OffsetRange, type SearchQuery } from './searchQuery';
import { decodeText, decodeTextPayload, type TextEncoding } from './textEncoding';

export const MAX_PAYLOAD_MATCH_COUNT = 10_000;

/** Returns the matches in all of `bytes`: byte ranges for the hex view, and character ranges otherwise. */
export function searchPayload(
  bytes: Uint8Array,
  query: SearchQuery,
  format: PayloadFormat,
  encoding: TextEncoding,
): OffsetRange[] {
  if (format === 'hex') {
    return findByteMatches(bytes, query, MAX_PAYLOAD_MATCH_COUNT);
  }
  const text = decodeText(bytes, encoding);
  const matches = findTextMatches(text, query, MAX_PAYLOAD_MATCH_COUNT, encoding);
  // The JSON view shows a space after each colon, which a user types but compact JSON lacks.
  const compactText = query.text.replaceAll('": ', '":');
  return matches.length === 0 && format === 'json' && compactText !== query.text
    ? findTextMatches(text, { ...query, text: compactText }, MAX_PAYLOAD_MATCH_COUNT)
    : matches;
}

/** Returns true if `query` matches `bytes` in a way that only the hex view can show. */
export function matchesOnlyInHex(bytes: Uint8Array, query: SearchQuery): boolean {
  const text = decodeTextPayload(bytes);
  const hasTextMatch = text !== undefined && findTextMatches(text, query, 1).length > 0;
  return !hasTextMatch && findByteMatches(bytes, query, 1).length > 0;
}
