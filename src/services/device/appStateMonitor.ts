import { AppState } from 'react-native';

import type { AppStateMonitor } from '../../types/dependencies';

/** Ignores the iOS state `inactive`, in which the app keeps running. */
export const appStateMonitor: AppStateMonitor = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'background') {
        listener(state === 'active' ? 'foreground' : 'background');
      }
    });
    return () => subscription.remove();
  },
};
