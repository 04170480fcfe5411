/** The topics that end with each suffix asked for so far. Only the first query for a suffix scans. */
export class SuffixIndex {
  private readonly topicsBySuffix = new Map<string, Set<string>>();

  constructor(private readonly getAllTopics: () => Iterable<string>) {}

  addTopic(topic: string): void {
    this.topicsBySuffix.forEach((topics, suffix) => {
      if (topic.endsWith(suffix)) topics.add(topic);
    });
  }

  removeTopic(topic: string): void {
    this.topicsBySuffix.forEach((topics) => topics.delete(topic));
  }

  getTopics(suffix: string): string[] {
    const topics =
      this.topicsBySuffix.get(suffix) ??
      new Set(Array.from(this.getAllTopics()).filter((topic) => topic.endsWith(suffix)));
    this.topicsBySuffix.set(suffix, topics);
    return Array.from(topics);
  }
}
