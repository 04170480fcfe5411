import type { Broker } from '../../types/broker';
import { useAppStore } from './useAppStore';

/** Returns `undefined` once the broker has been deleted. */
export function useBroker(brokerId: string | undefined): Broker | undefined {
  return useAppStore('brokerStore', (state) => state.brokers.find(({ id }) => id === brokerId));
}
