import { useCallback, useSyncExternalStore } from 'react';

import { formatAge } from '../../services/formatting';
import { useIsScreenVisible } from '../navigation/ScreenVisibility';

const TICK_INTERVAL_MS = 1_000;

/**
 * Returns `getValue` of the current time, and renders again when a tick changes it. The clock ticks
 * only while `isRunning` and the screen is visible. `getValue` must round to whole seconds.
 */
export function useClock<Value extends string | number>(
  getValue: (nowMs: number) => Value,
  isRunning = true,
): Value {
  const isTicking = useIsScreenVisible() && isRunning;
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = isTicking ? setInterval(onTick, TICK_INTERVAL_MS) : undefined;
      return () => clearInterval(timer);
    },
    [isTicking],
  );
  return useSyncExternalStore(subscribe, () => getValue(Date.now()));
}

/** Returns the live age of `timestamp`, such as "now" or "4 min", or "" without a timestamp. */
export function useAge(timestamp: number | undefined): string {
  return useClock(
    (nowMs) => (timestamp === undefined ? '' : formatAge(timestamp, nowMs)),
    timestamp !== undefined,
  );
}
