import fc from 'fast-check';

import { readFixture, readFixtureDer } from '../../../dev/testing/importFixtures';
import { CertificateError } from './CertificateError';
import { readCaFile } from './importCertificates';

const RSA_CA = readFixtureDer('ca-rsa.pem');
const EC_CA = readFixtureDer('ca-ec.pem');

function readText(name) {
  return Buffer.from(readFixture(name).bytes).toString();
}

function readDers(content) {
  return readCaFile(Buffer.from(content)).map(({ der }) => der);
}

function expectRefusal(content, code) {
  expect(() => readDers(content)).toThrow(expect.objectContaining({ code }));
}

test.each([
  ['ca-rsa.pem', [RSA_CA]],
  ['ca-rsa.der', [RSA_CA]],
  ['ca-ec.pem', [EC_CA]],
  ['ca-ec.der', [EC_CA]],
  ['ca-with-text.pem', [RSA_CA]],
  ['ca-trusted.pem', [RSA_CA]],
  ['ca-bundle.pem', [RSA_CA, EC_CA]],
  ['ca-bundle.p7b', [RSA_CA, EC_CA]],
  ['ca-bundle-pkcs7.pem', [RSA_CA, EC_CA]],
])('reads the exact certificates of %s', (name, expected) => {
  expect(readDers(readFixture(name).bytes)).toEqual(expected);
});

test.each([
  ['CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
  ['a byte order mark', (text) => `\ufeff${text}`],
  [
    'text around the blocks',
    (text) => `Für Linie 2:\n${text.replaceAll('-----BEGIN', '# next\n-----BEGIN')}Bye`,
  ],
  ['no line break between the blocks', (text) => text.replace('-----\n-----', '----------')],
  ['indented lines', (text) => text.replace(/^/gm, '    ')],
  ['spaces for line breaks', (text) => text.replaceAll('\n', ' ')],
  ['a repeated certificate', (text) => text + readText('ca-rsa.pem')],
])('reads a bundle with %s', (_description, changeText) => {
  expect(readDers(changeText(readText('ca-bundle.pem')))).toEqual([RSA_CA, EC_CA]);
});

test.each([
  ['client-rsa.key', 'keyGivenAsCa'],
  ['client-rsa-pkcs1.der', 'keyGivenAsCa'],
  ['client-ec-sec1.key', 'keyGivenAsCa'],
  ['client-rsa-pkcs1-aes.key', 'keyGivenAsCa'],
  ['client-rsa-pkcs8-aes.key', 'keyGivenAsCa'],
  ['rsa-default.p12', 'identityGivenAsCa'],
  ['client-rsa.csr', 'signingRequestGiven'],
  ['client-rsa-public.key', 'publicKeyGiven'],
  ['generate.sh', 'unrecognizedFile'],
])('refuses %s with %s', (name, code) => {
  expectRefusal(readFixture(name).bytes, code);
});

test('refuses a certificate that comes with its private key', () => {
  expectRefusal(readText('client-rsa.pem') + readText('client-rsa.key'), 'identityGivenAsCa');
});

test('refuses an empty file', () => {
  expectRefusal('', 'emptyFile');
});

test('refuses a bundle whose last block is cut off', () => {
  expectRefusal(readText('ca-bundle.pem').slice(0, -100), 'damagedFile');
});

test('refuses a bundle of more than 250 certificates', () => {
  expectRefusal(readText('ca-ec.pem').repeat(251), 'tooManyCertificates');
});

test('refuses every truncation of a DER certificate as damaged', () => {
  for (let byteCount = 2; byteCount < EC_CA.length; byteCount += 1) {
    expectRefusal(EC_CA.subarray(0, byteCount), 'damagedFile');
  }
});

test('refuses random bytes with a CertificateError', () => {
  const prefixes = fc.constantFrom([], [0x30, 0x81], [0x30, 0x80], [...Buffer.from('-----BEGIN ')]);

  fc.assert(
    fc.property(prefixes, fc.uint8Array({ maxLength: 400, size: 'max' }), (prefix, bytes) => {
      expect(() => readDers([...prefix, ...bytes])).toThrow(CertificateError);
    }),
    { seed: 1, numRuns: 500 },
  );
});
