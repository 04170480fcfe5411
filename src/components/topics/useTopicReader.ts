import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { TopicReader, TopicSummary } from '../../types/topics';
import { useAppStore, useAppStores } from '../app/useAppStore';
import { useIsScreenVisible } from '../navigation/ScreenVisibility';

function subscribeToNothing(): () => void {
  return () => undefined;
}

/**
 * Returns `selectValue` of the broker's current reader, which must be stable for an unchanged tree. A
 * covered screen stays mounted, so it follows the tree only while it is visible.
 */
export function useReaderSelection<Value>(
  brokerId: string,
  selectValue: (reader: TopicReader) => Value,
): Value {
  const { topicStore } = useAppStores();
  const isVisible = useIsScreenVisible();
  return useSyncExternalStore(isVisible ? topicStore.subscribe : subscribeToNothing, () => {
    return selectValue(topicStore.getState().getReader(brokerId));
  });
}

/** Returns the broker's current reader, and renders again with each revision. */
export function useTopicReader(brokerId: string): TopicReader {
  return useReaderSelection(brokerId, (reader) => reader);
}

/** Returns one node of the broker's tree, and renders again only when that node changes. */
export function useTopicSummary(brokerId: string, path: string): TopicSummary | undefined {
  return useReaderSelection(
    brokerId,
    useShallow((reader: TopicReader) => reader.getTopic(path)),
  );
}

export function useHasTopics(brokerId: string): boolean {
  return useReaderSelection(brokerId, (reader) => reader.topicCount > 0);
}

export function useIsPaused(brokerId: string): boolean {
  return useAppStore('topicStore', (state) => state.pausedMessageCounts[brokerId] !== undefined);
}
