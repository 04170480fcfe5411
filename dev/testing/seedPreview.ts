import type { Page } from '@playwright/test';

import { getStorageKey } from '../preview/previewConfig';
import type { TestApp } from './createTestApp';

const PROFILE = 'test';

/** Makes `page` use the proxy at `proxyUrl`, and start from the documents and secrets that `app` stored. */
export async function seedPreview(page: Page, proxyUrl: string, { device }: TestApp) {
  const entries = [
    ...[...device.items].map(([key, value]) => [getStorageKey(PROFILE, 'item', key), value]),
    ...[...device.secrets].map(([key, value]) => [getStorageKey(PROFILE, 'secret', key), value]),
  ];
  await page.addInitScript(
    ({ config, initialEntries }) => {
      globalThis.previewConfig = config;
      // A reload stands for a restart, which keeps what the app has stored since.
      if (localStorage.length === 0) {
        initialEntries.forEach(([key, value]) => localStorage.setItem(key, value));
      }
    },
    { config: { proxyUrl, profile: PROFILE }, initialEntries: entries },
  );
}
