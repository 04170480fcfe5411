import type { Page } from '@playwright/test';

import { ZigbeeHome, type ZigbeeHomeOptions } from '../../../dev/sampleBroker/zigbee/ZigbeeHome';
import { chooseMenuItem } from './chooseMenuItem';
import { test as baseTest } from './fixtures';

export const test = baseTest.extend<{
  /** Starts the simulated home on the `broker` fixture and opens the Devices tab. */
  openHome: (options?: ZigbeeHomeOptions) => Promise<ZigbeeHome>;
}>({
  async openHome({ page, broker, openBroker }, use) {
    let home: ZigbeeHome | undefined;
    await use(async (options) => {
      home = await ZigbeeHome.start(broker, options);
      await openBroker();
      await page.getByRole('tab', { name: 'Devices' }).click();
      return home;
    });
    home?.stop();
  },
});

export function filterDevices(page: Page, name: string) {
  return page.getByRole('textbox', { name: 'Filter by name' }).fill(name);
}

export async function openDevice(page: Page, name: string) {
  await filterDevices(page, name);
  await page.getByText('Matching devices').waitFor();
  await page
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .first()
    .click();
  await page.getByRole('heading', { name }).waitFor();
}

export function chooseDeviceAction(page: Page, label: string) {
  return chooseMenuItem(page, 'Device actions', label);
}
