import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from '../dev/chromium';
import { LIGHT_COLORS } from '../src/components/theme/tokens';

const ASSET_DIRECTORY = path.join(__dirname, '../assets');

const ICONS = [
  { fileName: 'icon.png', size: 1024, style: `background: ${LIGHT_COLORS.accent}` },
  { fileName: 'splash-icon.png', size: 512, style: `background: ${LIGHT_COLORS.accent}; border-radius: 23%` },
  // Android masks an adaptive icon to the middle 66 of its 108 dp.
  { fileName: 'adaptive-icon.png', size: 1024, style: 'scale: 0.62' },
];

/** Renders the app's icons from `assets/logo.svg`. */
async function renderIcons(): Promise<void> {
  const logo = readFileSync(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const { fileName, size, style } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>body { margin: 0 } svg { display: block; ${style} }</style>${logo}`);
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
