import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

/** Stands in for a screen whose broker has been deleted. */
export function MissingBroker(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="server-outline"
        title="This broker is gone"
        message="It has been deleted from this device."
      >
        <Button label="Show brokers" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
