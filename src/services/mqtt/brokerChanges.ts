import type { Broker } from '../../types/broker';

export type RequiredUpdate = 'reconnect' | 'resubscribe';

type BrokerKey = keyof Broker;

/** Keys whose change leaves the connection as it is. */
const UNRELATED_KEYS: readonly BrokerKey[] = ['name', 'wasConnected'];

/** Returns what a change from `previousBroker` to `broker` requires of a live connection. */
export function getRequiredUpdate(previousBroker: Broker, broker: Broker): RequiredUpdate | undefined {
  const changedKeys = (Object.keys({ ...previousBroker, ...broker }) as BrokerKey[]).filter(
    (key) =>
      !UNRELATED_KEYS.includes(key) && JSON.stringify(previousBroker[key]) !== JSON.stringify(broker[key]),
  );
  if (changedKeys.length === 0) return undefined;
  return changedKeys.every((key) => key === 'subscriptions') ? 'resubscribe' : 'reconnect';
}
