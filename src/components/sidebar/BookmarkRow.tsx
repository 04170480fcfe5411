import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { formatSegment, formatTopic } from '../../services/topics/formatTopic';
import { getLastSegment, getParentPath } from '../../services/topics/topicPaths';
import type { TopicReference } from '../../types/topics';
import { useBroker } from '../app/useBroker';
import { UnverifiedLock } from '../brokers/SecurityBadge';
import { getBrokerHref, getMessageHref } from '../navigation/routes';
import { TopicPreview } from '../topics/TopicPreview';
import { useHasDetailsPane } from '../topics/useHasDetailsPane';
import { useTopicActions } from '../topics/useTopicActions';
import { useTopicSummary } from '../topics/useTopicReader';
import { useAge } from '../ui/useClock';
import { SidebarLink } from './SidebarLink';

interface BookmarkRowProps extends TopicReference {
  kind: 'favorite' | 'recent';
  isSelected: boolean;
  onNavigate: () => void;
}

export function BookmarkRow({ brokerId, path, kind, isSelected, onNavigate }: BookmarkRowProps): ReactNode {
  const broker = useBroker(brokerId);
  const summary = useTopicSummary(brokerId, path);
  const age = useAge((summary?.latestMessage ?? summary?.latestBranchMessage)?.receivedAt);
  const hasDetailsPane = useHasDetailsPane();
  const { actionProps } = useTopicActions({ brokerId, path });
  if (broker === undefined) return null;

  const parentPath = getParentPath(path);

  function getHref(): Href {
    const isBranch = summary?.latestMessage === undefined && (kind === 'favorite' || summary !== undefined);
    if (isBranch) return getBrokerHref(brokerId, { path });
    return hasDetailsPane
      ? getBrokerHref(brokerId, { path: parentPath, topic: path })
      : getMessageHref(brokerId, path);
  }

  return (
    <SidebarLink
      testID={`${kind}-row`}
      icon={kind === 'favorite' ? 'star' : 'time-outline'}
      iconColor={kind === 'favorite' ? 'favorite' : undefined}
      title={formatSegment(getLastSegment(path))}
      accessory={<UnverifiedLock broker={broker} size={12} />}
      trailingText={age}
      subtitle={parentPath === null ? broker.name : `${broker.name} · ${formatTopic(parentPath) || '/'}`}
      isSelected={isSelected}
      onPress={() => {
        onNavigate();
        router.navigate(getHref());
      }}
      {...actionProps}
    >
      <TopicPreview summary={summary} />
    </SidebarLink>
  );
}
