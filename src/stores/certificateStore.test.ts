import { createSecureContext } from 'node:tls';

import { createBrokerSettings } from '../../dev/testing/createBrokerSettings';
import { createTestDependencies } from '../../dev/testing/createTestDependencies';
import { FIXTURE_PASSPHRASE, readFixture, readFixtureDer } from '../../dev/testing/importFixtures';
import { createCertificateStore } from './certificateStore';
import { createNoticeStore } from './noticeStore';

let dependencies;
let device;
let store;

async function launchStore() {
  store = createCertificateStore({ dependencies, noticeStore: createNoticeStore() });
  await store.getState().load();
}

const importCa = (name) => store.getState().importCa(readFixture(name));
const importIdentity = (name, passphrase = FIXTURE_PASSPHRASE) =>
  store.getState().importIdentity([readFixture(name)], passphrase);
const loadTlsOptions = (overrides) =>
  store.getState().loadTlsOptions(createBrokerSettings({ tls: true, ...overrides }));

function expectNothingStored() {
  expect(store.getState().certificates).toEqual([]);
  expect([...device.secrets]).toEqual([]);
}

beforeEach(async () => {
  ({ dependencies, device } = createTestDependencies());
  await launchStore();
});

describe('importing', () => {
  test('lists a certificate with its subject after a restart', async () => {
    await importCa('ca-rsa.pem');
    await launchStore();

    expect(store.getState().certificates).toMatchObject([
      { kind: 'ca', label: 'Plant Root CA', subject: 'C=DE, O=Plant, CN=Plant Root CA' },
    ]);
  });

  test('labels a bundle with its file name', async () => {
    expect(await importCa('ca-bundle.pem')).toMatchObject({ label: 'ca-bundle.pem', certificateCount: 2 });
  });

  test('accepts any file extension', async () => {
    const file = { ...readFixture('ca-rsa.der'), name: 'download.txt' };

    expect(await store.getState().importCa(file)).toMatchObject({ label: 'Plant Root CA' });
  });

  test('keeps one entry and one secret for a certificate that is imported twice', async () => {
    await importCa('ca-rsa.pem');
    await importCa('ca-rsa.der');

    expect([store.getState().certificates.length, device.secrets.size]).toEqual([1, 1]);
  });

  test('keeps bytes and passphrases out of plain storage', async () => {
    await importIdentity('ec-legacy.p12');

    const plainText = [...device.items.values()].join();
    expect(device.secrets.size).toBe(2);
    for (const secret of [...device.secrets.values(), FIXTURE_PASSPHRASE]) {
      expect(plainText).not.toContain(secret.slice(0, 32));
    }
  });

  test('stores nothing after a wrong passphrase', async () => {
    await expect(importIdentity('ec-legacy.p12', 'incorrect')).rejects.toMatchObject({
      code: 'wrongPassphrase',
    });

    expectNothingStored();
  });

  test('stores nothing for a key that is given as a CA', async () => {
    await expect(importCa('client-rsa.key')).rejects.toMatchObject({ code: 'keyGivenAsCa' });

    expectNothingStored();
  });

  test('leaves no secret behind when the list cannot be written', async () => {
    dependencies.keyValueStore.setItem = () => Promise.reject(new Error('disk full'));

    await expect(importIdentity('ec-legacy.p12')).rejects.toMatchObject({ code: 'writeFailed' });

    expectNothingStored();
  });

  test('refuses a file over 5 MiB', async () => {
    device.filesToPick.push({ name: 'video.mp4', bytes: new Uint8Array(5 * 1024 * 1024 + 1) });

    await expect(store.getState().pickFile()).rejects.toMatchObject({ code: 'fileTooLarge' });
  });
});

describe('deleting', () => {
  test('deletes the bytes and the passphrase with their certificate', async () => {
    await store.getState().deleteCertificate((await importIdentity('ec-legacy.p12')).id);

    expectNothingStored();
  });

  test('never weakens the validation of a broker whose CA is deleted', async () => {
    const { id } = await importCa('ca-rsa.pem');
    await store.getState().deleteCertificate(id);

    await expect(loadTlsOptions({ validation: 'selfSigned', caCertIds: [id] })).rejects.toMatchObject({
      code: 'certificateMissing',
    });
  });

  test('repairs a broker when its deleted CA is imported again', async () => {
    const { id } = await importCa('ca-rsa.pem');
    await store.getState().deleteCertificate(id);
    await importCa('ca-rsa.der');

    const { trustAnchors } = await loadTlsOptions({ validation: 'selfSigned', caCertIds: [id] });

    expect(trustAnchors).toEqual([readFixtureDer('ca-rsa.pem')]);
  });
});

describe('TLS options', () => {
  test('are absent without TLS', async () => {
    expect(await loadTlsOptions({ tls: false, clientIdentityId: 'deleted' })).toBeUndefined();
  });

  test.each([
    [undefined, 'edge.example'],
    ['proxy.example', 'proxy.example'],
  ])('with the SNI name %s have the server name %s', async (sniHost, serverName) => {
    expect(await loadTlsOptions({ host: 'edge.example', sniHost })).toMatchObject({ serverName });
  });

  test('have every certificate of a bundle as a trust anchor', async () => {
    const { id } = await importCa('ca-bundle.pem');

    const { trustAnchors } = await loadTlsOptions({ validation: 'selfSigned', caCertIds: [id] });

    expect(trustAnchors).toEqual([readFixtureDer('ca-rsa.pem'), readFixtureDer('ca-ec.pem')]);
  });

  test('have no trust anchor in full mode', async () => {
    const { id } = await importCa('ca-rsa.pem');

    expect(await loadTlsOptions({ validation: 'full', caCertIds: [id] })).toMatchObject({ trustAnchors: [] });
  });

  test('have an identity that OpenSSL opens', async () => {
    const { identity } = await loadTlsOptions({
      clientIdentityId: (await importIdentity('rsa-legacy.p12')).id,
    });

    expect(() =>
      createSecureContext({ pfx: identity.pkcs12, passphrase: identity.passphrase }),
    ).not.toThrow();
  });

  test('are refused when a secret of the identity cannot be read', async () => {
    const { id, passphraseRef } = await importIdentity('ec-legacy.p12');
    device.secrets.delete(passphraseRef);

    await expect(loadTlsOptions({ clientIdentityId: id })).rejects.toMatchObject({
      code: 'certificateMissing',
    });
  });

  test('are refused in selfSigned mode without a CA', async () => {
    await expect(loadTlsOptions({ validation: 'selfSigned' })).rejects.toMatchObject({
      code: 'certificateMissing',
    });
  });
});
