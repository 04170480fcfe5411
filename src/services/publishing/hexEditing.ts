import { formatHex, parseHex, removeWhitespace } from '../payloads/hex';
import { decodeLatin1 } from '../payloads/textEncoding';

const MAX_PREVIEWED_TEXT_LENGTH = 600;

export interface TextSelection {
  start: number;
  end: number;
}

export interface EditedText {
  text: string;
  cursorOffset: number;
}

/** On Hermes, a regular expression that matches each pair takes five times as long. */
function joinPairs(digits: string): string {
  const pairs: string[] = [];
  for (let offset = 0; offset < digits.length; offset += 2) {
    pairs.push(digits.slice(offset, offset + 2));
  }
  return pairs.join(' ');
}

/** Returns uppercase digits, or `undefined` if `text` has an error other than an unfinished last pair. */
function extractDigits(text: string): string | undefined {
  if (/^[\s0-9a-f]*$/i.test(text)) {
    return removeWhitespace(text).toUpperCase();
  }
  const { bytes } = parseHex(text);
  return bytes && removeWhitespace(formatHex(bytes));
}

/** Regroups the digits around the cursor. Invalid text is left as typed, so that its error can be shown. */
export function regroupHex(textBefore: string, textAfter: string): EditedText {
  const digits = extractDigits(textBefore + textAfter);
  if (digits === undefined) {
    return { text: textBefore + textAfter, cursorOffset: textBefore.length };
  }
  const precedingDigitCount = (extractDigits(textBefore) ?? digits).length;
  const precedingSpaceCount = Math.max(0, Math.ceil(precedingDigitCount / 2) - 1);
  return { text: joinPairs(digits), cursorOffset: precedingDigitCount + precedingSpaceCount };
}

export function insertHex(text: string, { start, end }: TextSelection, insertedText: string): EditedText {
  return regroupHex(text.slice(0, start) + insertedText, text.slice(end));
}

/** Deletes the selection, or the digit before the cursor. */
export function deleteHex(text: string, { start, end }: TextSelection): EditedText {
  const textBefore = text.slice(0, start);
  return regroupHex(start === end ? textBefore.trimEnd().slice(0, -1) : textBefore, text.slice(end));
}

/** Returns the first bytes of `text` as ASCII, with a dot for each unprintable one. */
export function getAsciiPreview(text: string): string {
  const completePairs = /^(?:[0-9a-f]{2}\s*)*/i.exec(text.slice(0, MAX_PREVIEWED_TEXT_LENGTH))?.[0] ?? '';
  return decodeLatin1(parseHex(completePairs).bytes ?? new Uint8Array()).replace(/[^\x20-\x7e]/g, '.');
}
