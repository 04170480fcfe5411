import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title="This link leads nowhere"
        message="Nothing was sent or changed."
      >
        <Button label="Show brokers" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
