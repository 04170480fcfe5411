import type { BranchPath, Message, TopicReader, TopicSortOrder, TopicSummary } from '../../types/topics';
import { collectTopicNodes, getLatestBranchMessage } from './topicNode';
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
    this.topicCount = tree.nodesByTopic.size;
    this.storedMessageCount = tree.log.storedCount;
    this.receivedMessageCount = tree.receivedMessageCount;
    this.receivedByteCount = tree.receivedByteCount;
    this.droppedTopicCount = tree.droppedTopicCount;
    this.journalPosition = tree.journal.position;
  }

  getTopic(path: string): TopicSummary | undefined {
    const node = this.tree.nodesByTopic.get(path) ?? this.tree.hierarchy.findNode(path);
    if (node === undefined) return undefined;
    const hasOwnNode = node.path.length === path.length;
    const latestMessage = hasOwnNode ? node.latestEntry?.message : undefined;
    return {
      path,
      segment: getLastSegment(path),
      childCount: hasOwnNode ? (node.children?.size ?? 0) : 1,
      descendantTopicCount: node.branchTopicCount - (latestMessage === undefined ? 0 : 1),
      messageCount: hasOwnNode ? node.messageCount : 0,
      branchMessageCount: node.branchMessageCount,
      latestMessage,
      latestBranchMessage: getLatestBranchMessage(node),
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
    return this.tree.nodesByTopic.get(topic)?.latestEntry?.message;
  }

  getHistory(topic: string): Message[] {
    const messages: Message[] = [];
    let entry = this.tree.nodesByTopic.get(topic)?.oldestEntry;
    for (; entry?.message !== undefined; entry = entry.nextEntry) messages.push(entry.message);
    return messages;
  }

  getMessagesAfter(messageId: number, maxCount: number): Message[] {
    return this.tree.log.getMessagesAfter(messageId, maxCount);
  }

  getMessagesBefore(messageId: number, maxCount: number): Message[] {
    return this.tree.log.getMessagesBefore(messageId, maxCount);
  }

  hasMessage({ topic, id }: Pick<Message, 'topic' | 'id'>): boolean {
    // A topic's messages are dropped oldest first, so the stored ones are one range of IDs.
    const { oldestEntry, latestEntry } = this.tree.nodesByTopic.get(topic) ?? {};
    return (
      oldestEntry !== undefined &&
      latestEntry !== undefined &&
      id >= oldestEntry.messageId &&
      id <= latestEntry.messageId
    );
  }
}
