import { X509Certificate } from 'node:crypto';

import { readFixtureDer } from '../../../dev/testing/importFixtures';
import { parseCertificate } from './parseCertificate';

test.each([
  ['ca-rsa.pem', 'rsa'],
  ['ca-ec.pem', 'ec'],
  ['client-ed25519.pem', 'ed25519'],
])('reads the validity and fingerprint of %s as Node does', (name, keyAlgorithm) => {
  const der = readFixtureDer(name);
  const expected = new X509Certificate(der);

  expect(parseCertificate(der)).toMatchObject({
    keyAlgorithm,
    notBefore: new Date(expected.validFrom).toISOString(),
    notAfter: new Date(expected.validTo).toISOString(),
    sha256: expected.fingerprint256.replaceAll(':', '').toLowerCase(),
  });
});

test('reads the subject and the issuer', () => {
  expect(parseCertificate(readFixtureDer('server.pem'))).toMatchObject({
    subject: 'CN=edge.plant.example',
    subjectName: 'edge.plant.example',
    issuer: 'C=DE, O=Plant, CN=Plant Root CA',
    issuerName: 'Plant Root CA',
  });
});

test('decodes a UTF-8 subject', () => {
  expect(parseCertificate(readFixtureDer('ca-ec.pem')).subject).toBe('O=Müller GmbH, CN=Prüfstand 認証局');
});

test('lists the DNS and IP entries of subjectAltName', () => {
  expect(parseCertificate(readFixtureDer('server.pem'))).toMatchObject({
    dnsNames: ['edge.plant.example', '*.line.plant.example'],
    ipAddresses: ['192.0.2.7', '2001:db8::7'],
  });
});

test('rejects a truncated certificate', () => {
  expect(() => parseCertificate(readFixtureDer('server.pem').subarray(0, 200))).toThrow(
    expect.objectContaining({ code: 'damagedFile' }),
  );
});
