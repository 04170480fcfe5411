import * as KeepAwake from 'expo-keep-awake';
import { act, screen } from 'expo-router/testing-library';

import { advanceTime, createPhoneApp, type PhoneApp, renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressText } from '../../../dev/testing/userActions';
import type { BrokerSettings } from '../../types/broker';
import { getBrokerHref } from '../navigation/routes';

const UNSUPPORTED_PROTOCOL_VERSION = 0x84;
const NOT_AUTHORIZED = 0x87;
const SERVER_BUSY = 0x89;

async function openBroker(
  arrange: (app: PhoneApp) => unknown = () => undefined,
  settings: Partial<BrokerSettings> = {},
) {
  const app = await createPhoneApp();
  await arrange(app);
  const broker = await app.addConnectedBroker(settings);
  await renderApp(app, getBrokerHref(broker.id));
  return { app, broker };
}

async function openBrokerWithMessage() {
  const { app, broker } = await openBroker();
  app.fakeBroker.deliverMessage('lamp', 'ON');
  await advanceTime();
  return { app, broker };
}

test('without messages, names the filters and what they leave out', async () => {
  await openBroker();

  expect(screen.getByText(/^Listening to #\. .* start with \$.* without saying so\.$/)).toBeOnTheScreen();
});

test('names a rejected filter', async () => {
  await openBroker((app) => app.fakeBroker.rejectedFilters.add('secret/#'), {
    subscriptions: [{ filter: 'secret/#', qos: 0 }],
  });

  expect(screen.getByText('The broker rejected secret/#')).toBeOnTheScreen();
});

test('shows a subscription that was granted at a lower QoS as granted', async () => {
  await openBroker(
    (app) => (app.fakeBroker.serverLimits = { ...app.fakeBroker.serverLimits, maximumQos: 1 }),
    {
      subscriptions: [{ filter: '#', qos: 2 }],
    },
  );

  await pressButton('Broker actions');
  await pressText('Subscriptions');

  expect(screen.getByText('Granted')).toBeOnTheScreen();
  expect(screen.getByText('QoS 1 (you asked for 2)')).toBeOnTheScreen();
});

test.each([
  {
    reason: 'Not authorized',
    reasonCode: NOT_AUTHORIZED,
    action: 'Edit sign-in',
    pathname: '/broker-editor',
  },
  { reason: 'Broker busy', reasonCode: SERVER_BUSY, action: 'Find the cause', pathname: '/connection-test' },
])('the refusal "$reason" leads to $pathname', async ({ reason, reasonCode, action, pathname }) => {
  await openBroker((app) => app.fakeBroker.refuseConnect(reasonCode));
  expect(screen.getByText(reason)).toBeOnTheScreen();

  await pressButton(action);

  expect(screen).toHavePathname(pathname);
});

test('switches to MQTT 3.1.1 in one tap when the broker refuses MQTT 5', async () => {
  const { app } = await openBroker(({ fakeBroker }) =>
    fakeBroker.refuseConnect(UNSUPPORTED_PROTOCOL_VERSION),
  );
  app.fakeBroker.connectFailure = undefined;

  await pressButton('Use MQTT 3.1.1');

  expect(screen.getByText('No messages yet')).toBeOnTheScreen();
});

test('a dropped connection shows its countdown over the last messages', async () => {
  const { app } = await openBrokerWithMessage();

  act(() => app.fakeBroker.dropConnections());
  await advanceTime();

  expect(screen.getByText('Reconnecting in 1 s')).toBeOnTheScreen();
  expect(screen.getByText('lamp')).toBeOnTheScreen();
});

test('repeated short connections give the client ID hint', async () => {
  const { app } = await openBrokerWithMessage();

  for (const delayMs of [1_500, 2_500, 4_500]) {
    act(() => app.fakeBroker.dropConnections());
    await advanceTime(delayMs);
  }

  expect(screen.getByText(/same client ID/)).toBeOnTheScreen();
});

test('a disconnected broker connects from its banner', async () => {
  const { app, broker } = await openBrokerWithMessage();
  await act(async () => app.stores.connectionStore.getState().disconnect(broker.id));

  await pressButton('Connect');

  expect(screen.getByText(/messages\/s$/)).toBeOnTheScreen();
});

test('a connect that failed without a network can be repeated from its banner', async () => {
  const { app, broker } = await openBrokerWithMessage();
  await act(async () => app.stores.connectionStore.getState().disconnect(broker.id));
  act(() => app.device.setNetworkType('none'));
  await pressButton('Connect');
  act(() => app.device.setNetworkType('wifi'));

  await pressButton('Connect');

  expect(screen.getByText(/messages\/s$/)).toBeOnTheScreen();
});

test('says how many topics were dropped past the limit', async () => {
  const { app } = await openBroker();
  const payload = new Uint8Array(16 * 1024 * 1024);

  for (let index = 0; index < 6; index += 1) app.fakeBroker.deliverMessage(`camera/${index}`, payload);
  await advanceTime();

  expect(screen.getByText(/^Dropped 2 quiet topics/)).toBeOnTheScreen();
});

test.each([true, false])(
  'with keepScreenAwake %s, holds the display on accordingly',
  async (keepScreenAwake) => {
    const useKeepAwake = jest.spyOn(KeepAwake, 'useKeepAwake').mockClear();

    await openBroker((app) => app.stores.settingsStore.getState().updateSettings({ keepScreenAwake }));

    expect(useKeepAwake.mock.calls.length > 0).toBe(keepScreenAwake);
  },
);
