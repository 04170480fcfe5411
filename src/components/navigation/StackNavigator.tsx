import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useQuickActionLinks } from '../shortcuts/useQuickActionLinks';
import { useColors } from '../theme/ThemeContext';
import { ScreenVisibilityProvider } from './ScreenVisibility';

/** These slide up and have a close button. A swipe would bypass their question about unsaved input. */
const TASK_ROUTE_NAMES = ['broker-editor', 'connection-test', 'publish'];

export function StackNavigator(): ReactNode {
  const colors = useColors();
  useQuickActionLinks();

  return (
    <Stack
      screenLayout={({ children }) => <ScreenVisibilityProvider>{children}</ScreenVisibilityProvider>}
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle: { backgroundColor: colors.background },
        ...(TASK_ROUTE_NAMES.includes(route.name) && {
          animation: 'slide_from_bottom',
          gestureEnabled: false,
        }),
      })}
    />
  );
}
