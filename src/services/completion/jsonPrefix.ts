import { highlightJson } from '../payloads/highlightJson';
import { parseJson } from '../payloads/parseJson';

/** Object keys from the root down. `null` stands for any item of an array. */
export type SuggestionPath = readonly (string | null)[];

export interface OpenContainer {
  closingBracket: '}' | ']';
  /** An object's keys so far. The last one is the current member's. */
  keys: string[];
}

/** What the JSON grammar allows next. `separator` is a comma or a closing bracket. */
export type ExpectedToken = 'key' | 'colon' | 'value' | 'separator';

export interface JsonPrefixState {
  /** Outermost first. */
  containers: OpenContainer[];
  expectedToken: ExpectedToken;
}

/** Returns the tokens of `text` without whitespace. */
export function splitTokens(text: string): string[] {
  return highlightJson(text)
    .map((token) => token.text)
    .filter((token) => token.trim() !== '');
}

function readKey(token: string): string | undefined {
  const { root } = parseJson(token);
  return root?.type === 'string' ? root.text : undefined;
}

/** Applies `token` to `containers`. Returns what may follow, or `undefined` if `token` is not allowed. */
function consumeToken(
  { containers, expectedToken }: JsonPrefixState,
  token: string,
  previousToken: string | undefined,
): ExpectedToken | undefined {
  const container: OpenContainer | undefined = containers[containers.length - 1];
  const isEmptyContainer = previousToken === '{' || previousToken === '[';
  if (token === container?.closingBracket && (expectedToken === 'separator' || isEmptyContainer)) {
    containers.pop();
    return 'separator';
  }

  switch (expectedToken) {
    case 'separator':
      if (token !== ',' || !container) return undefined;
      return container.closingBracket === '}' ? 'key' : 'value';
    case 'key': {
      const key = readKey(token);
      if (key === undefined) return undefined;
      container.keys.push(key);
      return 'colon';
    }
    case 'colon':
      return token === ':' ? 'value' : undefined;
    case 'value':
      if (token !== '{' && token !== '[') return parseJson(token).root && 'separator';
      containers.push({ closingBracket: token === '{' ? '}' : ']', keys: [] });
      return token === '{' ? 'key' : 'value';
  }
}

/** Returns the parser's state after `tokens`, or `undefined` if no JSON text begins with them. */
export function readJsonPrefix(tokens: string[]): JsonPrefixState | undefined {
  const state: JsonPrefixState = { containers: [], expectedToken: 'value' };
  for (let index = 0; index < tokens.length; index += 1) {
    const expectedToken = consumeToken(state, tokens[index], tokens[index - 1]);
    if (expectedToken === undefined) return undefined;
    state.expectedToken = expectedToken;
  }
  return state;
}

/** Returns the path of the current member or item of the innermost of `containers`. */
export function getValuePath(containers: OpenContainer[]): SuggestionPath {
  return containers.map(({ closingBracket, keys }) =>
    closingBracket === '}' ? keys[keys.length - 1] : null,
  );
}

/** Returns the keys in `tokens` that belong to the object which is open before them. */
export function getRemainingKeys(tokens: string[]): string[] {
  const keys: string[] = [];
  let depth = 0;
  for (let index = 0; index < tokens.length && depth >= 0; index += 1) {
    const token = tokens[index];
    if (token === '{' || token === '[') depth += 1;
    if (token === '}' || token === ']') depth -= 1;
    const key = depth === 0 && tokens[index + 1] === ':' ? readKey(token) : undefined;
    if (key !== undefined) keys.push(key);
  }
  return keys;
}
