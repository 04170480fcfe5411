import { act, screen } from 'expo-router/testing-library';

import { advanceTime, createPhoneApp, renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressControl } from '../../../dev/testing/userActions';
import { MqttError } from '../../services/mqtt/MqttError';

function toggleConnection() {
  return pressControl('switch', 'Connect Home');
}

async function renderBrokerList(settings = {}) {
  const app = await createPhoneApp();
  await app.addBroker(settings);
  await renderApp(app);
  return app;
}

function getBrokerNames(app) {
  return app.stores.brokerStore.getState().brokers.map(({ name }) => name);
}

test('invites the user to add a broker on a fresh install', async () => {
  await renderApp(await createPhoneApp());

  expect(screen.getByText('Add your first broker')).toBeOnTheScreen();
});

test('shows an IPv6 address with brackets', async () => {
  await renderBrokerList({ host: '::1' });

  expect(screen.getByText('[::1]:1883')).toBeOnTheScreen();
});

test('connects a broker without stored topics when it is opened', async () => {
  await renderBrokerList();

  await pressButton('Open Home');

  expect(screen.getByText('No messages yet')).toBeOnTheScreen();
});

test('opens a disconnected broker with stored topics without connecting it', async () => {
  const app = await createPhoneApp();
  const broker = await app.addConnectedBroker();
  app.fakeBroker.deliverMessage('lamp', 'ON');
  await advanceTime();
  await renderApp(app);
  await act(() => app.stores.connectionStore.getState().disconnect(broker.id));

  await pressButton('Open Home');

  expect(screen.getByText('Showing saved messages')).toBeOnTheScreen();
});

test('connects with the toggle', async () => {
  await renderBrokerList();

  await toggleConnection();

  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

test('shows the reason for a refusal', async () => {
  const app = await renderBrokerList();
  app.fakeBroker.refuseConnect();

  await toggleConnection();

  expect(screen.getByText('Not authorized')).toBeOnTheScreen();
});

test('names the filter over which the broker closed the connection', async () => {
  const app = await renderBrokerList();
  await toggleConnection();

  act(() =>
    app.fakeBroker.dropConnections(new MqttError('closedAfterSubscribe', 'closed', { filter: 'aws/#' })),
  );

  expect(screen.getByText(/when asked for aws\/#/)).toBeOnTheScreen();
});

test.each([
  ['a certificate error', (fakeBroker) => fakeBroker.failCertificateValidation()],
  ['a refused sign-in', (fakeBroker) => fakeBroker.refuseConnect()],
])('leads from %s to the connection test', async (_name, arrangeFailure) => {
  const app = await renderBrokerList({ tls: true });
  arrangeFailure(app.fakeBroker);
  await toggleConnection();

  await pressButton('Find the cause');

  expect(screen).toHavePathname('/connection-test');
});

test('switches to MQTT 3.1.1 in one tap when the broker refuses MQTT 5', async () => {
  const app = await renderBrokerList();
  app.fakeBroker.refuseConnect(0x84);
  await toggleConnection();
  app.fakeBroker.connectFailure = undefined;

  await pressButton('Use MQTT 3.1.1');

  expect(app.fakeBroker.connectRequests.map(({ mqttVersion }) => mqttVersion)).toEqual(['5', '3.1.1']);
});

test('counts down to the next attempt after a drop', async () => {
  const app = await renderBrokerList();
  await toggleConnection();

  act(() => app.fakeBroker.dropConnections());

  expect(screen.getByText('Reconnecting in 1 s')).toBeOnTheScreen();
});

test('duplicates a broker from its menu', async () => {
  const app = await renderBrokerList();

  await pressButton('Actions for Home');
  await pressButton('Duplicate');

  expect(getBrokerNames(app)).toEqual(['Home', 'Home copy']);
});

test('reorders brokers from the menu', async () => {
  const app = await createPhoneApp();
  await app.addBroker({ name: 'Home' });
  await app.addBroker({ name: 'Office' });
  await renderApp(app);

  await pressButton('Actions for Office');
  await pressButton('Move up');

  expect(getBrokerNames(app)).toEqual(['Office', 'Home']);
});

test('keeps a broker whose deletion is canceled', async () => {
  const app = await renderBrokerList();

  await pressButton('Actions for Home');
  await pressButton('Delete');
  await pressButton('Cancel');

  expect(getBrokerNames(app)).toEqual(['Home']);
});

test('disconnects a broker that is deleted', async () => {
  const app = await renderBrokerList();
  await toggleConnection();

  await pressButton('Actions for Home');
  await pressButton('Delete');
  await pressButton('Delete');

  expect(app.fakeBroker.connectedClients).toEqual([]);
});

test('reports brokers that cannot be read', async () => {
  const app = await createPhoneApp();
  app.device.items.set('brokers', '{"version":1,"data":[');
  await app.restart();

  await renderApp(app);

  expect(screen.getByText(/Your brokers could not be read/)).toBeOnTheScreen();
});
