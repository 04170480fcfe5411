import { useEffect } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { useIsScreenVisible } from '../navigation/ScreenVisibility';

/** Returns the state of a store that belongs to one screen, and has it watch traffic while that is visible. */
export function useScreenStore<State extends { watch(): () => void }>(store: StoreApi<State>): State {
  const isVisible = useIsScreenVisible();
  useEffect(() => (isVisible ? store.getState().watch() : undefined), [store, isVisible]);
  return useStore(store);
}
