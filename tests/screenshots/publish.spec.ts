import { ZigbeeHome } from '../../dev/sampleBroker/zigbee/ZigbeeHome';
import { expect, test } from '../e2e/support/fixtures';
import { fillDraft, getButton, getTopicInput } from '../e2e/support/publishing';
import { captureScreen } from './captureScreen';

test('composing a command', async ({ page, broker, addBroker, openApp }) => {
  await ZigbeeHome.start(broker);
  await addBroker();
  await openApp('/publish');
  await getTopicInput(page).fill('lamp');
  await expect(getButton(page, 'Use zigbee2mqtt/Desk lamp/set')).toBeVisible();
  await captureScreen(page, 'publish-topic');

  await getButton(page, 'Use zigbee2mqtt/Desk lamp/set').click();
  await getButton(page, 'Insert "state"').click();
  await getButton(page, 'Insert "ON"').click();
  await getButton(page, 'Format').click();
  await getButton(page, 'Insert "effect"').click();
  await captureScreen(page, 'publish-json');

  await getButton(page, 'Insert "blink"').click();
  await getButton(page, 'Send').click();
  await expect(page.getByRole('status')).toBeVisible();
  await fillDraft(page, 'factory/line 2/controller/frame', 'Hex', '48 65 6C 6C 6F 00 FF 10');
  await getButton(page, 'Send').click();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'publish-hex');

  await getButton(page, 'Recent publishes').click();
  await captureScreen(page, 'publish-recent');
});

test('errors and MQTT 5 properties while offline', async ({ page, addBroker, openApp }) => {
  await addBroker(
    { name: 'Factory line 2, packaging and palletizing', mqttVersion: '5' },
    { isConnected: false },
  );
  await openApp('/publish');
  await getButton(page, 'Recent publishes').click();
  await captureScreen(page, 'publish-recent-empty');
  await getButton(page, 'Dismiss').click();

  const longValue = 'a long value that wraps onto the following lines of the editor';
  await fillDraft(page, 'factory/line 2/set ', 'JSON', `{\n  "note": "${longValue}",\n  “speed”: 5\n}`);
  await captureScreen(page, 'publish-errors');

  await getButton(page, 'Fix quotes').click();
  await page.getByRole('button', { name: 'MQTT 5 properties' }).click();
  await page.getByRole('textbox', { name: 'Response topic' }).fill('replies/#');
  await page.getByRole('button', { name: 'Add user property' }).click();
  await page.getByRole('textbox', { name: 'User property 1 name' }).fill('operator');
  await page.getByRole('textbox', { name: 'User property 1 value' }).fill('night shift');
  await captureScreen(page, 'publish-properties');

  await getButton(page, 'Close').click();
  await captureScreen(page, 'publish-discard');
});

test('without a broker', async ({ page, openApp }) => {
  await openApp('/publish');
  await expect(page.getByText('No broker to publish to')).toBeVisible();
  await captureScreen(page, 'publish-no-broker');
});
