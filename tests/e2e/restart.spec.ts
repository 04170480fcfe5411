import type { Page } from '@playwright/test';

import { expect, getVisibleText, readClipboard, test } from './support/fixtures';
import { getButton } from './support/publishing';
import { getDetailsPath } from './support/topicDetails';
import { waitForSavedTopics } from './support/topicTree';

const HOUR_MS = 3_600_000;

async function openFirstFavorite(page: Page) {
  await getButton(page, 'Open sidebar').click();
  await page.getByTestId('favorite-row').click();
}

for (const topic of ['%2F/?&/../💡/__proto__//b ', '/', 'constructor']) {
  test(`opens the favorite "${topic}" after a restart`, async ({ page, broker, openBroker, openApp }) => {
    const { id: brokerId } = await openBroker();
    await broker.publish(topic, 'stored value');
    await waitForSavedTopics(page);
    await openApp(getDetailsPath(brokerId, topic));
    await getButton(page, 'Add to favorites').click();
    await expect(getButton(page, 'Remove from favorites')).toBeVisible();

    await openApp();
    await openFirstFavorite(page);
    await getButton(page, 'Copy topic').click();

    await expect(page.getByLabel('Payload content')).toContainText('stored value');
    await expect.poll(() => readClipboard(page)).toBe(topic);
  });
}

test('shows a restored message with its real age', async ({ page, broker, openBroker, openApp }) => {
  const { id: brokerId } = await openBroker();
  await broker.publish('thermostat', '21.5');
  await waitForSavedTopics(page);

  await page.clock.setSystemTime(Date.now() + 3 * HOUR_MS);
  await openApp(getDetailsPath(brokerId, 'thermostat'));

  await expect(getVisibleText(page, 'Home · 3 h ago')).toBeVisible();
});

test('keeps the chosen theme', async ({ page, openApp }) => {
  const getTitleColor = () =>
    page.getByRole('heading', { name: 'Settings' }).evaluate((title) => getComputedStyle(title).color);
  await openApp('/settings');
  const lightColor = await getTitleColor();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect.poll(getTitleColor).not.toBe(lightColor);
  const darkColor = await getTitleColor();

  await openApp('/settings');

  await expect.poll(getTitleColor).toBe(darkColor);
});
