import { setUpTestClients, type TestSettings } from '../../dev/testing/mqtt/createTestClient';
import { setUpCleanup } from '../../dev/testing/setUpCleanup';
import { waitUntil } from '../../dev/testing/waitUntil';
import { type Mosquitto, startMosquitto } from './support/mosquitto';
import { runMosquittoPub, startMosquittoSub } from './support/mosquittoClients';

const LOGINS = { user: 'pässword' };
const PAYLOAD = Uint8Array.from({ length: 256 }, (_, index) => index);

const connectTestClient = setUpTestClients();
const closeAfterTest = setUpCleanup();

let broker: Mosquitto;
let securedBroker: Mosquitto;

beforeAll(async () => {
  broker = await startMosquitto({ deniedFilters: ['secret/#'] });
  securedBroker = await startMosquitto({ logins: LOGINS });
});
afterAll(() => Promise.all([broker?.close(), securedBroker?.close()]));

describe.each([
  ['3.1.1', 'tcp'],
  ['3.1.1', 'ws'],
  ['5', 'tcp'],
  ['5', 'ws'],
] as const)('MQTT %s over %s', (mqttVersion, transport) => {
  const topic = `Küche/${mqttVersion}/${transport}`;
  const connect = (settings: TestSettings = {}, { ports } = broker) =>
    connectTestClient({ mqttVersion, transport, port: ports[transport], ...settings });

  test.each([0, 1, 2] as const)('receives from mosquitto_pub at QoS %i', async (qos) => {
    const { client, messages } = await connect();
    await client.subscribe(topic, 2);

    await runMosquittoPub({ port: broker.ports.tcp, topic, payload: PAYLOAD, qos, mqttVersion });
    await waitUntil(() => messages.length > 0);

    expect(messages).toMatchObject([{ topic, payload: PAYLOAD, qos, retain: false }]);
  });

  test.each([0, 1, 2] as const)('publishes to mosquitto_sub at QoS %i', async (qos) => {
    const subscriber = await startMosquittoSub({ port: broker.ports.tcp, topic, qos: 2, mqttVersion });
    const { client } = await connect();

    const result = await client.publish(topic, PAYLOAD, qos, false);

    expect(result).toBe(qos === 0 ? 'sent' : 'acknowledged');
    expect(await subscriber.messages).toMatchObject([{ topic, payload: Buffer.from(PAYLOAD), qos }]);
  });

  test('signs in with a password', async () => {
    const { client } = await connect({ username: 'user', password: LOGINS.user }, securedBroker);

    expect(await client.subscribe('#', 1)).toMatchObject({ status: 'granted' });
  });

  test('reports a refused password', async () => {
    await expect(connect({ username: 'user', password: 'wrong' }, securedBroker)).rejects.toMatchObject({
      code: 'notAuthorized',
    });
  });

  test('reports a rejected subscription', async () => {
    const { client } = await connect();

    expect(await client.subscribe('secret/#', 0)).toEqual({
      filter: 'secret/#',
      status: 'rejected',
      reasonCode: mqttVersion === '5' ? 0x87 : 0x80,
    });
  });

  test('receives nothing after UNSUBSCRIBE', async () => {
    const { client, getTexts } = await connect();
    await client.subscribe(`${topic}/removed`, 1);
    await client.subscribe(`${topic}/kept`, 1);

    await client.unsubscribe(`${topic}/removed`);
    for (const level of ['removed', 'kept'])
      await client.publish(`${topic}/${level}`, Buffer.from(level), 1, false);
    await waitUntil(() => getTexts().length > 0);

    expect(getTexts()).toEqual(['kept']);
  });

  test('gets the messages that a persistent session queued', async () => {
    const settings = {
      clientId: `queued-${mqttVersion}-${transport}`,
      cleanStart: false,
      sessionExpirySec: 60,
    };
    const { client } = await connect(settings);
    await client.subscribe(`${topic}/queued`, 1);
    await client.disconnect();
    await runMosquittoPub({ port: broker.ports.tcp, topic: `${topic}/queued`, payload: 'missed', qos: 1 });

    const { getTexts } = await connect(settings);
    await waitUntil(() => getTexts().length > 0);

    expect(getTexts()).toEqual(['missed']);
  });

  test('leaves no last will after a disconnect', async () => {
    const subscriber = await startMosquittoSub({ port: broker.ports.tcp, topic });
    const { client } = await connect({ will: { topic, payload: 'will', qos: 0, retain: false } });

    await client.disconnect();
    await runMosquittoPub({ port: broker.ports.tcp, topic, payload: 'marker' });

    expect(await subscriber.messages).toMatchObject([{ payload: Buffer.from('marker') }]);
  });
});

describe('MQTT 5', () => {
  const connect = () => connectTestClient({ port: broker.ports.tcp });

  test.each([1, 2] as const)('reports a denied publish at QoS %i', async (qos) => {
    const { client } = await connect();

    await expect(client.publish('secret/a', PAYLOAD, qos, false)).rejects.toMatchObject({
      code: 'publishRefused',
      reasonCode: 0x87,
    });
  });

  test('reports a publish without subscribers', async () => {
    const { client } = await connect();

    expect(await client.publish('unread', PAYLOAD, 1, false)).toBe('acknowledgedWithoutSubscribers');
  });

  test('carries every property through the broker, user properties in order', async () => {
    const { client, messages } = await connect();
    const properties = {
      contentType: 'text/plain',
      responseTopic: 'reply',
      correlationData: Uint8Array.of(0, 1),
      isUtf8Payload: true,
      userProperties: ['b=1', '1=2', 'b=3'].map((pair) => ({ key: pair[0], value: pair[2] })),
    };
    await client.subscribe('properties', 1);

    await client.publish('properties', Buffer.from('a'), 1, false, { ...properties, messageExpirySec: 600 });
    await waitUntil(() => messages.length > 0);

    expect(messages[0].properties).toEqual({ ...properties, messageExpirySec: expect.any(Number) });
  });

  test('shows the retain flag of each live message as published', async () => {
    const { client, messages } = await connect();
    await client.subscribe('flags', 1);

    for (const retain of [true, false]) await client.publish('flags', PAYLOAD, 1, retain);
    await waitUntil(() => messages.length === 2);

    expect(messages.map(({ retain }) => retain)).toEqual([true, false]);
  });

  test.each([
    ['max_packet_size 200', { code: 'packetTooLarge', limit: 200 }],
    ['max_qos 1', { code: 'qosNotSupported', limit: 1 }],
    ['retain_available false', { code: 'retainNotSupported' }],
  ])('stays connected when it refuses a publish because of %s', async (configLine, expectedFailure) => {
    const limitedBroker = closeAfterTest(await startMosquitto({ configLines: [configLine] }));
    const { client } = await connectTestClient({ port: limitedBroker.ports.tcp });

    await expect(client.publish('a', PAYLOAD, 2, true)).rejects.toMatchObject(expectedFailure);
    expect(await client.ping(5_000)).toBeGreaterThanOrEqual(0);
  });
});

test('MQTT 3.1.1 acknowledges a denied publish, since it has no way to refuse one', async () => {
  const { client } = await connectTestClient({ port: broker.ports.tcp, mqttVersion: '3.1.1' });

  expect(await client.publish('secret/a', PAYLOAD, 1, false)).toBe('acknowledged');
});
