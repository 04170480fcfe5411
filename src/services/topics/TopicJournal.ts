const RETAINED_CHANGE_COUNT = 8_192;

/** The most recently added and removed topics, so that an index over topics can update without a rescan. */
export class TopicJournal {
  /** The number of changes ever recorded. */
  position = 0;
  /** A ring buffer, indexed by position. */
  private readonly topics: string[] = [];

  recordChange(topic: string): void {
    this.topics[this.position++ % RETAINED_CHANGE_COUNT] = topic;
  }

  /** Returns the distinct topics changed between two positions, or `undefined` if they are not all known. */
  getChanges(startPosition: number, endPosition: number): string[] | undefined {
    if (startPosition < this.position - RETAINED_CHANGE_COUNT || startPosition > endPosition)
      return undefined;
    const changedTopics = new Set<string>();
    for (let position = startPosition; position < endPosition; position += 1) {
      changedTopics.add(this.topics[position % RETAINED_CHANGE_COUNT]);
    }
    return Array.from(changedTopics);
  }
}
