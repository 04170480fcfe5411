import type { PayloadMatch, SearchResult } from '../../types/search';
import type { TopicReader } from '../../types/topics';

/** One broker's matches by topic, in the order found. It holds IDs, so it keeps no dropped payload alive. */
export class MatchIndex {
  private readonly matchingTopics = new Set<string>();
  /** Each list is in ascending order of message ID. */
  private readonly matchesByTopic = new Map<string, PayloadMatch[]>();

  constructor(private readonly brokerId: string) {}

  hasTopicMatch(topic: string): boolean {
    return this.matchingTopics.has(topic);
  }

  addTopicMatch(topic: string): void {
    this.matchingTopics.add(topic);
  }

  addPayloadMatch(topic: string, match: PayloadMatch, reader: TopicReader): void {
    const matches = this.matchesByTopic.get(topic);
    if (matches === undefined) {
      this.matchesByTopic.set(topic, [match]);
      return;
    }
    const nextIndex = matches.findIndex(({ messageId }) => messageId > match.messageId);
    matches.splice(nextIndex === -1 ? matches.length : nextIndex, 0, match);
    this.pruneMatches(topic, reader);
  }

  /** Forgets those of `topics`, by default all, that have left the tree. */
  pruneTopics(reader: TopicReader, topics = [...this.matchingTopics, ...this.matchesByTopic.keys()]): void {
    for (const topic of topics.filter((candidate) => reader.getLatestMessage(candidate) === undefined)) {
      this.matchingTopics.delete(topic);
      this.matchesByTopic.delete(topic);
    }
  }

  /** Returns up to `maxCount` results, with the topics that match by name first. */
  getResults(reader: TopicReader, maxCount: number): SearchResult[] {
    const results: SearchResult[] = [];
    for (const topic of this.matchingTopics) {
      if (results.length === maxCount) break;
      if (reader.getLatestMessage(topic)) results.push(this.createResult(topic, reader));
    }
    for (const topic of this.matchesByTopic.keys()) {
      if (results.length === maxCount) break;
      const result = this.createResult(topic, reader);
      if (!result.isTopicMatch && result.matchingMessageCount > 0) results.push(result);
    }
    return results;
  }

  private createResult(topic: string, reader: TopicReader): SearchResult {
    const matches = this.pruneMatches(topic, reader);
    return {
      brokerId: this.brokerId,
      topic,
      isTopicMatch: this.matchingTopics.has(topic),
      matchingMessageCount: matches.length,
      latestMatch: matches[matches.length - 1],
    };
  }

  /** A topic's messages are dropped oldest first, so only the start of its list can be stale. */
  private pruneMatches(topic: string, reader: TopicReader): PayloadMatch[] {
    const matches = this.matchesByTopic.get(topic) ?? [];
    while (matches.length > 0 && !reader.hasMessage({ topic, id: matches[0].messageId })) {
      matches.shift();
    }
    if (matches.length === 0) this.matchesByTopic.delete(topic);
    return matches;
  }
}
