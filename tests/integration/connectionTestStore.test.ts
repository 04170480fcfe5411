import { startBroker } from '../../dev/sampleBroker/startBroker';
import { createBrokerSettings } from '../../dev/testing/createBrokerSettings';
import { createTestApp } from '../../dev/testing/createTestApp';
import { waitUntil } from '../../dev/testing/waitUntil';

let app;
let broker;
let connectPackets;

const getState = () => app.stores.connectionTestStore.getState();
const getConnectionStatus = (brokerId) => app.stores.connectionStore.getState().connections[brokerId]?.status;
const addBroker = (overrides = {}) =>
  app.addBroker({ port: broker.ports.tcp, mqttVersion: '3.1.1', clientId: 'phone', ...overrides });

async function addConnectedBroker() {
  const { id } = await addBroker();
  app.stores.connectionStore.getState().connect(id);
  await waitUntil(() => getConnectionStatus(id) === 'connected');
  return id;
}

beforeEach(async () => {
  [app, broker] = await Promise.all([createTestApp(), startBroker()]);
  connectPackets = [];
  broker.aedes.preConnect = (_client, packet, done) => {
    connectPackets.push({ ...packet });
    done(null, true);
  };
});

afterEach(async () => {
  app.dispose();
  await broker.close();
});

test('never takes over the client ID of a live connection', async () => {
  const brokerId = await addConnectedBroker();

  await getState().startTest(brokerId);
  await getState().repeatTestWithOwnClientId();

  expect(connectPackets.map(({ clientId }) => clientId === 'phone')).toEqual([true, false, false]);
  expect(getConnectionStatus(brokerId)).toBe('connected');
});

test('uses the broker’s own client ID on request while it is disconnected', async () => {
  await getState().startTest((await addBroker()).id);

  await getState().repeatTestWithOwnClientId();

  expect(connectPackets.map(({ clientId }) => clientId === 'phone')).toEqual([false, true]);
});

test('sends no last will and asks for no session', async () => {
  const will = { topic: 'phone/status', payload: 'offline', qos: 0, retain: false };

  await getState().startTest((await addBroker({ will, cleanStart: false })).id);

  expect(connectPackets.map((packet) => [packet.will, packet.clean])).toEqual([[undefined, true]]);
});

test('leaves no connection open', async () => {
  await getState().startTest((await addBroker()).id);

  await waitUntil(() => broker.aedes.connectedClients === 0);
  expect(getState().report.status).toBe('passed');
});

test('saves a fix to the stored broker and tests again', async () => {
  await getState().startTest((await addBroker({ mqttVersion: '5' })).id);

  await getState().applyFix(getState().report.fixes[0].changes);

  expect(app.stores.brokerStore.getState().brokers).toMatchObject([{ mqttVersion: '3.1.1' }]);
  expect(getState().report.status).toBe('passed');
});

test('hands a fix of the draft to the form and stores nothing', async () => {
  const saveSettings = jest.fn();
  getState().setDraft({
    settings: createBrokerSettings({ port: broker.ports.tcp }),
    saveSettings,
    saveForm: jest.fn(),
  });
  await getState().startTest();

  await getState().applyFix({ mqttVersion: '3.1.1' });

  expect(saveSettings).toHaveBeenCalledWith(expect.objectContaining({ mqttVersion: '3.1.1' }));
  expect(app.stores.brokerStore.getState().brokers).toEqual([]);
});

test('reports nothing more after it is stopped', async () => {
  broker.aedes.preConnect = () => getState().stopTest();

  await getState().startTest((await addBroker()).id);

  expect(getState().report).toBeUndefined();
});

test('fails at once without a network', async () => {
  app.device.setNetworkType('none');
  await getState().startTest((await addBroker()).id);

  expect(getState().report.steps[0].failure.code).toBe('noNetwork');
});

test('tests again when the network returns', async () => {
  app.device.setNetworkType('none');
  await getState().startTest((await addBroker()).id);

  app.device.setNetworkType('wifi');

  await waitUntil(() => getState().report.status === 'passed');
});
