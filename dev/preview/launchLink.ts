// Treats an address under `/shortcut/` as the link that launched the app. As on Android, a launch that
// comes from history (here a reload, or Back) is a replay and opens the start screen.
// Import this before expo-router, which reads the address when it is loaded.

import { getShortcutPath } from '../../src/components/shortcuts/shortcutRoutes';

if (location.pathname.startsWith('/shortcut/')) {
  const [navigation] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  const link = `topicscope:/${location.pathname}${location.search}`;
  const path = navigation.type === 'navigate' ? getShortcutPath(link) : undefined;
  history.replaceState(null, '', path ?? '/');
}
