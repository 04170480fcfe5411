import { readFileSync } from 'node:fs';

import { getCertificatePath, IDENTITY_PASSPHRASE } from '../../dev/certificates/brokers/brokerCertificates';
import { summarizeSteps, testConnection } from '../../dev/testing/testConnection';
import { readIdentityFiles } from '../../src/services/certificates/importCertificates';
import { startMosquitto } from './support/mosquitto';

let mosquitto;

function testListener(listenerName, overrides = {}, options = {}) {
  return testConnection({ port: mosquitto.ports[listenerName], connectTimeoutSec: 3, ...overrides }, options);
}

beforeAll(async () => {
  mosquitto = await startMosquitto({
    listeners: {
      tcp: {},
      tls: { certificate: 'server' },
      ws: { isWebSocket: true },
      wss: { isWebSocket: true, certificate: 'server' },
      mutualTls: { certificate: 'server', requiresClientCertificate: true },
      expired: { certificate: 'server-expired' },
    },
    deniedFilters: ['secret/#'],
  });
});

afterAll(() => mosquitto.close());

test.each([
  ['enableTls', 'tls', {}],
  ['enableTls', 'wss', { transport: 'ws' }],
  ['disableTls', 'tcp', { tls: true }],
  ['disableTls', 'ws', { tls: true, transport: 'ws' }],
  ['useWebSocket', 'ws', {}],
  ['useWebSocket', 'wss', { tls: true }],
  ['useTcp', 'tcp', { transport: 'ws' }],
  ['useTcp', 'tls', { tls: true, transport: 'ws' }],
])('offers %s on the %s listener for %j, and passes with it', async (fixKind, listenerName, overrides) => {
  const [fix] = (await testListener(listenerName, overrides)).fixes;

  expect(fix.kind).toBe(fixKind);
  expect((await testListener(listenerName, { ...overrides, ...fix.changes })).status).toBe('passed');
});

test('reports the reason code of a rejected filter', async () => {
  const { steps } = await testListener('tcp', { subscriptions: [{ filter: 'secret/#', qos: 0 }] });

  expect(steps.at(-1).subscribeResult).toMatchObject({ status: 'rejected', reasonCode: 0x87 });
});

test('does not offer to trust an expired certificate', async () => {
  const report = await testListener('expired', { tls: true });

  expect(summarizeSteps(report)).toContain('certificate failed: certificateExpired');
  expect(report.fixes).toEqual([{ kind: 'editSettings' }]);
});

test('offers a client certificate when the broker requires one', async () => {
  expect((await testListener('mutualTls', { tls: true })).fixes).toEqual([{ kind: 'chooseIdentity' }]);
});

test.each([
  ['client-rsa', ['p12']],
  ['client-ec', ['crt', 'key']],
  ['client-intermediate', ['p12']],
])('signs in with the identity %s imported from %j', async (name, extensions) => {
  const files = extensions.map((extension) => readFileSync(getCertificatePath(name, extension)));
  const { identity } = readIdentityFiles(files, IDENTITY_PASSPHRASE);

  expect((await testListener('mutualTls', { tls: true }, { tlsOptions: { identity } })).status).toBe(
    'passed',
  );
});
