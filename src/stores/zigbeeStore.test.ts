import { FakeBroker } from '../../dev/fakeMqttClient';
import { createTestApp } from '../../dev/testing/createTestApp';
import { getSampleControl, getSampleDevice } from '../../dev/testing/zigbeeFixtures';
import { MqttError } from '../services/mqtt/MqttError';
import { createPermitJoinRequest } from '../services/zigbee2mqtt/commands';
import { BRIDGE_TIMEOUT_MS, DEVICE_TIMEOUT_MS, REFRESH_INTERVAL_MS } from './zigbeeStore';

const lamp = getSampleDevice('Desk lamp');
const powerControl = getSampleControl('Desk lamp', 'state');

let app;
let fakeBroker;
let brokerId;

const getStore = () => app.stores.zigbeeStore.getState();
const advanceTime = (durationMs = 200) => jest.advanceTimersByTimeAsync(durationMs);

function listPublishedMessages() {
  return fakeBroker.publishedMessages.map(({ topic, payload }) => [topic, Buffer.from(payload).toString()]);
}

async function deliverJson(topic, content) {
  fakeBroker.deliverMessage(topic, JSON.stringify(content));
  await advanceTime();
}

/** Starts an action and returns an object whose `outcome` becomes 'resolved' or the error. */
async function startAction(action) {
  const result = { outcome: 'pending' };
  action.then(
    () => (result.outcome = 'resolved'),
    (error) => (result.outcome = error),
  );
  await advanceTime(0);
  return result;
}

const startSwitching = (value) => startAction(getStore().setValue(brokerId, lamp, powerControl, value));

beforeEach(async () => {
  fakeBroker = new FakeBroker();
  app = await createTestApp({ createMqttClient: fakeBroker.createMqttClient });
  jest.useFakeTimers();
  brokerId = (await app.addBroker()).id;
  app.stores.connectionStore.getState().connect(brokerId);
  await advanceTime();
  await deliverJson(lamp.topic, { state: 'OFF' });
});

afterEach(() => {
  app.dispose();
  jest.useRealTimers();
});

describe('setValue', () => {
  test('publishes only the changed property, without the retain flag', async () => {
    await startSwitching('ON');

    expect(listPublishedMessages()).toEqual([['zigbee2mqtt/Desk lamp/set', '{"state":"ON"}']]);
    expect(fakeBroker.publishedMessages[0].retain).toBe(false);
  });

  test('stays pending through a report that repeats the previous value', async () => {
    await startSwitching('ON');
    await deliverJson(lamp.topic, { state: 'OFF', linkquality: 80 });

    expect(getStore().pendingCommands).toMatchObject([{ property: 'state', value: 'ON' }]);
  });

  test('resolves when the device reports the value', async () => {
    const result = await startSwitching('ON');
    await deliverJson(lamp.topic, { state: 'ON' });

    expect([result.outcome, getStore().pendingCommands]).toEqual(['resolved', []]);
  });

  test('sees the report while the view is paused', async () => {
    const result = await startSwitching('ON');
    app.stores.topicStore.getState().pause(brokerId);
    await deliverJson(lamp.topic, { state: 'ON' });

    expect(result.outcome).toBe('resolved');
  });

  test('drops the pending value and rejects on a timeout', async () => {
    const result = await startSwitching('ON');
    await advanceTime(DEVICE_TIMEOUT_MS);

    expect([result.outcome.code, getStore().pendingCommands]).toEqual(['deviceTimeout', []]);
  });

  test('lets a superseded command time out without an error or an effect on its successor', async () => {
    const firstResult = await startSwitching('ON');
    await advanceTime(DEVICE_TIMEOUT_MS / 2);
    await startSwitching('OFF');
    await advanceTime(DEVICE_TIMEOUT_MS / 2);

    expect(firstResult.outcome).toBe('resolved');
    expect(getStore().pendingCommands).toMatchObject([{ value: 'OFF' }]);
  });

  test('does not wait for a property that is never reported', async () => {
    const effectControl = getSampleControl('Desk lamp', 'effect');

    const result = await startAction(getStore().setValue(brokerId, lamp, effectControl, 'blink'));

    expect(result.outcome).toBe('resolved');
  });

  test('drops the pending value when the broker refuses the message', async () => {
    fakeBroker.publishOutcome = new MqttError('publishRefused', 'reasonCode 0x87');

    const result = await startSwitching('ON');

    expect([result.outcome.code, getStore().pendingCommands]).toEqual(['publishRefused', []]);
  });

  test('does not connect a disconnected broker', async () => {
    await app.stores.connectionStore.getState().disconnect(brokerId);

    const result = await startSwitching('ON');

    expect([result.outcome.code, fakeBroker.connectedClients]).toEqual(['notConnected', []]);
  });

  test('uses QoS 0 on a broker that offers no other', async () => {
    await app.stores.connectionStore.getState().disconnect(brokerId);
    fakeBroker.serverLimits = { ...fakeBroker.serverLimits, maximumQos: 0 };
    app.stores.connectionStore.getState().connect(brokerId);
    await advanceTime();

    await startSwitching('ON');

    expect(fakeBroker.publishedMessages).toMatchObject([{ qos: 0 }]);
  });
});

describe('refreshing', () => {
  test('rejects when the device does not answer a get', async () => {
    const result = await startAction(getStore().refreshValues(brokerId, lamp, [powerControl]));
    await advanceTime(DEVICE_TIMEOUT_MS);

    expect(result.outcome.code).toBe('deviceTimeout');
  });

  test('spaces the requests to several devices', async () => {
    const devices = ['Garden plug', 'Washer plug', 'Desk lamp'].map(getSampleDevice);

    await startAction(getStore().refreshDevices(brokerId, devices));
    await advanceTime(REFRESH_INTERVAL_MS);

    expect(listPublishedMessages()).toEqual([
      ['zigbee2mqtt/Garden plug/get', '{"state":""}'],
      ['zigbee2mqtt/Washer plug/get', '{"state":""}'],
    ]);
  });
});

describe('sendRequest', () => {
  const RESPONSE_TOPIC = 'zigbee2mqtt/bridge/response/permit_join';

  async function startRequest() {
    const bridge = { brokerId, baseTopic: 'zigbee2mqtt' };
    const result = await startAction(getStore().sendRequest(bridge, createPermitJoinRequest(true)));
    return { result, transaction: JSON.parse(listPublishedMessages()[0][1]).transaction };
  }

  test('finds its response when another one follows at once', async () => {
    const { result, transaction } = await startRequest();

    fakeBroker.deliverMessage(RESPONSE_TOPIC, JSON.stringify({ status: 'ok', transaction }));
    await deliverJson(RESPONSE_TOPIC, { status: 'error', transaction: 'other' });

    expect(result.outcome).toBe('resolved');
  });

  test('times out despite a response to another transaction', async () => {
    const { result } = await startRequest();

    await deliverJson(RESPONSE_TOPIC, { status: 'ok', transaction: 'other' });
    await advanceTime(BRIDGE_TIMEOUT_MS);

    expect(result.outcome.code).toBe('bridgeTimeout');
  });

  test('rejects with the error of the bridge', async () => {
    const { result, transaction } = await startRequest();

    await deliverJson(RESPONSE_TOPIC, { status: 'error', error: 'Adapter busy', transaction });

    expect(result.outcome).toMatchObject({ code: 'bridgeRefused', bridgeMessage: 'Adapter busy' });
  });
});
