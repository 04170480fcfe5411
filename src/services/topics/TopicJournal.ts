const RETAINED_CHANGE_COUNT = 4_096;

/** The most recently added and removed topics, so that an index over topics can update without a rescan. */
export class TopicJournal {
  /** The number of changes ever recorded. */
  position = 0;
  private topics: string[] = [];

  recordChange(topic: string): void {
    this.position += 1;
    this.topics.push(topic);
    if (this.topics.length >= 2 * RETAINED_CHANGE_COUNT)
      this.topics = this.topics.slice(RETAINED_CHANGE_COUNT);
  }

  /** Returns the distinct topics changed between two positions, or `undefined` if they are not all known. */
  getChanges(startPosition: number, endPosition: number): string[] | undefined {
    const firstPosition = this.position - this.topics.length;
    if (startPosition < firstPosition || startPosition > endPosition) return undefined;
    return Array.from(new Set(this.topics.slice(startPosition - firstPosition, endPosition - firstPosition)));
  }
}
