import type { MqttMessage } from './mqtt';

/** A message in a broker's history. */
export interface Message extends MqttMessage {
  /** Unique within the broker until the app exits, and increasing in arrival order. */
  readonly id: number;
  /** The lowercased topic and payload, cached by the first search that reads this message. */
  searchText?: string;
}

/** The path of a tree node, or `null` for the root. The empty string is the first level of `/a`. */
export type BranchPath = string | null;

export type TopicSortOrder = 'name' | 'latest' | 'busiest';

/** An immutable description of one tree node. */
export interface TopicSummary {
  readonly path: string;
  /** The last level of `path`. */
  readonly segment: string;
  readonly childCount: number;
  /** The number of topics with a message below this node. */
  readonly descendantTopicCount: number;
  /** Messages received on exactly this topic, including dropped ones. */
  readonly messageCount: number;
  /** Messages received on this topic and below it, including dropped ones. */
  readonly branchMessageCount: number;
  readonly latestMessage: Message | undefined;
  /** The latest message on this topic or below it. */
  readonly latestBranchMessage: Message | undefined;
}

/**
 * Read access to one broker's topics. Each revision has a new reader, so its identity is a valid
 * memoization key. No method exposes a mutable tree node.
 */
export interface TopicReader {
  readonly topicCount: number;
  readonly storedMessageCount: number;
  /** Totals since the app started, including dropped messages. */
  readonly receivedMessageCount: number;
  readonly receivedByteCount: number;
  /** The number of topics dropped because of the broker's limits. */
  readonly droppedTopicCount: number;
  getTopic(path: string): TopicSummary | undefined;
  /** In `name` order, several children come as the same array until one is added or removed. */
  getChildPaths(path: BranchPath, sortOrder: TopicSortOrder): readonly string[];
  /** Descends from `path` while the node has no message and its only child is itself a branch. */
  skipEmptyLevels(path: string): string;
  /** Returns the topics that have a message, at `path` and below it, in no particular order. */
  getBranchTopics(path: BranchPath): string[];
  /** The first call for a `suffix` scans every topic. Later calls cost as much as their result. */
  getTopicsEndingWith(suffix: string): readonly string[];
  /**
   * Returns the topics that were added or removed after `previousReader` was created, or `undefined`
   * when the caller must rescan. `getLatestMessage` tells which of them exist now.
   */
  getTopicChanges(previousReader: TopicReader): string[] | undefined;
  getLatestMessage(topic: string): Message | undefined;
  /** Returns the topic's stored messages, oldest first. */
  getHistory(topic: string): Message[];
  /** Returns up to `maxCount` stored messages with an ID above `messageId`, oldest first. */
  getMessagesAfter(messageId: number, maxCount: number): Message[];
  /** Returns up to `maxCount` stored messages with an ID below `messageId`, newest first. */
  getMessagesBefore(messageId: number, maxCount: number): Message[];
  /** Returns false once `message` has been dropped or cleared. */
  hasMessage(message: Pick<Message, 'topic' | 'id'>): boolean;
}

/** What is kept of a topic across restarts. */
export interface TopicRecord {
  readonly latestMessage: MqttMessage;
  readonly messageCount: number;
  /** True when the broker holds a retained message, which need not be `latestMessage`. */
  readonly isRetained: boolean;
}

/** One write to the message database. Removals apply before `records`. */
export interface TopicChangeBatch {
  readonly removedTopics: readonly string[];
  readonly records: readonly TopicRecord[];
}

/** A topic or a branch of one broker, as kept in favorites and recents. */
export interface TopicReference {
  brokerId: string;
  path: string;
}

export interface Bookmarks {
  /** In the order in which they were added. */
  favorites: TopicReference[];
  /** Newest first. */
  recents: TopicReference[];
}
