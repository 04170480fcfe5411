import { highlightJson } from '../payloads/highlightJson';
import { readJsonPrefix, splitTokens, type JsonPrefixState } from './jsonPrefix';

const CLOSED_STRING_PATTERN = /^"(?:[^"\\]|\\.)*"$/;
/** The rest of a string. Without a delimiter after it, the quote opens the next string instead. */
const STRING_TAIL_PATTERN = /^(?:[^"\\\n]|\\.)*"(?=\s*(?:[:,}\]]|$))/;
const WORD_TAIL_PATTERN = /^[^\s{}[\],:"]*/;

/** A gap in the text where a suggestion can go. A partly typed token is in neither side. */
export interface InsertionPoint extends JsonPrefixState {
  textBefore: string;
  textAfter: string;
  tokensAfter: string[];
  /** What was typed of the token that a suggestion replaces, without its opening quote. */
  typedPrefix: string;
}

function createInsertionPoint(textBefore: string, typedToken: string, textAfter: string): InsertionPoint[] {
  const state = readJsonPrefix(splitTokens(textBefore));
  const typedPrefix = typedToken.replace(/^"/, '');
  return state ? [{ ...state, textBefore, textAfter, tokensAfter: splitTokens(textAfter), typedPrefix }] : [];
}

/**
 * Returns the ways to read the cursor. After `18` there are two: the number may be the start of `184`,
 * or complete. After a syntax error there is none.
 */
export function findInsertionPoints(text: string, cursorOffset: number): InsertionPoint[] {
  const textBefore = text.slice(0, cursorOffset);
  const textAfter = text.slice(cursorOffset);
  const token = highlightJson(textBefore).pop();
  const isBetweenTokens =
    !token || token.type === 'punctuation' || !token.text.trim() || CLOSED_STRING_PATTERN.test(token.text);
  if (isBetweenTokens) {
    return createInsertionPoint(textBefore, '', textAfter);
  }
  if (token.text.endsWith('\\')) {
    return [];
  }

  const isString = token.text.startsWith('"');
  const tail = (isString ? STRING_TAIL_PATTERN : WORD_TAIL_PATTERN).exec(textAfter)?.[0] ?? '';
  const withinToken = createInsertionPoint(
    text.slice(0, token.start),
    token.text,
    textAfter.slice(tail.length),
  );
  if (isString) {
    return tail === '' && !/^\s*(?:[,}\]]|$)|^\s*\n/.test(textAfter) ? [] : withinToken;
  }
  return tail === '' ? [...withinToken, ...createInsertionPoint(textBefore, '', textAfter)] : withinToken;
}
