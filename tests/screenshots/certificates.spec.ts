import { FIXTURE_PASSPHRASE, getFixturePath, readFixture } from '../../dev/testing/importFixtures';
import { chooseFile } from '../e2e/support/chooseFile';
import { expect, test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

test('importing', async ({ page, openApp }) => {
  await openApp('/certificates');
  await expect(page.getByText('No certificates yet')).toBeVisible();
  await captureScreen(page, 'certificates-empty');

  await page.getByRole('button', { name: 'Import certificate' }).click();
  await captureScreen(page, 'certificates-import');

  await chooseFile(
    page.getByRole('button', { name: /^Client certificate/ }),
    getFixturePath('client-rsa.csr'),
  );
  await expect(page.getByText('Nothing was imported')).toBeVisible();
  await captureScreen(page, 'certificates-error');

  await chooseFile(page.getByRole('button', { name: 'Choose a file' }), getFixturePath('rsa-default.p12'));
  await page.getByPlaceholder('Passphrase').fill('incorrect');
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await expect(page.getByText('Wrong passphrase')).toBeVisible();
  await captureScreen(page, 'certificates-passphrase');
});

test('list and details', async ({ page, storedApp, addBroker, openApp }) => {
  const { importCa, importIdentity } = storedApp.stores.certificateStore.getState();
  await importCa(readFixture('ca-rsa.pem'));
  await importCa(readFixture('ca-bundle.pem'));
  await importIdentity([readFixture('client-expired.pem'), readFixture('client-ec.key')], '');
  const { id } = await importIdentity([readFixture('rsa-legacy.p12')], FIXTURE_PASSPHRASE);
  await addBroker({ name: 'Factory line 2', tls: true, clientIdentityId: id }, { isConnected: false });
  await openApp('/certificates');
  await expect(page.getByText('gateway-old', { exact: true })).toBeVisible();
  await captureScreen(page, 'certificates-list');

  await page.getByRole('button', { name: /^press-02/ }).click();
  await captureScreen(page, 'certificates-details');

  await page.getByRole('button', { name: 'Delete certificate' }).click();
  await captureScreen(page, 'certificates-delete');
});
