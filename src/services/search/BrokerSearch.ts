import type { SearchRequest, SearchResult } from '../../types/search';
import type { Message, TopicReader } from '../../types/topics';
import type { SearchQuery } from '../payloads/searchQuery';
import { MessageCursor } from '../topics/MessageCursor';
import { MatchIndex } from './MatchIndex';
import { MessageMatcher } from './MessageMatcher';
import { findWindowMatch, getWindowCount, WINDOW_BYTE_COUNT } from './payloadMatches';

const BATCH_MESSAGE_COUNT = 64;
const STEP_BYTE_COUNT = 32_768;

/** One query over one broker. It reads each message once, in short steps, and follows new messages. */
export class BrokerSearch {
  /** True once every message that was stored at the start has been scanned. */
  isHistoryComplete = false;
  private readonly cursor: MessageCursor;
  private readonly matcher: MessageMatcher;
  private readonly matchIndex: MatchIndex;
  private batch: Message[] = [];
  private batchIndex = 0;
  /** The next window of the large payload at `batchIndex`. */
  private windowIndex = 0;

  constructor(
    brokerId: string,
    private reader: TopicReader,
    query: SearchQuery,
    private readonly scope: Pick<SearchRequest, 'includesTopics' | 'includesPayloads'>,
  ) {
    this.cursor = new MessageCursor(reader);
    this.matcher = new MessageMatcher(query);
    this.matchIndex = new MatchIndex(brokerId);
  }

  setReader(reader: TopicReader): void {
    if (reader !== this.reader) {
      this.matchIndex.pruneTopics(reader, reader.getTopicChanges(this.reader));
      this.reader = reader;
    }
  }

  /** Scans about `STEP_BYTE_COUNT` bytes. Returns false when there is nothing left to scan. */
  runStep(): boolean {
    if (this.batchIndex === this.batch.length) {
      this.isHistoryComplete = this.cursor.isHistoryComplete;
      const newMessages = this.cursor.takeNewMessages(this.reader, BATCH_MESSAGE_COUNT);
      this.batch = newMessages.concat(this.cursor.takeOldMessages(this.reader, BATCH_MESSAGE_COUNT));
      this.batchIndex = 0;
    }
    const { batch, matcher } = this;
    let byteCount = 0;
    while (this.batchIndex < batch.length && byteCount < STEP_BYTE_COUNT) {
      const message = batch[this.batchIndex];
      const payloadByteCount = message.payload.length;
      if (payloadByteCount > WINDOW_BYTE_COUNT) {
        this.scanLargeMessage(message);
        return true;
      }
      if (matcher.isCandidate(message)) this.recordCandidate(message);
      byteCount += payloadByteCount;
      this.batchIndex += 1;
    }
    return batch.length > 0 || !this.isHistoryComplete;
  }

  getResults(maxCount: number): SearchResult[] {
    return this.matchIndex.getResults(this.reader, maxCount);
  }

  private recordCandidate(message: Message): void {
    const { matcher } = this;
    this.recordTopic(message.topic);
    const isPayloadMatch =
      this.scope.includesPayloads &&
      matcher.isPayloadCandidate(message) &&
      (matcher.isCacheConclusive || findWindowMatch(message.payload, 0, matcher.query) !== undefined);
    if (isPayloadMatch)
      this.matchIndex.addPayloadMatch(message.topic, { messageId: message.id, windowIndex: 0 }, this.reader);
  }

  /** Scans one window. A large payload is not cached, since that would double the memory that it takes. */
  private scanLargeMessage({ topic, id, payload }: Message): void {
    const { includesPayloads } = this.scope;
    const isMatch =
      includesPayloads && findWindowMatch(payload, this.windowIndex, this.matcher.query) !== undefined;
    if (isMatch)
      this.matchIndex.addPayloadMatch(topic, { messageId: id, windowIndex: this.windowIndex }, this.reader);
    this.windowIndex += 1;
    if (isMatch || !includesPayloads || this.windowIndex === getWindowCount(payload)) {
      this.recordTopic(topic);
      this.windowIndex = 0;
      this.batchIndex += 1;
    }
  }

  private recordTopic(topic: string): void {
    if (
      this.scope.includesTopics &&
      !this.matchIndex.hasTopicMatch(topic) &&
      this.matcher.matchesTopic(topic)
    ) {
      this.matchIndex.addTopicMatch(topic);
    }
  }
}
