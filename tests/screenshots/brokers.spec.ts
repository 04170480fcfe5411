import { expect, test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

test('fresh install', async ({ page, openApp }) => {
  await openApp();
  await expect(page.getByText('Add your first broker')).toBeVisible();
  await captureScreen(page, 'brokers-empty');
});
