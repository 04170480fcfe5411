import { ZigbeeHome } from '../../dev/sampleBroker/zigbee/ZigbeeHome';
import { expect, test } from './support/fixtures';
import {
  fillDraft,
  getButton,
  getPayloadInput,
  getPublishedLines,
  getTopicInput,
} from './support/publishing';
import { getTopicRow } from './support/topicTree';

test.describe('on an empty form', () => {
  test.beforeEach(async ({ addBroker, openApp }) => {
    await addBroker({}, { isConnected: false });
    await openApp('/publish');
  });

  test('acceptance check 7: Hex publish', async ({ page, broker }) => {
    await fillDraft(page, 'device/frame', 'Hex', 'ABC');
    await expect(getButton(page, 'Send')).toBeDisabled();
    await expect(page.getByRole('alert')).toContainText('Odd number of hex digits');

    await getPayloadInput(page).fill('AB CD');
    await getButton(page, 'Send').click();

    await expect.poll(() => getPublishedLines(broker, 'hex')).toEqual(['device/frame abcd']);
    await expect(page.getByRole('status')).toHaveText(/Sent/);
  });

  test('the hex keypad types at the cursor', async ({ page }) => {
    await fillDraft(page, 'device/frame', 'Hex', 'AB EF');
    await getPayloadInput(page).press('ArrowLeft');
    await getPayloadInput(page).press('ArrowLeft');

    for (const key of ['C', '1', 'Delete digit', 'D']) {
      await getButton(page, key).click();
    }

    await expect(getPayloadInput(page)).toHaveValue('AB CD EF');
  });

  test('the hex keypad pastes bytes written as in source code', async ({ page }) => {
    await fillDraft(page, 'device/frame', 'Hex', '');
    await page.evaluate(() => navigator.clipboard.writeText('0xab, 0xcd,\n0x01'));

    await getButton(page, 'Paste').click();

    await expect(getPayloadInput(page)).toHaveValue('AB CD 01');
  });

  test('the JSON editor types straight quotes and keeps the cursor', async ({ page }) => {
    await fillDraft(page, 'lamp', 'JSON', '{}');
    await getPayloadInput(page).press('ArrowLeft');

    await page.keyboard.type('“a”:1', { delay: 50 });

    await expect(getPayloadInput(page)).toHaveValue('{"a":1}');
  });

  test('sends Latin-1 with QoS 1 and the retain flag', async ({ page, broker }) => {
    await fillDraft(page, 'greeting', 'Text', 'Grüße');
    await page.getByRole('radio', { name: 'Latin-1' }).click();
    await page.getByRole('radio', { name: '1', exact: true }).click();
    await page.getByRole('switch', { name: 'Retain' }).click();

    await getButton(page, 'Send').click();

    await expect(page.getByRole('status')).toHaveText(/Acknowledged/);
    expect(broker.clientMessages).toMatchObject([
      { payload: Buffer.from('4772fcdf65', 'hex'), qos: 1, retain: true },
    ]);
  });

  test('reuses a recent publish in one tap', async ({ page }) => {
    await fillDraft(page, 'garage/door', 'Text', 'open');
    await getButton(page, 'Send').click();
    await expect(page.getByRole('status')).toBeVisible();
    await getPayloadInput(page).fill('close');
    await getButton(page, 'Send').click();
    await getButton(page, 'Recent publishes').click();
    const recentRows = page.getByRole('dialog').getByRole('button', { name: /garage\/door/ });
    await expect(recentRows).toHaveCount(2);

    await recentRows.last().click();

    await expect(getPayloadInput(page)).toHaveValue('open');
  });

  test('asks before closing an unsent message', async ({ page }) => {
    await fillDraft(page, 'garage/door', 'Text', 'open');

    await getButton(page, 'Close').click();
    await getButton(page, 'Keep editing').click();

    await expect(getPayloadInput(page)).toHaveValue('open');
  });
});

test('sends a Zigbee command by typing one word', async ({ page, broker, addBroker, openApp }) => {
  await ZigbeeHome.start(broker);
  await addBroker();
  await openApp('/publish');

  await getTopicInput(page).fill('desk');
  for (const name of [
    'Use zigbee2mqtt/Desk lamp/set',
    'Insert "state"',
    'Insert "OFF"',
    'Insert "brightness"',
  ]) {
    await getButton(page, name).click();
  }
  await page.keyboard.type('42');
  await getButton(page, 'Send').click();

  await expect
    .poll(() => getPublishedLines(broker))
    .toEqual(['zigbee2mqtt/Desk lamp/set {"state":"OFF","brightness":42}']);
});

test('edits and sends a received binary payload on its exact topic', async ({ page, broker, openBroker }) => {
  await openBroker();
  await broker.publish('a%2Fb?c', new Uint8Array([0x00, 0xff, 0x10]));
  await getTopicRow(page, 'a%2Fb?c').click();
  await getButton(page, 'Publish to this topic').click();

  for (const key of ['7', 'F', 'Send']) {
    await getButton(page, key).click();
  }

  await expect.poll(() => getPublishedLines(broker, 'hex')).toEqual(['a%2Fb?c 00ff107f']);
});
