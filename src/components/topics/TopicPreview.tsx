import type { ReactNode } from 'react';

import { formatTopic } from '../../services/topics/formatTopic';
import type { TopicSummary } from '../../types/topics';
import { PayloadPreview } from '../payloads/PayloadPreview';
import { AppText } from '../ui/AppText';

/** A longer relative topic would leave no room for the payload. */
const MAX_PREFIX_LENGTH = 24;

function formatRelativeTopic(topic: string, branchPath: string): string {
  const label = formatTopic(topic.slice(branchPath.length + 1));
  return label.length > MAX_PREFIX_LENGTH ? `…${label.slice(1 - MAX_PREFIX_LENGTH)}` : label;
}

/** Shows a topic's own latest payload or, when it has none, the latest one below it with its topic. */
export function TopicPreview({ summary }: { summary: TopicSummary | undefined }): ReactNode {
  const message = summary?.latestMessage ?? summary?.latestBranchMessage;
  if (summary === undefined || message === undefined) {
    return (
      <AppText variant="mono" color="textSecondary" numberOfLines={1}>
        No messages
      </AppText>
    );
  }
  const prefix = summary.latestMessage ? undefined : formatRelativeTopic(message.topic, summary.path);
  return <PayloadPreview message={message} prefix={prefix} />;
}
