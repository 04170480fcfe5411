import { createSecureContext } from 'node:tls';

import {
  FIXTURE_PASSPHRASE,
  NON_ASCII_FIXTURE_PASSPHRASE,
  readFixture,
} from '../../../dev/testing/importFixtures';
import { CertificateError } from './CertificateError';
import { readIdentityFiles } from './importCertificates';

function importFixtures(names, passphrase = '') {
  return readIdentityFiles(
    names.map((name) => readFixture(name).bytes),
    passphrase,
  );
}

function getSubjectNames({ chain }) {
  return chain.map(({ subjectName }) => subjectName);
}

/** OpenSSL checks the MAC, decrypts the key, and checks that it belongs to the certificate. */
function expectOpenSslToAccept({ identity }) {
  const { pkcs12, passphrase } = identity;
  expect(() => createSecureContext({ pfx: Buffer.from(pkcs12), passphrase })).not.toThrow();
}

test.each([
  ['rsa-default.p12', FIXTURE_PASSPHRASE, 'press-02'],
  ['rsa-legacy.p12', FIXTURE_PASSPHRASE, 'press-02'],
  ['ec-default.p12', FIXTURE_PASSPHRASE, 'sensor-17'],
  ['ec-legacy.p12', FIXTURE_PASSPHRASE, 'sensor-17'],
  ['ec-default-empty.p12', '', 'sensor-17'],
  ['ec-legacy-empty.p12', '', 'sensor-17'],
  ['ec-default-non-ascii.p12', NON_ASCII_FIXTURE_PASSPHRASE, 'sensor-17'],
  ['ec-legacy-non-ascii.p12', NON_ASCII_FIXTURE_PASSPHRASE, 'sensor-17'],
  ['ec-unencrypted.p12', '', 'sensor-17'],
  ['ec-no-mac.p12', FIXTURE_PASSPHRASE, 'sensor-17'],
])('imports the PKCS#12 file %s', (name, passphrase, expectedSubjectName) => {
  const result = importFixtures([name], passphrase);

  expect(result.chain[0].subjectName).toBe(expectedSubjectName);
  expectOpenSslToAccept(result);
});

test.each([
  ['client-rsa.pem', 'client-rsa.key', ''],
  ['client-rsa.pem', 'client-rsa-pkcs1.key', ''],
  ['client-rsa.pem', 'client-rsa-pkcs1.der', ''],
  ['client-rsa.pem', 'client-rsa-pkcs1-aes.key', FIXTURE_PASSPHRASE],
  ['client-rsa.pem', 'client-rsa-pkcs1-3des.key', FIXTURE_PASSPHRASE],
  ['client-rsa.pem', 'client-rsa-pkcs8-aes.key', FIXTURE_PASSPHRASE],
  ['client-rsa.pem', 'client-rsa-pkcs8-3des.key', FIXTURE_PASSPHRASE],
  ['client-ec.pem', 'client-ec.key', ''],
  ['client-ec.pem', 'client-ec-pkcs8.der', ''],
  ['client-ec.pem', 'client-ec-sec1.key', ''],
  ['client-ec.pem', 'client-ec-sec1-no-public.key', ''],
  ['client-ec.pem', 'client-ec-sec1-aes-non-ascii.key', NON_ASCII_FIXTURE_PASSPHRASE],
  ['client-ec.pem', 'client-ec-pkcs8-aes-non-ascii.key', NON_ASCII_FIXTURE_PASSPHRASE],
  ['client-p384.pem', 'client-p384.key', ''],
  ['client-p521.pem', 'client-p521.key', ''],
])('imports %s with the key %s', (certificateName, keyName, passphrase) => {
  expectOpenSslToAccept(importFixtures([certificateName, keyName], passphrase));
});

test('imports a key and a certificate from one PEM file', () => {
  const bytes = Buffer.concat([readFixture('client-ec.key').bytes, readFixture('client-ec.pem').bytes]);

  expect(getSubjectNames(readIdentityFiles([bytes], ''))).toEqual(['sensor-17']);
});

test('imports an encrypted key whose lines are padded with spaces', () => {
  const keyText = Buffer.from(readFixture('client-rsa-pkcs1-aes.key').bytes).toString();
  const files = [readFixture('client-rsa.pem').bytes, Buffer.from(keyText.replaceAll('\n', ' \r\n  '))];

  expectOpenSslToAccept(readIdentityFiles(files, FIXTURE_PASSPHRASE));
});

test('keeps the chain of a PKCS#12 file in the container for the phone', () => {
  const { pkcs12, passphrase } = importFixtures(['rsa-default.p12'], FIXTURE_PASSPHRASE).identity;

  expect(getSubjectNames(readIdentityFiles([pkcs12], passphrase))).toEqual([
    'press-02',
    'Plant Device CA',
    'Plant Root CA',
  ]);
});

test('orders the chain from the leaf and leaves out unrelated certificates', () => {
  const result = importFixtures(['ca-bundle.pem', 'intermediate.pem', 'client-ec.key', 'client-ec.pem']);

  expect(getSubjectNames(result)).toEqual(['sensor-17', 'Plant Device CA', 'Plant Root CA']);
});

test.each([
  [['rsa-default.p12']],
  [['rsa-legacy.p12']],
  [['ec-no-mac.p12']],
  [['client-rsa.pem', 'client-rsa-pkcs1-aes.key']],
  [['client-rsa.pem', 'client-rsa-pkcs8-aes.key']],
])('reports a wrong passphrase for %j', (names) => {
  expect(() => importFixtures(names, 'incorrect')).toThrow(
    expect.objectContaining({ code: 'wrongPassphrase' }),
  );
});

test.each([
  [['client-rsa.pem', 'client-ec.key'], 'keyMismatch'],
  [['ca-rsa.pem', 'client-rsa.key'], 'keyMismatch'],
  [['client-p384.pem', 'client-ec-sec1-no-public.key'], 'keyMismatch'],
  [['client-rsa.pem'], 'keyMissing'],
  [['no-key.p12'], 'keyMissing'],
  [['client-rsa.key'], 'certificateMissing'],
  [['client-rsa.pem', 'client-rsa-public.key'], 'publicKeyGiven'],
  [['client-ed25519.pem', 'client-ed25519.key'], 'unsupportedKey'],
  [['client-ec.pem', 'client-ec-pkcs8-scrypt.key'], 'unsupportedEncryption'],
  [['ec-many-iterations.p12'], 'tooManyIterations'],
])('refuses %j with %s', (names, code) => {
  expect(() => importFixtures(names, FIXTURE_PASSPHRASE)).toThrow(expect.objectContaining({ code }));
});

test('refuses every truncation of a PKCS#12 file with a CertificateError', () => {
  const { bytes } = readFixture('ec-legacy.p12');

  for (let byteCount = 0; byteCount < bytes.length; byteCount += 1) {
    expect(() => readIdentityFiles([bytes.subarray(0, byteCount)], FIXTURE_PASSPHRASE)).toThrow(
      CertificateError,
    );
  }
});
