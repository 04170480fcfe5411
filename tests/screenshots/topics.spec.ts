import type { Page } from '@playwright/test';

import type { RunningBroker } from '../../dev/sampleBroker/startBroker';
import { ZigbeeHome } from '../../dev/sampleBroker/zigbee/ZigbeeHome';
import { expect, getVisibleText, setNetworkType, test } from '../e2e/support/fixtures';
import { chooseBrokerAction, getTopicRow } from '../e2e/support/topicTree';
import { captureScreen } from './captureScreen';

const WITH_REJECTED_FILTER = {
  subscriptions: [
    { filter: '#', qos: 0 as const },
    { filter: 'secret/#', qos: 1 as const },
  ],
};

async function publishHome(broker: RunningBroker) {
  await broker.publish('meters/0041/frame', Uint8Array.of(0, 255, 16, 0, 77, 69), { retain: true });
  await broker.publish('garden/soil/moisture', '38.5', { retain: true });
  return ZigbeeHome.start(broker);
}

async function starTopic(page: Page, name: string) {
  await getTopicRow(page, name).click();
  await page.getByRole('button', { name: 'Add to favorites' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
}

test('topic tree', async ({ page, broker, openBroker }) => {
  const home = await publishHome(broker);
  await openBroker(WITH_REJECTED_FILTER);
  await captureScreen(page, 'topics-root');

  await getTopicRow(page, 'zigbee2mqtt').click();
  await starTopic(page, 'Kitchen climate');
  await captureScreen(page, 'topics-branch');

  await page.getByRole('button', { name: 'Review' }).click();
  await captureScreen(page, 'topics-subscriptions');
  home.stop();
});

test('topic tree actions', async ({ page, broker, openBroker }) => {
  const home = await publishHome(broker);
  await openBroker();
  await getTopicRow(page, 'zigbee2mqtt').click();

  await page.getByRole('button', { name: 'Broker actions' }).click();
  await captureScreen(page, 'topics-menu');
  await page.getByRole('button', { name: 'Clear messages' }).click();
  await captureScreen(page, 'topics-clear');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Pause updates' }).click();
  home.reportState('Kitchen climate', { temperature: 22 });
  await captureScreen(page, 'topics-paused');

  await page.getByRole('button', { name: /^Sort topics/ }).click();
  await captureScreen(page, 'topics-sort');
  home.stop();
});

test('sidebar and details pane', async ({ page, broker, openBroker }) => {
  const home = await publishHome(broker);
  await openBroker();
  await chooseBrokerAction(page, 'Favorites and recents');
  await captureScreen(page, 'sidebar-empty');
  await page.getByRole('button', { name: 'Close sidebar' }).click({ position: { x: 370, y: 400 } });

  await starTopic(page, 'garden');
  await page.setViewportSize({ width: 1194, height: 834 });
  await getTopicRow(page, 'meters').click();
  await getTopicRow(page, 'frame').click();
  await page.getByRole('button', { name: 'All topics' }).click();
  await getTopicRow(page, 'zigbee2mqtt').click();
  await getTopicRow(page, 'Kitchen climate').click();
  await page.getByRole('button', { name: 'Add to favorites' }).first().click();
  await captureScreen(page, 'topics-details-pane');

  await chooseBrokerAction(page, 'Favorites and recents');
  await captureScreen(page, 'sidebar');
  home.stop();
});

test('unusual topics', async ({ page, broker, openBroker }) => {
  await openBroker({ name: 'The production broker of the second factory line' });
  await broker.publish('/leading slash', 'text');
  await broker.publish('trailing space ', '');
  await broker.publish('💡 lamp', '{"state":"ON"}');
  await broker.publish(`long-${'name-'.repeat(40)}end`, 'A line of text that is far too long. '.repeat(9));
  await broker.publish(`deep/${Array.from({ length: 40 }, (_, index) => `level${index}`).join('/')}`, '1');
  await captureScreen(page, 'topics-unusual');

  await getTopicRow(page, 'deep').click();
  await captureScreen(page, 'topics-deep');
});

test('connection states', async ({ page, broker, openBroker }) => {
  await openBroker();
  await captureScreen(page, 'topics-empty');

  await chooseBrokerAction(page, 'Disconnect');
  await captureScreen(page, 'topics-empty-disconnected');

  await broker.publish('garden/soil/moisture', '38.5', { retain: true });
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await expect(getTopicRow(page, 'garden')).toBeVisible();
  await setNetworkType(page, 'none');
  await captureScreen(page, 'topics-offline');

  await broker.close();
  await setNetworkType(page, 'wifi');
  await expect(getVisibleText(page, 'Port closed')).toBeVisible();
  await captureScreen(page, 'topics-reconnecting');

  await chooseBrokerAction(page, 'Clear messages');
  await page.getByRole('button', { name: 'Clear messages', exact: true }).click();
  await expect(page.getByText('Messages cleared')).toBeVisible();
  await expect(page.getByText('Messages cleared')).toBeHidden();
  await captureScreen(page, 'topics-empty-failure');
});
