import debounce from 'lodash.debounce';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { LiveFeed } from '../services/live/LiveFeed';
import { createSlicedTask } from '../services/slicedTask';
import type { BranchPath, Message, TopicReader } from '../types/topics';
import type { TopicState } from './topicStore';

/** Every row changes with each update of a busy feed, and nobody reads faster than this. */
const UPDATE_INTERVAL_MS = 250;

export interface LiveFeedState {
  /** Newest first. `undefined` until the first update. */
  messages: Message[] | undefined;
  /** The number of messages that arrived while the feed was held. */
  waitingCount: number;
  /** While held, `messages` stays as it is. */
  setIsHeld(isHeld: boolean): void;
  /** Follows new messages until the returned function is called. */
  watch(): () => void;
}

/** Each Live tab has its own store, and replaces it when its filter changes. */
export function createLiveFeedStore(
  topicStore: StoreApi<TopicState>,
  { brokerId, path, filter }: { brokerId: string; path: BranchPath; filter: string },
): StoreApi<LiveFeedState> {
  function getReader(): TopicReader {
    return topicStore.getState().getReader(brokerId);
  }

  return createStore<LiveFeedState>((set) => {
    const feed = new LiveFeed(getReader(), path, filter);
    let isHeld = false;
    let shownArrivalCount = 0;

    function publishFeed(): void {
      if (isHeld) {
        set({ waitingCount: feed.arrivalCount - shownArrivalCount });
      } else {
        shownArrivalCount = feed.arrivalCount;
        set({ messages: feed.getMessages(getReader()), waitingCount: 0 });
      }
    }

    const publishFeedLater = debounce(publishFeed, UPDATE_INTERVAL_MS, {
      leading: true,
      maxWait: UPDATE_INTERVAL_MS,
    });
    const readTask = createSlicedTask(() => feed.runStep(getReader()), publishFeedLater);

    return {
      messages: undefined,
      waitingCount: 0,

      setIsHeld(newIsHeld) {
        if (newIsHeld !== isHeld) {
          isHeld = newIsHeld;
          publishFeed();
        }
      },

      watch() {
        readTask.start();
        const unsubscribe = topicStore.subscribe(({ readers }, previousState) => {
          if (readers[brokerId] !== previousState.readers[brokerId]) readTask.start();
        });
        return () => {
          unsubscribe();
          readTask.stop();
          publishFeedLater.cancel();
        };
      },
    };
  });
}
