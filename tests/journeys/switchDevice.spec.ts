import { createDeviceList } from '../../dev/sampleBroker/zigbee/bridgePayloads';
import { SAMPLE_DEVICES } from '../../dev/sampleBroker/zigbee/sampleDevices';
import { expect, getVisibleText } from '../e2e/support/fixtures';
import { getButton } from '../e2e/support/publishing';
import { runMosquittoPub, startMosquittoSub } from '../interop/support/mosquittoClients';
import { addAndOpenBroker, test } from './support/fixtures';

const LAMP_TOPIC = 'zigbee2mqtt/Desk lamp';

test("finds a device's last state and switches it", async ({ page, mosquitto, openApp, runStep }) => {
  const port = mosquitto.ports.tcp;
  const retainJson = (topic: string, content: unknown) =>
    runMosquittoPub({ port, topic, payload: JSON.stringify(content), retain: true });
  await retainJson('zigbee2mqtt/bridge/state', { state: 'online' });
  await retainJson('zigbee2mqtt/bridge/devices', createDeviceList(SAMPLE_DEVICES));
  await retainJson(LAMP_TOPIC, { state: 'ON', brightness: 184 });
  const lampSubscriber = await startMosquittoSub({ port, topic: `${LAMP_TOPIC}/set` });
  const powerSwitch = page.getByRole('switch', { name: 'Power' });

  await runStep('launch a fresh install', async () => {
    await openApp();
    await expect(page.getByText('Add your first broker')).toBeVisible();
  });

  await runStep('add the broker and open it', async () => {
    await addAndOpenBroker(page, `${mosquitto.host}:${port}`);
    await expect(page.getByRole('tab', { name: 'Devices' })).toBeVisible();
  });

  await runStep('search for the lamp', async () => {
    await getButton(page, 'Search topics and payloads').click();
    await page.getByRole('textbox', { name: 'Search' }).fill('desk');
    await expect(page.getByTestId('search-result').first()).toContainText('"state":"ON"');
  });

  await runStep('read its last state', async () => {
    await page.getByTestId('search-result').first().click();
    await expect(getVisibleText(page, '"state": "ON"')).toBeVisible();
  });

  await runStep('open its controls', async () => {
    await getButton(page, 'Controls').click();
    await expect(powerSwitch).toBeChecked();
  });

  await runStep('switch it off', async () => {
    await powerSwitch.click();
    const [command] = await lampSubscriber.messages;
    expect(command.payload.toString()).toBe('{"state":"OFF"}');
  });

  await runStep('see the lamp confirm', async () => {
    await retainJson(LAMP_TOPIC, { state: 'OFF', brightness: 184 });
    await expect(page.getByLabel('Waiting for the device…')).toBeHidden();
    await expect(powerSwitch).not.toBeChecked();
  });
});
