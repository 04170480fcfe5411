/** MQTT forbids U+0000 in a topic, so it can separate a sort key from its segment. */
const KEY_SEPARATOR = '\u0000';

/** Prefixes a number with its digit count, so that string order is numeric order. */
function encodeNumber(_match: string, digits: string): string {
  return `0${String.fromCharCode(digits.length)}${digits}`;
}

/** Plain string keys sort natively. `Intl.Collator` on Hermes calls into the platform per comparison. */
export function createSortKey(segment: string): string {
  return segment.toLowerCase().replace(/0*(\d+)/g, encodeNumber) + KEY_SEPARATOR + segment;
}

/** One node's children in natural, case-insensitive order. Changes are merged in when they are read. */
export class NameOrder {
  private sortKeys: string[] = [];
  private paths: string[] = [];
  private readonly addedSegments: Set<string>;
  private readonly removedSegments = new Set<string>();

  constructor(
    private readonly pathPrefix: string,
    segments: Iterable<string>,
  ) {
    this.addedSegments = new Set(segments);
  }

  addSegment(segment: string): void {
    if (!this.removedSegments.delete(segment)) this.addedSegments.add(segment);
  }

  removeSegment(segment: string): void {
    if (!this.addedSegments.delete(segment)) this.removedSegments.add(segment);
  }

  getPaths(): readonly string[] {
    if (this.addedSegments.size > 0 || this.removedSegments.size > 0) this.mergeChanges();
    return this.paths;
  }

  private mergeChanges(): void {
    const { sortKeys: oldKeys, paths: oldPaths } = this;
    const addedKeys = Array.from(this.addedSegments, createSortKey).sort();
    const removedKeys = Array.from(this.removedSegments, createSortKey).sort();
    const sortKeys: string[] = [];
    const paths: string[] = [];
    let oldIndex = 0;
    let addedIndex = 0;
    let removedIndex = 0;

    while (oldIndex < oldKeys.length || addedIndex < addedKeys.length) {
      const oldKey = oldKeys[oldIndex];
      const addedKey = addedKeys[addedIndex];
      if (oldKey === undefined || (addedKey !== undefined && addedKey < oldKey)) {
        sortKeys.push(addedKey);
        paths.push(this.pathPrefix + addedKey.slice(addedKey.indexOf(KEY_SEPARATOR) + 1));
        addedIndex += 1;
      } else if (oldKey === removedKeys[removedIndex]) {
        removedIndex += 1;
        oldIndex += 1;
      } else {
        sortKeys.push(oldKey);
        paths.push(oldPaths[oldIndex]);
        oldIndex += 1;
      }
    }

    this.sortKeys = sortKeys;
    this.paths = paths;
    this.addedSegments.clear();
    this.removedSegments.clear();
  }
}
