import { expect, test } from './support/fixtures';
import { chooseBrokerAction, getTopicRow, getTopicRows } from './support/topicTree';

const listPublishes = (broker) =>
  broker.clientMessages.map(({ topic, payload, retain }) => [topic, String(payload), retain]);

test.beforeEach(async ({ page, broker, openBroker }) => {
  await broker.publish('old/lamp', 'ON', { retain: true });
  await broker.publish('old/lamp/set', 'TOGGLE', { retain: true });
  await broker.publish('old/sensor', '21', { retain: true });
  await broker.publish('kept', 'yes', { retain: true });
  await openBroker();
  await getTopicRow(page, 'old').click();
  await chooseBrokerAction(page, 'Clear retained messages');
  await page.getByRole('button', { name: 'Clear 3 messages' }).click();
  await expect(page.getByText('3 messages cleared')).toBeVisible();
});

test('clears the retained messages of a branch at the broker', async ({ broker }) => {
  expect(listPublishes(broker)).toEqual([
    ['old/lamp', '', true],
    ['old/lamp/set', '', true],
    ['old/sensor', '', true],
  ]);
});

test('removes the cleared topics from the tree', async ({ page }) => {
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getTopicRows(page)).toHaveText([/kept/]);
});

test('restores the values and leaves the command out', async ({ page, broker }) => {
  await page.getByRole('button', { name: 'Restore' }).click();
  await page.getByRole('button', { name: 'Restore 2 messages' }).click();

  await expect(page.getByText('2 messages restored')).toBeVisible();
  expect(listPublishes(broker).slice(3)).toEqual([
    ['old/lamp', 'ON', true],
    ['old/sensor', '21', true],
  ]);
});
