import { expect, test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

test('settings, about and licenses', async ({ page, addBroker, openApp }) => {
  await addBroker();
  await openApp('/settings');
  await expect(page.getByText(/^[\d.]+ K?B$/)).toBeVisible();
  await captureScreen(page, 'settings');

  await page.getByRole('button', { name: 'About Topicscope' }).click();
  await captureScreen(page, 'about');

  await page.getByRole('button', { name: 'Open-source licenses' }).click();
  await captureScreen(page, 'licenses');

  await page.getByRole('button', { name: '@expo/vector-icons' }).click();
  await captureScreen(page, 'licenses-text');
});

test('an unknown route and a deleted broker', async ({ page, openApp }) => {
  await openApp('/no/such/screen');
  await expect(page.getByText('This link leads nowhere')).toBeVisible();
  await captureScreen(page, 'not-found');

  await openApp('/brokers/deleted');
  await expect(page.getByText('This broker is gone')).toBeVisible();
  await captureScreen(page, 'broker-missing');
});
