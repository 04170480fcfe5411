import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { formatCount } from '../../services/formatting';
import { formatTopic } from '../../services/topics/formatTopic';
import type { Broker } from '../../types/broker';
import { useAppStore } from '../app/useAppStore';
import { useFailureActions } from '../brokers/useFailureActions';
import { CLIENT_ID_CONFLICT_HINT, describeFailure } from '../connection/describeFailure';
import { useConnectionState } from '../connection/useConnectionState';
import { getBrokerEditorHref } from '../navigation/routes';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { BannerList } from '../ui/BannerList';
import { useSubscriptionsSheet } from './useSubscriptionsSheet';

function ConnectionBanner({ broker }: { broker: Broker }): ReactNode {
  const { status, lastError } = useConnectionState(broker.id);
  const connect = useAppStore('connectionStore', (state) => state.connect);
  const [failureAction] = useFailureActions(broker, lastError);
  const connectAction = { label: 'Connect', onPress: () => connect(broker.id) };

  if (status === 'disconnected') {
    return (
      <Banner tone="neutral" icon="cloud-offline" action={connectAction}>
        Showing saved messages
      </Banner>
    );
  }
  if (status === 'connected' || status === 'connecting' || lastError === undefined) return null;

  const { title, detail } = describeFailure(lastError, broker);
  if (lastError.code === 'noNetwork') {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline"
        action={status === 'failed' ? connectAction : undefined}
      >{`${title}. Showing saved messages.`}</Banner>
    );
  }
  return (
    <Banner tone={status === 'failed' ? 'error' : 'warning'} action={failureAction}>
      {lastError.code === 'closedAfterSubscribe' ? detail : title}
    </Banner>
  );
}

function RejectionBanner({ brokerId }: { brokerId: string }): ReactNode {
  const rejections = useConnectionState(brokerId).subscriptions.filter(({ status }) => status === 'rejected');
  const showSubscriptions = useSubscriptionsSheet(brokerId);
  if (rejections.length === 0) return null;

  return (
    <Banner tone="warning" action={{ label: 'Review', onPress: showSubscriptions }}>
      The broker rejected{' '}
      <AppText variant="mono" color="warning">
        {formatTopic(rejections[0].filter)}
      </AppText>
      {rejections.length > 1 && ` and ${rejections.length - 1} more`}
    </Banner>
  );
}

function DroppedTopicsBanner({ brokerId }: { brokerId: string }): ReactNode {
  const droppedTopicCount = useAppStore(
    'topicStore',
    (state) => state.readers[brokerId]?.droppedTopicCount ?? 0,
  );
  const showSubscriptions = useSubscriptionsSheet(brokerId);
  if (droppedTopicCount === 0) return null;

  return (
    <Banner tone="warning" action={{ label: 'Review', onPress: showSubscriptions }}>
      {`Dropped ${formatCount(droppedTopicCount, 'quiet topic')} to make room. Subscribe to less to keep them all.`}
    </Banner>
  );
}

interface BrokerBannersProps {
  broker: Broker;
  /** False while an empty state describes the connection. */
  showsConnection: boolean;
}

export function BrokerBanners({ broker, showsConnection }: BrokerBannersProps): ReactNode {
  const { isClientIdConflictSuspected } = useConnectionState(broker.id);

  return (
    <BannerList>
      {showsConnection && <ConnectionBanner broker={broker} />}
      {isClientIdConflictSuspected && (
        <Banner
          tone="warning"
          action={{ label: 'Edit', onPress: () => router.push(getBrokerEditorHref(broker.id)) }}
        >
          {CLIENT_ID_CONFLICT_HINT}
        </Banner>
      )}
      <RejectionBanner brokerId={broker.id} />
      <DroppedTopicsBanner brokerId={broker.id} />
    </BannerList>
  );
}
