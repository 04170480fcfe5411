import { router } from 'expo-router';
import { useEffect } from 'react';

import { useDependencies } from '../app/useAppStore';
import { getShortcutPath } from './shortcutRoutes';

/** Opens the shortcut of each chosen home-screen quick action. Call it once, below the root navigator. */
export function useQuickActionLinks(): void {
  const { quickActions } = useDependencies();

  useEffect(
    () =>
      quickActions.subscribe((link) => {
        const path = getShortcutPath(link);
        if (path !== undefined) {
          router.push(path);
        }
      }),
    [quickActions],
  );
}
