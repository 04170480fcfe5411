import { useMemo } from 'react';

import type { TopicState } from '../../stores/topicStore';
import type { TopicReader } from '../../types/topics';
import { useAppStore } from '../app/useAppStore';

function createReaderSelector(brokerId: string): (state: TopicState) => TopicReader {
  let selectedReader: TopicReader | undefined;
  return (state) => {
    const reader = state.getLiveReader(brokerId);
    if (selectedReader?.topicCount !== reader.topicCount) {
      selectedReader = reader;
    }
    return selectedReader;
  };
}

/**
 * Returns a reader of the current tree that changes identity only with the number of topics, so that
 * steady traffic does not reorder suggestions under the user's finger.
 */
export function useCompletionReader(brokerId: string): TopicReader {
  const selectReader = useMemo(() => createReaderSelector(brokerId), [brokerId]);
  return useAppStore('topicStore', selectReader);
}
