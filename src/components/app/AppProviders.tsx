import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { DialogProvider } from '../dialogs/DialogProvider';
import { ToastProvider } from '../dialogs/ToastProvider';
import { ThemeProvider } from '../theme/ThemeProvider';
import { CrashScreen } from './CrashScreen';

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <ToastProvider>
              <DialogProvider>{children}</DialogProvider>
            </ToastProvider>
          </ErrorBoundary>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
