import { AccessibilityInfo, Appearance } from 'react-native';

import type { SystemUi } from '../../types/dependencies';

export const systemUi: SystemUi = {
  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  setAccessibilityFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
