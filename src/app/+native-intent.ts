import { getShortcutPath } from '../components/shortcuts/shortcutRoutes';

/** Only a shortcut link opens a screen. Any other link starts the app as usual, or leaves it as it is. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  return getShortcutPath(path) ?? (initial ? '/' : null);
}
