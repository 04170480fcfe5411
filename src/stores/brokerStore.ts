import { createStore, type StoreApi } from 'zustand/vanilla';

import { createBrokerRepository } from '../database/brokerRepository';
import { createClientId, createId } from '../services/identifiers';
import { moveItem } from '../services/moveItem';
import type { Broker, BrokerSettings } from '../types/broker';
import { brokerSettingsSchema } from '../types/brokerSchema';
import type { AppDependencies } from '../types/dependencies';
import type { NoticeState } from './noticeStore';
import { createPersistedDocument } from './persistedDocument';

export interface BrokerDraft {
  /** Absent for a new broker. */
  brokerId?: string;
  settings: BrokerSettings;
  /** A string sets the password, `null` removes it, and `undefined` keeps it. */
  password?: string | null;
}

export interface BrokerState {
  brokers: Broker[];
  load(): Promise<void>;
  /** A changed password gets a new `passwordRef`. */
  saveBroker(draft: BrokerDraft): Promise<Broker>;
  /** Appends complete brokers, as an import does. */
  addBrokers(brokers: Broker[]): Promise<void>;
  duplicateBroker(brokerId: string): Promise<Broker>;
  moveBroker(fromIndex: number, toIndex: number): Promise<void>;
  /** Never rejects: a failed write becomes a notice and must not affect the connection. */
  setWasConnected(brokerId: string, wasConnected: boolean): Promise<void>;
  /** Resolves with `undefined` when the broker has no password, and `null` when it cannot be read. */
  getPassword(brokerId: string): Promise<string | null | undefined>;
  removeBroker(brokerId: string): Promise<void>;
}

export function createPasswordRef(): string {
  return `password.${createId()}`;
}

/** Returns a disconnected broker with a new ID, and a generated client ID if `settings` has none. */
export function createBroker(settings: BrokerSettings, passwordRef: string | undefined): Broker {
  return {
    ...brokerSettingsSchema.parse(settings),
    id: createId(),
    clientId: settings.clientId || createClientId(),
    passwordRef,
    wasConnected: false,
    createdAt: new Date().toISOString(),
  };
}

export function createBrokerStore(context: {
  dependencies: AppDependencies;
  noticeStore: StoreApi<NoticeState>;
}): StoreApi<BrokerState> {
  const { secretStore } = context.dependencies;

  return createStore<BrokerState>((set, get) => {
    const brokersDocument = createPersistedDocument<Broker[]>({
      repository: createBrokerRepository(context.dependencies, createId),
      noticeStore: context.noticeStore,
      subject: 'brokers',
      initialValue: [],
      onChange: (brokers) => set({ brokers }),
    });

    function getBroker(brokerId: string): Broker {
      const broker = get().brokers.find(({ id }) => id === brokerId);
      if (!broker) {
        throw new Error(`no broker has brokerId "${brokerId}"`);
      }
      return broker;
    }

    async function storePassword(password: string | null | undefined): Promise<string | undefined> {
      if (typeof password !== 'string') {
        return undefined;
      }
      const passwordRef = createPasswordRef();
      await secretStore.setSecret(passwordRef, password);
      return passwordRef;
    }

    async function deletePassword(passwordRef: string | undefined): Promise<void> {
      if (passwordRef) {
        await secretStore.deleteSecret(passwordRef);
      }
    }

    /** Updates the list, and deletes the secret under `newPasswordRef` if the write fails. */
    async function writeBrokers(
      newPasswordRef: string | undefined,
      getNextBrokers: (brokers: Broker[]) => Broker[],
    ): Promise<void> {
      try {
        await brokersDocument.update(getNextBrokers);
      } catch (error) {
        await deletePassword(newPasswordRef);
        throw error;
      }
    }

    async function updateBroker(brokerId: string, { settings, password }: BrokerDraft): Promise<Broker> {
      const newPasswordRef = await storePassword(password);
      const { id, createdAt, wasConnected, passwordRef: oldPasswordRef } = getBroker(brokerId);
      const passwordRef = password === undefined ? oldPasswordRef : newPasswordRef;
      const broker = { ...createBroker(settings, passwordRef), id, createdAt, wasConnected };
      await writeBrokers(newPasswordRef, (brokers) =>
        brokers.map((other) => (other.id === id ? broker : other)),
      );
      if (passwordRef !== oldPasswordRef) {
        await deletePassword(oldPasswordRef);
      }
      return broker;
    }

    return {
      brokers: [],
      load: brokersDocument.load,

      async saveBroker(draft) {
        if (draft.brokerId) {
          return updateBroker(draft.brokerId, draft);
        }
        const broker = createBroker(draft.settings, await storePassword(draft.password));
        await writeBrokers(broker.passwordRef, (brokers) => [...brokers, broker]);
        return broker;
      },

      addBrokers: (newBrokers) => brokersDocument.update((brokers) => [...brokers, ...newBrokers]),

      async duplicateBroker(brokerId) {
        const original = getBroker(brokerId);
        const password = await get().getPassword(brokerId);
        // A reference without a value makes the copy ask for the password, as the original does.
        const passwordRef = password === null ? createPasswordRef() : await storePassword(password);
        const copy = createBroker({ ...original, name: `${original.name} copy`, clientId: '' }, passwordRef);
        await writeBrokers(passwordRef, (brokers) =>
          brokers.flatMap((broker) => (broker.id === brokerId ? [broker, copy] : [broker])),
        );
        return copy;
      },

      moveBroker: (fromIndex, toIndex) =>
        brokersDocument.update((brokers) => moveItem(brokers, fromIndex, toIndex)),

      async setWasConnected(brokerId, wasConnected) {
        if (get().brokers.some((broker) => broker.id === brokerId && broker.wasConnected !== wasConnected)) {
          await brokersDocument
            .update((brokers) =>
              brokers.map((broker) => (broker.id === brokerId ? { ...broker, wasConnected } : broker)),
            )
            .catch(() => undefined);
        }
      },

      async getPassword(brokerId) {
        const { passwordRef } = getBroker(brokerId);
        return passwordRef ? secretStore.getSecret(passwordRef) : undefined;
      },

      async removeBroker(brokerId) {
        const { passwordRef } = getBroker(brokerId);
        await brokersDocument.update((brokers) => brokers.filter(({ id }) => id !== brokerId));
        await deletePassword(passwordRef);
      },
    };
  });
}
