import { formatHex, parseHex } from '../payloads/hex';

export interface TextSelection {
  start: number;
  end: number;
}

export interface EditedText {
  text: string;
  cursorOffset: number;
}

/** Returns uppercase pairs, or `undefined` if `text` has an error other than an unfinished last pair. */
function groupDigits(text: string): string | undefined {
  if (/^[\s0-9a-f]*$/i.test(text)) {
    return text
      .replace(/\s+/g, '')
      .toUpperCase()
      .replace(/..(?=.)/g, '$& ');
  }
  const { bytes } = parseHex(text);
  return bytes && formatHex(bytes);
}

/** Regroups the digits around the cursor. Invalid text is left as typed, so that its error can be shown. */
export function regroupHex(textBefore: string, textAfter: string): EditedText {
  const text = groupDigits(textBefore + textAfter);
  return text === undefined
    ? { text: textBefore + textAfter, cursorOffset: textBefore.length }
    : { text, cursorOffset: groupDigits(textBefore)?.length ?? text.length };
}

export function insertHex(text: string, { start, end }: TextSelection, insertedText: string): EditedText {
  return regroupHex(text.slice(0, start) + insertedText, text.slice(end));
}

/** Deletes the selection, or the digit before the cursor. */
export function deleteHex(text: string, { start, end }: TextSelection): EditedText {
  const textBefore = text.slice(0, start);
  return regroupHex(start === end ? textBefore.trimEnd().slice(0, -1) : textBefore, text.slice(end));
}
