import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { chooseMenuItem } from './chooseMenuItem';
import { test as appTest } from './fixtures';
import { getDetailsPath } from './topicDetails';

type Content = string | Uint8Array;

/** Adds `openHistory`, which opens a topic's details and then publishes `contents` to it in order. */
export const test = appTest.extend<{ openHistory: (topic: string, contents: Content[]) => Promise<void> }>({
  openHistory: ({ broker, addBroker, openApp }, use) =>
    use(async (topic, contents) => {
      const subscription = new Promise((resolve) => broker.aedes.once('subscribe', resolve));
      await openApp(getDetailsPath((await addBroker()).id, topic));
      await subscription;
      for (const content of contents) {
        await broker.publish(topic, content);
      }
    }),
});

export function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export function chooseMessageAction(page: Page, label: string) {
  return chooseMenuItem(page, 'Message menu', label);
}

/** Returns the file that `share` hands to the share sheet, which the preview downloads. */
export async function receiveSharedFile(page: Page, share: () => Promise<void>) {
  const [download] = await Promise.all([page.waitForEvent('download'), share()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Presses the chart named `name` at `fraction` of its width, and keeps the pointer down. */
export async function touchChart(page: Page, name: string, fraction: number) {
  const { x, y, width, height } = await page.getByRole('slider', { name }).boundingBox();
  await page.mouse.move(x + fraction * width, y + height / 2);
  await page.mouse.down();
}
