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

/** Reads the line after `previousLine`, or the first line. `text` must be valid JSON or a prefix of it. */
export function readJsonLine(text: string, previousLine: JsonLine | undefined): JsonLine {
  const start = previousLine ? previousLine.nextStart : skipWhitespace(text, 0);
  let depth = previousLine ? previousLine.depth + (previousLine.kind === 'open' ? 1 : 0) : 0;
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

function findTokenEnd(text: string, start: number): number {
  const code = text.charCodeAt(start);
  if (code === QUOTE) {
    const end = findStringEnd(text, start);
    return end === -1 ? text.length : end;
  }
  const isBracket = code === OPEN_BRACE || code === OPEN_BRACKET || isClosingBracket(code);
  return isBracket ? start + 1 : findWordEnd(text, start);
}

/** Returns the line's value token, with an empty object or array as `{}` or `[]`. */
export function getJsonLineValue(text: string, line: JsonLine): string {
  const value = text.slice(line.valueStart, line.valueEnd);
  return value[0] === '"' ? value : value.replace(/\s+/, '');
}

/** Pretty-prints valid JSON. Only whitespace between tokens changes. */
export function formatJson(text: string): string {
  const formattedLines: string[] = [];
  let line: JsonLine | undefined;
  do {
    line = readJsonLine(text, line);
    const key = line.keyEnd > line.start ? `${text.slice(line.start, line.keyEnd)}: ` : '';
    const comma = line.hasComma ? ',' : '';
    formattedLines.push(INDENT.repeat(line.depth) + key + getJsonLineValue(text, line) + comma);
  } while (line.nextStart < text.length && line.nextStart > line.start);
  return formattedLines.join('\n');
}
