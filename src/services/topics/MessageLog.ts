import TinyQueue from 'tinyqueue';

import type { MessageProperties } from '../../types/mqtt';
import type { Message } from '../../types/topics';
import type { LogEntry, TopicNode } from './topicNode';

/** Compaction waits for this many dropped entries, and for as many as are stored: amortized O(1). */
const MIN_COMPACTION_ENTRY_COUNT = 1_024;

/** A payload is skipped only in a packet of over 16 MiB, of which a topic takes at most 64 KB. */
const MIN_SKIPPED_PAYLOAD_BYTE_COUNT = 1024 * 1024;

/** Topics are evicted in ascending priority. */
export const EVICTION_PRIORITY = { ordinary: 0, retained: 1, favorite: 2 };

function getPropertiesByteCount(properties: MessageProperties): number {
  const { contentType = '', responseTopic = '', correlationData, userProperties } = properties;
  let byteCount = contentType.length + responseTopic.length + (correlationData?.length ?? 0);
  userProperties?.forEach(({ key, value }) => {
    byteCount += key.length + value.length;
  });
  return byteCount;
}

function createOldestFirstQueue(): TinyQueue<LogEntry> {
  return new TinyQueue<LogEntry>(
    [],
    (firstEntry, secondEntry) => firstEntry.messageId - secondEntry.messageId,
  );
}

/**
 * One broker's messages in arrival order. A dropped message leaves an empty entry until the next
 * compaction, so dropping is O(1) and a message ID is found by binary search.
 *
 * The log, its entries and the nodes share no property name that one function reads, because Hermes
 * caches one object shape per name and function.
 */
export class MessageLog {
  storedCount = 0;
  storedByteCount = 0;
  entries: LogEntry[] = [];

  /** Every stored entry before this index was its topic's latest when eviction passed it. */
  private evictionIndex = 0;
  /** Entries before `evictionIndex` whose topic has received a newer message since. */
  private supersededEntries = createOldestFirstQueue();
  private lastSparedId = 0;
  /** For each priority, no topic of that priority or a lower one has its latest entry before the index. */
  private topicEvictionIndexes = [0, 0, 0];

  appendMessage(node: TopicNode, message: Message): LogEntry {
    const { id, size, properties } = message;
    // On Hermes, a typed array's `length` is a native call. Only a skipped payload is shorter than `size`.
    const payloadByteCount = size < MIN_SKIPPED_PAYLOAD_BYTE_COUNT ? size : message.payload.length;
    const byteCount = payloadByteCount + (properties === undefined ? 0 : getPropertiesByteCount(properties));
    const entry: LogEntry = { messageId: id, node, message, byteCount, nextEntry: undefined };
    const previousEntry = node.latestEntry;
    if (previousEntry === undefined) {
      node.oldestEntry = entry;
    } else {
      previousEntry.nextEntry = entry;
      if (previousEntry.messageId <= this.lastSparedId) this.supersededEntries.push(previousEntry);
    }
    node.latestEntry = entry;
    node.storedMessageCount += 1;
    // On Hermes, `push` is a native call and costs more.
    this.entries[this.entries.length] = entry;
    this.storedCount += 1;
    this.storedByteCount += byteCount;
    return entry;
  }

  dropOldestMessage(node: TopicNode): void {
    const entry = node.oldestEntry;
    if (entry?.message === undefined) return;
    node.oldestEntry = entry.nextEntry;
    if (entry.nextEntry === undefined) node.latestEntry = undefined;
    node.storedMessageCount -= 1;
    entry.message = undefined;
    entry.nextEntry = undefined;
    this.storedCount -= 1;
    this.storedByteCount -= entry.byteCount;

    const droppedCount = this.entries.length - this.storedCount;
    if (droppedCount > this.storedCount && droppedCount >= MIN_COMPACTION_ENTRY_COUNT) this.compactEntries();
  }

  /** Drops the oldest message that is not its topic's latest. Returns false when there is none. */
  evictOldestMessage(): boolean {
    while (this.supersededEntries.length > 0) {
      const entry = this.supersededEntries.pop();
      if (entry?.message !== undefined) {
        this.dropOldestMessage(entry.node);
        return true;
      }
    }
    const { entries } = this;
    for (let entry = entries[this.evictionIndex]; entry !== undefined; entry = entries[this.evictionIndex]) {
      this.evictionIndex += 1;
      if (entry.nextEntry !== undefined) {
        this.dropOldestMessage(entry.node);
        return true;
      }
      this.lastSparedId = entry.messageId;
    }
    return false;
  }

  /** Returns the least recently updated topic among those of the lowest priority. */
  findEvictableTopic(getPriority: (node: TopicNode) => number): TopicNode | undefined {
    const { entries, topicEvictionIndexes: indexes } = this;
    for (let priority = 0; priority < indexes.length; priority += 1) {
      for (; indexes[priority] < entries.length; indexes[priority] += 1) {
        const entry = entries[indexes[priority]];
        if (entry === entry.node.latestEntry && getPriority(entry.node) <= priority) return entry.node;
      }
    }
    return undefined;
  }

  /** Must be called when a topic's priority falls without a new message. */
  resetTopicEviction(): void {
    this.topicEvictionIndexes.fill(0);
  }

  getMessagesAfter(messageId: number, maxCount: number): Message[] {
    return this.collectMessages(this.findEntryIndex(messageId + 1), 1, maxCount);
  }

  getMessagesBefore(messageId: number, maxCount: number): Message[] {
    return this.collectMessages(this.findEntryIndex(messageId) - 1, -1, maxCount);
  }

  private collectMessages(startIndex: number, step: 1 | -1, maxCount: number): Message[] {
    const { entries } = this;
    const messages: Message[] = [];
    for (let index = startIndex; index >= 0 && index < entries.length; index += step) {
      if (messages.length >= maxCount) break;
      const { message } = entries[index];
      if (message !== undefined) messages.push(message);
    }
    return messages;
  }

  /** Returns the index of the first entry with an ID of at least `messageId`. */
  private findEntryIndex(messageId: number): number {
    let lowIndex = 0;
    let highIndex = this.entries.length;
    while (lowIndex < highIndex) {
      const middleIndex = (lowIndex + highIndex) >>> 1;
      if (this.entries[middleIndex].messageId < messageId) lowIndex = middleIndex + 1;
      else highIndex = middleIndex;
    }
    return lowIndex;
  }

  private compactEntries(): void {
    this.entries = this.entries.filter((entry) => entry.message !== undefined);
    this.evictionIndex = 0;
    this.lastSparedId = 0;
    this.supersededEntries = createOldestFirstQueue();
    this.resetTopicEviction();
  }
}
