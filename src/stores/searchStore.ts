import debounce from 'lodash.debounce';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { parseSearchQuery, type SearchQuery } from '../services/payloads/searchQuery';
import { BrokerSearch } from '../services/search/BrokerSearch';
import { createSlicedTask } from '../services/slicedTask';
import type { SearchRequest, SearchResult } from '../types/search';
import type { TopicState } from './topicStore';

export const MAX_RESULT_COUNT = 500;
const DEBOUNCE_MS = 300;

export interface SearchState {
  /** The query that `results` belong to. `undefined` for an empty text. */
  query: SearchQuery | undefined;
  results: SearchResult[];
  /** True when more than `MAX_RESULT_COUNT` topics match. */
  isCapped: boolean;
  /** True until the stored history has been read. */
  isScanning: boolean;
  /** Replaces the search once `request` has been unchanged for 300 ms. */
  setRequest(request: SearchRequest): void;
  /** Scans and follows new messages until the returned function is called. */
  watch(): () => void;
}

/** Each search screen has its own store. */
export function createSearchStore({
  topicStore,
}: {
  topicStore: StoreApi<TopicState>;
}): StoreApi<SearchState> {
  return createStore<SearchState>((set, get) => {
    const searchesByBrokerId = new Map<string, BrokerSearch>();
    let request: SearchRequest | undefined;
    let isWatching = false;

    function publishResults(): void {
      const searches = [...searchesByBrokerId.values()];
      const results = searches.flatMap((search) => search.getResults(MAX_RESULT_COUNT + 1));
      set({
        results: [
          ...results.filter(({ isTopicMatch }) => isTopicMatch),
          ...results.filter(({ isTopicMatch }) => !isTopicMatch),
        ].slice(0, MAX_RESULT_COUNT),
        isCapped: results.length > MAX_RESULT_COUNT,
        isScanning: searches.some((search) => !search.isHistoryComplete),
      });
    }

    // `maxWait` lets results through under constant traffic, which never leaves a quiet 300 ms.
    const publishResultsLater = debounce(publishResults, DEBOUNCE_MS, {
      leading: true,
      maxWait: DEBOUNCE_MS,
    });

    const scanTask = createSlicedTask(
      () => [...searchesByBrokerId.values()].map((search) => search.runStep()).includes(true),
      (isComplete) => (isComplete && get().isScanning ? publishResults() : publishResultsLater()),
    );

    function scanReaders(): void {
      const { query } = get();
      if (!query || !request || !isWatching) return;
      for (const [brokerId, reader] of Object.entries(topicStore.getState().readers)) {
        if (!reader || (request.brokerId ?? brokerId) !== brokerId) {
          searchesByBrokerId.delete(brokerId);
          continue;
        }
        const search = searchesByBrokerId.get(brokerId) ?? new BrokerSearch(brokerId, reader, query, request);
        searchesByBrokerId.set(brokerId, search);
        search.setReader(reader);
      }
      scanTask.start();
    }

    function stopScanning(): void {
      scanTask.stop();
      publishResultsLater.cancel();
    }

    const applyRequestLater = debounce((newRequest: SearchRequest) => {
      const query = parseSearchQuery(newRequest.text, newRequest.matchCase);
      request = newRequest;
      set({ query, results: [], isCapped: false, isScanning: query !== undefined });
      scanReaders();
    }, DEBOUNCE_MS);

    return {
      query: undefined,
      results: [],
      isCapped: false,
      isScanning: false,

      setRequest(newRequest) {
        stopScanning();
        searchesByBrokerId.clear();
        request = undefined;
        applyRequestLater(newRequest);
      },

      watch() {
        isWatching = true;
        scanReaders();
        const unsubscribe = topicStore.subscribe(scanReaders);
        return () => {
          isWatching = false;
          unsubscribe();
          stopScanning();
        };
      },
    };
  });
}
