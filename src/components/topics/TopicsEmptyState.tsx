import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { formatAddress } from '../../services/formatting';
import { formatTopic } from '../../services/topics/formatTopic';
import type { Broker } from '../../types/broker';
import type { ConnectionState } from '../../types/connection';
import type { BranchPath } from '../../types/topics';
import { useAppStore } from '../app/useAppStore';
import { useFailureActions } from '../brokers/useFailureActions';
import { describeFailure } from '../connection/describeFailure';
import { useConnectionState } from '../connection/useConnectionState';
import { getBrokerEditorHref } from '../navigation/routes';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

function describeListening({ subscriptions }: ConnectionState): string {
  const filters = subscriptions
    .filter(({ status }) => status !== 'rejected')
    .map(({ filter }) => formatTopic(filter));
  if (filters.length === 0) return 'No subscription is active. Add one that this broker allows.';
  return `Listening to ${filters.join(', ')}. The filter # leaves out topics that start with $, and some brokers hold back topics that you may not read without saying so.`;
}

function ConnectionEmptyState({ broker }: { broker: Broker }): ReactNode {
  const connection = useConnectionState(broker.id);
  const connect = useAppStore('connectionStore', (state) => state.connect);
  const [failureAction] = useFailureActions(broker, connection.lastError);

  if (connection.status === 'connected') {
    return (
      <EmptyState icon="radio-outline" title="No messages yet" message={describeListening(connection)}>
        <Button
          variant="secondary"
          label="Edit subscriptions"
          onPress={() => router.push(getBrokerEditorHref(broker.id))}
        />
      </EmptyState>
    );
  }
  if (connection.status === 'disconnected') {
    return (
      <EmptyState
        icon="flash-outline"
        title="Not connected"
        message={`Connect to see the topics on ${formatAddress(broker)}.`}
      >
        <Button label="Connect" onPress={() => connect(broker.id)} />
      </EmptyState>
    );
  }
  if (connection.status === 'connecting' || connection.lastError === undefined) {
    return <EmptyState isLoading title="Connecting" message={formatAddress(broker)} />;
  }

  const { title, detail } = describeFailure(connection.lastError, broker);
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone={connection.status === 'failed' ? 'error' : 'warning'}
      title={title}
      message={detail}
    >
      {failureAction && <Button {...failureAction} />}
      <Button variant="secondary" label="Try again" onPress={() => connect(broker.id)} />
    </EmptyState>
  );
}

interface TopicsEmptyStateProps {
  broker: Broker;
  path: BranchPath;
  onOpenRoot: () => void;
}

export function TopicsEmptyState({ broker, path, onOpenRoot }: TopicsEmptyStateProps): ReactNode {
  if (path === null) return <ConnectionEmptyState broker={broker} />;
  return (
    <EmptyState
      icon="git-branch-outline"
      title="No messages in this branch"
      message="Its topics appear here as their messages arrive."
    >
      <Button variant="secondary" label="Show all topics" onPress={onOpenRoot} />
    </EmptyState>
  );
}
