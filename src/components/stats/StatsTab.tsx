import { type ReactNode, useMemo } from 'react';

import { formatByteCount, formatCount } from '../../services/formatting';
import { createRankingStore } from '../../stores/rankingStore';
import { useAppStores } from '../app/useAppStore';
import { useScreenStore } from '../app/useScreenStore';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { RankingSection } from './RankingSection';
import { RateCharts } from './RateCharts';
import { SystemSection } from './SystemSection';
import { TotalsCard } from './TotalsCard';

interface StatsTabProps {
  brokerId: string;
  onOpenMessage: (topic: string, messageId?: number) => void;
}

export function StatsTab({ brokerId, onOpenMessage }: StatsTabProps): ReactNode {
  const { topicStore } = useAppStores();
  const rankingStore = useMemo(() => createRankingStore(topicStore, brokerId), [topicStore, brokerId]);
  const { busiestTopics, largestPayloads } = useScreenStore(rankingStore);

  return (
    <ScreenScrollView>
      <TotalsCard brokerId={brokerId} />
      <RateCharts brokerId={brokerId} />
      <RankingSection
        title="Busiest topics"
        ranking={busiestTopics}
        formatValue={(messageCount) => formatCount(messageCount, 'msg')}
        onOpenMessage={onOpenMessage}
      />
      <RankingSection
        title="Largest payloads"
        ranking={largestPayloads}
        formatValue={formatByteCount}
        onOpenMessage={onOpenMessage}
      />
      <SystemSection brokerId={brokerId} onOpenMessage={onOpenMessage} />
    </ScreenScrollView>
  );
}
