import {
  findStringEnd,
  findWordEnd,
  JSON_NUMBER_PATTERN,
  MAX_JSON_DEPTH,
  skipWhitespace,
} from './jsonScanner';
import type { JsonMember, JsonNode, JsonScalarNode } from './jsonTree';

export type JsonErrorCode =
  | 'unexpectedEnd'
  | 'expectedValue'
  | 'expectedKey'
  | 'expectedColon'
  | 'expectedCommaOrClose'
  | 'trailingComma'
  | 'trailingContent'
  | 'unterminatedString'
  /** An invalid escape sequence or an unescaped control character. */
  | 'invalidString'
  | 'invalidNumber'
  | 'tooDeep';

export interface JsonError {
  readonly code: JsonErrorCode;
  readonly offset: number;
  /** One-based. */
  readonly line: number;
  /** One-based. */
  readonly column: number;
}

export type JsonParseResult = { root: JsonNode; error?: undefined } | { root?: undefined; error: JsonError };

class JsonSyntaxError extends Error {
  constructor(
    readonly code: JsonErrorCode,
    readonly offset: number,
  ) {
    super(`invalid JSON at offset ${offset}: ${code}`);
  }
}

/** A recursive descent parser for RFC 8259. `MAX_JSON_DEPTH` bounds the recursion. */
class JsonParser {
  private offset = 0;

  constructor(private readonly text: string) {}

  parseDocument(): JsonNode {
    const root = this.parseValue(0);
    if (this.peekCharacter() !== undefined) {
      throw this.createError('trailingContent');
    }
    return root;
  }

  private parseValue(depth: number): JsonNode {
    const character = this.peekCharacter();
    const start = this.offset;
    if (character === '"') {
      return this.parseString();
    }
    if (character !== '{' && character !== '[') {
      return this.parseWord();
    }
    if (depth === MAX_JSON_DEPTH) {
      throw this.createError('tooDeep');
    }
    if (character === '{') {
      const members = this.parseList('}', () => this.parseMember(depth + 1));
      return { type: 'object', start, end: this.offset, members };
    }
    const items = this.parseList(']', () => this.parseValue(depth + 1));
    return { type: 'array', start, end: this.offset, items };
  }

  private parseList<Element>(closingCharacter: string, parseElement: () => Element): Element[] {
    const elements: Element[] = [];
    this.offset += 1;
    while (this.peekCharacter() !== closingCharacter) {
      if (elements.length > 0) {
        const commaOffset = this.offset;
        this.consumeCharacter(',', 'expectedCommaOrClose');
        if (this.peekCharacter() === closingCharacter) {
          throw new JsonSyntaxError('trailingComma', commaOffset);
        }
      }
      elements.push(parseElement());
    }
    this.offset += 1;
    return elements;
  }

  private parseMember(depth: number): JsonMember {
    if (this.peekCharacter() !== '"') {
      throw this.createError('expectedKey');
    }
    const key = this.parseString().text;
    this.consumeCharacter(':', 'expectedColon');
    return { key, value: this.parseValue(depth) };
  }

  private parseString(): JsonScalarNode {
    const start = this.offset;
    const end = findStringEnd(this.text, start);
    if (end === -1) {
      throw this.createError('unterminatedString');
    }
    const source = this.text.slice(start, end);
    try {
      const text: string = JSON.parse(source);
      this.offset = end;
      return { type: 'string', start, end, source, text };
    } catch {
      throw this.createError(source.includes('\n') ? 'unterminatedString' : 'invalidString');
    }
  }

  private parseWord(): JsonScalarNode {
    const start = this.offset;
    const end = findWordEnd(this.text, start);
    const source = this.text.slice(start, end);
    const type = getWordType(source);
    if (type === undefined) {
      throw this.createError(/^[-+.\d]/.test(source) ? 'invalidNumber' : 'expectedValue');
    }
    this.offset = end;
    return { type, start, end, source, text: source };
  }

  /** Skips whitespace and returns the next character, or `undefined` at the end of the text. */
  private peekCharacter(): string | undefined {
    this.offset = skipWhitespace(this.text, this.offset);
    return this.text[this.offset];
  }

  private consumeCharacter(expectedCharacter: string, errorCode: JsonErrorCode): void {
    if (this.peekCharacter() !== expectedCharacter) {
      throw this.createError(errorCode);
    }
    this.offset += 1;
  }

  private createError(code: JsonErrorCode): JsonSyntaxError {
    return new JsonSyntaxError(this.offset < this.text.length ? code : 'unexpectedEnd', this.offset);
  }
}

function getWordType(word: string): 'boolean' | 'null' | 'number' | undefined {
  if (word === 'true' || word === 'false') {
    return 'boolean';
  }
  if (word === 'null') {
    return 'null';
  }
  return JSON_NUMBER_PATTERN.test(word) ? 'number' : undefined;
}

/** Parses strict JSON into a tree that keeps number text, key order and repeated keys. */
export function parseJson(text: string): JsonParseResult {
  try {
    return { root: new JsonParser(text).parseDocument() };
  } catch (error) {
    if (!(error instanceof JsonSyntaxError)) {
      throw error;
    }
    const { code, offset } = error;
    const lines = text.slice(0, offset).split('\n');
    return { error: { code, offset, line: lines.length, column: lines[lines.length - 1].length + 1 } };
  }
}
