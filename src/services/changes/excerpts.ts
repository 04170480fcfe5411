import { formatHex } from '../payloads/hex';

const MAX_EXCERPT_LENGTH = 160;
const CONTEXT_LENGTH = 24;
const MAX_EXCERPT_BYTE_COUNT = 32;

/** A double holds the difference of two such numbers exactly enough to print it. */
const SHORT_DECIMAL_PATTERN = /^-?\d{1,14}$|^-?\d{1,8}\.(\d{1,6})$/;

/** Returns where the excerpts of two texts start, so that both include the first difference. */
export function findExcerptStart(previousText: string, text: string): number {
  const commonLength = Math.min(previousText.length, text.length);
  let offset = 0;
  while (offset < commonLength && previousText.charCodeAt(offset) === text.charCodeAt(offset)) {
    offset += 1;
  }
  return offset + CONTEXT_LENGTH < MAX_EXCERPT_LENGTH ? 0 : offset - CONTEXT_LENGTH;
}

export function getTextExcerpt(text: string, start: number): string {
  const end = start + MAX_EXCERPT_LENGTH;
  const excerpt = text
    .slice(start, end)
    // Either cut may fall inside a surrogate pair.
    .replace(/^[\udc00-\udfff]|[\ud800-\udbff]$/g, '')
    // Only a JSON container spans lines.
    .replace(/\s*\n\s*/g, ' ')
    .replaceAll('\r', '\\r');
  return `${start > 0 ? '…' : ''}${excerpt}${end < text.length ? '…' : ''}`;
}

export function getByteExcerpt(bytes: Uint8Array): string {
  const hex = formatHex(bytes.subarray(0, MAX_EXCERPT_BYTE_COUNT));
  return bytes.length > MAX_EXCERPT_BYTE_COUNT ? `${hex} …` : hex;
}

/** Returns `undefined` unless both texts are short decimal numbers of different value. */
export function formatDelta(previousText: string, text: string): string | undefined {
  const previousMatch = SHORT_DECIMAL_PATTERN.exec(previousText);
  const match = SHORT_DECIMAL_PATTERN.exec(text);
  const delta = Number(text) - Number(previousText);
  if (!previousMatch || !match || delta === 0) {
    return undefined;
  }
  const fractionDigitCount = Math.max(previousMatch[1]?.length ?? 0, match[1]?.length ?? 0);
  return `${delta > 0 ? '+' : '−'}${Math.abs(delta).toFixed(fractionDigitCount)}`;
}
