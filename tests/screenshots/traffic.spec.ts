import { startSampleTraffic } from '../../dev/sampleBroker/startSampleTraffic';
import { expect, test } from '../e2e/support/fixtures';
import { chooseBrokerAction } from '../e2e/support/topicTree';
import { captureScreen } from './captureScreen';

test('search', async ({ page, broker, openBroker }) => {
  await openBroker();
  const stopTraffic = await startSampleTraffic(broker);
  await broker.publish('line2/press/alarm', 'Warning lamp 4 is on');
  await broker.publish('line2/press/alarm', 'All clear');
  await page.getByRole('button', { name: 'Search topics and payloads' }).click();
  await captureScreen(page, 'search-empty');

  const field = page.getByRole('textbox', { name: 'Search' });
  await field.fill('lamp');
  await expect(page.getByTestId('search-result').first()).toBeVisible();
  await captureScreen(page, 'search');

  await field.fill('no such text');
  await expect(page.getByText('No matches yet')).toBeVisible();
  await captureScreen(page, 'search-no-matches');

  await Promise.all(
    Array.from({ length: 600 }, (_, index) =>
      broker.publish(`plant/${'section/'.repeat(6)}meter${index}`, Uint8Array.of(0, 255, 16, index)),
    ),
  );
  await field.fill('0xff10');
  await expect(page.getByText(/Refine your query/)).toBeVisible();
  await captureScreen(page, 'search-capped');
  stopTraffic();
});

test('live and stats', async ({ page, broker, openBroker }) => {
  await openBroker();
  await page.getByRole('tab', { name: 'Live' }).click();
  await captureScreen(page, 'live-empty');
  await page.getByRole('tab', { name: 'Stats' }).click();
  await captureScreen(page, 'stats-empty');

  const stopTraffic = await startSampleTraffic(broker);
  await page.getByRole('tab', { name: 'Live' }).click();
  await page.waitForTimeout(6_000);
  await captureScreen(page, 'live');
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 200);
  await expect(page.getByRole('button', { name: /new message/ })).toBeVisible();
  await captureScreen(page, 'live-held');
  await page.getByRole('textbox', { name: 'Topic filter' }).fill('home/#/x');
  await captureScreen(page, 'live-filter-error');

  await page.getByRole('tab', { name: 'Stats' }).click();
  await captureScreen(page, 'stats');
  await page.getByRole('heading', { name: 'From the broker' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'stats-rankings');
  await page.getByRole('switch', { name: 'Show $SYS figures' }).click();
  await page.getByRole('button', { name: /^Uptime/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'stats-system');
  stopTraffic();
});

test('retained cleanup', async ({ page, broker, openBroker }) => {
  await openBroker();
  await broker.publish('door', 'open');
  await expect(page.getByTestId('topic-row')).toBeVisible();
  await chooseBrokerAction(page, 'Clear retained messages');
  await expect(page.getByText('Nothing is retained here')).toBeVisible();
  await captureScreen(page, 'retained-empty');
  await page.getByRole('button', { name: 'Done' }).click();

  await broker.publish('attic/fan', '{"state":"ON","speed":3}', { retain: true });
  await broker.publish('attic/fan/set', '{"state":"ON"}', { retain: true });
  await Promise.all(
    Array.from({ length: 9_998 }, (_, index) =>
      broker.publish(`old/sensor${index}`, '21.5', { retain: true }),
    ),
  );
  await chooseBrokerAction(page, 'Clear retained messages');
  await expect(page.getByRole('button', { name: 'Clear 10,000 messages' })).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'retained-review');

  await page.getByRole('button', { name: 'Clear 10,000 messages' }).click();
  await captureScreen(page, 'retained-progress');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Restore' })).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'retained-outcome');

  await page.getByRole('button', { name: 'Restore' }).click();
  await captureScreen(page, 'retained-restore');
});
