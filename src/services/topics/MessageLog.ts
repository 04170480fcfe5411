import TinyQueue from 'tinyqueue';

import type { Message } from '../../types/topics';
import { getMessageByteCount, type TopicLimits } from './limits';
import type { TopicNode } from './topicNode';

/** Compaction waits for this many dropped entries, and for as many as are stored: amortized O(1). */
const MIN_COMPACTION_ENTRY_COUNT = 1_024;

/** Topics are evicted in ascending priority. */
export const EVICTION_PRIORITY = { ordinary: 0, retained: 1, favorite: 2 };

/**
 * One broker's messages in arrival order. A dropped message leaves an empty entry until the next
 * compaction, so dropping is O(1) and a message ID is found by binary search. `dropOldestMessage` and
 * `hasMessage` need a `node` that has a stored message.
 */
export interface MessageLog {
  /** Stores `message`, then drops the oldest messages until its topic and the log are within the limits. */
  appendMessage(node: TopicNode, message: Message): void;
  dropOldestMessage(node: TopicNode): void;
  /** Returns the least recently updated topic among those of the lowest priority. */
  findEvictableTopic(getPriority: (node: TopicNode) => number): TopicNode | undefined;
  /** Must be called when a topic's priority falls without a new message. */
  resetTopicEviction(): void;
  /** Includes the entries of dropped messages. */
  getEntryCount(): number;
  getStoredCount(): number;
  getLatestMessage(node: TopicNode | undefined): Message | undefined;
  getHistory(node: TopicNode): Message[];
  hasMessage(node: TopicNode, messageId: number): boolean;
  getMessagesAfter(messageId: number, maxCount: number): Message[];
  getMessagesBefore(messageId: number, maxCount: number): Message[];
  forEachMessage(visitMessage: (node: TopicNode, message: Message) => void): void;
}

/**
 * `evictTopic` must remove a topic. It is called when the log exceeds `limits` with one message per topic.
 *
 * An entry is an index into five parallel arrays. An object per entry, with pointers from older objects,
 * would add a fifth to the time per message, mostly in Hermes' garbage collector. The log is a closure,
 * because Hermes updates a captured variable several times as fast as a property.
 */
export function createMessageLog(limits: TopicLimits, evictTopic: () => void): MessageLog {
  const { maxMessagesPerTopic, maxMessageCount, maxMessageBytes } = limits;

  /** `undefined` once the message is dropped. */
  let messages: (Message | undefined)[] = [];
  let messageIds: number[] = [];
  let nodes: TopicNode[] = [];
  /** What each message counts toward `maxMessageBytes`. */
  let byteCounts: number[] = [];
  /** The next newer entry of the same topic. Meaningless for a topic's latest entry. */
  let nextIndexes: number[] = [];
  /** The elements from this index on are spare capacity. */
  let entryCount = 0;
  let storedCount = 0;
  let storedByteCount = 0;

  /** Every stored entry before this index was its topic's latest when eviction passed it. */
  let evictionIndex = 0;
  /** Entries before `evictionIndex` whose topic has received a newer message since, oldest first. */
  let supersededIndexes = new TinyQueue<number>();
  /** For each priority, no topic of that priority or a lower one has its latest entry before the index. */
  const topicEvictionIndexes = [0, 0, 0];

  /** On Hermes, overwriting an element is four times as fast as appending one, and `concat` costs little. */
  function doubleCapacity(): void {
    messages = messages.concat(messages).fill(undefined, entryCount);
    messageIds = messageIds.concat(messageIds);
    nodes = nodes.concat(nodes);
    byteCounts = byteCounts.concat(byteCounts);
    nextIndexes = nextIndexes.concat(nextIndexes);
  }

  function appendMessage(node: TopicNode, message: Message): void {
    if (entryCount === messages.length) doubleCapacity();
    const index = entryCount++;
    const byteCount = getMessageByteCount(message);
    messages[index] = message;
    messageIds[index] = message.id;
    nodes[index] = node;
    byteCounts[index] = byteCount;
    // Only a placeholder, so that this array grows with the others and has no holes.
    nextIndexes[index] = index;
    storedCount += 1;
    storedByteCount += byteCount;

    const previousIndex = node.latestIndex;
    const topicMessageCount = ++node.storedMessageCount;
    node.latestIndex = index;
    if (topicMessageCount === 1) {
      node.oldestIndex = index;
    } else {
      nextIndexes[previousIndex] = index;
      if (previousIndex < evictionIndex) supersedeEntry(node, previousIndex);
    }

    if (node.storedMessageCount > maxMessagesPerTopic) dropOldestMessage(node);
    while (storedCount > maxMessageCount || storedByteCount > maxMessageBytes) {
      if (!evictOldestMessage()) evictTopic();
    }
  }

  /** Makes an entry that eviction has passed evictable, now that its topic has a newer one. */
  function supersedeEntry(node: TopicNode, index: number): void {
    // With about as many topics as messages, the queue would return each entry at once.
    if (storedCount > maxMessageCount && supersededIndexes.length === 0) dropOldestMessage(node);
    else supersededIndexes.push(index);
  }

  function dropOldestMessage(node: TopicNode): void {
    const index = node.oldestIndex;
    node.oldestIndex = nextIndexes[index];
    node.storedMessageCount -= 1;
    messages[index] = undefined;
    storedCount -= 1;
    storedByteCount -= byteCounts[index];

    const droppedCount = entryCount - storedCount;
    if (droppedCount > storedCount && droppedCount >= MIN_COMPACTION_ENTRY_COUNT) compactEntries();
  }

  /** Drops the oldest message that is not its topic's latest. Returns false when there is none. */
  function evictOldestMessage(): boolean {
    while (evictionIndex < entryCount || supersededIndexes.length > 0) {
      const index = supersededIndexes.length === 0 ? evictionIndex++ : (supersededIndexes.pop() as number);
      const node = nodes[index];
      if (node.storedMessageCount > 1 && index === node.oldestIndex) {
        dropOldestMessage(node);
        return true;
      }
    }
    return false;
  }

  function findEvictableTopic(getPriority: (node: TopicNode) => number): TopicNode | undefined {
    for (let priority = 0; priority < topicEvictionIndexes.length; priority += 1) {
      for (; topicEvictionIndexes[priority] < entryCount; topicEvictionIndexes[priority] += 1) {
        const index = topicEvictionIndexes[priority];
        const node = nodes[index];
        const isLatest = messages[index] !== undefined && index === node.latestIndex;
        if (isLatest && getPriority(node) <= priority) return node;
      }
    }
    return undefined;
  }

  function resetTopicEviction(): void {
    topicEvictionIndexes.fill(0);
  }

  /** Moves the stored entries to the front, and links each topic's entries again. */
  function compactEntries(): void {
    let newIndex = 0;
    for (let index = 0; index < entryCount; index += 1) {
      if (messages[index] === undefined) continue;
      const node = nodes[index];
      messages[newIndex] = messages[index];
      messageIds[newIndex] = messageIds[index];
      nodes[newIndex] = node;
      byteCounts[newIndex] = byteCounts[index];
      if (index === node.oldestIndex) node.oldestIndex = newIndex;
      else nextIndexes[node.latestIndex] = newIndex;
      node.latestIndex = newIndex++;
    }
    entryCount = storedCount;
    for (const column of [messages, messageIds, nodes, byteCounts, nextIndexes]) column.length = entryCount;
    evictionIndex = 0;
    supersededIndexes = new TinyQueue();
    resetTopicEviction();
  }

  /** Returns the index of the first entry with an ID of at least `messageId`. */
  function findEntryIndex(messageId: number): number {
    let lowIndex = 0;
    let highIndex = entryCount;
    while (lowIndex < highIndex) {
      const middleIndex = (lowIndex + highIndex) >>> 1;
      if (messageIds[middleIndex] < messageId) lowIndex = middleIndex + 1;
      else highIndex = middleIndex;
    }
    return lowIndex;
  }

  function collectMessages(startIndex: number, step: 1 | -1, maxCount: number): Message[] {
    const collectedMessages: Message[] = [];
    for (let index = startIndex; index >= 0 && index < entryCount; index += step) {
      if (collectedMessages.length >= maxCount) break;
      const message = messages[index];
      if (message !== undefined) collectedMessages.push(message);
    }
    return collectedMessages;
  }

  return {
    appendMessage,
    dropOldestMessage,
    findEvictableTopic,
    resetTopicEviction,
    getEntryCount: () => entryCount,
    getStoredCount: () => storedCount,
    getLatestMessage: (node) => (node?.storedMessageCount ? messages[node.latestIndex] : undefined),
    getMessagesAfter: (messageId, maxCount) => collectMessages(findEntryIndex(messageId + 1), 1, maxCount),
    getMessagesBefore: (messageId, maxCount) => collectMessages(findEntryIndex(messageId) - 1, -1, maxCount),

    // A topic's messages are dropped oldest first, so the stored ones are one range of IDs.
    hasMessage: ({ oldestIndex, latestIndex }, messageId) =>
      messageId >= messageIds[oldestIndex] && messageId <= messageIds[latestIndex],

    getHistory({ oldestIndex, storedMessageCount }) {
      const history: Message[] = [];
      for (let index = oldestIndex; history.length < storedMessageCount; index = nextIndexes[index]) {
        history.push(messages[index] as Message);
      }
      return history;
    },

    forEachMessage(visitMessage) {
      for (let index = 0; index < entryCount; index += 1) {
        const message = messages[index];
        if (message !== undefined) visitMessage(nodes[index], message);
      }
    },
  };
}
