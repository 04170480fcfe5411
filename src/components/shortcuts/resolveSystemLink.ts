import { Linking, Platform } from 'react-native';

import { getShortcutPath } from './shortcutRoutes';

const START_PATH = '/';
const ROOT_LINK_PATTERN = /^topicscope:\/*$/;

async function resolveLaunchLink(): Promise<string> {
  const url = await Linking.getInitialURL().catch(() => null);
  return getShortcutPath(url ?? '') ?? START_PATH;
}

/**
 * Returns the route for a link from outside the app. Only a shortcut link opens a screen. Any other
 * link starts the app as usual, or leaves it as it is.
 */
export function resolveSystemLink({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null | Promise<string> {
  // On Android, expo-router substitutes the root link if the launch link takes over 150 ms to read.
  if (initial && Platform.OS === 'android' && ROOT_LINK_PATTERN.test(path)) {
    return resolveLaunchLink();
  }
  return getShortcutPath(path) ?? (initial ? START_PATH : null);
}
