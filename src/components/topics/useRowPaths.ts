import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import type { BranchPath, TopicReader, TopicSortOrder } from '../../types/topics';
import { useIsPaused, useTopicReader } from './useTopicReader';

/** Rows that reorder with every message could be neither read nor tapped. */
const RANKING_INTERVAL_MS = 2_000;

/** Follows `reader` once per `RANKING_INTERVAL_MS`, and not at all while `isHeld`. */
function useThrottledReader(reader: TopicReader, isHeld: boolean): TopicReader {
  const [throttledReader, setThrottledReader] = useState(reader);
  const adoptReader = useEffectEvent(() => setThrottledReader(reader));
  const isDue = !isHeld && reader !== throttledReader;

  useEffect(() => {
    const timer = isDue ? setTimeout(() => adoptReader(), RANKING_INTERVAL_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isDue, throttledReader]);
  return throttledReader;
}

/**
 * Returns the rows of a level: `path` itself if it has a message, then its children. The `latest` and
 * `busiest` orders change at intervals, and not while `isOrderHeld`.
 */
export function useRowPaths(
  brokerId: string,
  path: BranchPath,
  { sortOrder, isOrderHeld }: { sortOrder: TopicSortOrder; isOrderHeld: boolean },
): readonly string[] {
  const reader = useTopicReader(brokerId);
  const isPaused = useIsPaused(brokerId);
  const throttledReader = useThrottledReader(reader, sortOrder === 'name' || isOrderHeld);
  const isThrottled = sortOrder !== 'name' && !isPaused;
  const sortingReader = isThrottled ? throttledReader : reader;

  const sortedPaths = useMemo(
    () => sortingReader.getChildPaths(path, sortOrder),
    [sortingReader, path, sortOrder],
  );
  const currentPaths = reader.getChildPaths(path, 'name');
  const hasOwnMessage = path !== null && reader.getLatestMessage(path) !== undefined;

  return useMemo(() => {
    const childPaths = reconcilePaths(sortedPaths, currentPaths);
    return hasOwnMessage ? [path, ...childPaths] : childPaths;
  }, [sortedPaths, currentPaths, hasOwnMessage, path]);
}

/** Keeps the order of `sortedPaths`, less the children removed since and with the new ones last. */
function reconcilePaths(sortedPaths: readonly string[], currentPaths: readonly string[]): readonly string[] {
  if (sortedPaths.length === currentPaths.length) return sortedPaths;
  const unlistedPaths = new Set(currentPaths);
  const remainingPaths = sortedPaths.filter((childPath) => unlistedPaths.delete(childPath));
  return [...remainingPaths, ...unlistedPaths];
}
