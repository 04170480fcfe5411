import { advanceTime, setUpFakeConnections } from '../../dev/testing/mqtt/connectionFixture';
import type { Subscription } from '../types/broker';

const createFakeConnection = setUpFakeConnections();

const HOME: Subscription = { filter: 'home/#', qos: 2 };
const OFFICE: Subscription = { filter: 'office/#', qos: 0 };

async function createConnected(subscriptions = [HOME]) {
  const connection = await createFakeConnection({ subscriptions });
  await connection.connect();
  return connection;
}

test('subscribes to the saved filters and to nothing else', async () => {
  const { broker } = await createConnected([HOME, OFFICE]);

  expect(broker.subscribeRequests).toEqual([HOME, OFFICE]);
});

test('marks a rejected subscription and stays connected', async () => {
  const { broker, connect, getState } = await createFakeConnection({ subscriptions: [HOME, OFFICE] });
  broker.rejectedFilters.add(HOME.filter);

  await connect();

  expect(getState()).toMatchObject({
    status: 'connected',
    subscriptions: [{ status: 'rejected', reasonCode: 0x87 }, { status: 'granted' }],
  });
});

test('shows a subscription with a lower QoS as granted', async () => {
  const { broker, connect, getState } = await createFakeConnection({ subscriptions: [HOME] });
  broker.serverLimits = { ...broker.serverLimits, maximumQos: 1 };

  await connect();

  expect(getState().subscriptions).toEqual([{ filter: 'home/#', status: 'granted', grantedQos: 1 }]);
});

describe('an edit while connected', () => {
  test('of the subscriptions sends only the differences, without a reconnect', async () => {
    const kept: Subscription = { filter: 'kept', qos: 0 };
    const { broker, editBroker } = await createConnected([kept, HOME]);

    await editBroker({ subscriptions: [kept, OFFICE] });
    await advanceTime();

    expect(broker.connectRequests).toHaveLength(1);
    expect(broker.unsubscribeRequests).toEqual([HOME.filter]);
    expect(broker.subscribeRequests).toEqual([kept, HOME, OFFICE]);
  });

  test("of a subscription's QoS subscribes again", async () => {
    const { editBroker, getState } = await createConnected();

    await editBroker({ subscriptions: [{ ...HOME, qos: 1 }] });
    await advanceTime();

    expect(getState().subscriptions).toMatchObject([{ grantedQos: 1 }]);
  });

  test('of the name sends nothing, also after a restart', async () => {
    const { broker, editBroker, restart } = await createConnected();
    await restart();

    await editBroker({ name: 'Renamed' });
    await advanceTime();

    expect([broker.connectRequests.length, broker.subscribeRequests.length]).toEqual([2, 2]);
  });

  test('of a connection setting reconnects with it', async () => {
    const { broker, editBroker } = await createConnected();

    await editBroker({ keepAliveSec: 5 });
    await advanceTime();

    expect(broker.connectRequests.map(({ keepAliveSec }) => keepAliveSec)).toEqual([60, 5]);
  });

  test('of the password reconnects with it', async () => {
    const { broker, editBroker } = await createConnected();

    await editBroker({}, 'new password');
    await advanceTime();

    expect(broker.connectRequests.map(({ password }) => password)).toEqual([undefined, 'new password']);
  });
});

test('an edit retries a failed connection', async () => {
  const { broker, connect, editBroker, getState } = await createFakeConnection();
  broker.refuseConnect(0x84);
  await connect();
  broker.connectFailure = undefined;

  await editBroker({ mqttVersion: '3.1.1' });
  await advanceTime();

  expect(getState().status).toBe('connected');
});

test('an edit leaves a disconnected broker alone', async () => {
  const { brokerId, editBroker, getActions, getState } = await createConnected();
  await getActions().disconnect(brokerId);

  await editBroker({ port: 1884 });
  await advanceTime();

  expect(getState().status).toBe('disconnected');
});

test('a resumed session loses a filter that was removed while disconnected', async () => {
  const { broker, brokerId, connect, editBroker, getActions } = await createConnected();
  await getActions().disconnect(brokerId);
  await editBroker({ subscriptions: [OFFICE] });
  broker.isSessionPresent = true;

  await connect();

  expect(broker.unsubscribeRequests).toEqual([HOME.filter]);
});

describe('a temporary subscription', () => {
  test('is restored after a reconnect', async () => {
    const { broker, brokerId, getActions } = await createConnected([]);
    getActions().addTemporarySubscription(brokerId, '$SYS/#');

    broker.dropConnections();
    await advanceTime(1_000);

    expect(broker.subscribeRequests.map(({ filter }) => filter)).toEqual(['$SYS/#', '$SYS/#']);
  });

  test('ends when its last user removes it', async () => {
    const { broker, brokerId, getActions } = await createConnected();
    const removeFunctions = [1, 2].map(() => getActions().addTemporarySubscription(brokerId, '$SYS/#'));

    const unsubscribeCounts = [];
    for (const removeSubscription of removeFunctions) {
      removeSubscription();
      await advanceTime();
      unsubscribeCounts.push(broker.unsubscribeRequests.length);
    }

    expect(unsubscribeCounts).toEqual([0, 1]);
  });

  test('leaves a saved subscription with the same filter as it is', async () => {
    const { broker, brokerId, getActions } = await createConnected();

    getActions().addTemporarySubscription(brokerId, HOME.filter)();
    await advanceTime();

    expect([broker.subscribeRequests, broker.unsubscribeRequests]).toEqual([[HOME], []]);
  });
});
