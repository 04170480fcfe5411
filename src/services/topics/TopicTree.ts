import { Buffer } from 'buffer';

import type { MqttMessage } from '../../types/mqtt';
import type { BranchPath, Message, TopicChangeBatch, TopicRecord } from '../../types/topics';
import { TOPIC_LIMITS, type TopicLimits } from './limits';
import { createMessageLog, EVICTION_PRIORITY, type MessageLog } from './MessageLog';
import { SuffixIndex } from './SuffixIndex';
import { TopicHierarchy } from './TopicHierarchy';
import { TopicJournal } from './TopicJournal';
import { changeAncestorCounts, collectTopicNodes, type TopicNode } from './topicNode';
import { isInBranch } from './topicPaths';
import { UnsavedChanges } from './UnsavedChanges';

interface TreeTotals {
  receivedMessageCount: number;
  receivedByteCount: number;
  droppedTopicCount: number;
}

/** One broker's topics and history, within its limits. It is mutable: the UI reads it through a `TopicReader`. */
export interface TopicTree {
  readonly hierarchy: TopicHierarchy;
  readonly log: MessageLog;
  readonly journal: TopicJournal;
  readonly unsavedChanges: UnsavedChanges;
  /** The nodes that have a message. */
  readonly nodesByTopic: ReadonlyMap<string, TopicNode>;
  readonly suffixIndex: SuffixIndex;
  /** Set by the store, for which a field is cheaper per message than a lookup by broker ID. */
  isRevisionScheduled: boolean;
  getTotals(): TreeTotals;
  /** Starts a connection, on which the broker will send its retained messages again. */
  beginConnection(): void;
  /** Sets the topics and branches that are evicted last. */
  setFavoritePaths(favoritePaths: readonly string[]): void;
  addMessage(message: MqttMessage): void;
  /** Adds a topic from the message database, unless a live message has arrived on it. */
  restoreTopic(record: TopicRecord): void;
  removeTopic(topic: string): void;
  removeBranch(path: BranchPath): void;
  /** Queues the topics of a `batch` whose write failed. */
  requeueBatch(batch: TopicChangeBatch): void;
  /** Returns an independent tree that shares this one's immutable messages. */
  createSnapshot(): TopicTree;
}

const NO_TOTALS: TreeTotals = { receivedMessageCount: 0, receivedByteCount: 0, droppedTopicCount: 0 };

function hasSamePayload(message: MqttMessage, otherMessage: MqttMessage | undefined): boolean {
  return message.size === otherMessage?.size && Buffer.compare(message.payload, otherMessage.payload) === 0;
}

/** Gives `message` its ID, and the `topic` string that all of the node's messages share. */
function numberMessage(message: MqttMessage, id: number, topic: string): Message {
  if (message.id === 0) {
    const decodedMessage: { id?: number; topic: string } = message;
    decodedMessage.id = id;
    decodedMessage.topic = topic;
    return message as Message;
  }
  // Spreading is several times slower on Hermes.
  const { payload, size, qos, retain, receivedAt, properties } = message;
  return { id, topic, payload, size, qos, retain, receivedAt, properties };
}

/** Returns an empty tree, or a copy of `source`. It is a closure for the same reason as the log. */
export function createTopicTree(limits: TopicLimits = TOPIC_LIMITS, source?: TopicTree): TopicTree {
  const { maxTopicCharacters } = limits;
  const hierarchy = new TopicHierarchy();
  const { root } = hierarchy;
  const log = createMessageLog(limits, evictTopic);
  const { appendMessage } = log;
  const journal = new TopicJournal();
  const unsavedChanges = new UnsavedChanges(log);
  const nodesByTopic = new Map<string, TopicNode>();
  const suffixIndex = new SuffixIndex(() => nodesByTopic.keys());

  let { receivedMessageCount, receivedByteCount, droppedTopicCount } = source?.getTotals() ?? NO_TOTALS;
  let lastMessageId = 0;
  let connectionNumber = 1;
  let topicCharacterCount = 0;
  let favoritePaths: readonly string[] = [];

  /** The hot path: for a known topic, one map lookup and no allocation. */
  function addMessage(message: MqttMessage): void {
    const { topic, size } = message;
    const node = nodesByTopic.get(topic) ?? addTopic(topic);
    const isFirstOfConnection = node.lastConnectionNumber !== connectionNumber;
    if (isFirstOfConnection) node.lastConnectionNumber = connectionNumber;

    if (message.retain) {
      // An empty retained message deletes the broker's retained message (MQTT 5, section 3.3.1.3).
      node.isRetained = size > 0;
      if (isFirstOfConnection && hasSamePayload(message, log.getLatestMessage(node))) return;
    }

    receivedMessageCount += 1;
    receivedByteCount += size;
    if (!node.hasUnsavedChange) unsavedChanges.markChanged(node);
    storeMessage(node, numberMessage(message, ++lastMessageId, node.path), 1);
  }

  function restoreTopic({ latestMessage, messageCount, isRetained }: TopicRecord): void {
    const existingNode = nodesByTopic.get(latestMessage.topic);
    const node = existingNode ?? addTopic(latestMessage.topic);
    node.isInDatabase = true;
    if (existingNode !== undefined) return;
    node.isRetained = isRetained;
    storeMessage(node, numberMessage(latestMessage, ++lastMessageId, node.path), messageCount);
  }

  function storeMessage(node: TopicNode, message: Message, countIncrement: number): void {
    node.messageCount += countIncrement;
    let ancestor = node.parent as TopicNode;
    while (ancestor !== root) {
      ancestor.descendantMessageCount += countIncrement;
      ancestor.latestDescendant = node;
      ancestor = ancestor.parent as TopicNode;
    }
    appendMessage(node, message);
    while (topicCharacterCount > maxTopicCharacters) evictTopic();
  }

  function addTopic(topic: string): TopicNode {
    const node = hierarchy.insertNode(topic);
    const { path } = node;
    changeAncestorCounts(node, 1, 0);
    nodesByTopic.set(path, node);
    topicCharacterCount += path.length;
    journal.recordChange(path);
    suffixIndex.addTopic(path);
    return node;
  }

  function removeNode(node: TopicNode): void {
    const { path } = node;
    while (node.storedMessageCount > 0) log.dropOldestMessage(node);
    changeAncestorCounts(node, -1, -node.messageCount);
    node.messageCount = 0;
    node.isRetained = false;
    nodesByTopic.delete(path);
    topicCharacterCount -= path.length;
    journal.recordChange(path);
    suffixIndex.removeTopic(path);
    unsavedChanges.markRemoved(node);
    hierarchy.pruneNode(node);
  }

  function getEvictionPriority(node: TopicNode): number {
    if (favoritePaths.some((favoritePath) => isInBranch(node.path, favoritePath))) {
      return EVICTION_PRIORITY.favorite;
    }
    return node.isRetained ? EVICTION_PRIORITY.retained : EVICTION_PRIORITY.ordinary;
  }

  function evictTopic(): void {
    const node = log.findEvictableTopic(getEvictionPriority);
    if (node === undefined) throw new Error('The tree exceeds its limits while the log holds no topic');
    removeNode(node);
    droppedTopicCount += 1;
  }

  source?.log.forEachMessage(({ path, messageCount, storedMessageCount }, message) => {
    const node = nodesByTopic.get(path);
    if (node === undefined) storeMessage(addTopic(path), message, messageCount - storedMessageCount + 1);
    else storeMessage(node, message, 1);
  });

  const tree: TopicTree = {
    hierarchy,
    log,
    journal,
    unsavedChanges,
    nodesByTopic,
    suffixIndex,
    isRevisionScheduled: false,
    addMessage,
    restoreTopic,
    getTotals: () => ({ receivedMessageCount, receivedByteCount, droppedTopicCount }),
    createSnapshot: () => createTopicTree(limits, tree),

    beginConnection() {
      connectionNumber += 1;
    },

    setFavoritePaths(paths) {
      favoritePaths = paths;
      log.resetTopicEviction();
    },

    removeTopic(topic) {
      const node = nodesByTopic.get(topic);
      if (node !== undefined) removeNode(node);
    },

    removeBranch(path) {
      const branchNode = hierarchy.findNode(path);
      if (branchNode !== undefined) collectTopicNodes(branchNode).forEach(removeNode);
      if (path === null) droppedTopicCount = 0;
    },

    requeueBatch({ removedTopics, records }) {
      removedTopics.forEach((topic) => unsavedChanges.removedTopics.add(topic));
      records.forEach(({ latestMessage }) => {
        const node = nodesByTopic.get(latestMessage.topic);
        if (node !== undefined) unsavedChanges.markChanged(node);
      });
    },
  };
  return tree;
}
