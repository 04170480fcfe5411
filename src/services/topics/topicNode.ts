import type { NameOrder } from './NameOrder';

/** A topic, or a level at which topics diverge. The levels in between have no node. */
export interface TopicNode {
  readonly path: string;
  parent: TopicNode | undefined;
  /** Keyed by the first level below `path`. */
  children: Map<string, TopicNode> | undefined;
  /** Created when the children are first listed. */
  nameOrder: NameOrder | undefined;

  /** Zero for a node that is not a topic. Its two indexes into the message log are then meaningless. */
  storedMessageCount: number;
  oldestIndex: number;
  latestIndex: number;
  /** Includes dropped messages. */
  messageCount: number;
  isRetained: boolean;
  /** The number of the connection that last delivered a message on this topic. */
  lastConnectionNumber: number;
  hasUnsavedChange: boolean;
  isInDatabase: boolean;

  /** The descendant totals exclude the node's own topic. The root keeps none. */
  descendantTopicCount: number;
  descendantMessageCount: number;
  /** Has the newest message below this node, unless it was removed. Read it through `getLatestBranchNode`. */
  latestDescendant: TopicNode | undefined;
}

/** Hermes creates an object faster when its constant properties come first. */
export function createTopicNode(path: string): TopicNode {
  return {
    storedMessageCount: 0,
    oldestIndex: 0,
    latestIndex: 0,
    messageCount: 0,
    descendantMessageCount: 0,
    descendantTopicCount: 0,
    lastConnectionNumber: 0,
    isRetained: false,
    hasUnsavedChange: false,
    isInDatabase: false,
    path,
    parent: undefined,
    latestDescendant: undefined,
    children: undefined,
    nameOrder: undefined,
  };
}

/** Returns the nodes that have a message, at `branchNode` and below it. */
export function collectTopicNodes(branchNode: TopicNode): TopicNode[] {
  const topicNodes: TopicNode[] = [];
  const pendingNodes = [branchNode];
  for (let node = pendingNodes.pop(); node !== undefined; node = pendingNodes.pop()) {
    if (node.storedMessageCount > 0) topicNodes.push(node);
    node.children?.forEach((child) => pendingNodes.push(child));
  }
  return topicNodes;
}

export function changeAncestorCounts(
  node: TopicNode,
  topicCountDelta: number,
  messageCountDelta: number,
): void {
  for (let ancestor = node.parent; ancestor?.parent !== undefined; ancestor = ancestor.parent) {
    ancestor.descendantTopicCount += topicCountDelta;
    ancestor.descendantMessageCount += messageCountDelta;
  }
}

/** A branch is a node's own topic and its descendants. */
export function getBranchTopicCount(node: TopicNode): number {
  return node.descendantTopicCount + (node.storedMessageCount > 0 ? 1 : 0);
}

export function getBranchMessageCount(node: TopicNode): number {
  return node.descendantMessageCount + node.messageCount;
}

/** Returns a number that is greater for a newer latest message, and zero without one. */
export function getRecency(node: TopicNode | undefined): number {
  return node?.storedMessageCount ? node.latestIndex + 1 : 0;
}

function getNewerNode(first: TopicNode | undefined, second: TopicNode): TopicNode | undefined {
  return getRecency(second) > getRecency(first) ? second : first;
}

/** Returns the node with the newest message, at `node` or below it. */
export function getLatestBranchNode(node: TopicNode): TopicNode | undefined {
  if (node.latestDescendant?.storedMessageCount === 0) {
    const descendants = collectTopicNodes(node).filter((topicNode) => topicNode !== node);
    node.latestDescendant = descendants.reduce(getNewerNode, undefined);
  }
  return getNewerNode(node.latestDescendant, node);
}
