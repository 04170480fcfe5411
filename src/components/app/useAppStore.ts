import { createContext, useContext } from 'react';
import { type ExtractState, useStore } from 'zustand';

import type { AppStores } from '../../stores/createAppStores';
import type { AppDependencies } from '../../types/dependencies';

export const AppContext = createContext<{ dependencies: AppDependencies; stores: AppStores } | undefined>(
  undefined,
);

function useAppContext(): { dependencies: AppDependencies; stores: AppStores } {
  const context = useContext(AppContext);
  if (!context) {
    throw new Error('AppContext requires an AppProvider ancestor');
  }
  return context;
}

export function useDependencies(): AppDependencies {
  return useAppContext().dependencies;
}

/** Returns the stores without subscribing, for reading state inside an event handler or effect. */
export function useAppStores(): AppStores {
  return useAppContext().stores;
}

/** Subscribes to part of one store. `selectValue` must return a stable value for an unchanged state. */
export function useAppStore<Name extends keyof AppStores, Value>(
  storeName: Name,
  selectValue: (state: ExtractState<AppStores[Name]>) => Value,
): Value {
  return useStore(useAppStores()[storeName], selectValue);
}
