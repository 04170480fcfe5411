import { findInsertionPoints, type InsertionPoint } from './insertionPoints';
import { getRemainingKeys, getValuePath } from './jsonPrefix';
import { getPathVocabulary, type JsonVocabulary } from './jsonVocabulary';

const MAX_SUGGESTION_COUNT = 60;
const INDENT = '  ';
const ONLY_CLOSING_BRACKETS_PATTERN = /^[\s}\]]*$/;

export interface JsonSuggestion {
  kind: 'key' | 'value' | 'bracket';
  /** The suggested token as JSON source. */
  label: string;
  /** The whole text after accepting the suggestion, split at the new cursor. */
  textBefore: string;
  textAfter: string;
}

function isMultiline({ textBefore, textAfter }: InsertionPoint): boolean {
  return textBefore.includes('\n') || textAfter.includes('\n');
}

/** Suggestions follow the text's style: compact on one line, indented on several. */
function getLineBreak(point: InsertionPoint, depth: number): string {
  return isMultiline(point) ? `\n${INDENT.repeat(depth)}` : '';
}

function getColon(point: InsertionPoint): string {
  return isMultiline(point) ? ': ' : ':';
}

function matchesTypedPrefix(source: string, { typedPrefix }: InsertionPoint): boolean {
  return source.replace(/^"/, '').toLowerCase().startsWith(typedPrefix.toLowerCase());
}

function getKeyLabels(keys: string[], point: InsertionPoint): string[] {
  return keys.map((key) => JSON.stringify(key)).filter((label) => matchesTypedPrefix(label, point));
}

/** Returns the text before a new member or item, with the comma and line break that it needs. */
function startElement(point: InsertionPoint): string {
  const { textBefore, containers, expectedToken } = point;
  const comma = expectedToken === 'separator' ? ',' : '';
  return textBefore.trimEnd() + comma + getLineBreak(point, containers.length);
}

/** Returns `textAfter` with the comma or the closing brackets that must follow a new value. */
function finishElement(point: InsertionPoint, textAfter: string): string {
  const { containers } = point;
  if (!ONLY_CLOSING_BRACKETS_PATTERN.test(textAfter)) {
    const isSeparated = /^\s*[,}\]]/.test(textAfter);
    return isSeparated ? textAfter : `,${getLineBreak(point, containers.length)}${textAfter.trimStart()}`;
  }
  return containers
    .map(({ closingBracket }, depth) => getLineBreak(point, depth) + closingBracket)
    .reverse()
    .join('');
}

function suggestKeys(point: InsertionPoint, vocabulary: JsonVocabulary): JsonSuggestion[] {
  const { containers, tokensAfter } = point;
  const existingKeys = [...containers[containers.length - 1].keys, ...getRemainingKeys(tokensAfter)];
  const { keys } = getPathVocabulary(vocabulary, getValuePath(containers.slice(0, -1)));
  const isReplacingKey = tokensAfter[0] === ':';
  const textBefore = startElement(point);
  const colon = isReplacingKey ? '' : getColon(point);
  const textAfter = isReplacingKey ? point.textAfter : finishElement(point, point.textAfter);

  return getKeyLabels(
    keys.filter((key) => !existingKeys.includes(key)),
    point,
  ).map((label) => ({ kind: 'key', label, textBefore: textBefore + label + colon, textAfter }));
}

/** Suggests scalars, the first key of an object, and an array. */
function suggestValues(point: InsertionPoint, vocabulary: JsonVocabulary): JsonSuggestion[] {
  const { containers, expectedToken, tokensAfter } = point;
  const isInArray = containers[containers.length - 1]?.closingBracket === ']';
  const [nextToken = ',', secondToken] = tokensAfter;
  const isBeforeValue = !isInArray && !',}]'.includes(nextToken) && secondToken !== ':';
  if (isBeforeValue || nextToken === ':') {
    return [];
  }

  const { keys, values, hasArray } = getPathVocabulary(vocabulary, getValuePath(containers));
  const colon = expectedToken === 'colon' ? getColon(point) : '';
  const textBefore = isInArray ? startElement(point) : point.textBefore + colon;
  const textAfter = finishElement(point, point.textAfter);
  const objectStart = `${textBefore}{${getLineBreak(point, containers.length + 1)}`;
  const objectEnd = `${getLineBreak(point, containers.length)}}${textAfter}`;

  const suggestions = values
    .filter((label) => matchesTypedPrefix(label, point))
    .map((label): JsonSuggestion => ({ kind: 'value', label, textBefore: textBefore + label, textAfter }));
  for (const label of getKeyLabels(keys, point)) {
    suggestions.push({
      kind: 'key',
      label,
      textBefore: objectStart + label + getColon(point),
      textAfter: objectEnd,
    });
  }
  if (hasArray && point.typedPrefix === '') {
    suggestions.push({
      kind: 'bracket',
      label: '[',
      textBefore: `${textBefore}[`,
      textAfter: `]${textAfter}`,
    });
  }
  return suggestions;
}

/** Suggests the bracket that closes the current container, or that leads out of a nested one. */
function suggestClosingBracket(point: InsertionPoint): JsonSuggestion[] {
  const label = point.containers[point.containers.length - 1].closingBracket;
  const isNeeded =
    point.tokensAfter.length === 0 || (point.tokensAfter[0] === label && point.containers.length > 1);
  if (!isNeeded) {
    return [];
  }
  const textAfter = finishElement(point, point.textAfter);
  const endOffset = textAfter.indexOf(label) + 1;
  const textBefore = point.textBefore.trimEnd() + textAfter.slice(0, endOffset);
  return [{ kind: 'bracket', label, textBefore, textAfter: textAfter.slice(endOffset) }];
}

function suggestAtPoint(point: InsertionPoint, vocabulary: JsonVocabulary): JsonSuggestion[] {
  if (point.expectedToken === 'key') {
    return suggestKeys(point, vocabulary);
  }
  if (point.expectedToken !== 'separator') {
    return suggestValues(point, vocabulary);
  }
  if (point.containers.length === 0 || point.typedPrefix !== '') {
    return [];
  }
  const isInObject = point.containers[point.containers.length - 1].closingBracket === '}';
  return [...suggestClosingBracket(point), ...(isInObject ? suggestKeys : suggestValues)(point, vocabulary)];
}

/** Returns the tokens that can follow the cursor in `text`, which may be incomplete JSON. */
export function suggestJson(
  text: string,
  cursorOffset: number,
  vocabulary: JsonVocabulary,
): JsonSuggestion[] {
  return findInsertionPoints(text, cursorOffset)
    .flatMap((point) => suggestAtPoint(point, vocabulary))
    .filter(({ kind, textBefore, textAfter }) => kind === 'bracket' || textBefore + textAfter !== text)
    .slice(0, MAX_SUGGESTION_COUNT);
}
