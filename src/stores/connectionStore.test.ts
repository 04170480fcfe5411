import { advanceTime, setUpFakeConnections } from '../../dev/testing/mqtt/connectionFixture';
import { MqttError } from '../services/mqtt/MqttError';
import { SocketError } from '../services/transport/SocketError';
import { deleteBroker } from './createAppStores';

const createFakeConnection = setUpFakeConnections();

describe('a connect that the user starts', () => {
  test('moves through connecting to connected', async () => {
    const { getActions, brokerId, getState } = await createFakeConnection();

    getActions().connect(brokerId);
    const firstStatus = getState().status;
    await advanceTime();

    expect([firstStatus, getState().status]).toEqual(['connecting', 'connected']);
  });

  test('passes messages to the topic tree', async () => {
    const { broker, connect, getReader } = await createFakeConnection();
    await connect();

    broker.deliverMessage('home/lamp', 'ON');

    expect(getReader().getHistory('home/lamp')).toHaveLength(1);
  });

  test('does nothing more while connected', async () => {
    const { broker, connect } = await createFakeConnection();

    await connect();
    await connect();

    expect([broker.connectRequests.length, broker.subscribeRequests.length]).toEqual([1, 1]);
  });

  test.each([
    new MqttError('notAuthorized', 'refused'),
    new MqttError('serverUnavailable', 'refused'),
    new MqttError('connackTimeout', 'silent'),
    new SocketError('timeout', 'silent'),
    new SocketError('certificateUntrusted', 'untrusted'),
  ])('fails without a retry on $code', async (failure) => {
    const { broker, connect, getState } = await createFakeConnection();
    broker.connectFailure = failure;

    await connect();
    await advanceTime(120_000);

    expect(getState()).toMatchObject({ status: 'failed', lastError: failure });
    expect(broker.connectRequests).toHaveLength(1);
  });

  test.each(['connectionRefused', 'hostNotFound', 'noRoute'] as const)(
    'counts down to a retry on %s',
    async (code) => {
      const { broker, connect, getState } = await createFakeConnection();
      broker.connectFailure = new SocketError(code, 'unreachable');

      await connect();

      expect(getState()).toMatchObject({
        status: 'reconnecting',
        lastError: { code },
        nextAttemptAt: Date.now() + 1_000,
      });
    },
  );

  test('fails at once without a network', async () => {
    const { app, broker, connect, getState } = await createFakeConnection();
    app.device.setNetworkType('none');

    await connect();

    expect(getState()).toMatchObject({ status: 'failed', lastError: { code: 'noNetwork' } });
    expect(broker.connectRequests).toEqual([]);
  });

  test('never connects without a password that cannot be read', async () => {
    const { app, broker, connect, getState } = await createFakeConnection({ username: 'user' }, 'password');
    app.device.secrets.clear();

    await connect();

    expect(getState()).toMatchObject({ status: 'failed', lastError: { code: 'passwordMissing' } });
    expect(broker.connectRequests).toEqual([]);
  });

  test('never connects without a certificate that is missing', async () => {
    const { broker, connect, getState } = await createFakeConnection({
      tls: true,
      clientIdentityId: 'deleted',
    });

    await connect();

    expect(getState()).toMatchObject({ status: 'failed', lastError: { code: 'certificateMissing' } });
    expect(broker.connectRequests).toEqual([]);
  });
});

describe.each(['connecting', 'connected', 'reconnecting', 'failed'])('while %s', (status) => {
  async function createConnectionInStatus() {
    const connection = await createFakeConnection();
    const { broker } = connection;
    broker.isSilent = status === 'connecting';
    if (status === 'failed') broker.refuseConnect();
    await connection.connect();
    if (status === 'reconnecting') broker.dropConnections();
    await advanceTime();
    expect(connection.getState().status).toBe(status);
    return connection;
  }

  test('disconnect ends in disconnected, and nothing follows', async () => {
    const { broker, brokerId, getActions, getState } = await createConnectionInStatus();

    await getActions().disconnect(brokerId);
    await advanceTime(120_000);

    expect(getState().status).toBe('disconnected');
    expect([broker.connectRequests.length, broker.connectedClients.length]).toEqual([1, 0]);
  });

  test('deleting the broker leaves no state or timer', async () => {
    const { app, brokerId, getActions } = await createConnectionInStatus();

    await deleteBroker(app.stores, brokerId);
    await advanceTime();

    expect([getActions().connections, jest.getTimerCount()]).toEqual([{}, 0]);
  });

  test(`a restart ${status === 'failed' ? 'does not connect' : 'connects again'}`, async () => {
    const { broker, restart } = await createConnectionInStatus();

    await restart();

    expect(broker.connectRequests).toHaveLength(status === 'failed' ? 1 : 2);
  });
});

test('does not restore a broker that was disconnected right after its connect', async () => {
  const { brokerId, getActions, getState, restart } = await createFakeConnection();
  getActions().connect(brokerId);
  await getActions().disconnect(brokerId);

  await restart();

  expect(getState().status).toBe('disconnected');
});

test('keeps several brokers connected, each with its own client', async () => {
  const { app, broker, brokerId, connect, getActions } = await createFakeConnection();
  const otherBroker = await app.addBroker({ name: 'Office' });
  getActions().connect(otherBroker.id);
  await connect();

  await getActions().disconnect(brokerId);

  expect([broker.clients.length, broker.connectedClients.length]).toEqual([2, 1]);
  expect(getActions().connections[otherBroker.id]?.status).toBe('connected');
});

test('runs no timer of its own on a stable, idle connection', async () => {
  const { connect } = await createFakeConnection();

  await connect();
  await advanceTime(30_000);

  expect(jest.getTimerCount()).toBe(0);
});
