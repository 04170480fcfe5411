import type { JsonNode } from '../payloads/jsonTree';
import type { SuggestionPath } from './jsonPrefix';

const MAX_FREQUENT_VALUE_COUNT = 10;

/** A key that a device declares, with its valid values as JSON source. */
export interface DeclaredKey {
  path: readonly string[];
  values: readonly string[];
}

/** The sources of suggestions, in order of precedence. Messages are listed newest first. */
export interface JsonVocabulary {
  topicMessages: readonly JsonNode[];
  declaredKeys: readonly DeclaredKey[];
  /** For a command topic such as `X/set`, the messages of `X`. */
  stateMessages: readonly JsonNode[];
}

/** What is known to occur at one path. */
export interface PathVocabulary {
  keys: string[];
  /** Scalars as JSON source, so that a number keeps its digits. */
  values: string[];
  hasArray: boolean;
}

function getChildNodes(node: JsonNode, step: string | null): readonly JsonNode[] {
  if (node.type === 'object') {
    return node.members.filter(({ key }) => key === step).map(({ value }) => value);
  }
  return node.type === 'array' && step === null ? node.items : [];
}

function readMessages(roots: readonly JsonNode[], path: SuggestionPath): PathVocabulary {
  const nodes = path.reduce((parents, step) => parents.flatMap((node) => getChildNodes(node, step)), roots);
  const keys = new Set<string>();
  const valueCounts = new Map<string, number>();
  for (const node of nodes) {
    if (node.type === 'object') {
      node.members.forEach(({ key }) => keys.add(key));
    } else if (node.type !== 'array') {
      valueCounts.set(node.source, (valueCounts.get(node.source) ?? 0) + 1);
    }
  }
  // The index breaks ties in favor of the newer value, since `sort` is not stable on Hermes.
  const values = Array.from(valueCounts, ([source, count], index) => ({ source, count, index }))
    .sort((first, second) => second.count - first.count || first.index - second.index)
    .map(({ source }) => source);
  return { keys: [...keys], values, hasArray: nodes.some(({ type }) => type === 'array') };
}

function removeDuplicates(items: string[]): string[] {
  return [...new Set(items)];
}

/** Returns the union of the keys at `path`, its 10 most frequent values, and every declared value. */
export function getPathVocabulary(vocabulary: JsonVocabulary, path: SuggestionPath): PathVocabulary {
  const topic = readMessages(vocabulary.topicMessages, path);
  const state = readMessages(vocabulary.stateMessages, path);
  const declaredKeys = vocabulary.declaredKeys.filter((declaredKey) =>
    path.every((step, index) => declaredKey.path[index] === step),
  );
  const declaredChildKeys = declaredKeys.flatMap((key) => key.path.slice(path.length, path.length + 1));
  const declaredValues = declaredKeys.flatMap((key) => (key.path.length === path.length ? key.values : []));
  const frequentValues = removeDuplicates([...topic.values, ...state.values]).slice(
    0,
    MAX_FREQUENT_VALUE_COUNT,
  );

  return {
    keys: removeDuplicates([...topic.keys, ...declaredChildKeys, ...state.keys]),
    values: removeDuplicates([
      ...topic.values.slice(0, MAX_FREQUENT_VALUE_COUNT),
      ...declaredValues,
      ...frequentValues,
    ]),
    hasArray: topic.hasArray || state.hasArray,
  };
}
