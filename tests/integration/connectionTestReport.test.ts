import { startBroker } from '../../dev/sampleBroker/startBroker';
import { testConnection } from '../../dev/testing/testConnection';
import { formatReport } from '../../src/components/connectionTest/formatReport';

let broker;

beforeAll(async () => {
  broker = await startBroker({ logins: { 'secret-username': 'secret-password' } });
});

afterAll(() => broker.close());

test.each([
  ['a test that passed', '/mqtt?token=secret-token', 'secret-password'],
  ['a refused password', '/mqtt?token=secret-token', 'secret-incorrect'],
  ['a refused path', '/unknown?token=secret-token', 'secret-password'],
])('holds no secret after %s', async (_outcome, wsPath, password) => {
  const settings = {
    port: broker.ports.ws,
    transport: 'ws',
    wsPath,
    mqttVersion: '3.1.1',
    username: 'secret-username',
  };

  const text = formatReport(await testConnection(settings, { password }));

  expect(text).toContain(`WebSocket ${wsPath.split('?')[0]}?(hidden)`);
  expect(text).not.toContain('secret');
});

test('names the failed step, its error code and the certificate', async () => {
  const report = await testConnection(
    { port: broker.ports.tls, tls: true },
    { tlsOptions: { validation: 'full' } },
  );

  expect(formatReport(report)).toMatch(
    /\[failed\] Check its certificate \(\d+ ms\).*certificateUntrusted: .*Names: localhost.*SHA-256: /s,
  );
});
