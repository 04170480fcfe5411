import type { ReactNode } from 'react';

import { formatByteCount } from '../../services/formatting';
import { formatSegment } from '../../services/topics/formatTopic';
import { getLastSegment } from '../../services/topics/topicPaths';
import type { Broker } from '../../types/broker';
import type { Message } from '../../types/topics';
import { UnverifiedLock } from '../brokers/SecurityBadge';
import { useStatusLabel } from '../brokers/useStatusLabel';
import { useConnectionState } from '../connection/useConnectionState';
import { FavoriteButton } from '../topics/FavoriteButton';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';
import { useAge } from '../ui/useClock';

interface MessageHeaderProps {
  broker: Broker;
  topic: string;
  message: Message | undefined;
  /** Puts QoS, retain flag and size in the subtitle, for a pane without the summary card. */
  showsDelivery: boolean;
  onBack?: () => void;
  onShowMenu: () => void;
}

function describeDelivery({ qos, retain, size }: Message): string[] {
  return [retain ? 'Retained' : '', `QoS ${qos}`, formatByteCount(size)];
}

/** The subtitle gives the message's age, and the connection's state while no new message can arrive. */
export function MessageHeader({
  broker,
  topic,
  message,
  showsDelivery,
  onBack,
  onShowMenu,
}: MessageHeaderProps): ReactNode {
  const connectionState = useConnectionState(broker.id);
  const statusLabel = useStatusLabel(connectionState);
  const age = useAge(message?.receivedAt);
  const ageText = age === '' || age === 'now' ? age : `${age} ago`;
  const isConnected = connectionState.status === 'connected';
  const subtitleParts = [
    isConnected ? '' : statusLabel.label,
    ...(message && showsDelivery ? [ageText, ...describeDelivery(message)] : [broker.name, ageText]),
  ];

  return (
    <ScreenHeader
      title={formatSegment(getLastSegment(topic))}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      subtitleTone={isConnected ? undefined : statusLabel.tone}
      onBack={onBack}
    >
      <UnverifiedLock broker={broker} />
      <FavoriteButton brokerId={broker.id} path={topic} />
      <IconButton icon="ellipsis-horizontal" label="Message menu" onPress={onShowMenu} />
    </ScreenHeader>
  );
}
