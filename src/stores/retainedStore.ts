import { createStore, type StoreApi } from 'zustand/vanilla';

import { toConnectionFailure } from '../services/mqtt/MqttError';
import { listRetainedMessages, type RetainedList } from '../services/retained/listRetainedMessages';
import { type GetContent, type PublishReport, publishRetained } from '../services/retained/publishRetained';
import { getScopeFilter, type RetainedScope, verifyCleared } from '../services/retained/retainedRules';
import type { ConnectionFailure, MqttMessage } from '../types/mqtt';
import type { ConnectionStoreState } from './connectionStore';
import type { TopicState } from './topicStore';

export type RetainedPhase =
  | { name: 'listing'; foundCount: number }
  | { name: 'failed'; failure: ConnectionFailure }
  | { name: 'listed'; list: RetainedList }
  | { name: 'clearing' | 'restoring'; doneCount: number; totalCount: number }
  | { name: 'verifying' }
  | { name: 'cleared' | 'restored'; report: PublishReport; totalCount: number };

export interface RetainedState {
  phase: RetainedPhase;
  /** What has been cleared and not restored. The values exist nowhere else. */
  clearedMessages: MqttMessage[];
  listMessages(): Promise<void>;
  clearMessages(messages: MqttMessage[]): Promise<void>;
  restoreMessages(messages: MqttMessage[]): Promise<void>;
  /** Stops the running step after its current batch. */
  cancel(): void;
}

const getEmptyContent: GetContent = () => ({ payload: new Uint8Array() });

// Only a broker may send subscription identifiers (MQTT 5, section 3.3.4).
const getOriginalContent: GetContent = ({ payload, properties }) => ({
  payload,
  properties: properties && { ...properties, subscriptionIdentifiers: undefined },
});

/** Each cleanup screen has its own store. It uses a separate connection, which leaves the tree's history alone. */
export function createRetainedStore(
  {
    connectionStore,
    topicStore,
  }: { connectionStore: StoreApi<ConnectionStoreState>; topicStore: StoreApi<TopicState> },
  brokerId: string,
  scope: RetainedScope,
): StoreApi<RetainedState> {
  const { withSeparateClient } = connectionStore.getState();
  const filter = getScopeFilter(scope);

  return createStore<RetainedState>((set, get) => {
    let abortController = new AbortController();

    function startPhase(phase: RetainedPhase): AbortSignal {
      abortController = new AbortController();
      set({ phase });
      return abortController.signal;
    }

    function publishAll(
      name: 'clearing' | 'restoring',
      messages: MqttMessage[],
      getContent: GetContent,
    ): Promise<PublishReport> {
      const totalCount = messages.length;
      const signal = startPhase({ name, doneCount: 0, totalCount });
      const onProgress = (doneCount: number): void => set({ phase: { name, doneCount, totalCount } });
      return withSeparateClient(brokerId, (client, { maximumQos }) =>
        publishRetained(client, messages, { qos: maximumQos === 0 ? 0 : 1, getContent, signal, onProgress }),
      ).catch((error: unknown) => ({ sentMessages: [], refusals: [], failure: toConnectionFailure(error) }));
    }

    /** An MQTT 3.1.1 broker acknowledges a message that it refuses, so only a new list shows the outcome. */
    async function verifyReport(report: PublishReport): Promise<PublishReport> {
      set({ phase: { name: 'verifying' } });
      try {
        const { messages } = await withSeparateClient(brokerId, (client) =>
          listRetainedMessages(client, filter),
        );
        const verifiedReport = verifyCleared(report, messages);
        topicStore.getState().clearTopics(
          brokerId,
          verifiedReport.sentMessages.map(({ topic }) => topic),
        );
        return verifiedReport;
      } catch (error) {
        return { ...report, failure: report.failure ?? toConnectionFailure(error) };
      }
    }

    return {
      phase: { name: 'listing', foundCount: 0 },
      clearedMessages: [],

      async listMessages() {
        const signal = startPhase({ name: 'listing', foundCount: 0 });
        const onProgress = (foundCount: number): void => set({ phase: { name: 'listing', foundCount } });
        try {
          const list = await withSeparateClient(brokerId, (client) =>
            listRetainedMessages(client, filter, { signal, onProgress }),
          );
          set({ phase: { name: 'listed', list } });
        } catch (error) {
          set({ phase: { name: 'failed', failure: toConnectionFailure(error) } });
        }
      },

      async clearMessages(messages) {
        const report = await verifyReport(await publishAll('clearing', messages, getEmptyContent));
        set({
          phase: { name: 'cleared', report, totalCount: messages.length },
          clearedMessages: report.sentMessages,
        });
      },

      async restoreMessages(messages) {
        const report = await publishAll('restoring', messages, getOriginalContent);
        // After a connection loss the outcome is unknown, so every value stays available.
        const restoredMessages = new Set(report.failure ? [] : report.sentMessages);
        set({
          phase: { name: 'restored', report, totalCount: messages.length },
          clearedMessages: get().clearedMessages.filter((message) => !restoredMessages.has(message)),
        });
      },

      cancel: () => abortController.abort(),
    };
  });
}
