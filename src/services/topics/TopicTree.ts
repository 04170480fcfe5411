import { Buffer } from 'buffer';

import type { MqttMessage } from '../../types/mqtt';
import type { BranchPath, Message, TopicChangeBatch, TopicRecord } from '../../types/topics';
import { TOPIC_LIMITS, type TopicLimits } from './limits';
import { EVICTION_PRIORITY, MessageLog } from './MessageLog';
import { SuffixIndex } from './SuffixIndex';
import { TopicHierarchy } from './TopicHierarchy';
import { TopicJournal } from './TopicJournal';
import { collectTopicNodes, type TopicNode } from './topicNode';
import { isInBranch } from './topicPaths';
import { UnsavedChanges } from './UnsavedChanges';

function hasSamePayload(firstMessage: MqttMessage, secondMessage: MqttMessage): boolean {
  return (
    firstMessage.size === secondMessage.size &&
    Buffer.compare(firstMessage.payload, secondMessage.payload) === 0
  );
}

/** One broker's topics and history, within its limits. It is mutable: the UI reads it through a `TopicReader`. */
export class TopicTree {
  readonly hierarchy = new TopicHierarchy();
  readonly log = new MessageLog();
  readonly journal = new TopicJournal();
  readonly unsavedChanges = new UnsavedChanges();
  /** The nodes that have a message. */
  readonly nodesByTopic = new Map<string, TopicNode>();
  readonly suffixIndex = new SuffixIndex(() => this.nodesByTopic.keys());

  receivedMessageCount = 0;
  receivedByteCount = 0;
  droppedTopicCount = 0;
  /** Set by the store, for which a field is cheaper per message than a lookup by broker ID. */
  isRevisionScheduled = false;

  private lastMessageId = 0;
  private connectionNumber = 1;
  private topicCharacterCount = 0;
  private favoritePaths: readonly string[] = [];

  constructor(private readonly limits: TopicLimits = TOPIC_LIMITS) {}

  /** Starts a connection, on which the broker will send its retained messages again. */
  beginConnection(): void {
    this.connectionNumber += 1;
  }

  /** Sets the topics and branches that are evicted last. */
  setFavoritePaths(favoritePaths: readonly string[]): void {
    this.favoritePaths = favoritePaths;
    this.log.resetTopicEviction();
  }

  /** The hot path: for a known topic, one map lookup and one allocation. */
  addMessage(message: MqttMessage): void {
    const node = this.nodesByTopic.get(message.topic) ?? this.addTopic(message.topic);
    const isFirstOfConnection = node.lastConnectionNumber !== this.connectionNumber;
    if (isFirstOfConnection) node.lastConnectionNumber = this.connectionNumber;

    if (message.retain) {
      // An empty retained message deletes the broker's retained message (MQTT 5, section 3.3.1.3).
      node.isRetained = message.size > 0;
      const latestMessage = node.latestEntry?.message;
      if (isFirstOfConnection && latestMessage !== undefined && hasSamePayload(latestMessage, message))
        return;
    }

    this.receivedMessageCount += 1;
    this.receivedByteCount += message.size;
    if (!node.hasUnsavedChange) this.unsavedChanges.markChanged(node);
    this.storeMessage(node, this.numberMessage(node, message), 1);
  }

  /** Adds a topic from the message database, unless a live message has arrived on it. */
  restoreTopic({ latestMessage, messageCount, isRetained }: TopicRecord): void {
    const existingNode = this.nodesByTopic.get(latestMessage.topic);
    const node = existingNode ?? this.addTopic(latestMessage.topic);
    node.isInDatabase = true;
    if (existingNode !== undefined) return;
    node.isRetained = isRetained;
    this.storeMessage(node, this.numberMessage(node, latestMessage), messageCount);
  }

  removeTopic(topic: string): void {
    const node = this.nodesByTopic.get(topic);
    if (node !== undefined) this.removeNode(node);
  }

  removeBranch(path: BranchPath): void {
    const branchNode = this.hierarchy.findNode(path);
    if (branchNode !== undefined) collectTopicNodes(branchNode).forEach((node) => this.removeNode(node));
    if (path === null) this.droppedTopicCount = 0;
  }

  /** Queues the topics of a `batch` whose write failed. */
  requeueBatch({ removedTopics, records }: TopicChangeBatch): void {
    removedTopics.forEach((topic) => this.unsavedChanges.removedTopics.add(topic));
    records.forEach(({ latestMessage }) => {
      const node = this.nodesByTopic.get(latestMessage.topic);
      if (node !== undefined) this.unsavedChanges.markChanged(node);
    });
  }

  /** Returns an independent tree that shares this one's immutable messages. */
  createSnapshot(): TopicTree {
    const snapshot = new TopicTree(this.limits);
    this.log.entries.forEach((entry) => {
      const { node, message } = entry;
      if (message === undefined) return;
      if (entry === node.oldestEntry) {
        const droppedMessageCount = node.messageCount - node.storedMessageCount;
        snapshot.storeMessage(snapshot.addTopic(node.path), message, droppedMessageCount + 1);
      } else {
        snapshot.storeMessage(snapshot.nodesByTopic.get(node.path) as TopicNode, message, 1);
      }
    });
    snapshot.receivedMessageCount = this.receivedMessageCount;
    snapshot.receivedByteCount = this.receivedByteCount;
    snapshot.droppedTopicCount = this.droppedTopicCount;
    return snapshot;
  }

  /** Gives `message` the next ID, and the topic string that all of the node's messages share. */
  private numberMessage(node: TopicNode, message: MqttMessage): Message {
    const id = ++this.lastMessageId;
    if (message.id === 0) {
      const decodedMessage: { id?: number; topic: string } = message;
      decodedMessage.id = id;
      decodedMessage.topic = node.path;
      return message as Message;
    }
    // Spreading is several times slower on Hermes.
    const { payload, size, qos, retain, receivedAt, properties } = message;
    return { id, topic: node.path, payload, size, qos, retain, receivedAt, properties };
  }

  private storeMessage(node: TopicNode, message: Message, countIncrement: number): void {
    const { log, limits } = this;
    const entry = log.appendMessage(node, message);
    node.messageCount += countIncrement;
    const { root } = this.hierarchy;
    for (let branch = node; branch !== root; branch = branch.parent as TopicNode) {
      branch.branchMessageCount += countIncrement;
      branch.latestBranchEntry = entry;
    }

    if (node.storedMessageCount > limits.maxMessagesPerTopic) log.dropOldestMessage(node);
    while (log.storedCount > limits.maxMessageCount || log.storedByteCount > limits.maxMessageBytes) {
      if (!log.evictOldestMessage()) this.evictTopic();
    }
    while (this.topicCharacterCount > limits.maxTopicCharacters) this.evictTopic();
  }

  private addTopic(topic: string): TopicNode {
    const node = this.hierarchy.insertNode(topic);
    for (let branch = node; branch.parent !== undefined; branch = branch.parent) branch.branchTopicCount += 1;
    this.nodesByTopic.set(node.path, node);
    this.topicCharacterCount += topic.length;
    this.journal.recordChange(node.path);
    this.suffixIndex.addTopic(node.path);
    return node;
  }

  private removeNode(node: TopicNode): void {
    while (node.storedMessageCount > 0) this.log.dropOldestMessage(node);
    for (let branch = node; branch.parent !== undefined; branch = branch.parent) {
      branch.branchTopicCount -= 1;
      branch.branchMessageCount -= node.messageCount;
    }
    node.messageCount = 0;
    node.isRetained = false;
    this.nodesByTopic.delete(node.path);
    this.topicCharacterCount -= node.path.length;
    this.journal.recordChange(node.path);
    this.suffixIndex.removeTopic(node.path);
    this.unsavedChanges.markRemoved(node);
    this.hierarchy.pruneNode(node);
  }

  private evictTopic(): void {
    const node = this.log.findEvictableTopic((candidate) => this.getEvictionPriority(candidate));
    if (node === undefined) throw new Error('The tree exceeds its limits while the log holds no topic');
    this.removeNode(node);
    this.droppedTopicCount += 1;
  }

  private getEvictionPriority(node: TopicNode): number {
    if (this.favoritePaths.some((favoritePath) => isInBranch(node.path, favoritePath))) {
      return EVICTION_PRIORITY.favorite;
    }
    return node.isRetained ? EVICTION_PRIORITY.retained : EVICTION_PRIORITY.ordinary;
  }
}
