import { createId } from '../../services/identifiers';
import { parseShortcutLink } from '../../services/shortcuts/shortcutLinks';
import { encodeTextParam } from '../navigation/routes';

/** The `templateId` with which the Publish route edits a new shortcut. */
export const NEW_TEMPLATE_ID = 'new';

/**
 * Returns the route for one opening of a shortcut link, or `undefined` for any other link. Its fresh
 * `openingId` tells a second opening, which must publish, from a second render, which must not.
 */
export function getShortcutPath(url: string): string | undefined {
  const link = parseShortcutLink(url);
  if (!link) {
    return undefined;
  }
  const params = new URLSearchParams({ openingId: createId() });
  for (const name of ['successUrl', 'errorUrl'] as const) {
    const callbackUrl = link[name];
    if (callbackUrl !== undefined) {
      params.set(name, encodeTextParam(callbackUrl));
    }
  }
  return `/shortcut/${link.templateId}?${params}`;
}
