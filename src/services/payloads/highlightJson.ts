export type JsonTokenType = 'key' | 'string' | 'number' | 'literal' | 'punctuation' | 'plain';

export interface JsonToken {
  readonly type: JsonTokenType;
  readonly text: string;
  /** The token's offset in the highlighted text. */
  readonly start: number;
}

/** A string (which ends at the line's end if unterminated), whitespace, punctuation, or a word. */
const TOKEN_PATTERN = /"[^"\\\n]*(?:\\.?[^"\\\n]*)*"?|\s+|[{}[\],:]|[^\s{}[\],:"]+/g;
const LITERALS = ['true', 'false', 'null'];

export function getJsonTokenType(token: string, isKeyExpected: boolean): JsonTokenType {
  if (token[0] === '"') {
    return isKeyExpected ? 'key' : 'string';
  }
  if ('{}[],:'.includes(token[0])) {
    return 'punctuation';
  }
  if ('-0123456789'.includes(token[0])) {
    return 'number';
  }
  return LITERALS.includes(token) ? 'literal' : 'plain';
}

/** Splits JSON, which may be incomplete or invalid, into tokens that concatenate to `text`. */
export function highlightJson(text: string): JsonToken[] {
  const openBrackets: string[] = [];
  let isKeyExpected = false;
  let start = 0;
  return (text.match(TOKEN_PATTERN) ?? []).map((tokenText) => {
    const token = { type: getJsonTokenType(tokenText, isKeyExpected), text: tokenText, start };
    start += tokenText.length;
    if (tokenText === '{' || tokenText === '[') {
      openBrackets.push(tokenText);
    } else if (tokenText === '}' || tokenText === ']') {
      openBrackets.pop();
    }
    if (token.type === 'punctuation') {
      const isInObject = openBrackets[openBrackets.length - 1] === '{';
      isKeyExpected = isInObject && (tokenText === '{' || tokenText === ',');
    }
    return token;
  });
}
