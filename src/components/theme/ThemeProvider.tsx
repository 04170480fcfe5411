import { NavigationBar } from 'expo-navigation-bar';
import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useAppStore, useDependencies } from '../app/useAppStore';
import { ColorSchemeContext } from './ThemeContext';
import { DARK_COLORS, LIGHT_COLORS } from './tokens';

/** The native stack shows this background around a screen in transition. */
const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: LIGHT_COLORS.background } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: DARK_COLORS.background } },
};

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { systemUi } = useDependencies();
  const preference = useAppStore('settingsStore', (state) => state.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  const navigationTheme = NAVIGATION_THEMES[colorScheme];
  const barContentStyle = colorScheme === 'dark' ? 'light' : 'dark';

  useEffect(() => systemUi.setTheme(preference), [systemUi, preference]);

  // The root view shows during rotation.
  useEffect(() => {
    void setBackgroundColorAsync(navigationTheme.colors.background);
  }, [navigationTheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={barContentStyle} />
      <NavigationBar style={barContentStyle} />
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </ColorSchemeContext>
  );
}
