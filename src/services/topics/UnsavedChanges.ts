import type { TopicChangeBatch, TopicRecord } from '../../types/topics';
import type { MessageLog } from './MessageLog';
import type { TopicNode } from './topicNode';

/** The topics whose row in the message database is out of date, longest waiting first. */
export class UnsavedChanges {
  private readonly changedNodes = new Set<TopicNode>();
  readonly removedTopics = new Set<string>();

  constructor(private readonly log: MessageLog) {}

  get isEmpty(): boolean {
    return this.changedNodes.size === 0 && this.removedTopics.size === 0;
  }

  markChanged(node: TopicNode): void {
    node.hasUnsavedChange = true;
    this.changedNodes.add(node);
  }

  markRemoved(node: TopicNode): void {
    if (node.isInDatabase) this.removedTopics.add(node.path);
    node.isInDatabase = false;
    node.hasUnsavedChange = false;
    this.changedNodes.delete(node);
  }

  /** Takes every removal, and changed topics until `maxRecordCount` or `maxByteCount` is reached. */
  takeBatch(maxRecordCount: number, maxByteCount: number): TopicChangeBatch {
    const removedTopics = Array.from(this.removedTopics);
    this.removedTopics.clear();

    const records: TopicRecord[] = [];
    let byteCount = 0;
    for (const node of this.changedNodes) {
      if (records.length >= maxRecordCount || byteCount >= maxByteCount) break;
      this.changedNodes.delete(node);
      node.hasUnsavedChange = false;
      node.isInDatabase = true;
      const latestMessage = this.log.getLatestMessage(node);
      if (latestMessage === undefined) continue;
      records.push({ latestMessage, messageCount: node.messageCount, isRetained: node.isRetained });
      byteCount += latestMessage.payload.length;
    }
    return { removedTopics, records };
  }
}
