import { readFileSync } from 'node:fs';

import { getCertificatePath, readServerCredentials } from '../../dev/certificates/brokers/brokerCertificates';
import { startBroker } from '../../dev/sampleBroker/startBroker';
import { chooseFile } from './support/chooseFile';
import { test as baseTest, expect, getVisibleText } from './support/fixtures';

const test = baseTest.extend({
  async selfSignedBroker({}, use) {
    const broker = await startBroker({ tlsOptions: readServerCredentials('server-self-signed') });
    await use(broker);
    await broker.close();
  },

  async mutualTlsBroker({}, use) {
    const ca = readFileSync(getCertificatePath('ca'));
    const broker = await startBroker({ tlsOptions: { ...readServerCredentials(), ca, requestCert: true } });
    await use(broker);
    await broker.close();
  },
});

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function getStatus(page, label) {
  return getVisibleText(page, label, { exact: true });
}

test('acceptance check 9: Certificate mode', async ({ page, selfSignedBroker, addBroker, openApp }) => {
  await addBroker(
    { port: selfSignedBroker.ports.tls, tls: true, validation: 'full' },
    { isConnected: false },
  );
  await openApp();

  await page.getByRole('switch', { name: 'Connect Home' }).click();
  await expect(getStatus(page, 'Failed')).toBeVisible();
  await expect(page.getByText('Certificate not trusted')).toBeVisible();

  await getButton(page, 'Actions for Home').click();
  await page.getByRole('dialog').getByRole('button', { name: /^Edit/ }).click();
  await page.getByRole('button', { name: /^Trust/ }).click();
  await page.getByRole('radio', { name: /^My own CA/ }).click();
  await chooseFile(getButton(page, 'Add CA certificate'), getCertificatePath('server-self-signed'));
  await expect(page.getByRole('button', { name: /^Remove (?!filter)/ })).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(getStatus(page, 'Connected')).toBeVisible();
});

test('connects after a failed broker’s certificate is trusted, also after a restart', async ({
  page,
  selfSignedBroker,
  addBroker,
  openApp,
}) => {
  await addBroker({ port: selfSignedBroker.ports.tls, tls: true });
  await openApp();

  await getButton(page, 'Find the cause').click();
  await getButton(page, 'Trust this certificate').click();
  await getButton(page, 'Trust').click();
  await expect(page.getByText('These settings work.')).toBeVisible();
  await openApp();

  await expect(getStatus(page, 'Connected')).toBeVisible();
});

test('leads from the CA to a PEM certificate and key for a broker that requires both', async ({
  page,
  mutualTlsBroker,
  addBroker,
  openApp,
}) => {
  const { id } = await addBroker({ port: mutualTlsBroker.ports.tls, tls: true }, { isConnected: false });
  await openApp(`/connection-test?brokerId=${id}`);

  await chooseFile(getButton(page, 'Import its CA'), getCertificatePath('ca'));
  await chooseFile(getButton(page, 'Choose certificate'), getCertificatePath('client-ec'));
  await chooseFile(getButton(page, 'Choose file'), getCertificatePath('client-ec', 'key'));
  await getButton(page, 'Connect').click();

  await expect(getStatus(page, 'Connected')).toBeVisible();
});
