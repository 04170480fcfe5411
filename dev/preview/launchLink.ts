// Treats an address under `/shortcut/` as the link that launched the app. As on Android, a launch that
// comes from history (here a reload, or Back) is a replay and opens the start screen.
// Import this before expo-router, which reads the address when it is loaded.

import { redirectSystemPath } from '../../src/app/+native-intent';

if (location.pathname.startsWith('/shortcut/')) {
  const [navigation] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  const link = `topicscope:/${location.pathname}${location.search}`;
  const path = navigation.type === 'navigate' ? redirectSystemPath({ path: link, initial: true }) : '/';
  history.replaceState(null, '', path);
}
