import type { Page } from '@playwright/test';

import { test as appTest } from '../../e2e/support/fixtures';
import { getButton } from '../../e2e/support/publishing';
import { type Mosquitto, startMosquitto } from '../../interop/support/mosquitto';

/** Covers a screen's or a sheet's transition. */
const SETTLE_DELAY_MS = 400;

interface Fixtures {
  mosquitto: Mosquitto<'tcp' | 'mutualTls'>;
  /** Runs one step of a journey, and saves the screen that it ends on under `test-results/`. */
  runStep: (title: string, action: () => Promise<void>) => Promise<void>;
}

export const test = appTest.extend<Fixtures>({
  async mosquitto({}, use) {
    const mosquitto = await startMosquitto({
      listeners: { tcp: {}, mutualTls: { certificate: 'server', requiresClientCertificate: true } },
    });
    await use(mosquitto);
    await mosquitto.close();
  },

  async runStep({ page }, use, testInfo) {
    let stepCount = 0;
    await use(async (title, action) => {
      await appTest.step(title, action);
      await page.waitForTimeout(SETTLE_DELAY_MS);
      stepCount += 1;
      await page.screenshot({ path: testInfo.outputPath(`${stepCount} ${title}.png`) });
    });
  },
});

/** Opens the editor from the broker list, and enters a name and an address. */
export async function fillNewBroker(page: Page, name: string, address: string) {
  await getButton(page, 'Add broker').click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  await page.getByRole('textbox', { name: 'Host' }).fill(address);
}

/** Adds "Home" at `address` and opens it, which connects it. */
export async function addAndOpenBroker(page: Page, address: string) {
  await fillNewBroker(page, 'Home', address);
  await getButton(page, 'Save').click();
  await getButton(page, 'Open Home').click();
}
