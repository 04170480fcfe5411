import { createStore, type StoreApi } from 'zustand/vanilla';

import { createClientId } from '../services/identifiers';
import { getRequiredUpdate } from '../services/mqtt/brokerChanges';
import { BrokerConnection, createNoNetworkError } from '../services/mqtt/BrokerConnection';
import { buildConnectOptions } from '../services/mqtt/buildConnectOptions';
import { MqttError } from '../services/mqtt/MqttError';
import type { Broker } from '../types/broker';
import type { ConnectionState } from '../types/connection';
import type { AppDependencies } from '../types/dependencies';
import type { ConnectOptions, MqttClient, OutgoingMessage, PublishResult, ServerLimits } from '../types/mqtt';
import type { BrokerState } from './brokerStore';
import type { CertificateState } from './certificateStore';
import type { TopicState } from './topicStore';

export interface TaskOptions {
  /** When false, a connection opened for the task subscribes to nothing and is closed after it. */
  keepConnected: boolean;
}

export interface ConnectionStoreState {
  /** A broker without an entry is disconnected. */
  connections: Readonly<Record<string, ConnectionState | undefined>>;
  /** Starts restoring the brokers that have `wasConnected`, and does not wait for them. */
  load(): Promise<void>;
  /** The outcome appears in `connections`. While reconnecting, it retries at once. */
  connect(brokerId: string): void;
  /** The state changes at once. Resolves when the socket is closed and `wasConnected` is stored. */
  disconnect(brokerId: string): Promise<void>;
  /** Connects if needed and runs `task`. A failed attempt rejects with its `ConnectionFailure`. */
  withClient<Result>(
    brokerId: string,
    task: (client: MqttClient) => Promise<Result>,
    options: TaskOptions,
  ): Promise<Result>;
  /**
   * Runs `task` on a second connection with a new client ID, a clean session and no last will, then
   * closes it. Its messages do not reach the topic tree, and it does not appear in `connections`.
   */
  withSeparateClient<Result>(
    brokerId: string,
    task: (client: MqttClient, serverLimits: ServerLimits) => Promise<Result>,
  ): Promise<Result>;
  publish(brokerId: string, message: OutgoingMessage, options: TaskOptions): Promise<PublishResult>;
  /** Adds a QoS 0 subscription that is not stored, and returns the function that removes it. */
  addTemporarySubscription(brokerId: string, filter: string): () => void;
  removeBroker(brokerId: string): Promise<void>;
  /** Closes every connection and leaves `wasConnected` as it is. */
  dispose(): void;
}

interface ConnectionStoreContext {
  dependencies: AppDependencies;
  brokerStore: StoreApi<BrokerState>;
  certificateStore: StoreApi<CertificateState>;
  topicStore: StoreApi<TopicState>;
}

export function createConnectionStore({
  dependencies,
  brokerStore,
  certificateStore,
  topicStore,
}: ConnectionStoreContext): StoreApi<ConnectionStoreState> {
  return createStore<ConnectionStoreState>((set, get) => {
    const connectionsByBrokerId = new Map<string, BrokerConnection>();
    let lastWasConnectedWrite = Promise.resolve();

    function findBroker(brokerId: string): Broker | undefined {
      return brokerStore.getState().brokers.find(({ id }) => id === brokerId);
    }

    function getBroker(brokerId: string): Broker {
      const broker = findBroker(brokerId);
      if (!broker) throw new MqttError('notConnected', `No broker has brokerId "${brokerId}"`);
      return broker;
    }

    async function loadConnectOptions(brokerId: string): Promise<ConnectOptions> {
      if ((await dependencies.networkMonitor.getNetworkType()) === 'none') throw createNoNetworkError();
      const settings = getBroker(brokerId);
      const password = await brokerStore.getState().getPassword(brokerId);
      if (password === null) throw new MqttError('passwordMissing', 'passwordRef has no readable value');
      const tls = await certificateStore.getState().loadTlsOptions(settings);
      return buildConnectOptions({ settings, password, tls });
    }

    function recordState(brokerId: string, state: ConnectionState, isKeptConnected: boolean): void {
      set(({ connections }) => ({ connections: { ...connections, [brokerId]: state } }));
      // In sequence, so that a quick disconnect cannot overtake its connect.
      lastWasConnectedWrite = lastWasConnectedWrite.then(() =>
        brokerStore.getState().setWasConnected(brokerId, isKeptConnected),
      );
    }

    function getOrCreateConnection(brokerId: string): BrokerConnection {
      const existingConnection = connectionsByBrokerId.get(brokerId);
      if (existingConnection) return existingConnection;

      const connection: BrokerConnection = new BrokerConnection({
        client: dependencies.createMqttClient(dependencies.openSocket),
        loadConnectOptions: () => loadConnectOptions(brokerId),
        getSubscriptions: () => findBroker(brokerId)?.subscriptions ?? [],
        openMessageSink: () => topicStore.getState().openMessageSink(brokerId),
        onStateChange(state) {
          const isRemoved = connectionsByBrokerId.get(brokerId) !== connection;
          if (!isRemoved) recordState(brokerId, state, connection.isKeptConnected);
        },
      });
      connectionsByBrokerId.set(brokerId, connection);
      return connection;
    }

    async function removeBroker(brokerId: string): Promise<void> {
      const connection = connectionsByBrokerId.get(brokerId);
      connectionsByBrokerId.delete(brokerId);
      set(({ connections: { [brokerId]: _removedState, ...connections } }) => ({ connections }));
      await connection?.disconnect();
    }

    function applyBrokerChanges({ brokers }: BrokerState, previousState: BrokerState): void {
      for (const previousBroker of previousState.brokers) {
        const broker = brokers.find(({ id }) => id === previousBroker.id);
        const connection = connectionsByBrokerId.get(previousBroker.id);
        const requiredUpdate = broker && getRequiredUpdate(previousBroker, broker);
        if (!broker) void removeBroker(previousBroker.id);
        else if (requiredUpdate) connection?.handleSettingsChange(requiredUpdate);
      }
    }

    const unsubscribeFunctions = [
      brokerStore.subscribe(applyBrokerChanges),
      dependencies.networkMonitor.subscribe((networkType) => {
        connectionsByBrokerId.forEach((connection) =>
          networkType === 'none' ? connection.handleNetworkLoss() : connection.probe(),
        );
      }),
      dependencies.appStateMonitor.subscribe((appState) => {
        connectionsByBrokerId.forEach((connection) =>
          appState === 'background' ? connection.handleSuspension() : connection.probe(),
        );
      }),
    ];

    return {
      connections: {},

      async load() {
        for (const { id, wasConnected } of brokerStore.getState().brokers) {
          if (wasConnected) getOrCreateConnection(id).connect({ isRestoring: true });
        }
      },

      connect(brokerId) {
        if (findBroker(brokerId)) getOrCreateConnection(brokerId).connect({ isRestoring: false });
      },

      async disconnect(brokerId) {
        await connectionsByBrokerId.get(brokerId)?.disconnect();
        await lastWasConnectedWrite;
      },

      async withClient(brokerId, task, { keepConnected }) {
        const connection = getOrCreateConnection(getBroker(brokerId).id);
        if (keepConnected) connection.connect({ isRestoring: false });
        return connection.runTask(task);
      },

      async withSeparateClient(brokerId, task) {
        const options = await loadConnectOptions(brokerId);
        const client = dependencies.createMqttClient(dependencies.openSocket);
        try {
          const { serverLimits } = await client.connect({
            ...options,
            clientId: createClientId(),
            cleanStart: true,
            sessionExpirySec: undefined,
            will: undefined,
          });
          return await task(client, serverLimits);
        } finally {
          await client.disconnect();
        }
      },

      publish: (brokerId, { topic, payload, qos, retain, properties }, options) =>
        get().withClient(
          brokerId,
          (client) => client.publish(topic, payload, qos, retain, properties),
          options,
        ),

      addTemporarySubscription: (brokerId, filter) =>
        getOrCreateConnection(brokerId).addTemporarySubscription(filter),

      removeBroker,

      dispose() {
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
        [...connectionsByBrokerId.keys()].forEach((brokerId) => void removeBroker(brokerId));
      },
    };
  });
}
