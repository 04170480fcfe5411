import { generate } from 'mqtt-packet';

import { expect, getVisibleText, test } from './support/fixtures';
import { getCrumbs, getTopicRow, getTopicRows } from './support/topicTree';

test('renders only the visible rows of 10,000 siblings', async ({ page, broker, openBroker }) => {
  await openBroker();
  for (let index = 10_000; index > 0; index -= 1) await broker.publish(`fleet/device${index}`, '1');
  await expect(getTopicRow(page, 'fleet')).toContainText('10,000 topics');

  await getTopicRow(page, 'fleet').click();

  await expect(getTopicRow(page, 'device2')).toBeInViewport();
  expect(await getTopicRows(page).count()).toBeLessThan(50);
});

for (const { name, topic } of [
  { name: 'a topic of 65,535 bytes', topic: `large/${'x'.repeat(65_529)}` },
  { name: 'a topic of 10,000 levels', topic: `large${'/a'.repeat(9_999)}` },
]) {
  test(`opens ${name} and stays connected`, async ({ page, broker, openBroker }) => {
    await openBroker();
    // Written to the socket, because aedes refuses to route a topic of more than 100 levels.
    const [client] = Object.values(broker.aedes.clients);
    client.conn.write(
      generate({ cmd: 'publish', topic, payload: '{"size":"large"}', qos: 0, dup: false, retain: false }),
    );

    await getTopicRow(page, 'large').click();
    await expect(getCrumbs(page).nth(1)).toBeAttached();
    await getTopicRows(page).click();

    await expect(getVisibleText(page, '"size": "large"')).toBeVisible();
    expect(broker.aedes.connectedClients).toBe(1);
  });
}

test('keeps the visible rows still when siblings are added above them', async ({
  page,
  broker,
  openBroker,
}) => {
  await openBroker();
  for (let index = 1; index <= 100; index += 1) await broker.publish(`sensor${index}`, '1');
  await getTopicRow(page, 'sensor1').hover();
  await page.mouse.wheel(0, 3_000);
  const row = getTopicRow(page, 'sensor50');
  await expect(row).toBeInViewport();
  const { y: initialTop } = (await row.boundingBox())!;

  for (const topic of ['attic', 'basement', 'cellar']) await broker.publish(topic, '1');
  await broker.publish('sensor50', 'updated');

  await expect(row).toContainText('updated');
  await expect.poll(async () => (await row.boundingBox())?.y).toBeCloseTo(initialTop, -1);
});
