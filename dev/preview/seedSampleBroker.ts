import { createBrokerRepository } from '../../src/database/brokerRepository';
import { DEFAULT_BROKER_SETTINGS } from '../../src/services/brokers/defaultSettings';
import { createBroker } from '../../src/stores/brokerStore';
import type { KeyValueStore } from '../../src/types/dependencies';
import { SAMPLE_BROKER_PORTS } from '../ports';

async function addSampleBroker(keyValueStore: KeyValueStore): Promise<void> {
  const repository = createBrokerRepository(keyValueStore);
  if ((await repository.load()) === undefined) {
    const settings = {
      ...DEFAULT_BROKER_SETTINGS,
      name: 'Sample home',
      host: '127.0.0.1',
      port: SAMPLE_BROKER_PORTS.tcp,
      mqttVersion: '3.1.1' as const,
    };
    await repository.save([{ ...createBroker(settings, undefined), wasConnected: true }]);
  }
}

/** Returns a store whose reads wait until a first launch has been given the sample broker. */
export function seedSampleBroker(keyValueStore: KeyValueStore): KeyValueStore {
  const seeding = Promise.allSettled([addSampleBroker(keyValueStore)]);
  return { ...keyValueStore, getItem: (key) => seeding.then(() => keyValueStore.getItem(key)) };
}
