import { getCertificatePath, IDENTITY_PASSPHRASE } from '../../dev/certificates/brokers/brokerCertificates';
import { chooseFile } from '../e2e/support/chooseFile';
import { expect, getVisibleText } from '../e2e/support/fixtures';
import { getButton, getPayloadInput } from '../e2e/support/publishing';
import { getTopicRow } from '../e2e/support/topicTree';
import { runMosquittoPub, startMosquittoSub } from '../interop/support/mosquittoClients';
import { fillNewBroker, test } from './support/fixtures';

const FRAME_TOPIC = 'plant/modbus/frame';

test('connects with a private CA and a client certificate, then edits and resends a frame at QoS 2', async ({
  page,
  mosquitto,
  openApp,
  runStep,
}) => {
  const port = mosquitto.ports.tcp;
  const frameSubscriber = await startMosquittoSub({ port, topic: FRAME_TOPIC, qos: 2, messageCount: 2 });
  await openApp();

  await runStep('enter the address and test it', async () => {
    await fillNewBroker(page, 'Plant', `mqtts://${mosquitto.host}:${mosquitto.ports.mutualTls}`);
    await getButton(page, 'Test connection').click();
    await expect(page.getByText('Certificate not trusted')).toBeVisible();
  });

  await runStep('import the CA', async () => {
    await chooseFile(getButton(page, 'Import its CA'), getCertificatePath('ca'));
    await expect(page.getByText('Client certificate required')).toBeVisible();
  });

  await runStep('import the client certificate', async () => {
    await chooseFile(getButton(page, 'Choose certificate'), getCertificatePath('client-rsa', 'p12'));
    await page.getByRole('textbox', { name: 'Passphrase' }).fill(IDENTITY_PASSPHRASE);
    await getButton(page, 'Import').click();
    await expect(page.getByText('These settings work.')).toBeVisible();
  });

  await runStep('save the broker and open it', async () => {
    await getButton(page, 'Save broker').click();
    await getButton(page, 'Open Plant').click();
    await expect(getVisibleText(page, /^Listening to #/)).toBeVisible();
  });

  await runStep('open the frame that arrives', async () => {
    await runMosquittoPub({ port, topic: FRAME_TOPIC, payload: Buffer.from('010300ff10', 'hex') });
    await getTopicRow(page, 'plant').click();
    await getTopicRow(page, 'frame').click();
    await expect(page.getByLabel('Payload content')).toContainText('01 03 00 FF 10');
  });

  await runStep('change its last byte and the QoS', async () => {
    await getButton(page, 'Publish to this topic').click();
    for (const key of ['Delete digit', 'Delete digit', '7', 'F']) {
      await getButton(page, key).click();
    }
    await page.getByRole('radiogroup', { name: 'QoS' }).getByRole('radio', { name: '2' }).click();
    await expect(getPayloadInput(page)).toHaveValue('01 03 00 FF 7F');
  });

  await runStep('send it', async () => {
    await getButton(page, 'Send').click();
    await expect(page.getByRole('status')).toHaveText(/Acknowledged$/);
  });

  const [, resentFrame] = await frameSubscriber.messages;
  expect(resentFrame).toMatchObject({ payload: Buffer.from('010300ff7f', 'hex'), qos: 2, retain: false });
});
