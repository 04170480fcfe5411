import type { OpenUrl, QuickActions } from '../../src/types/shortcuts';

/** A browser has no home-screen menu. */
export const previewQuickActions: QuickActions = {
  maxCount: 4,
  setActions: async () => undefined,
  subscribe: () => () => undefined,
};

/** Logs the URL, since a browser cannot hand it to a phone's app. */
export const openPreviewUrl: OpenUrl = async (url) => console.info(`Open URL: ${url}`);
