import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useReducedMotion } from 'react-native-reanimated';

import { CrashScreen } from '../app/CrashScreen';
import { useQuickActionLinks } from '../shortcuts/useQuickActionLinks';
import { useColors } from '../theme/ThemeContext';
import { goBack } from './goBack';
import { ScreenVisibilityProvider } from './ScreenVisibility';

/** These slide up and have a close button. A swipe would bypass their question about unsaved input. */
const TASK_ROUTE_NAMES = ['broker-editor', 'connection-test', 'publish'];

/** A screen that throws is replaced alone, so the screens under it stay usable. */
function ScreenLayout({ children }: { children: ReactNode }): ReactNode {
  return (
    <ErrorBoundary fallbackRender={(props) => <CrashScreen {...props} onBack={goBack} />}>
      <ScreenVisibilityProvider>{children}</ScreenVisibilityProvider>
    </ErrorBoundary>
  );
}

export function StackNavigator(): ReactNode {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  useQuickActionLinks();

  return (
    <Stack
      screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
      screenOptions={({ route }) => ({
        headerShown: false,
        // From iOS 26 a swipe anywhere goes back by default, which takes drags from sliders and charts.
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: colors.background },
        ...(TASK_ROUTE_NAMES.includes(route.name) && {
          animation: 'slide_from_bottom',
          gestureEnabled: false,
        }),
        ...(isMotionReduced && { animation: 'fade' }),
      })}
    />
  );
}
