import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useAppStore } from '../app/useAppStore';
import { ColorSchemeContext } from './ThemeContext';
import { DARK_COLORS, LIGHT_COLORS } from './tokens';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const preference = useAppStore('settingsStore', (state) => state.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  const isDark = colorScheme === 'dark';

  // The root view shows during rotation and screen transitions.
  useEffect(() => {
    void setBackgroundColorAsync((isDark ? DARK_COLORS : LIGHT_COLORS).background);
  }, [isDark]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
