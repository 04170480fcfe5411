import type { ReactNode } from 'react';

import { formatTopic } from '../../services/topics/formatTopic';
import { useAppStore } from '../app/useAppStore';
import { useConnectionState } from '../connection/useConnectionState';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Stands in for the details of a topic that has no stored message, such as a cleared favorite. */
export function NoMessage({ brokerId, topic }: { brokerId: string; topic: string }): ReactNode {
  const { status } = useConnectionState(brokerId);
  const connect = useAppStore('connectionStore', (state) => state.connect);

  if (status === 'disconnected' || status === 'failed') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title="No stored message"
        message={`Connect to receive messages on ${formatTopic(topic)}.`}
      >
        <Button label="Connect" variant="secondary" onPress={() => connect(brokerId)} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="hourglass-outline"
      title="Waiting for a message"
      message={`The next message on ${formatTopic(topic)} appears here, if one of this broker's subscriptions covers it.`}
    />
  );
}
