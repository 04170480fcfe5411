import type { Message } from '../../types/topics';
import type { NameOrder } from './NameOrder';

/** A message's position in the broker's log and in its topic's history. */
export interface LogEntry {
  readonly messageId: number;
  readonly node: TopicNode;
  /** `undefined` once the message is dropped. */
  message: Message | undefined;
  /** What the message counts toward the byte limit. Kept here so that a drop does not load the message. */
  readonly byteCount: number;
  /** The next newer entry of the same topic. */
  nextEntry: LogEntry | undefined;
}

/** A topic, or a level at which topics diverge. The levels in between have no node. */
export interface TopicNode {
  readonly path: string;
  parent: TopicNode | undefined;
  /** Keyed by the first level below `path`. */
  children: Map<string, TopicNode> | undefined;
  /** Created when the children are first listed. */
  nameOrder: NameOrder | undefined;

  oldestEntry: LogEntry | undefined;
  latestEntry: LogEntry | undefined;
  storedMessageCount: number;
  messageCount: number;
  isRetained: boolean;
  /** The number of the connection that last delivered a message on this topic. */
  lastConnectionNumber: number;
  hasUnsavedChange: boolean;
  isInDatabase: boolean;

  /** The branch totals include the node's own topic. */
  branchTopicCount: number;
  branchMessageCount: number;
  /** Stale once its message is dropped. Read it through `getLatestBranchMessage`. */
  latestBranchEntry: LogEntry | undefined;
}

/** Hermes stores an object's first five properties inline, so those of the hot path come first. */
export function createTopicNode(path: string): TopicNode {
  return {
    parent: undefined,
    branchMessageCount: 0,
    latestBranchEntry: undefined,
    oldestEntry: undefined,
    latestEntry: undefined,
    path,
    children: undefined,
    nameOrder: undefined,
    storedMessageCount: 0,
    messageCount: 0,
    isRetained: false,
    lastConnectionNumber: 0,
    hasUnsavedChange: false,
    isInDatabase: false,
    branchTopicCount: 0,
  };
}

/** Returns the nodes that have a message, at `branchNode` and below it. */
export function collectTopicNodes(branchNode: TopicNode): TopicNode[] {
  const topicNodes: TopicNode[] = [];
  const pendingNodes = [branchNode];
  for (let node = pendingNodes.pop(); node !== undefined; node = pendingNodes.pop()) {
    if (node.latestEntry !== undefined) topicNodes.push(node);
    node.children?.forEach((child) => pendingNodes.push(child));
  }
  return topicNodes;
}

export function getLatestBranchMessage(branchNode: TopicNode): Message | undefined {
  if (branchNode.latestBranchEntry?.message === undefined) {
    let newestEntry: LogEntry | undefined;
    for (const { latestEntry } of collectTopicNodes(branchNode)) {
      if (latestEntry !== undefined && latestEntry.messageId > (newestEntry?.messageId ?? 0))
        newestEntry = latestEntry;
    }
    branchNode.latestBranchEntry = newestEntry;
  }
  return branchNode.latestBranchEntry?.message;
}
