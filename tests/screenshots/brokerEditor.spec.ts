import { FIXTURE_PASSPHRASE, readFixture } from '../../dev/testing/importFixtures';
import { expect, test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

const FACTORY = {
  name: 'Factory line 2',
  host: 'edge.plant.example',
  port: 8883,
  tls: true,
  username: 'operator',
};

function scrollToText(page, text) {
  return page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());
}

test('new broker', async ({ page, openApp }) => {
  await openApp('/broker-editor');
  await expect(page.getByText('New broker')).toBeVisible();
  await captureScreen(page, 'editor-new');

  await page.getByRole('textbox', { name: 'Port' }).fill('70000');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Port must be 1–65535')).toBeVisible();
  await captureScreen(page, 'editor-errors');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByText('Discard this broker?')).toBeVisible();
  await captureScreen(page, 'editor-discard');
});

test('every field', async ({ page, storedApp, addBroker, openApp }) => {
  const { importCa, importIdentity } = storedApp.stores.certificateStore.getState();
  const { id } = await addBroker(
    {
      ...FACTORY,
      mqttVersion: '5',
      validation: 'selfSigned',
      caCertIds: [(await importCa(readFixture('ca-rsa.pem'))).id],
      clientIdentityId: (await importIdentity([readFixture('rsa-legacy.p12')], FIXTURE_PASSPHRASE)).id,
      subscriptions: [
        { filter: 'line2/#', qos: 1 },
        { filter: 'plant/+/alarm', qos: 2 },
      ],
      will: { topic: 'line2/phone/status', payload: 'offline', qos: 1, retain: true },
    },
    { password: 'test-password', isConnected: false },
  );
  await openApp(`/broker-editor?brokerId=${id}`);
  await expect(page.getByText('Plant Root CA')).toBeVisible();
  await captureScreen(page, 'editor-filled');
  await scrollToText(page, 'Sign-in');
  await captureScreen(page, 'editor-subscriptions');
  await scrollToText(page, 'Last will');
  await captureScreen(page, 'editor-advanced');

  await page.getByRole('button', { name: /^Trust/ }).click();
  await captureScreen(page, 'editor-trust');
  await page.getByRole('radio', { name: /^Any certificate/ }).click();
  await captureScreen(page, 'editor-insecure-confirmation');
});

test('long values and missing secrets', async ({ page, storedApp, addBroker, openApp }) => {
  const { id, passwordRef } = await addBroker(
    {
      ...FACTORY,
      name: 'Packaging hall, second floor, test rig of the night shift',
      host: 'a3k7odshaiipe8-ats.iot.eu-central-1.plant.example',
      transport: 'ws',
      validation: 'insecure',
      clientId: 'packaging-hall-night-shift-phone',
      clientIdentityId: 'deleted',
    },
    { password: 'test-password', isConnected: false },
  );
  storedApp.device.secrets.delete(passwordRef);
  await openApp(`/broker-editor?brokerId=${id}`);
  await expect(page.getByText('The saved password cannot be read')).toBeVisible();
  await scrollToText(page, 'Security');
  await captureScreen(page, 'editor-missing-secrets');
  await scrollToText(page, 'Server');
  await captureScreen(page, 'editor-long-values');
});
