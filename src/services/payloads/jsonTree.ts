interface JsonNodeRange {
  /** Offsets of the value in the source text. */
  readonly start: number;
  readonly end: number;
}

export interface JsonMember {
  readonly key: string;
  readonly value: JsonNode;
}

export interface JsonObjectNode extends JsonNodeRange {
  readonly type: 'object';
  /** In source order, with repeated keys. */
  readonly members: readonly JsonMember[];
}

export interface JsonArrayNode extends JsonNodeRange {
  readonly type: 'array';
  readonly items: readonly JsonNode[];
}

export interface JsonScalarNode extends JsonNodeRange {
  readonly type: 'string' | 'number' | 'boolean' | 'null';
  /** The token as written, with a string's quotes and escapes. */
  readonly source: string;
  /** A string's unescaped content. For the other types it equals `source`. */
  readonly text: string;
}

export type JsonNode = JsonObjectNode | JsonArrayNode | JsonScalarNode;

/** Object keys and array indexes, from the root down. */
export type JsonPath = readonly (string | number)[];

/** Calls `visitNode` for `node` and each of its descendants, in source order. */
export function walkJson(
  node: JsonNode,
  visitNode: (node: JsonNode, path: JsonPath) => void,
  path: JsonPath = [],
): void {
  visitNode(node, path);
  if (node.type === 'object') {
    node.members.forEach((member) => walkJson(member.value, visitNode, [...path, member.key]));
  } else if (node.type === 'array') {
    node.items.forEach((item, index) => walkJson(item, visitNode, [...path, index]));
  }
}
