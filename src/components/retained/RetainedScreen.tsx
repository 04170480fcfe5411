import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { formatCount } from '../../services/formatting';
import { getScopeFilter, type RetainedScope } from '../../services/retained/retainedRules';
import { formatTopic } from '../../services/topics/formatTopic';
import { createRetainedStore, type RetainedState } from '../../stores/retainedStore';
import type { Broker } from '../../types/broker';
import { useAppStores } from '../app/useAppStore';
import { useBroker } from '../app/useBroker';
import { MissingBroker } from '../brokers/MissingBroker';
import { UnverifiedLock } from '../brokers/SecurityBadge';
import { describeFailure } from '../connection/describeFailure';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ClearReview } from './ClearReview';
import { RetainedOutcome } from './RetainedOutcome';
import { RetainedProgress } from './RetainedProgress';

function RetainedContent({ broker, state }: { broker: Broker; state: RetainedState }): ReactNode {
  const { phase } = state;
  switch (phase.name) {
    case 'listing':
      return (
        <EmptyState
          isLoading
          title="Asking the broker"
          message={`${formatCount(phase.foundCount, 'retained message')} found so far. Nothing is changed yet.`}
        />
      );
    case 'failed': {
      const { title, detail } = describeFailure(phase.failure, broker);
      return (
        <EmptyState icon="alert-circle-outline" tone="error" title={title} message={detail}>
          <Button label="Try again" onPress={state.listMessages} />
        </EmptyState>
      );
    }
    case 'listed':
      return <ClearReview list={phase.list} onClear={state.clearMessages} />;
    case 'clearing':
    case 'restoring':
      return <RetainedProgress {...phase} onCancel={state.cancel} />;
    case 'verifying':
      return (
        <EmptyState
          isLoading
          title="Checking the result"
          message="Asking the broker what it still retains."
        />
      );
    case 'cleared':
    case 'restored':
      return (
        <RetainedOutcome
          {...phase}
          broker={broker}
          clearedMessages={state.clearedMessages}
          onRestore={state.restoreMessages}
        />
      );
  }
}

export function RetainedScreen({ brokerId, ...scope }: RetainedScope & { brokerId: string }): ReactNode {
  const broker = useBroker(brokerId);
  const stores = useAppStores();
  const [store] = useState(() => createRetainedStore(stores, brokerId, scope));
  const state = useStore(store);

  useEffect(() => {
    void store.getState().listMessages();
    return store.getState().cancel;
  }, [store]);

  // Leaving now would lose the cleared values, so going back only stops the work.
  usePreventRemove(['clearing', 'verifying', 'restoring'].includes(state.phase.name), state.cancel);

  if (!broker) return <MissingBroker />;
  return (
    <Screen>
      <ScreenHeader
        title="Retained messages"
        subtitle={`${broker.name} · ${formatTopic(getScopeFilter(scope))}`}
      >
        <UnverifiedLock broker={broker} />
      </ScreenHeader>
      <RetainedContent broker={broker} state={state} />
    </Screen>
  );
}
