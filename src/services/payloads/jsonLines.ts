import {
  CLOSE_BRACE,
  CLOSE_BRACKET,
  COLON,
  COMMA,
  findStringEnd,
  findWordEnd,
  OPEN_BRACE,
  OPEN_BRACKET,
  QUOTE,
  skipWhitespace,
} from './jsonScanner';
import { parseJson } from './parseJson';

const INDENT = '  ';

/** One line of pretty-printed JSON, as offsets into the source text. */
export interface JsonLine {
  /** `open` and `close` hold the brackets of a non-empty object or array. */
  readonly kind: 'open' | 'close' | 'value';
  readonly depth: number;
  readonly start: number;
  /** The end of the key. It equals `start` on a line without a key. */
  readonly keyEnd: number;
  readonly valueStart: number;
  readonly valueEnd: number;
  readonly hasComma: boolean;
  /** The start of the next line, or the text's length. */
  readonly nextStart: number;
}

function isClosingBracket(code: number): boolean {
  return code === CLOSE_BRACE || code === CLOSE_BRACKET;
}

function readJsonLine(text: string, start: number, openBracketCount: number): JsonLine {
  let depth = openBracketCount;
  let kind: JsonLine['kind'] = 'value';
  let keyEnd = start;
  let valueStart = start;
  let valueEnd = findTokenEnd(text, start);
  let nextStart = skipWhitespace(text, valueEnd);

  if (text.charCodeAt(nextStart) === COLON) {
    keyEnd = valueEnd;
    valueStart = skipWhitespace(text, nextStart + 1);
    valueEnd = findTokenEnd(text, valueStart);
    nextStart = skipWhitespace(text, valueEnd);
  }

  const code = text.charCodeAt(valueStart);
  if (isClosingBracket(code)) {
    kind = 'close';
    depth -= 1;
  } else if (code === OPEN_BRACE || code === OPEN_BRACKET) {
    if (isClosingBracket(text.charCodeAt(nextStart))) {
      valueEnd = nextStart + 1;
      nextStart = skipWhitespace(text, valueEnd);
    } else {
      kind = 'open';
    }
  }

  const hasComma = text.charCodeAt(nextStart) === COMMA;
  if (hasComma) {
    nextStart = skipWhitespace(text, nextStart + 1);
  }
  return { kind, depth, start, keyEnd, valueStart, valueEnd, hasComma, nextStart };
}

/** Yields the lines of the value or member at `start`. `text` must be valid JSON or a prefix of it. */
export function* readJsonLines(text: string, start = 0): Generator<JsonLine, void> {
  let offset = skipWhitespace(text, start);
  let openBracketCount = 0;
  do {
    const line = readJsonLine(text, offset, openBracketCount);
    yield line;
    offset = Math.max(line.nextStart, offset + 1);
    openBracketCount = line.depth + (line.kind === 'open' ? 1 : 0);
  } while (openBracketCount > 0 && offset < text.length);
}

/** Returns the offset after the token at `start`. An unterminated string ends with the text. */
export function findTokenEnd(text: string, start: number): number {
  const code = text.charCodeAt(start);
  if (code === QUOTE) {
    const end = findStringEnd(text, start);
    return end === -1 ? text.length : end;
  }
  const isBracket = code === OPEN_BRACE || code === OPEN_BRACKET || isClosingBracket(code);
  return isBracket ? start + 1 : findWordEnd(text, start);
}

/** Returns the line's value token, with an empty object or array as `{}` or `[]`. */
function getJsonLineValue(text: string, line: JsonLine): string {
  const value = text.slice(line.valueStart, line.valueEnd);
  return value[0] === '"' ? value : value.replace(/\s+/, '');
}

/** Pretty-prints valid JSON. Only whitespace between tokens changes. */
export function formatJson(text: string): string {
  const formattedLines: string[] = [];
  for (const line of readJsonLines(text)) {
    const key = line.keyEnd > line.start ? `${text.slice(line.start, line.keyEnd)}: ` : '';
    const comma = line.hasComma ? ',' : '';
    formattedLines.push(INDENT.repeat(line.depth) + key + getJsonLineValue(text, line) + comma);
  }
  return formattedLines.join('\n');
}

/** Returns what copying the value at `valueStart` gives: a string's content, or any other value's source. */
export function extractJsonValue(text: string, valueStart: number): string {
  let valueEnd = valueStart;
  for (const line of readJsonLines(text, valueStart)) {
    valueEnd = line.valueEnd;
  }
  const source = text.slice(valueStart, valueEnd);
  const node = source[0] === '"' ? parseJson(source).root : undefined;
  return node?.type === 'string' ? node.text : source;
}
