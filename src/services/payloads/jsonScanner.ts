// JSON is read from its source text, since `JSON.parse` rounds numbers, reorders keys and drops
// repeated keys. These functions compare character codes, which is the fastest way on Hermes.

export const MAX_JSON_DEPTH = 256;

export const QUOTE = 0x22;
export const COMMA = 0x2c;
export const COLON = 0x3a;
export const OPEN_BRACKET = 0x5b;
export const CLOSE_BRACKET = 0x5d;
export const OPEN_BRACE = 0x7b;
export const CLOSE_BRACE = 0x7d;
const BACKSLASH = 0x5c;
const SPACE = 0x20;
const TAB = 0x09;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;

export const JSON_NUMBER_PATTERN = /^-?(0|[1-9]\d*)(\.\d+)?([eE][+-]?\d+)?$/;

/** Returns the offset of the first character at or after `start` that is not JSON whitespace. */
export function skipWhitespace(text: string, start: number): number {
  let offset = start;
  let code = text.charCodeAt(offset);
  while (code === SPACE || code === LINE_FEED || code === CARRIAGE_RETURN || code === TAB) {
    offset += 1;
    code = text.charCodeAt(offset);
  }
  return offset;
}

/** Returns the offset after the string that opens at `start`, or -1 if it is not terminated. */
export function findStringEnd(text: string, start: number): number {
  let quoteOffset = text.indexOf('"', start + 1);
  while (quoteOffset !== -1) {
    let backslashCount = 0;
    while (text.charCodeAt(quoteOffset - backslashCount - 1) === BACKSLASH) {
      backslashCount += 1;
    }
    if (backslashCount % 2 === 0) {
      return quoteOffset + 1;
    }
    quoteOffset = text.indexOf('"', quoteOffset + 1);
  }
  return -1;
}

/** Returns the offset after the number or literal that begins at `start`. */
export function findWordEnd(text: string, start: number): number {
  let offset = start;
  let code = text.charCodeAt(offset);
  while (code > SPACE && code !== COMMA && code !== CLOSE_BRACE && code !== CLOSE_BRACKET && code !== QUOTE) {
    offset += 1;
    code = text.charCodeAt(offset);
  }
  return offset;
}
