import { readFileSync } from 'node:fs';

import { connectAsync } from 'mqtt';

import { getCertificatePath } from '../certificates/brokers/brokerCertificates';
import { startBroker } from './startBroker';

let broker;
let client;

async function connectClient(url = `mqtt://127.0.0.1:${broker.ports.tcp}`, options = {}) {
  client = await connectAsync(url, {
    reconnectPeriod: 0,
    ca: readFileSync(getCertificatePath('ca', 'crt')),
    ...options,
  });
}

afterEach(async () => {
  await client?.endAsync(true);
  await broker.close();
});

test.each([
  ['tcp', 'mqtt', ''],
  ['tls', 'mqtts', ''],
  ['ws', 'ws', '/mqtt'],
  ['wss', 'wss', '/mqtt'],
])('records what a client publishes to the %s listener', async (listenerName, scheme, path) => {
  broker = await startBroker();
  await connectClient(`${scheme}://127.0.0.1:${broker.ports[listenerName]}${path}`);
  const received = new Promise((resolve) => broker.onClientMessage(resolve));

  client.publish('a/b', 'on', { qos: 1, retain: true });
  await received;

  expect(broker.clientMessages).toMatchObject([
    { topic: 'a/b', payload: Buffer.from('on'), qos: 1, retain: true },
  ]);
});

test('delivers retained and plain messages in call order', async () => {
  broker = await startBroker();
  await connectClient();
  await client.subscribeAsync('#');
  const topics = [];
  const receivedLast = new Promise((resolve) => {
    client.on('message', (topic) => topics.push(topic) && topic === 'last' && resolve());
  });

  broker.publish('first', '1', { retain: true, qos: 1 });
  broker.publish('last', '2');
  await receivedLast;

  expect(topics).toEqual(['first', 'last']);
});

test('rejects a subscription to secret/# with return code 0x80', async () => {
  broker = await startBroker();
  await connectClient();

  await expect(client.subscribeAsync('secret/#')).rejects.toMatchObject({ packet: { granted: [0x80] } });
});

test('refuses a wrong password with return code 4', async () => {
  broker = await startBroker({ logins: { tester: 'right' } });

  await expect(connectClient(undefined, { username: 'tester', password: 'wrong' })).rejects.toMatchObject({
    code: 4,
  });
});

test('ends every connection on close', async () => {
  broker = await startBroker();
  await connectClient();
  const closed = new Promise((resolve) => client.once('close', resolve));

  await broker.close();
  await closed;

  expect(client.connected).toBe(false);
});
