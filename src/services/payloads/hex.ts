import { Buffer } from 'buffer';

export type HexError = { code: 'oddLength' } | { code: 'invalidDigit'; character: string };

export type HexParseResult =
  { bytes: Uint8Array; error?: undefined } | { bytes?: undefined; error: HexError };

const GROUP_SEPARATOR_PATTERN = /0x|[,:]/i;
const INVALID_DIGIT_PATTERN = /[^0-9a-f]/iu;

const HEX_PAIRS = Array.from({ length: 256 }, (_, byte) => byte.toString(16).toUpperCase().padStart(2, '0'));

/** Removes spaces first, because on Hermes a regular expression is ten times as slow per match. */
export function removeWhitespace(text: string): string {
  return text.replaceAll(' ', '').replace(/\s+/g, '');
}

/** Parses pairs of hex digits, as in `AB CD`, `abcd`, `AB:CD` or `0xAB, 0xCD`. Whitespace is ignored. */
export function parseHex(text: string): HexParseResult {
  const groups = text.split(GROUP_SEPARATOR_PATTERN).map(removeWhitespace);
  const digits = groups.join('');
  const invalidDigit = INVALID_DIGIT_PATTERN.exec(digits);
  if (invalidDigit) {
    return { error: { code: 'invalidDigit', character: invalidDigit[0] } };
  }
  // Checked per group, or `0xA, 0xB` would become the single byte AB.
  if (groups.some((group) => group.length % 2 === 1)) {
    return { error: { code: 'oddLength' } };
  }
  return { bytes: new Uint8Array(Buffer.from(digits, 'hex')) };
}

/** Returns two uppercase hex digits. */
export function formatHexByte(byte: number): string {
  return HEX_PAIRS[byte];
}

/** Returns uppercase pairs separated by spaces, as in `00 FF 10`. */
export function formatHex(bytes: Uint8Array): string {
  return Array.from(bytes, formatHexByte).join(' ');
}
