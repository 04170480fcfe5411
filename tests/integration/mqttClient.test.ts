import { startBroker } from '../../dev/sampleBroker/startBroker';
import { setUpRealConnections } from '../../dev/testing/mqtt/connectionFixture';
import { setUpTestClients } from '../../dev/testing/mqtt/createTestClient';
import { setUpCleanup } from '../../dev/testing/setUpCleanup';
import { waitUntil } from '../../dev/testing/waitUntil';

const connectTestClient = setUpTestClients();
const startConnection = setUpRealConnections();
const closeAfterTest = setUpCleanup();

async function startAedes(options?: Parameters<typeof startBroker>[0]) {
  const broker = closeAfterTest(await startBroker(options));
  return { broker, settings: { port: broker.ports.tcp, mqttVersion: '3.1.1' } as const };
}

describe.each(['tcp', 'ws'] as const)('over %s', (transport) => {
  test.each([0, 1, 2] as const)('a message makes the round trip at QoS %i', async (qos) => {
    const { broker, settings } = await startAedes();
    const { client, messages } = await connectTestClient({
      ...settings,
      transport,
      port: broker.ports[transport],
    });
    const payload = Uint8Array.of(0x00, 0xff, 0x10);
    await client.subscribe('Küche/+', qos);

    await client.publish('Küche/💡', payload, qos, false);
    await waitUntil(() => messages.length > 0);

    expect(messages).toMatchObject([{ topic: 'Küche/💡', payload, qos }]);
  });
});

test('signs in with the stored password', async () => {
  const { settings } = await startAedes({ logins: { user: 'password' } });

  const connection = await startConnection({ ...settings, username: 'user' }, { password: 'password' });
  await waitUntil(() => connection.getState().status !== 'connecting');

  expect(connection.getState().status).toBe('connected');
});

test('reports that a 3.1.1 broker refuses MQTT 5', async () => {
  const { settings } = await startAedes();

  await expect(connectTestClient({ ...settings, mqttVersion: '5' })).rejects.toMatchObject({
    code: 'unsupportedVersion',
  });
});

test('reports a WebSocket port that is used for plain MQTT', async () => {
  const { broker, settings } = await startAedes();

  await expect(connectTestClient({ ...settings, port: broker.ports.ws })).rejects.toMatchObject({
    code: 'notMqttPort',
  });
});

test('delivers a QoS 0 message before it closes a connection opened only for it', async () => {
  const { broker, settings } = await startAedes();
  const { brokerId, getActions } = await startConnection(settings);
  await getActions().disconnect(brokerId);
  const message = { topic: 'lamp/set', payload: Buffer.from('ON'), qos: 0, retain: false } as const;

  await getActions().publish(brokerId, message, { keepConnected: false });

  expect(broker.clientMessages).toMatchObject([message]);
});

test('a malformed packet ends only its own connection', async () => {
  const { broker, settings } = await startAedes();
  const connection = await startConnection({ ...settings, clientId: 'damaged' });
  const otherBroker = await connection.app.addBroker(settings);
  await connection.getActions().withClient(otherBroker.id, async () => undefined, { keepConnected: true });
  await connection.waitUntilSubscribed();

  Reflect.get(broker.aedes, 'clients').damaged.conn.write(Uint8Array.of(0x36, 0));
  await waitUntil(() => connection.getState().lastError);

  expect(connection.getState().lastError?.code).toBe('malformedPacket');
  expect(connection.getActions().connections[otherBroker.id]?.status).toBe('connected');
});

test('two clients with one client ID get the hint', async () => {
  const { settings } = await startAedes();
  const connections = [
    await startConnection({ ...settings, clientId: 'shared' }),
    await startConnection({ ...settings, clientId: 'shared' }),
  ];

  await waitUntil(() => connections.some(({ getState }) => getState().isClientIdConflictSuspected));

  expect(Math.max(...connections.map(({ getState }) => getState().attemptCount))).toBe(3);
});
