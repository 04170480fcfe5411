import { findTokenEnd } from './jsonLines';
import { parseJson } from './parseJson';
import { decodeTextPayload, getUtf8Prefix } from './textEncoding';

export const MAX_SHOWN_BYTE_COUNT = 1024 * 1024;
export const TRUNCATED_BYTE_COUNT = 64 * 1024;
const PROBE_BYTE_COUNT = 1024;

export type PayloadFormat = 'json' | 'text' | 'hex';

export interface InspectedPayload {
  readonly bytes: Uint8Array;
  /** All of `bytes`, or their start if `isTruncated`. */
  readonly shownBytes: Uint8Array;
  readonly isTruncated: boolean;
  /** `shownBytes` as UTF-8, or `undefined` if they are binary. */
  readonly text: string | undefined;
  /** The format that the payload opens in. */
  readonly format: PayloadFormat;
}

function isJsonDocument(text: string): boolean {
  try {
    // The native parser validates ten times as fast as `parseJson`. Its result is not used.
    JSON.parse(text);
    return true;
  } catch (error) {
    // Hermes throws a RangeError on deep nesting. The row layout then reports the depth limit.
    return error instanceof RangeError;
  }
}

/** Returns true if `text` is valid JSON up to its last token, which may be cut. */
function isJsonPrefix(text: string): boolean {
  if (!/^\s*[[{]/.test(text)) {
    return false;
  }
  const { error } = parseJson(text);
  return !error || error.code === 'tooDeep' || findTokenEnd(text, error.offset) >= text.length;
}

/** Chooses the part of a payload to show, and its format. Only that part is read. */
export function inspectPayload(bytes: Uint8Array, isFullyLoaded = false): InspectedPayload {
  const isTruncated = !isFullyLoaded && bytes.length > MAX_SHOWN_BYTE_COUNT;
  const shownBytes = isTruncated ? getUtf8Prefix(bytes, TRUNCATED_BYTE_COUNT) : bytes;
  const hasTextPrefix = decodeTextPayload(getUtf8Prefix(bytes, PROBE_BYTE_COUNT)) !== undefined;
  const text = hasTextPrefix ? decodeTextPayload(shownBytes) : undefined;
  if (text === undefined) {
    return { bytes, shownBytes, isTruncated, text, format: 'hex' };
  }
  const isJson = isTruncated ? isJsonPrefix(text) : isJsonDocument(text);
  return { bytes, shownBytes, isTruncated, text, format: isJson ? 'json' : 'text' };
}
