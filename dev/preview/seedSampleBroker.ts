import { createBrokerRepository } from '../../src/database/brokerRepository';
import { DEFAULT_BROKER_SETTINGS } from '../../src/services/brokers/defaultSettings';
import { createId } from '../../src/services/identifiers';
import { createBroker } from '../../src/stores/brokerStore';
import type { AppDependencies, KeyValueStore } from '../../src/types/dependencies';
import { SAMPLE_BROKER_PORTS } from '../ports';

type Storage = Pick<AppDependencies, 'keyValueStore' | 'secretStore'>;

async function addSampleBroker(storage: Storage): Promise<void> {
  const repository = createBrokerRepository(storage, createId);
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
export function seedSampleBroker(storage: Storage): KeyValueStore {
  const { keyValueStore } = storage;
  const seeding = Promise.allSettled([addSampleBroker(storage)]);
  return { ...keyValueStore, getItem: (key) => seeding.then(() => keyValueStore.getItem(key)) };
}
