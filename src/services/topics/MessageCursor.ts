import type { Message, TopicReader } from '../../types/topics';

/** Visits each stored message once: the history from newest to oldest, and new messages as they arrive. */
export class MessageCursor {
  isHistoryComplete = false;
  private newestId: number;
  private oldestId: number;

  constructor(reader: TopicReader) {
    this.newestId = reader.getMessagesBefore(Infinity, 1)[0]?.id ?? 0;
    this.oldestId = this.newestId + 1;
  }

  /** Returns the next messages that arrived after the cursor was created, oldest first. */
  takeNewMessages(reader: TopicReader, maxCount: number): Message[] {
    const messages = reader.getMessagesAfter(this.newestId, maxCount);
    this.newestId = messages[messages.length - 1]?.id ?? this.newestId;
    return messages;
  }

  /** Returns the next messages of the history, newest first. */
  takeOldMessages(reader: TopicReader, maxCount: number): Message[] {
    const messages = this.isHistoryComplete ? [] : reader.getMessagesBefore(this.oldestId, maxCount);
    this.oldestId = messages[messages.length - 1]?.id ?? this.oldestId;
    this.isHistoryComplete = messages.length < maxCount;
    return messages;
  }
}
