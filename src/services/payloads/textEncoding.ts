import { Buffer } from 'buffer';

export type TextEncoding = 'utf8' | 'latin1';

/** Keeps the argument list of `String.fromCharCode` well below every engine's limit. */
const DECODE_CHUNK_BYTE_COUNT = 8_192;
const MAX_UTF8_CONTINUATION_BYTE_COUNT = 3;

const PRINTABLE_ASCII_PATTERN = /^[\x20-\x7e\t\r\n]*$/;
const CONTROL_CHARACTER_PATTERN = /[\x00-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f]/;
const NON_LATIN1_PATTERN = /[^\x00-\xff]/;

// On Hermes, `Buffer` and `TextDecoder` decode in interpreted loops. The built-in functions used
// here run natively and are about ten times as fast.

const { fromCharCode } = String;
const { apply } = Reflect;

/** Maps each byte to the character U+0000–U+00FF. */
export function decodeLatin1(bytes: Uint8Array): string {
  if (bytes.length <= DECODE_CHUNK_BYTE_COUNT) {
    return apply(fromCharCode, undefined, bytes);
  }
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += DECODE_CHUNK_BYTE_COUNT) {
    chunks.push(decodeLatin1(bytes.subarray(offset, offset + DECODE_CHUNK_BYTE_COUNT)));
  }
  return chunks.join('');
}

/** Takes bytes that `escape` has percent-encoded. Returns `undefined` unless they are valid UTF-8. */
function decodeEscapedUtf8(percentEncodedText: string): string | undefined {
  try {
    return decodeURIComponent(percentEncodedText);
  } catch {
    return undefined;
  }
}

/**
 * Returns `undefined` unless `bytes` are valid UTF-8. `byteCount` is `bytes.length`, which on Hermes takes a
 * native call to read.
 */
export function decodeStrictUtf8(bytes: Uint8Array, byteCount: number): string | undefined {
  const isShort = byteCount <= DECODE_CHUNK_BYTE_COUNT;
  const byteString: string = isShort ? apply(fromCharCode, undefined, bytes) : decodeLatin1(bytes);
  const percentEncodedText = escape(byteString);
  return percentEncodedText.length === byteCount ? percentEncodedText : decodeEscapedUtf8(percentEncodedText);
}

/**
 * Applies the text-or-binary rule. Returns the text if `payload` is valid UTF-8 without control
 * characters other than tab, CR and LF, and `undefined` if it is binary.
 */
export function decodeTextPayload(payload: Uint8Array): string | undefined {
  const byteString = decodeLatin1(payload);
  if (PRINTABLE_ASCII_PATTERN.test(byteString)) {
    return byteString;
  }
  const text = decodeEscapedUtf8(escape(byteString));
  return text === undefined || CONTROL_CHARACTER_PATTERN.test(text) ? undefined : text;
}

/** Decodes any bytes. In UTF-8, an invalid sequence becomes U+FFFD. */
export function decodeText(bytes: Uint8Array, encoding: TextEncoding = 'utf8'): string {
  if (encoding === 'latin1') {
    return decodeLatin1(bytes);
  }
  return decodeTextPayload(bytes) ?? Buffer.from(bytes).toString('utf8');
}

/** Returns the first character of `text` that Latin-1 cannot encode. */
export function findNonLatin1Character(text: string): string | undefined {
  const index = text.search(NON_LATIN1_PATTERN);
  return index === -1 ? undefined : [...text.slice(index, index + 2)][0];
}

/** Throws a `RangeError` if `encoding` is Latin-1 and `findNonLatin1Character` finds a character. */
export function encodeText(text: string, encoding: TextEncoding = 'utf8'): Uint8Array {
  if (encoding === 'utf8') {
    return new TextEncoder().encode(text);
  }
  const invalidCharacter = findNonLatin1Character(text);
  if (invalidCharacter !== undefined) {
    throw new RangeError(`character "${invalidCharacter}" is outside the range of encoding latin1`);
  }
  return new Uint8Array(Buffer.from(text, 'latin1'));
}

/** Returns a view of at most `maxByteCount` leading bytes that does not end inside a UTF-8 sequence. */
export function getUtf8Prefix(bytes: Uint8Array, maxByteCount: number): Uint8Array {
  if (bytes.length <= maxByteCount) {
    return bytes;
  }
  const minEnd = Math.max(0, maxByteCount - MAX_UTF8_CONTINUATION_BYTE_COUNT);
  for (let end = maxByteCount; end >= minEnd; end -= 1) {
    const isContinuationByte = (bytes[end] & 0xc0) === 0x80;
    if (!isContinuationByte) {
      return bytes.subarray(0, end);
    }
  }
  return bytes.subarray(0, maxByteCount);
}
