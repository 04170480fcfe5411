import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppStore } from '../app/useAppStore';
import { getBrokerEditorHref } from '../navigation/routes';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Logo } from '../ui/Logo';
import { Screen } from '../ui/Screen';

export function BrokerListScreen(): ReactNode {
  const brokers = useAppStore('brokerStore', (state) => state.brokers);
  return (
    <Screen>
      {brokers.map((broker) => (
        <Button
          key={broker.id}
          label={`Open ${broker.name}`}
          onPress={() => router.push(`/brokers/${broker.id}`)}
        />
      ))}
      <EmptyState title="Add your first broker" illustration={<Logo size={104} />}>
        <Button label="Add broker" icon="add" onPress={() => router.push(getBrokerEditorHref())} />
      </EmptyState>
    </Screen>
  );
}
