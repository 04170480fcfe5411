import { createSecureContext } from 'node:tls';

import { runOnHermes } from '../../bench/hermes/runOnHermes';
import {
  FIXTURE_PASSPHRASE,
  NON_ASCII_FIXTURE_PASSPHRASE,
  readFixture,
} from '../../dev/testing/importFixtures';
import { readCaFile } from '../../src/services/certificates/importCertificates';

function importOnHermes(names, passphrase?) {
  const files = names.map((name) => Buffer.from(readFixture(name).bytes).toString('base64'));
  return runOnHermes(require.resolve('./hermesEntries/certificates'), { files, passphrase });
}

test.each(['ca-bundle.pem', 'ca-bundle.p7b', 'server.pem', 'client-ed25519.pem'])(
  'parses %s as on Node',
  async (name) => {
    const certificates = readCaFile(readFixture(name).bytes).map(({ der, ...fields }) => fields);

    expect(await importOnHermes([name])).toEqual({ certificates });
  },
);

test.each([
  [['rsa-default.p12'], FIXTURE_PASSPHRASE],
  [['rsa-legacy.p12'], FIXTURE_PASSPHRASE],
  [['ec-default-non-ascii.p12'], NON_ASCII_FIXTURE_PASSPHRASE],
  [['client-rsa.pem', 'client-rsa-pkcs1-3des.key'], FIXTURE_PASSPHRASE],
  [['client-ec.pem', 'client-ec-sec1-no-public.key'], ''],
  [['client-p521.pem', 'client-p521.key'], ''],
])('repacks %j into a container that OpenSSL opens', async (names, filePassphrase) => {
  const { pkcs12, passphrase } = await importOnHermes(names, filePassphrase);

  expect(() => createSecureContext({ pfx: Buffer.from(pkcs12, 'base64'), passphrase })).not.toThrow();
});

test('reports a wrong passphrase by its code', async () => {
  expect(await importOnHermes(['rsa-default.p12'], 'incorrect')).toEqual({ errorCode: 'wrongPassphrase' });
});
