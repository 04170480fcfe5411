import { fireEvent, screen } from 'expo-router/testing-library';

import { FIXTURE_PASSPHRASE, readFixture } from '../../../dev/testing/importFixtures';
import { createPhoneApp, renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';
import { deleteBroker } from '../../stores/createAppStores';

const DAY_MS = 24 * 60 * 60 * 1000;

let app;

const getStore = () => app.stores.certificateStore.getState();
const getLabels = () => getStore().certificates.map(({ label }) => label);

async function importFiles(kindLabel, ...fixtureNames) {
  app.device.filesToPick.push(...fixtureNames.map(readFixture));
  await renderApp(app, '/certificates');
  await pressButton('Import certificate');
  await pressButton(new RegExp(`^${kindLabel}`));
}

async function enterPassphrase(passphrase) {
  fireEvent.changeText(screen.getByLabelText('Passphrase'), passphrase);
  await pressButton('Import');
}

beforeEach(async () => {
  app = await createPhoneApp();
});

test('explains what to import when there is no certificate', async () => {
  await renderApp(app, '/certificates');

  expect(screen.getByText('No certificates yet')).toBeOnTheScreen();
});

test('lists an imported CA with its subject, expiry and fingerprint', async () => {
  await importFiles('CA certificate', 'ca-rsa.pem');

  const { sha256 } = getStore().certificates[0];
  const fingerprint = sha256.toUpperCase().match(/../g).join(' ');
  expect(screen.getByText('C=DE, O=Plant, CN=Plant Root CA')).toBeOnTheScreen();
  expect(screen.getByText(/^Expires on \d+ \w+ \d{4}$/)).toBeOnTheScreen();
  expect(screen.getByText(fingerprint, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('names the cause when a key is given as a CA', async () => {
  await importFiles('CA certificate', 'client-rsa.key');

  expect(screen.getByText(/This is a private key, not a CA certificate/)).toBeOnTheScreen();
});

test('stores nothing after a wrong passphrase, and accepts the next try', async () => {
  await importFiles('Client certificate', 'ec-legacy.p12');

  await enterPassphrase('incorrect');
  expect(screen.getByText('Wrong passphrase')).toBeOnTheScreen();
  expect(app.device.secrets.size).toBe(0);

  await enterPassphrase(FIXTURE_PASSPHRASE);
  expect(getLabels()).toEqual(['sensor-17']);
});

test('asks for no passphrase when it is empty', async () => {
  await importFiles('Client certificate', 'ec-legacy-empty.p12');

  expect(getLabels()).toEqual(['sensor-17']);
});

test.each([
  ['client-rsa.pem', 'client-rsa-pkcs1-aes.key'],
  ['client-rsa-pkcs1-aes.key', 'client-rsa.pem'],
])('asks for the second file after %s, and then for the passphrase', async (...fixtureNames) => {
  await importFiles('Client certificate', ...fixtureNames);

  await pressButton('Choose file');
  await enterPassphrase(FIXTURE_PASSPHRASE);

  expect(getLabels()).toEqual(['press-02']);
});

test('names the cause when an unlocked key does not match', async () => {
  await importFiles('Client certificate', 'client-ec.pem', 'client-rsa-pkcs1-aes.key');

  await pressButton('Choose file');
  await enterPassphrase(FIXTURE_PASSPHRASE);

  expect(screen.getByText(/does not belong to this certificate/)).toBeOnTheScreen();
  expect(getLabels()).toEqual([]);
});

test.each([
  [-1, /^Expired on /],
  [12, 'Expires in 12 days'],
])('warns of a client certificate with %i days left', async (dayCount, expectedText) => {
  const { notAfter } = await getStore().importIdentity([readFixture('ec-unencrypted.p12')], '');
  jest.setSystemTime(Date.parse(notAfter) - dayCount * DAY_MS);

  await renderApp(app, '/certificates');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('names the brokers that use a certificate before deleting it', async () => {
  const { id } = await getStore().importCa(readFixture('ca-rsa.pem'));
  for (const name of ['Line 1', 'Line 2']) {
    await app.addBroker({ name, tls: true, validation: 'selfSigned', caCertIds: [id] });
  }
  await app.addBroker({ name: 'Home' });
  await renderApp(app, '/certificates');

  await pressButton(/^Plant Root CA/);
  await pressButton('Delete certificate');
  expect(screen.getByText(/It is used by Line 1, Line 2, which/)).toBeOnTheScreen();

  await pressButton('Delete');
  expect(getLabels()).toEqual([]);
});

test('keeps a certificate when its broker is deleted', async () => {
  const { id } = await getStore().importCa(readFixture('ca-rsa.pem'));
  const broker = await app.addBroker({ tls: true, validation: 'selfSigned', caCertIds: [id] });

  await deleteBroker(app.stores, broker.id);

  expect([getLabels(), app.device.secrets.size]).toEqual([['Plant Root CA'], 1]);
});
