import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

/** Replaces a screen that threw while rendering. The stores and their connections live outside it. */
export function CrashScreen({
  resetErrorBoundary,
  onBack,
}: FallbackProps & { onBack?: () => void }): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="bandage-outline"
        tone="error"
        title="This screen could not be shown"
        message="Your brokers are still connected, and what you saved is safe."
      >
        <Button label="Try again" onPress={() => resetErrorBoundary()} />
        {onBack && <Button label="Go back" variant="secondary" onPress={onBack} />}
      </EmptyState>
    </Screen>
  );
}
