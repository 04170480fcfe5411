import { screen, within } from 'expo-router/testing-library';

import { createDeviceList } from '../../../dev/sampleBroker/zigbee/bridgePayloads';
import { SAMPLE_DEVICES } from '../../../dev/sampleBroker/zigbee/sampleDevices';
import { advanceTime } from '../../../dev/testing/renderApp';
import { renderZigbeeHome } from '../../../dev/testing/renderZigbeeHome';
import { pressButton, pressControl, typeText } from '../../../dev/testing/userActions';
import { DEVICE_TIMEOUT_MS } from '../../stores/zigbeeStore';

const getLampSwitch = () => screen.getByRole('switch', { name: 'Desk lamp' });

async function renderLamp(state) {
  const home = await renderZigbeeHome(['Desk lamp']);
  await home.deliverMessage('Desk lamp', state);
  return home;
}

test('publishes nothing until the user acts', async () => {
  const home = await renderZigbeeHome(['Desk lamp', 'Washer plug']);

  await advanceTime(60_000);

  expect(home.listCommands()).toEqual([]);
});

test('shows a state that has not arrived as unknown, not as off', async () => {
  await renderZigbeeHome(['Desk lamp']);

  expect(screen.getByText('State unknown')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('can turn off a device whose state is unknown', async () => {
  const home = await renderZigbeeHome(['Desk lamp']);

  await pressButton('Turn off: Desk lamp');

  expect(home.listCommands()).toEqual([['Desk lamp/set', { state: 'OFF' }]]);
});

test('shows the main readings with their units', async () => {
  const home = await renderZigbeeHome(['Kitchen climate']);

  await home.deliverMessage('Kitchen climate', { temperature: 21.4, humidity: 48, battery: 87 });

  expect(screen.getByText('21.4 °C')).toBeOnTheScreen();
  expect(screen.getByText('48% humidity · battery 87%')).toBeOnTheScreen();
});

test('shows a contact sensor that reports true as closed', async () => {
  const home = await renderZigbeeHome(['Front door']);

  await home.deliverMessage('Front door', { contact: true });

  expect(screen.getByText('Closed')).toBeOnTheScreen();
});

test('shows a switch as pending until the device reports', async () => {
  const home = await renderLamp({ state: 'OFF' });

  await pressControl('switch', 'Desk lamp');
  expect(screen.getByText('Waiting for the device…')).toBeOnTheScreen();

  await home.deliverMessage('Desk lamp', { state: 'ON' });
  expect(screen.queryByText('Waiting for the device…')).toBeNull();
});

test('returns a switch to the reported value on a timeout', async () => {
  await renderLamp({ state: 'OFF' });
  await pressControl('switch', 'Desk lamp');
  expect(getLampSwitch()).toBeChecked();

  await advanceTime(DEVICE_TIMEOUT_MS);

  expect(getLampSwitch()).not.toBeChecked();
  expect(screen.getByText(/Desk lamp did not answer/)).toBeOnTheScreen();
});

test('marks a state from before this connection as stale, with its age', async () => {
  const home = await renderLamp({ state: 'ON' });

  await home.disconnect();
  await advanceTime(120_000);
  await home.connect();

  expect(screen.getByText('Stale · 2 min ago')).toBeOnTheScreen();
});

test('requests the main values when a device is refreshed', async () => {
  const home = await renderZigbeeHome(['Desk lamp']);

  await pressButton('Refresh Desk lamp');

  expect(home.listCommands()).toEqual([['Desk lamp/get', { state: '', brightness: '', color_temp: '' }]]);
});

test('refreshes every silent router, and no battery device, at once', async () => {
  const home = await renderZigbeeHome(['Desk lamp', 'Washer plug', 'Radiator']);

  await pressButton('Refresh all');
  await advanceTime(1_000);

  expect(home.listCommands().map(([topic]) => topic)).toEqual(['Desk lamp/get', 'Washer plug/get']);
});

test('disables the controls without a connection', async () => {
  const home = await renderLamp({ state: 'ON' });

  await home.disconnect();

  expect(getLampSwitch()).toBeDisabled();
});

test('disables the controls while the bridge is offline', async () => {
  const home = await renderLamp({ state: 'ON' });

  await home.deliverMessage('bridge/state', 'offline');

  expect(getLampSwitch()).toBeDisabled();
  expect(screen.getByText(/Zigbee2MQTT is offline/)).toBeOnTheScreen();
});

test('lists a device with a low battery under "Needs attention"', async () => {
  const home = await renderZigbeeHome(['Water leak']);

  await home.deliverMessage('Water leak', { water_leak: false, battery: 14 });

  expect(screen.getByText('Needs attention')).toBeOnTheScreen();
  const [attentionRow] = screen.getAllByRole('button', { name: 'Water leak' });
  expect(within(attentionRow).getByText('Battery 14%')).toBeOnTheScreen();
});

test('filters the devices by name', async () => {
  await renderZigbeeHome(['Desk lamp', 'Radiator']);

  await typeText('Filter by name', ' LAMP');

  expect(screen.getByText('Desk lamp')).toBeOnTheScreen();
  expect(screen.queryByText('Radiator')).toBeNull();
});

test('counts down while joining is allowed', async () => {
  const home = await renderZigbeeHome([]);
  await home.deliverMessage('bridge/info', { permit_join: true, permit_join_timeout: 125 });

  await advanceTime(5_000);

  expect(screen.getByText('2:00')).toBeOnTheScreen();
});

test('shows the error with which the bridge refuses joining', async () => {
  const home = await renderZigbeeHome([]);
  await pressButton('Allow joining');
  const [[, { transaction }]] = home.listCommands();

  await home.deliverMessage('bridge/response/permit_join', {
    status: 'error',
    error: 'Adapter busy',
    transaction,
  });

  expect(screen.getByText('Zigbee2MQTT says: Adapter busy')).toBeOnTheScreen();
});

test('lists a device without a definition', async () => {
  const home = await renderZigbeeHome([]);

  await home.deliverMessage('bridge/devices', [
    { ieee_address: '0x01', friendly_name: '0x01', definition: null },
  ]);

  expect(screen.getByText('Not identified')).toBeOnTheScreen();
});

test('explains a malformed device list', async () => {
  const home = await renderZigbeeHome(['Desk lamp']);

  await home.deliverMessage('bridge/devices', '[{"ieee');

  expect(screen.getByText('The device list can’t be read')).toBeOnTheScreen();
});

test('switches between the bridges of one broker', async () => {
  const home = await renderZigbeeHome(['Desk lamp']);
  const radiator = SAMPLE_DEVICES.find(({ name }) => name === 'Radiator');
  await home.deliverMessage('attic/bridge/devices', createDeviceList([radiator]));

  await pressControl('radio', 'zigbee2mqtt/attic');

  expect(screen.getByText('Radiator')).toBeOnTheScreen();
  expect(screen.queryByText('Desk lamp')).toBeNull();
});
