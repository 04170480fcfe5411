import { advanceTime, setUpFakeConnections } from '../../dev/testing/mqtt/connectionFixture';
import { catchFailure } from '../../dev/testing/mqtt/scriptedBroker';
import { PROBE_TIMEOUT_MS } from '../services/mqtt/BrokerConnection';
import { SocketError } from '../services/transport/SocketError';

const createFakeConnection = setUpFakeConnections();

const MESSAGE = { topic: 'lamp/set', payload: Uint8Array.of(1), qos: 1, retain: false } as const;

async function createPublisher() {
  const connection = await createFakeConnection();
  return {
    ...connection,
    publish: (keepConnected: boolean) =>
      connection.getActions().publish(connection.brokerId, MESSAGE, { keepConnected }),
  };
}

test('with keepConnected, a publish connects as the user would', async () => {
  const { getBroker, getState, publish } = await createPublisher();

  expect(await publish(true)).toBe('acknowledged');
  await advanceTime();

  expect([getState().status, getBroker().wasConnected]).toEqual(['connected', true]);
});

describe('without keepConnected', () => {
  test('the connection subscribes to nothing and closes after the publish', async () => {
    const { broker, getState, publish } = await createPublisher();

    await publish(false);

    expect([broker.publishedMessages.length, broker.subscribeRequests.length]).toEqual([1, 0]);
    expect([getState().status, broker.connectedClients]).toEqual(['disconnected', []]);
  });

  test('wasConnected is not set during the task', async () => {
    const { brokerId, getActions, getBroker } = await createPublisher();
    const readWasConnected = () => advanceTime().then(() => getBroker().wasConnected);

    expect(await getActions().withClient(brokerId, readWasConnected, { keepConnected: false })).toBe(false);
  });

  test("the user's connection stays open", async () => {
    const { connect, getState, publish } = await createPublisher();
    await connect();

    await publish(false);

    expect(getState().status).toBe('connected');
  });

  test('a connect during the task keeps the connection and subscribes', async () => {
    const { broker, brokerId, connect, getActions, getState } = await createPublisher();

    await getActions().withClient(brokerId, connect, { keepConnected: false });

    expect(getState()).toMatchObject({ status: 'connected', subscriptions: [{ status: 'granted' }] });
    expect(broker.connectRequests).toHaveLength(1);
  });

  test('concurrent tasks share one connection', async () => {
    const { broker, publish } = await createPublisher();

    await Promise.all([publish(false), publish(false)]);

    expect([broker.connectRequests.length, broker.publishedMessages.length]).toEqual([1, 2]);
  });

  test('an unreachable broker is not retried', async () => {
    const { broker, publish } = await createPublisher();
    broker.connectFailure = new SocketError('connectionRefused', 'closed');

    expect(await catchFailure(publish(false))).toBe(broker.connectFailure);
    expect(jest.getTimerCount()).toBe(0);
  });
});

test('a publish that failed to connect is not sent when the broker returns', async () => {
  const { broker, getState, publish } = await createPublisher();
  broker.connectFailure = new SocketError('connectionRefused', 'closed');
  await catchFailure(publish(true));

  broker.connectFailure = undefined;
  await advanceTime(1_000);

  expect([getState().status, broker.publishedMessages]).toEqual(['connected', []]);
});

test('a publish while reconnecting does not wait for the backoff', async () => {
  const { broker, connect, publish } = await createPublisher();
  await connect();
  broker.dropConnections();

  expect(await publish(true)).toBe('acknowledged');
});

test('a disconnect rejects a publish that waits for the connection', async () => {
  const { broker, brokerId, getActions, publish } = await createPublisher();
  broker.isSilent = true;
  const outcome = catchFailure(publish(true));
  await advanceTime();

  await getActions().disconnect(brokerId);

  expect(await outcome).toMatchObject({ code: 'notConnected' });
});

test('a publish after a suspension is not written to a dead connection', async () => {
  const { app, broker, connect, publish } = await createPublisher();
  await connect();
  app.device.setAppState('background');
  broker.isSilent = true;

  const connectCountAtPublish = publish(false).then(() => broker.connectRequests.length);
  broker.isSilent = false;
  await advanceTime(PROBE_TIMEOUT_MS);

  expect(await connectCountAtPublish).toBe(2);
});

test('a publish to a deleted broker rejects', async () => {
  const { app, brokerId, publish } = await createPublisher();
  await app.stores.brokerStore.getState().removeBroker(brokerId);

  expect(await catchFailure(publish(true))).toMatchObject({ code: 'notConnected' });
});

describe('a separate client', () => {
  test("takes over neither the broker's client ID nor its session or last will", async () => {
    const will = { topic: 'status', payload: 'offline', qos: 0, retain: false } as const;
    const { broker, brokerId, getActions, getBroker } = await createFakeConnection({
      cleanStart: false,
      will,
    });

    await getActions().withSeparateClient(brokerId, async () => undefined);

    expect(broker.connectRequests).toMatchObject([{ cleanStart: true, will: undefined }]);
    expect(broker.connectRequests[0].clientId).not.toBe(getBroker().clientId);
  });

  test('adds nothing to the topic tree', async () => {
    const { broker, brokerId, getActions, getReader } = await createFakeConnection();

    await getActions().withSeparateClient(brokerId, async () => broker.deliverMessage('a', 'text'));

    expect(getReader().topicCount).toBe(0);
  });

  test('is closed when its task fails', async () => {
    const { broker, brokerId, getActions } = await createFakeConnection();

    await catchFailure(getActions().withSeparateClient(brokerId, () => Promise.reject(new Error('failed'))));

    expect([broker.connectRequests.length, broker.connectedClients]).toEqual([1, []]);
  });
});
