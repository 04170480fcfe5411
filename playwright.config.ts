import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/chromium';

export default defineConfig({
  globalSetup: './tests/e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'journeys', testDir: 'tests/journeys', timeout: 180_000 },
    { name: 'screenshots', testDir: 'tests/screenshots', timeout: 240_000, use: { deviceScaleFactor: 2 } },
  ],
});
