import type { ReactNode } from 'react';

import { formatNumber } from '../../services/formatting';
import type { Broker } from '../../types/broker';
import type { BranchPath } from '../../types/topics';
import { useAppStore } from '../app/useAppStore';
import { UnverifiedLock } from '../brokers/SecurityBadge';
import { useStatusLabel } from '../brokers/useStatusLabel';
import { useConnectionState } from '../connection/useConnectionState';
import { useMessageRate } from '../stats/useTraffic';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';
import { FavoriteButton } from './FavoriteButton';
import { useBrokerMenu } from './useBrokerMenu';
import { useTreePaneWidth } from './useTreePaneWidth';

/** Below this width, in points at the default text size, the message rate stands for "Connected". */
const MIN_FULL_SUBTITLE_WIDTH = 380;

interface BrokerHeaderProps {
  broker: Broker;
  path: BranchPath;
  /** More `IconButton`s. */
  children?: ReactNode;
}

export function BrokerHeader({ broker, path, children }: BrokerHeaderProps): ReactNode {
  const paneWidth = useTreePaneWidth();
  const connection = useConnectionState(broker.id);
  const isConnected = connection.status === 'connected';
  const { label: statusLabel, tone } = useStatusLabel(connection);
  const messageRate = useMessageRate(broker.id, isConnected);
  const pausedMessageCount = useAppStore('topicStore', (state) => state.pausedMessageCounts[broker.id]);
  const pause = useAppStore('topicStore', (state) => state.pause);
  const resume = useAppStore('topicStore', (state) => state.resume);
  const showBrokerMenu = useBrokerMenu(broker, path);
  const isPaused = pausedMessageCount !== undefined;

  function getSubtitle(): string {
    if (isPaused) return `Paused · ${formatNumber(pausedMessageCount)} new`;
    if (!isConnected) return statusLabel;
    return paneWidth < MIN_FULL_SUBTITLE_WIDTH ? messageRate : `${statusLabel} · ${messageRate}`;
  }

  return (
    <ScreenHeader title={broker.name} subtitle={getSubtitle()} subtitleTone={isPaused ? 'warning' : tone}>
      <UnverifiedLock broker={broker} />
      {children}
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        label={isPaused ? 'Resume updates' : 'Pause updates'}
        onPress={() => (isPaused ? resume(broker.id) : pause(broker.id))}
      />
      {path !== null && <FavoriteButton brokerId={broker.id} path={path} />}
      <IconButton icon="ellipsis-horizontal" label="Broker actions" onPress={showBrokerMenu} />
    </ScreenHeader>
  );
}
