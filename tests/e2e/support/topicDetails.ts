import type { Page } from '@playwright/test';

import { encodeTextParam } from '../../../src/components/navigation/routes';
import { test as appTest, expect } from './fixtures';

/** Retains `content` at the broker, launches the app at that topic's details and waits for the message. */
type OpenPayload = (topic: string, content: string | Uint8Array, query?: string) => Promise<void>;

/** A payload of many megabytes takes a while to cross the socket proxy. */
const DELIVERY_TIMEOUT_MS = 60_000;

export const test = appTest.extend<{ openPayload: OpenPayload }>({
  openPayload: ({ page, broker, addBroker, openApp }, use) =>
    use(async (topic, content, query) => {
      await broker.publish(topic, content, { retain: true });
      await openApp(getDetailsPath((await addBroker()).id, topic, query));
      await expect(page.getByText('Latest of 1')).toBeVisible({ timeout: DELIVERY_TIMEOUT_MS });
    }),
});

/** Returns the preview's path of a topic's details screen. */
export function getDetailsPath(brokerId: string, topic: string, query?: string) {
  const queryParam = query === undefined ? '' : `&query=${encodeTextParam(query)}`;
  return `/brokers/${brokerId}/message?topic=${encodeTextParam(topic)}${queryParam}`;
}

export function getPayloadContent(page: Page) {
  return page.getByRole('group', { name: 'Payload content' });
}

export async function searchPayload(page: Page, text: string) {
  await page.getByRole('button', { name: 'Search payload' }).click();
  await page.getByRole('textbox', { name: 'Find in payload' }).fill(text);
}
