import debounce from 'lodash.debounce';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSlicedTask, type SlicedTask } from '../services/slicedTask';
import { type RankedTopic, TopicRanking } from '../services/statistics/TopicRanking';
import type { TopicState } from './topicStore';

const REFRESH_INTERVAL_MS = 3_000;

export interface RankingState {
  busiestTopics: RankedTopic[];
  largestPayloads: RankedTopic[];
  /** Ranks the topics, and again as they change, until the returned function is called. */
  watch(): () => void;
}

/** Each Stats tab has its own store, so nothing is ranked while no one looks. */
export function createRankingStore(
  topicStore: StoreApi<TopicState>,
  brokerId: string,
): StoreApi<RankingState> {
  return createStore<RankingState>((set) => {
    let rankingTask: SlicedTask | undefined;

    function rankTopics(): void {
      const ranking = new TopicRanking(topicStore.getState().getReader(brokerId));
      rankingTask?.stop();
      rankingTask = createSlicedTask(
        () => ranking.runStep(),
        (isComplete) => {
          if (isComplete)
            set({ busiestTopics: ranking.busiestTopics, largestPayloads: ranking.largestPayloads });
        },
      );
      rankingTask.start();
    }

    return {
      busiestTopics: [],
      largestPayloads: [],

      watch() {
        const rankTopicsLater = debounce(rankTopics, REFRESH_INTERVAL_MS, {
          leading: true,
          maxWait: REFRESH_INTERVAL_MS,
        });
        const unsubscribe = topicStore.subscribe(({ readers }, previousState) => {
          if (readers[brokerId] !== previousState.readers[brokerId]) rankTopicsLater();
        });
        rankTopics();
        return () => {
          unsubscribe();
          rankTopicsLater.cancel();
          rankingTask?.stop();
        };
      },
    };
  });
}
