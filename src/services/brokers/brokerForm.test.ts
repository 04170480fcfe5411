import { createBrokerSettings } from '../../../dev/testing/createBrokerSettings';
import { toBrokerSettings, toFormValues } from './brokerForm';
import { brokerFormSchema, getClientIdWarning } from './brokerFormSchema';

const WILL = { topic: 'phone/status', payload: 'offline', qos: 1, retain: true };

function createValues(overrides) {
  return { ...toFormValues(createBrokerSettings()), ...overrides };
}

function getMessages(overrides) {
  const issues = brokerFormSchema.safeParse(createValues(overrides)).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
}

function createSubscriptions(...filters) {
  return { subscriptions: filters.map((filter) => ({ filter, qos: 0 })) };
}

test('keeps every setting through the form', () => {
  const settings = createBrokerSettings({
    transport: 'ws',
    tls: true,
    validation: 'selfSigned',
    caCertIds: ['first', 'second'],
    clientIdentityId: 'identity',
    sniHost: 'edge.example',
    alpnProtocols: ['mqtt', 'x-amzn-mqtt-ca'],
    clientId: 'phone',
    username: ' operator',
    cleanStart: false,
    sessionExpirySec: 0,
    subscriptions: [{ filter: 'a/b ', qos: 2 }],
    will: WILL,
  });

  expect(toBrokerSettings(toFormValues(settings, 's3cret'))).toEqual(settings);
});

test('names a broker after its host when the name is blank', () => {
  expect(toBrokerSettings(createValues({ name: ' ', host: ' edge.example ' })).name).toBe('edge.example');
});

test.each(['', '0', '65536', '70000', '-1', '18.5', '1e3', '0x50', 'abc'])('refuses the port %j', (port) => {
  expect(getMessages({ port })).toEqual({ port: 'Port must be 1–65535' });
});

test.each([
  { port: '1' },
  { port: ' 65535 ' },
  { host: 'mqtt_broker' },
  { host: 'edge.example.' },
  { host: 'fe80::1%en0' },
  { keepAliveSec: '0' },
  { password: 'token', username: '' },
  { subscriptions: [] },
])('accepts %j', (overrides) => {
  expect(getMessages(overrides)).toEqual({});
});

test.each([
  ['host', { host: ' ' }],
  ['host', { host: 'my broker' }],
  ['host', { host: '192.168.1' }],
  ['host', { host: 'ftp://edge.example' }],
  ['wsPath', { transport: 'ws', wsPath: 'mqtt' }],
  ['caCertIds', { tls: true, validation: 'selfSigned' }],
  ['sniHost', { tls: true, sniHost: 'edge.example:8883' }],
  ['alpnProtocols', { tls: true, alpnProtocols: 'mqtt, grüße' }],
  ['username', { mqttVersion: '3.1.1', password: 's3cret' }],
  ['password', { isPasswordRequired: true }],
  ['keepAliveSec', { keepAliveSec: '65536' }],
  ['sessionExpirySec', { sessionExpirySec: '4294967296' }],
  ['connectTimeoutSec', { connectTimeoutSec: '0' }],
  ['subscriptions.0.filter', createSubscriptions('')],
  ['subscriptions.0.filter', createSubscriptions('a/#/b')],
  ['subscriptions.0.filter', createSubscriptions('a+/b')],
  ['subscriptions.1.filter', createSubscriptions('a/#', 'a/#')],
  ['will.topic', { hasWill: true, will: { ...WILL, topic: 'phone/+' } }],
])('reports %s for %j', (fieldPath, overrides) => {
  expect(Object.keys(getMessages(overrides))).toEqual([fieldPath]);
});

test.each([
  { transport: 'tcp', wsPath: '' },
  { tls: false, validation: 'selfSigned', sniHost: '?' },
  { mqttVersion: '3.1.1', sessionExpirySec: 'never' },
  { hasWill: false, will: { ...WILL, topic: '' } },
])('ignores the hidden fields of %j', (overrides) => {
  expect(getMessages(overrides)).toEqual({});
});

test('warns of a client ID over 23 characters in MQTT 3.1.1 without refusing it', () => {
  const overrides = { mqttVersion: '3.1.1', clientId: 'x'.repeat(24) };

  expect(getClientIdWarning(overrides)).toMatch('more than 23 characters');
  expect(getMessages(overrides)).toEqual({});
});

test.each([
  ['3.1.1', 23],
  ['5', 24],
])('gives no warning in MQTT %s for a client ID of %i characters', (mqttVersion, length) => {
  expect(getClientIdWarning({ mqttVersion, clientId: 'x'.repeat(length) })).toBeUndefined();
});
