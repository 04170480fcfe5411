import net from 'node:net';

import { readCertificate } from '../../dev/certificates/brokers/brokerCertificates';
import { startBroker } from '../../dev/sampleBroker/startBroker';
import { findFreePorts, listenOnLoopback } from '../../dev/testing/loopbackServer';
import { summarizeSteps, testConnection } from '../../dev/testing/testConnection';

const LOGIN = { username: 'operator', password: 'test-password' };

let broker;

function testBroker(listenerName, overrides = {}, options = {}) {
  return testConnection(
    { port: broker.ports[listenerName], mqttVersion: '3.1.1', username: LOGIN.username, ...overrides },
    { password: LOGIN.password, ...options },
  );
}

function createSubscriptions(...filters) {
  return filters.map((filter) => ({ filter, qos: 1 }));
}

beforeAll(async () => {
  broker = await startBroker({ logins: { [LOGIN.username]: LOGIN.password } });
});

afterAll(() => broker.close());

test('passes and times every step of a secure WebSocket connection', async () => {
  const report = await testBroker('wss', {
    tls: true,
    transport: 'ws',
    subscriptions: createSubscriptions('a', 'b'),
  });

  expect(report.status).toBe('passed');
  expect(report.steps).toMatchObject(
    ['network', 'reach', 'certificate', 'webSocket', 'signIn', 'subscribe', 'subscribe'].map((kind) => ({
      kind,
      status: 'passed',
      durationMs: expect.any(Number),
    })),
  );
});

test('has no certificate or WebSocket step for plain TCP', async () => {
  expect(summarizeSteps(await testBroker('tcp'))).toEqual([
    'network passed',
    'reach passed',
    'signIn passed',
    'subscribe passed',
  ]);
});

test('fails at reaching a closed port', async () => {
  const [port] = await findFreePorts(1);

  expect(summarizeSteps(await testConnection({ port }))).toEqual([
    'network passed',
    'reach failed: connectionRefused',
    'signIn skipped',
    'subscribe skipped',
  ]);
});

test('stops before the sign-in at an untrusted certificate', async () => {
  const report = await testBroker('tls', { tls: true }, { tlsOptions: { validation: 'full' } });

  expect(summarizeSteps(report)).toEqual([
    'network passed',
    'reach passed',
    'certificate failed: certificateUntrusted',
    'signIn skipped',
    'subscribe skipped',
  ]);
});

test.each([
  ['an untrusted certificate', { validation: 'full' }, ['importCa', 'trustCertificate']],
  ['a name mismatch', { serverName: 'other.example' }, ['trustCertificate', 'importCa']],
])('shows the certificate and offers its CA or trust after %s', async (_cause, tlsOptions, fixKinds) => {
  const { serverCertificate, fixes } = await testBroker('tls', { tls: true }, { tlsOptions });

  expect(serverCertificate.der).toEqual(readCertificate('server'));
  expect(fixes.map(({ kind }) => kind)).toEqual(fixKinds);
});

test('fails at the sign-in with a wrong password', async () => {
  const report = await testBroker('tcp', {}, { password: 'incorrect' });

  expect(summarizeSteps(report)).toContain('signIn failed: badCredentials');
});

test('opens no socket when the stored password cannot be read', async () => {
  expect(summarizeSteps(await testBroker('tcp', {}, { password: null }))).toEqual([
    'network passed',
    'reach skipped',
    'signIn failed: passwordMissing',
    'subscribe skipped',
  ]);
});

test('goes on to the next filter after a rejected one', async () => {
  const report = await testBroker('tcp', { subscriptions: createSubscriptions('secret/#', 'home/#') });

  expect(summarizeSteps(report).slice(-2)).toEqual(['subscribe failed', 'subscribe passed']);
});

test.each([
  ['enableTls', 'tls', {}],
  ['enableTls', 'wss', { transport: 'ws' }],
  ['disableTls', 'tcp', { tls: true }],
  ['disableTls', 'ws', { tls: true, transport: 'ws' }],
  ['useWebSocket', 'ws', { wsPath: '/unknown' }],
  ['useWebSocket', 'wss', { tls: true }],
  ['useTcp', 'tcp', { transport: 'ws' }],
  ['useTcp', 'tls', { tls: true, transport: 'ws' }],
  ['changePath', 'ws', { transport: 'ws', wsPath: '/unknown' }],
  ['changeVersion', 'tcp', { mqttVersion: '5' }],
  ['removeSubscriptions', 'tcp', { subscriptions: createSubscriptions('secret/#', 'home/#') }],
])('offers %s on the %s port for %j, and passes with it', async (fixKind, listenerName, overrides) => {
  const [fix] = (await testBroker(listenerName, overrides)).fixes;

  expect(fix.kind).toBe(fixKind);
  expect((await testBroker(listenerName, { ...overrides, ...fix.changes })).status).toBe('passed');
});

test('sends the login once, and in no probe', async () => {
  const requests = [];
  const server = await listenOnLoopback(
    net.createServer((socket) =>
      socket.once('data', (data) => {
        requests.push(data.toString('latin1'));
        socket.destroy();
      }),
    ),
  );

  await testConnection({ port: server.port, username: LOGIN.username }, { password: LOGIN.password });
  await server.close();

  expect(requests.length).toBeGreaterThan(1);
  expect(requests.filter((request) => request.includes(LOGIN.password))).toEqual([requests[0]]);
});

test('names the cause when the broker disconnects right after the sign-in', async () => {
  const connack = [0x20, 3, 0, 0, 0];
  const quotaExceededDisconnect = [0xe0, 1, 0x97];
  const server = await listenOnLoopback(
    net.createServer((socket) =>
      socket.once('data', () => socket.write(Buffer.from([...connack, ...quotaExceededDisconnect]))),
    ),
  );

  const report = await testConnection({ port: server.port });
  await server.close();

  expect(summarizeSteps(report)).toContain('subscribe failed: disconnectedByServer');
});
