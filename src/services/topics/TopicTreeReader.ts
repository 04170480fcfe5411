import type { BranchPath, Message, TopicReader, TopicSortOrder, TopicSummary } from '../../types/topics';
import {
  collectTopicNodes,
  getBranchMessageCount,
  getBranchTopicCount,
  getLatestBranchNode,
} from './topicNode';
import { getLastSegment, getParentPath } from './topicPaths';
import type { TopicTree } from './TopicTree';

/** One revision of a tree. Creating it is O(1): the totals are copied, and the methods read the tree. */
export class TopicTreeReader implements TopicReader {
  readonly topicCount: number;
  readonly storedMessageCount: number;
  readonly receivedMessageCount: number;
  readonly receivedByteCount: number;
  readonly droppedTopicCount: number;
  private readonly journalPosition: number;

  constructor(private readonly tree: TopicTree) {
    const totals = tree.getTotals();
    this.topicCount = tree.nodesByTopic.size;
    this.storedMessageCount = tree.log.getStoredCount();
    this.receivedMessageCount = totals.receivedMessageCount;
    this.receivedByteCount = totals.receivedByteCount;
    this.droppedTopicCount = totals.droppedTopicCount;
    this.journalPosition = tree.journal.position;
  }

  getTopic(path: string): TopicSummary | undefined {
    const node = this.tree.nodesByTopic.get(path) ?? this.tree.hierarchy.findNode(path);
    if (node === undefined) return undefined;
    const hasOwnNode = node.path.length === path.length;
    return {
      path,
      segment: getLastSegment(path),
      childCount: hasOwnNode ? (node.children?.size ?? 0) : 1,
      descendantTopicCount: hasOwnNode ? node.descendantTopicCount : getBranchTopicCount(node),
      messageCount: hasOwnNode ? node.messageCount : 0,
      branchMessageCount: getBranchMessageCount(node),
      latestMessage: hasOwnNode ? this.tree.log.getLatestMessage(node) : undefined,
      latestBranchMessage: this.tree.log.getLatestMessage(getLatestBranchNode(node)),
    };
  }

  getChildPaths(path: BranchPath, sortOrder: TopicSortOrder): readonly string[] {
    return this.tree.hierarchy.getChildPaths(path, sortOrder);
  }

  skipEmptyLevels(path: string): string {
    const node = this.tree.hierarchy.findNode(path);
    if (node === undefined || node.path === path) return path;
    return node.children?.size ? node.path : (getParentPath(node.path) ?? path);
  }

  getBranchTopics(path: BranchPath): string[] {
    if (path === null) return Array.from(this.tree.nodesByTopic.keys());
    const branchNode = this.tree.hierarchy.findNode(path);
    return branchNode === undefined ? [] : collectTopicNodes(branchNode).map((node) => node.path);
  }

  getTopicsEndingWith(suffix: string): readonly string[] {
    return this.tree.suffixIndex.getTopics(suffix);
  }

  getTopicChanges(previousReader: TopicReader): string[] | undefined {
    if (!(previousReader instanceof TopicTreeReader) || previousReader.tree !== this.tree) return undefined;
    return this.tree.journal.getChanges(previousReader.journalPosition, this.journalPosition);
  }

  getLatestMessage(topic: string): Message | undefined {
    return this.tree.log.getLatestMessage(this.tree.nodesByTopic.get(topic));
  }

  getHistory(topic: string): Message[] {
    const node = this.tree.nodesByTopic.get(topic);
    return node === undefined ? [] : this.tree.log.getHistory(node);
  }

  getMessagesAfter(messageId: number, maxCount: number): Message[] {
    return this.tree.log.getMessagesAfter(messageId, maxCount);
  }

  getMessagesBefore(messageId: number, maxCount: number): Message[] {
    return this.tree.log.getMessagesBefore(messageId, maxCount);
  }

  hasMessage({ topic, id }: Pick<Message, 'topic' | 'id'>): boolean {
    const node = this.tree.nodesByTopic.get(topic);
    return node !== undefined && this.tree.log.hasMessage(node, id);
  }
}
