import type { JsonError } from '../payloads/parseJson';

const CURLY_QUOTE_PATTERN = /[“”„‟«»]/;

/** A string with straight quotes, which is kept, or one that a curly quote opens or closes. */
const STRING_PATTERN = /"(?:[^"\\\n]|\\.)*"(?=\s*(?:[:,}\]]|$))|["“”„‟«»]((?:[^"“”„‟«»\\\n]|\\.)*)["“”„‟«»]/g;

/** Replaces the curly quotes that delimit strings. Those inside a straight-quoted string are content. */
export function repairCurlyQuotes(text: string): string {
  return text.replace(STRING_PATTERN, (match, content: string | undefined) =>
    content === undefined ? match : `"${content}"`,
  );
}

/** Returns true when curly quotes in place of straight ones explain `error`. */
export function hasCurlyQuoteAt(text: string, error: JsonError): boolean {
  const errorLine = text.split('\n')[error.line - 1];
  return CURLY_QUOTE_PATTERN.test(errorLine) && repairCurlyQuotes(errorLine) !== errorLine;
}

/**
 * Undoes the keyboard's smart punctuation: if `text` is `previousText` with one curly quote typed,
 * that quote becomes straight. A paste is left as it is.
 */
export function straightenTypedQuote(previousText: string, text: string): string {
  let offset = 0;
  while (offset < text.length && text[offset] === previousText[offset]) {
    offset += 1;
  }
  const textAfter = text.slice(offset + 1);
  const isTypedQuote =
    CURLY_QUOTE_PATTERN.test(text.charAt(offset)) && previousText.slice(offset).endsWith(textAfter);
  const isDeletion = previousText.slice(offset).endsWith(text.slice(offset));
  return isTypedQuote && !isDeletion ? `${text.slice(0, offset)}"${textAfter}` : text;
}
