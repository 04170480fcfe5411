import { once } from 'node:events';

import type { Page } from '@playwright/test';

import { startBroker } from '../../dev/sampleBroker/startBroker';
import { expect, getVisibleText, readClipboard, setNetworkType, test } from './support/fixtures';
import {
  chooseBrokerAction,
  getCrumbs,
  getTopicRow,
  getTopicRows,
  waitForSavedTopics,
} from './support/topicTree';

const LONG_PRESS_MS = 800;

function getTextColor(page: Page, text: string) {
  return page
    .getByLabel('Payload content')
    .getByText(text, { exact: true })
    .evaluate((element) => getComputedStyle(element).color);
}

test('acceptance check 3: Receive a message', async ({ page, broker, openBroker }) => {
  await openBroker();

  await broker.publish('home/lamp/1', '{"state":"ON"}');

  await expect(getTopicRow(page, 'home')).toContainText('{"state":"ON"}');
  await getTopicRow(page, 'home').click();
  await getTopicRow(page, '1').click();
  await expect(getVisibleText(page, '"state": "ON"')).toBeVisible();
  expect(await getTextColor(page, '"state"')).not.toBe(await getTextColor(page, '"ON"'));
});

test('acceptance check 4: Skip empty levels', async ({ page, broker, openBroker }) => {
  await openBroker();
  await broker.publish('a/b/c/d', '1');

  await getTopicRow(page, 'a').click();

  await expect(getCrumbs(page)).toHaveText(['All topics', 'a', 'b', 'c']);
  await expect(getTopicRow(page, 'd')).toBeVisible();
});

test('acceptance check 8: Rejected subscription', async ({ page, openBroker }) => {
  await openBroker({ subscriptions: [{ filter: 'secret/#', qos: 0 }] });

  await expect(getVisibleText(page, 'The broker rejected secret/#')).toBeVisible();
  await page.getByRole('button', { name: 'Review' }).click();
  await expect(getVisibleText(page, 'Rejected', { exact: true })).toBeVisible();
});

test('acceptance check 10: Restore connections', async ({ page, broker, addBroker, openApp }) => {
  const factoryBroker = await startBroker();
  const brokers = [broker, factoryBroker];
  await addBroker({ name: 'Home' }, { isConnected: false });
  await addBroker({ name: 'Factory', port: factoryBroker.ports.tcp }, { isConnected: false });
  await openApp();
  for (const name of ['Home', 'Factory']) {
    await page.getByRole('button', { name: `Open ${name}` }).click();
    await expect(getVisibleText(page, /^Connected · /)).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
  }
  const subscriptions = brokers.map(({ aedes }) => once(aedes, 'subscribe'));

  await openApp();

  await Promise.all(subscriptions);
  await expect(getVisibleText(page, 'Connected', { exact: true })).toHaveCount(2);
  await factoryBroker.close();
});

test('acceptance check 12: Favorites', async ({ page, broker, openBroker, openApp }) => {
  const favorite = page.getByTestId('favorite-row').filter({ hasText: 'thermostat' });
  await openBroker();
  await broker.publish('thermostat', '21.5');
  await getTopicRow(page, 'thermostat').click();

  await page.getByRole('button', { name: 'Add to favorites' }).click();

  await page.getByRole('button', { name: 'Back' }).click();
  await chooseBrokerAction(page, 'Favorites and recents');
  await expect(favorite).toBeInViewport();
  await waitForSavedTopics(page);
  await openApp();
  await page.getByRole('button', { name: 'Open Home' }).click();
  await chooseBrokerAction(page, 'Favorites and recents');
  await expect(favorite).toBeInViewport();
  await expect(favorite).toContainText('21.5');
});

test('Back returns to the level tapped from', async ({ page, broker, openBroker }) => {
  await openBroker();
  await broker.publish('a/b/c/d', '1');
  await getTopicRow(page, 'a').click();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getCrumbs(page)).toHaveText(['All topics']);
});

test('shows the last messages after a restart without a network', async ({
  page,
  broker,
  openBroker,
  openApp,
}) => {
  await openBroker();
  await broker.publish('thermostat', '21.5');
  await expect(getTopicRow(page, 'thermostat')).toBeVisible();

  await waitForSavedTopics(page);
  await openApp();
  await page.getByRole('button', { name: 'Open Home' }).click();
  await setNetworkType(page, 'none');

  await expect(getVisibleText(page, 'No network. Showing saved messages.')).toBeVisible();
  await expect(getTopicRow(page, 'thermostat')).toContainText('21.5');
});

test('navigates through levels with special characters and copies the exact topic', async ({
  page,
  broker,
  openBroker,
}) => {
  const topic = '%2F/?&/../💡/__proto__//b ';
  await openBroker();
  await broker.publish(topic, '1');

  await getTopicRow(page, '%2F').click();
  await getTopicRow(page, 'b␣').click({ delay: LONG_PRESS_MS });

  await expect(getCrumbs(page)).toHaveText(['All topics', '%2F', '?&', '..', '💡', '__proto__', '(empty)']);
  expect(await readClipboard(page)).toBe(topic);
});

test('holds the tree still while paused and counts what arrives', async ({ page, broker, openBroker }) => {
  await openBroker();
  await broker.publish('counter', 'first');
  await expect(getTopicRow(page, 'counter')).toBeVisible();

  await page.getByRole('button', { name: 'Pause updates' }).click();
  await broker.publish('counter', 'second');

  await expect(getVisibleText(page, 'Paused · 1 new')).toBeVisible();
  await expect(getTopicRow(page, 'counter')).toContainText('first');
  await page.getByRole('button', { name: 'Resume updates' }).click();
  await expect(getTopicRow(page, 'counter')).toContainText('second');
});

test('sorts the tree by the busiest topic', async ({ page, broker, openBroker }) => {
  await openBroker();
  for (const topic of ['alpha', 'zulu', 'zulu']) await broker.publish(topic, '1');
  await expect(getTopicRow(page, 'zulu')).toContainText('2 msgs');

  await page.getByRole('button', { name: /^Sort topics/ }).click();
  await page.getByRole('radio', { name: /^Busiest/ }).click();

  await expect(getTopicRows(page)).toHaveText([/^zulu/, /^alpha/]);
});

test('opens a message beside the tree on a tablet', async ({ page, broker, openBroker }) => {
  await page.setViewportSize({ width: 1194, height: 834 });
  await openBroker();
  await broker.publish('lamp', '{"state":"ON"}');

  await getTopicRow(page, 'lamp').click();

  await expect(getVisibleText(page, '"state": "ON"')).toBeVisible();
  await expect(getTopicRow(page, 'lamp')).toBeVisible();
});

test('switches between favorites in the sidebar of a tablet', async ({ page, broker, openBroker }) => {
  await page.setViewportSize({ width: 1194, height: 834 });
  await openBroker();
  await broker.publish('lamp', '{"state":"ON"}');
  await broker.publish('garden/soil', '38');
  for (const name of ['lamp', 'garden']) {
    await getTopicRow(page, name).click();
    await page.getByRole('button', { name: 'Add to favorites' }).click();
  }

  await page.getByTestId('favorite-row').filter({ hasText: 'lamp' }).click();

  await expect(getVisibleText(page, '"state": "ON"')).toBeVisible();
  await expect(getCrumbs(page)).toHaveText(['All topics']);
});
