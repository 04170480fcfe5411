import type { BranchPath, Message, TopicReader } from '../../types/topics';
import { createTopicMatcher } from '../mqtt/topicFilter';
import { MessageCursor } from '../topics/MessageCursor';
import { isInBranch } from '../topics/topicPaths';

const MAX_FEED_MESSAGE_COUNT = 500;
const BATCH_MESSAGE_COUNT = 256;

/** The newest messages of a branch that match an MQTT filter. */
export class LiveFeed {
  /** The number of matching messages that arrived after the feed was created. */
  arrivalCount = 0;
  /** Newest first. */
  private messages: Message[] = [];
  private readonly cursor: MessageCursor;
  private readonly isMatch: (message: Message) => boolean;

  /** An empty `filter` matches every topic, also those that start with `$`. */
  constructor(reader: TopicReader, path: BranchPath, filter: string) {
    const matchesFilter = filter === '' ? () => true : createTopicMatcher(filter);
    this.isMatch = ({ topic }) => isInBranch(topic, path) && matchesFilter(topic);
    this.cursor = new MessageCursor(reader);
  }

  /** Reads one batch. Returns false when there is nothing left to read. */
  runStep(reader: TopicReader): boolean {
    const newMessages = this.cursor.takeNewMessages(reader, BATCH_MESSAGE_COUNT);
    const isFull = this.messages.length >= MAX_FEED_MESSAGE_COUNT;
    const oldMessages = isFull ? [] : this.cursor.takeOldMessages(reader, BATCH_MESSAGE_COUNT);

    const arrivals = newMessages.filter(this.isMatch).reverse();
    this.arrivalCount += arrivals.length;
    this.messages = arrivals
      .concat(this.messages, oldMessages.filter(this.isMatch))
      .slice(0, MAX_FEED_MESSAGE_COUNT);
    return newMessages.length + oldMessages.length > 0;
  }

  /** Returns the messages that are still stored, newest first. */
  getMessages(reader: TopicReader): Message[] {
    return this.messages.filter((message) => reader.hasMessage(message));
  }
}
