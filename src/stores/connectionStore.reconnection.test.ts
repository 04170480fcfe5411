import { advanceTime, setUpFakeConnections } from '../../dev/testing/mqtt/connectionFixture';
import { PROBE_TIMEOUT_MS } from '../services/mqtt/BrokerConnection';
import { createRefusalError } from '../services/mqtt/connack';
import { MqttError } from '../services/mqtt/MqttError';
import { STABLE_CONNECTION_MS } from '../services/mqtt/ReconnectingClient';
import { SocketError } from '../services/transport/SocketError';

const createFakeConnection = setUpFakeConnections();

async function createConnected() {
  const connection = await createFakeConnection();
  await connection.connect();
  const getDelayMs = () => connection.getState().nextAttemptAt! - Date.now();
  return {
    ...connection,
    getDelayMs,
    /** Drops the connection, waits for the next attempt and returns its delay. */
    async dropAndReconnect() {
      connection.broker.dropConnections();
      const delayMs = getDelayMs();
      await advanceTime(delayMs);
      return delayMs;
    },
  };
}

describe('backoff', () => {
  test('doubles from 1 to 60 seconds', async () => {
    const { broker, dropAndReconnect } = await createConnected();
    broker.connectFailure = new SocketError('connectionRefused', 'closed');

    const delaysSec = [];
    for (let index = 0; index < 8; index += 1) delaysSec.push((await dropAndReconnect()) / 1_000);

    expect(delaysSec).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
  });

  test('keeps growing across short connections', async () => {
    const { dropAndReconnect } = await createConnected();

    expect([await dropAndReconnect(), await dropAndReconnect()]).toEqual([1_000, 2_000]);
  });

  test('resets after a connection has lasted', async () => {
    const { dropAndReconnect } = await createConnected();
    await dropAndReconnect();

    await advanceTime(STABLE_CONNECTION_MS);

    expect(await dropAndReconnect()).toBe(1_000);
  });

  test('is skipped when the user connects', async () => {
    const { broker, connect, getState } = await createConnected();
    broker.dropConnections();

    await connect();

    expect(getState().status).toBe('connected');
  });
});

describe.each(['reconnecting', 'restoring'])('while %s', (activity) => {
  async function getStatusAfter(failure: MqttError | SocketError) {
    const { broker, dropAndReconnect, getState, restart } = await createConnected();
    broker.connectFailure = failure;
    await (activity === 'restoring' ? restart() : dropAndReconnect());
    expect(getState().lastError).toBe(failure);
    return getState().status;
  }

  test.each([
    ...[3, 0x88, 0x89].map((reasonCode) => createRefusalError(reasonCode)),
    new SocketError('timeout', 'TCP timeout'),
    new MqttError('connackTimeout', 'CONNACK timeout'),
    new SocketError('webSocketUpgradeRefused', 'HTTP 502', { httpStatus: 502 }),
  ])('retries after $message', async (failure) => {
    expect(await getStatusAfter(failure)).toBe('reconnecting');
  });

  test.each([
    createRefusalError(0x87),
    new SocketError('certificateExpired', 'an expired certificate'),
    new SocketError('webSocketUpgradeRefused', 'HTTP 404', { httpStatus: 404 }),
  ])('fails after $message', async (failure) => {
    expect(await getStatusAfter(failure)).toBe('failed');
  });
});

describe('the client ID hint', () => {
  test('appears on reason 0x8E', async () => {
    const { broker, getState } = await createConnected();

    broker.dropConnections(new MqttError('sessionTakenOver', 'taken over', { reasonCode: 0x8e }));

    expect(getState().isClientIdConflictSuspected).toBe(true);
  });

  test('appears on the third short connection', async () => {
    const { dropAndReconnect, getState } = await createConnected();

    const hints = [];
    for (let index = 0; index < 3; index += 1) {
      await dropAndReconnect();
      hints.push(getState().isClientIdConflictSuspected);
    }

    expect(hints).toEqual([false, false, true]);
  });

  test('disappears once a connection has lasted', async () => {
    const { broker, getState } = await createConnected();
    broker.dropConnections(new MqttError('sessionTakenOver', 'taken over'));

    await advanceTime(1_000 + STABLE_CONNECTION_MS);

    expect(getState().isClientIdConflictSuspected).toBe(false);
  });
});

describe('the network', () => {
  test('its loss is reported at once, without a countdown', async () => {
    const { app, getState } = await createConnected();

    app.device.setNetworkType('none');

    expect(getState()).toMatchObject({ status: 'reconnecting', lastError: { code: 'noNetwork' } });
    expect(jest.getTimerCount()).toBe(0);
  });

  test('its return resumes a broker that was restored without it', async () => {
    const { app, getState, restart } = await createConnected();
    app.device.setNetworkType('none');
    await restart();

    app.device.setNetworkType('wifi');
    await advanceTime();

    expect(getState().status).toBe('connected');
  });

  test('its return resumes a broker that was edited without it', async () => {
    const { app, broker, editBroker } = await createConnected();
    app.device.setNetworkType('none');
    await editBroker({ port: 1884 });
    await advanceTime();

    app.device.setNetworkType('wifi');
    await advanceTime();

    expect(broker.connectRequests.map(({ transport }) => transport.port)).toEqual([1883, 1884]);
  });

  test('its return leaves a disconnected broker alone', async () => {
    const { app, brokerId, getActions, getState } = await createConnected();
    await getActions().disconnect(brokerId);

    app.device.setNetworkType('cellular');
    await advanceTime();

    expect(getState().status).toBe('disconnected');
  });
});

describe('a return to the foreground', () => {
  test('keeps a live connection', async () => {
    const { app, broker } = await createConnected();

    app.device.setAppState('foreground');
    await advanceTime(PROBE_TIMEOUT_MS);

    expect(broker.connectRequests).toHaveLength(1);
  });

  test('replaces a dead connection at once and restores its subscriptions', async () => {
    const { app, broker, getState } = await createConnected();
    broker.isSilent = true;

    app.device.setAppState('foreground');
    broker.isSilent = false;
    await advanceTime(PROBE_TIMEOUT_MS);

    expect(broker.connectRequests).toHaveLength(2);
    expect(getState().subscriptions).toEqual([{ filter: '#', status: 'granted', grantedQos: 0 }]);
  });
});

test('adds no history entry for a retained message that a reconnect repeats', async () => {
  const { broker, dropAndReconnect, getReader } = await createConnected();
  broker.deliverMessage('lamp', 'ON', { retain: true });

  await dropAndReconnect();
  broker.deliverMessage('lamp', 'ON', { retain: true });

  expect(getReader().getHistory('lamp')).toHaveLength(1);
});
