import { createDeviceListMessage } from '../../dev/testing/zigbeeFixtures';
import { expect, getVisibleText, test } from '../e2e/support/fixtures';
import { getButton } from '../e2e/support/publishing';
import { captureScreen } from './captureScreen';

test('a paused broker whose certificate is not checked', async ({ page, broker, openBroker }) => {
  const deviceList = createDeviceListMessage();
  await broker.publish(deviceList.topic, deviceList.text, { retain: true });
  await broker.publish('zigbee2mqtt/Desk lamp', '{"state":"ON","brightness":184}', { retain: true });
  await openBroker({ port: broker.ports.tls, tls: true, validation: 'insecure' });
  await expect(getVisibleText(page, /2 msgs/)).toBeVisible();
  await getButton(page, 'Pause updates').click();

  await getButton(page, 'Search topics and payloads').click();
  await page.getByRole('textbox', { name: 'Search' }).fill('desk');
  await expect(page.getByTestId('search-result')).toHaveCount(2);
  await captureScreen(page, 'search-paused');

  await page.getByTestId('search-result').first().click();
  await captureScreen(page, 'message-paused');

  await getButton(page, 'Publish to this topic').click();
  await page.getByRole('button', { name: /^Broker.*Home/ }).click();
  await captureScreen(page, 'publish-broker-menu');
});
