import type { ShortcutCallbacks } from '../../types/shortcuts';

const LINK_PATTERN = /^topicscope:\/{2,3}shortcut\/([^/?#]+)\/?(?:\?([^#]*))?(?:#|$)/i;
const TEMPLATE_ID_PATTERN = /^[\w-]+$/;
const INVALID_TEMPLATE_ID = 'invalid';

const ABSOLUTE_URL_PATTERN = /^[a-z][a-z0-9+.-]*:/i;
/** A callback returns to another app. It must not run a second shortcut or address local content. */
const FORBIDDEN_SCHEME_PATTERN = /^(topicscope|javascript|data|file|content|intent):/i;

export interface ShortcutLink extends ShortcutCallbacks {
  templateId: string;
}

export function createShortcutLink(templateId: string): string {
  return `topicscope://shortcut/${templateId}`;
}

function readCallbackUrl(parameters: URLSearchParams, name: string): string | undefined {
  const url = parameters.get(name) ?? '';
  return ABSOLUTE_URL_PATTERN.test(url) && !FORBIDDEN_SCHEME_PATTERN.test(url) ? url : undefined;
}

/** Returns `undefined` for any other link. Every parameter but the two callbacks is ignored. */
export function parseShortcutLink(url: string): ShortcutLink | undefined {
  const match = LINK_PATTERN.exec(url.trim());
  if (!match) {
    return undefined;
  }
  const [, templateId, query = ''] = match;
  const parameters = new URLSearchParams(query);
  return {
    templateId: TEMPLATE_ID_PATTERN.test(templateId) ? templateId : INVALID_TEMPLATE_ID,
    successUrl: readCallbackUrl(parameters, 'x-success'),
    errorUrl: readCallbackUrl(parameters, 'x-error'),
  };
}

/** Adds `parameters` to the query of `callbackUrl`. A space becomes `%20`, since iOS does not decode `+`. */
export function addQueryParameters(callbackUrl: string, parameters: Record<string, string>): string {
  const query = Object.entries(parameters)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return callbackUrl.replace(/^[^#]*/, (baseUrl) => `${baseUrl}${baseUrl.includes('?') ? '&' : '?'}${query}`);
}
