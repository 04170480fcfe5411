import { type ReactNode, useEffect, useState } from 'react';

import type { Broker } from '../../types/broker';
import { useAppStore } from '../app/useAppStore';
import { useBroker } from '../app/useBroker';
import { MissingBroker } from '../brokers/MissingBroker';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { BrokerForm } from './BrokerForm';

/** The form takes its values once, so it waits for the secure store. */
function StoredBrokerForm({ broker }: { broker: Broker }): ReactNode {
  const getPassword = useAppStore('brokerStore', (state) => state.getPassword);
  const [loadedSecret, setLoadedSecret] = useState<{ password: string | null | undefined }>();

  useEffect(() => {
    void getPassword(broker.id).then((password) => setLoadedSecret({ password }));
  }, [getPassword, broker.id]);

  return loadedSecret ? (
    <BrokerForm broker={broker} storedPassword={loadedSecret.password} />
  ) : (
    <Screen>
      <ScreenHeader title="Edit broker" leading="close" />
      <EmptyState isLoading title="Loading" />
    </Screen>
  );
}

/** Adds a broker when `brokerId` is absent. */
export function BrokerEditorScreen({ brokerId }: { brokerId?: string }): ReactNode {
  const broker = useBroker(brokerId);
  if (!brokerId) return <BrokerForm />;
  return broker ? <StoredBrokerForm key={broker.id} broker={broker} /> : <MissingBroker />;
}
