import { expect, getVisibleText, test } from './support/fixtures';

const getLiveRows = (page) => page.getByTestId('live-row').filter({ visible: true });

test.describe('the Live tab', () => {
  test.beforeEach(async ({ page, openBroker }) => {
    await openBroker();
    await page.getByRole('tab', { name: 'Live' }).click();
  });

  test('lists the messages that match an MQTT filter, newest first', async ({ page, broker }) => {
    await page.getByRole('textbox', { name: 'Topic filter' }).fill('home/+/temperature');

    await broker.publish('home/hall/temperature', '20');
    await broker.publish('home/hall/humidity', '50');
    await broker.publish('home/attic/temperature', '28');

    await expect(getLiveRows(page)).toHaveText([/attic\/temperature/, /hall\/temperature/]);
  });

  test('holds still while it is scrolled', async ({ page, broker }) => {
    for (let index = 0; index < 60; index += 1) await broker.publish(`old/${index}`, 'x');
    await page.getByText('old/59').hover();
    await page.mouse.wheel(0, 100);
    await expect(page.getByText('old/59')).not.toBeInViewport();
    const boxBefore = await page.getByText('old/55').boundingBox();

    await broker.publish('new/1', 'x');
    await broker.publish('new/2', 'x');

    await expect(page.getByRole('button', { name: '2 new messages' })).toBeVisible();
    expect(await page.getByText('old/55').boundingBox()).toEqual(boxBefore);
  });

  test('opens the tapped message, not the latest of its topic', async ({ page, broker }) => {
    await broker.publish('door', 'opened');
    await broker.publish('door', 'closed');
    await expect(getLiveRows(page)).toHaveCount(2);

    await getLiveRows(page).filter({ hasText: 'opened' }).click();

    await expect(getVisibleText(page, '1 of 2')).toBeVisible();
  });
});

test.describe('the Stats tab', () => {
  test.beforeEach(async ({ page, openBroker }) => {
    await openBroker();
    await page.getByRole('tab', { name: 'Stats' }).click();
  });

  test('ranks the busiest topics and the largest payloads', async ({ page, broker }) => {
    for (let index = 0; index < 3; index += 1) await broker.publish('chatty', 'x');
    await broker.publish('bulky', 'x'.repeat(2_048));

    await expect(page.getByRole('button', { name: 'chatty 3 msgs' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'bulky 2 KB' })).toBeVisible();
  });

  test('measures the ping time', async ({ page }) => {
    await expect(page.getByTestId('total-Ping')).toHaveText(/\d ms$/);
  });

  test("shows the broker's own figures on request", async ({ page, broker }) => {
    await broker.publish('$SYS/broker/version', 'aedes 1', { retain: true });

    await page.getByRole('switch', { name: 'Show $SYS figures' }).click();

    await expect(page.getByRole('button', { name: 'Version aedes 1' })).toBeVisible();
  });
});
