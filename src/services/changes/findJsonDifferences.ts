import type { JsonMember, JsonNode, JsonPath } from '../payloads/jsonTree';
import type { Difference } from './changeTypes';

export interface JsonDocument {
  readonly text: string;
  readonly root: JsonNode;
}

function groupValuesByKey(members: readonly JsonMember[]): Map<string, JsonNode[]> {
  const valuesByKey = new Map<string, JsonNode[]>();
  // In reverse, so that `pop` pairs the occurrences of a repeated key in source order.
  for (const { key, value } of [...members].reverse()) {
    const values = valuesByKey.get(key) ?? [];
    values.push(value);
    valuesByKey.set(key, values);
  }
  return valuesByKey;
}

/** Compares objects by key and arrays by index. Numbers are compared as written. */
export function findJsonDifferences(
  previous: JsonDocument,
  current: JsonDocument,
  maxCount: number,
): Difference[] {
  const differences: Difference[] = [];

  function hasSameSource(previousNode: JsonNode, node: JsonNode): boolean {
    return (
      previousNode.end - previousNode.start === node.end - node.start &&
      previous.text.slice(previousNode.start, previousNode.end) === current.text.slice(node.start, node.end)
    );
  }

  function compareMembers(
    previousMembers: readonly JsonMember[],
    members: readonly JsonMember[],
    path: JsonPath,
  ): void {
    const unmatchedValues = groupValuesByKey(previousMembers);
    for (const { key, value } of members) {
      compareNodes(unmatchedValues.get(key)?.pop(), value, [...path, key]);
    }
    for (const { key, value } of previousMembers) {
      if (unmatchedValues.get(key)?.at(-1) === value) {
        compareNodes(unmatchedValues.get(key)?.pop(), undefined, [...path, key]);
      }
    }
  }

  function compareItems(
    previousItems: readonly JsonNode[],
    items: readonly JsonNode[],
    path: JsonPath,
  ): void {
    // Skipping the common suffix reports an insertion as one addition, not as a shift of every later item.
    let previousCount = previousItems.length;
    let count = items.length;
    while (
      previousCount > 0 &&
      count > 0 &&
      hasSameSource(previousItems[previousCount - 1], items[count - 1])
    ) {
      previousCount -= 1;
      count -= 1;
    }
    for (let index = 0; index < Math.max(previousCount, count); index += 1) {
      const previousItem = index < previousCount ? previousItems[index] : undefined;
      compareNodes(previousItem, index < count ? items[index] : undefined, [...path, index]);
    }
  }

  function compareNodes(
    previousNode: JsonNode | undefined,
    node: JsonNode | undefined,
    path: JsonPath,
  ): void {
    if (differences.length >= maxCount || (previousNode && node && hasSameSource(previousNode, node))) {
      return;
    }
    if (previousNode?.type === 'object' && node?.type === 'object') {
      compareMembers(previousNode.members, node.members, path);
    } else if (previousNode?.type === 'array' && node?.type === 'array') {
      compareItems(previousNode.items, node.items, path);
    } else if (
      previousNode?.type !== 'string' ||
      node?.type !== 'string' ||
      previousNode.text !== node.text
    ) {
      differences.push({
        location: { kind: 'path', path },
        previousRange: previousNode && { start: previousNode.start, end: previousNode.end },
        range: node && { start: node.start, end: node.end },
      });
    }
  }

  compareNodes(previous.root, current.root, []);
  return differences;
}
