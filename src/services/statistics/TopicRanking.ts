import type { TopicReader } from '../../types/topics';
import { MessageCursor } from '../topics/MessageCursor';

const RANK_COUNT = 5;
const BATCH_MESSAGE_COUNT = 256;

export interface RankedTopic {
  readonly topic: string;
  readonly value: number;
  /** The message that the value belongs to. */
  readonly messageId?: number;
}

/** Returns the highest values in descending order, with one entry per topic. */
function addToRanking(ranking: RankedTopic[], candidate: RankedTopic): RankedTopic[] {
  const isBetterEntryPresent = ranking.some(
    ({ topic, value }) => topic === candidate.topic && value >= candidate.value,
  );
  if (isBetterEntryPresent) return ranking;
  return [...ranking.filter(({ topic }) => topic !== candidate.topic), candidate]
    .sort((first, second) => second.value - first.value)
    .slice(0, RANK_COUNT);
}

function getEntryThreshold(ranking: RankedTopic[]): number {
  return ranking[RANK_COUNT - 1]?.value ?? 0;
}

/** One pass over a broker's history that finds its busiest topics and its largest payloads. */
export class TopicRanking {
  /** By the number of messages received. */
  busiestTopics: RankedTopic[] = [];
  /** By the size in bytes of the topic's largest stored payload. */
  largestPayloads: RankedTopic[] = [];
  private readonly cursor: MessageCursor;
  private readonly countedTopics = new Set<string>();

  constructor(private readonly reader: TopicReader) {
    this.cursor = new MessageCursor(reader);
  }

  /** Reads one batch. Returns false once the pass is complete. */
  runStep(): boolean {
    for (const { topic, size, id } of this.cursor.takeOldMessages(this.reader, BATCH_MESSAGE_COUNT)) {
      if (size > getEntryThreshold(this.largestPayloads)) {
        this.largestPayloads = addToRanking(this.largestPayloads, { topic, value: size, messageId: id });
      }
      if (!this.countedTopics.has(topic)) this.countTopic(topic);
    }
    return !this.cursor.isHistoryComplete;
  }

  private countTopic(topic: string): void {
    this.countedTopics.add(topic);
    const messageCount = this.reader.getTopic(topic)?.messageCount ?? 0;
    if (messageCount > getEntryThreshold(this.busiestTopics)) {
      this.busiestTopics = addToRanking(this.busiestTopics, { topic, value: messageCount });
    }
  }
}
