import { createStore, type StoreApi } from 'zustand/vanilla';

import { addTrafficSample, type TrafficSample } from '../services/statistics/trafficRates';
import type { TopicReader } from '../types/topics';
import type { TopicState } from './topicStore';

export interface TrafficState {
  samples: Readonly<Record<string, readonly TrafficSample[] | undefined>>;
  removeBroker(brokerId: string): Promise<void>;
  dispose(): void;
}

/** Derives traffic rates from the totals of each topic revision, so it adds no timer and no work per message. */
export function createTrafficStore({
  topicStore,
}: {
  topicStore: StoreApi<TopicState>;
}): StoreApi<TrafficState> {
  return createStore<TrafficState>((set, get) => {
    const previousReaders = new Map<string, TopicReader>();

    function recordTraffic(brokerId: string): void {
      const { emptyReader, getLiveReader } = topicStore.getState();
      const previousReader = previousReaders.get(brokerId) ?? emptyReader;
      const reader = getLiveReader(brokerId);
      previousReaders.set(brokerId, reader);

      const sample = {
        epochSec: Math.floor(Date.now() / 1_000),
        messageCount: reader.receivedMessageCount - previousReader.receivedMessageCount,
        byteCount: reader.receivedByteCount - previousReader.receivedByteCount,
      };
      if (sample.messageCount > 0) {
        const { samples } = get();
        set({ samples: { ...samples, [brokerId]: addTrafficSample(samples[brokerId] ?? [], sample) } });
      }
    }

    return {
      samples: {},

      async removeBroker(brokerId) {
        previousReaders.delete(brokerId);
        set({ samples: { ...get().samples, [brokerId]: undefined } });
      },

      dispose: topicStore.subscribe(({ readers }) => {
        Object.keys(readers)
          .filter((brokerId) => readers[brokerId])
          .forEach(recordTraffic);
      }),
    };
  });
}
