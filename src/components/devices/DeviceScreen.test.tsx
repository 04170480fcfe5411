import { fireEvent, screen } from 'expo-router/testing-library';

import { createDeviceList } from '../../../dev/sampleBroker/zigbee/bridgePayloads';
import { SAMPLE_DEVICES } from '../../../dev/sampleBroker/zigbee/sampleDevices';
import { advanceTime } from '../../../dev/testing/renderApp';
import { renderZigbeeHome } from '../../../dev/testing/renderZigbeeHome';
import { pressButton, pressControl, typeText } from '../../../dev/testing/userActions';

async function renderDevice(name) {
  const home = await renderZigbeeHome([name], { opensDevice: true });
  await home.deliverMessage(name, SAMPLE_DEVICES.find((device) => device.name === name).state);
  return home;
}

/** Presses each control in turn. A string names a button, and a pair gives a role and a name. */
async function pressControls(...controls) {
  for (const control of controls) {
    await (Array.isArray(control) ? pressControl(...control) : pressButton(control));
  }
}

const getSlider = (label) => screen.getByTestId(`${label} slider`, { includeHiddenElements: true });

test.each([
  ['Kitchen switch', [['switch', 'Power (right)']], { state_right: 'ON' }],
  ['Desk lamp', [['radio', 'Warm']], { color_temp: 454 }],
  ['Desk lamp', ['Effect: Choose', 'Blink'], { effect: 'blink' }],
  ['Radiator', ['Trv mode: 2', ['radio', '1']], { trv_mode: 1 }],
  ['Radiator', ['Raise: Target temperature'], { occupied_heating_setpoint: 22 }],
  ['Bedroom/Blind', ['Stop: Move'], { state: 'STOP' }],
  ['Living room/Floor lamp', ['Color: Green'], { color: { hue: 120, saturation: 90 } }],
])('sends to %s, after pressing %j, the command %j', async (name, controls, expectedCommand) => {
  const home = await renderDevice(name);

  await pressControls(...controls);

  expect(home.listCommands()).toEqual([[`${name}/set`, expectedCommand]]);
});

test('sends the value of a slider only on release', async () => {
  const home = await renderDevice('Desk lamp');

  fireEvent(getSlider('Brightness'), 'slidingStart', 184);
  fireEvent(getSlider('Brightness'), 'valueChange', 50);
  await advanceTime();
  fireEvent(getSlider('Brightness'), 'slidingComplete', 60);
  await advanceTime();

  expect(home.listCommands()).toEqual([['Desk lamp/set', { brightness: 60 }]]);
});

test('lets a screen reader adjust a slider', async () => {
  const home = await renderDevice('Desk lamp');

  fireEvent(screen.getByRole('adjustable', { name: 'Brightness' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  await advanceTime();

  expect(home.listCommands()).toEqual([['Desk lamp/set', { brightness: 158 }]]);
});

test('refuses a typed number outside the range of the device', async () => {
  const home = await renderDevice('Bedroom/Blind');
  await pressControls('Enter Position');

  await typeText('Value', '300');
  await pressControls('Set');

  expect(screen.getByText('The device does not accept this value.')).toBeOnTheScreen();
  expect(home.listCommands()).toEqual([]);
});

test('sends the edited fields of a composite in one command', async () => {
  const home = await renderDevice('Desk lamp');
  await home.deliverMessage('Desk lamp', {
    level_config: { execute_if_off: false, current_level_startup: 9 },
  });

  await pressControls(
    ['tab', 'Settings'],
    ['switch', 'Execute if off'],
    ['radio', 'Minimum'],
    'Send Level config',
  );

  expect(home.listCommands()).toEqual([
    ['Desk lamp/set', { level_config: { execute_if_off: true, current_level_startup: 'minimum' } }],
  ]);
});

test('keeps the unsent fields of a composite across a change of tab', async () => {
  const home = await renderDevice('Desk lamp');
  await home.deliverMessage('Desk lamp', { level_config: { execute_if_off: false } });
  await pressControls(['tab', 'Settings'], ['switch', 'Execute if off']);

  await pressControls(['tab', 'Overview'], ['tab', 'Settings'], 'Send Level config');

  expect(home.listCommands()).toEqual([['Desk lamp/set', { level_config: { execute_if_off: true } }]]);
});

test('unlocks only after a confirmation', async () => {
  const home = await renderDevice('Back door lock');

  await pressControls('Unlock: Lock');
  expect(home.listCommands()).toEqual([]);

  await pressControls('Unlock');
  expect(home.listCommands()).toEqual([['Back door lock/set', { state: 'UNLOCK' }]]);
});

test('offers no shortcut that unlocks', async () => {
  await renderDevice('Back door lock');

  await pressControls('Save as shortcut');

  expect(screen.getByText('{"state":"LOCK"}')).toBeOnTheScreen();
  expect(screen.queryByText('{"state":"UNLOCK"}')).toBeNull();
});

test('saves a command as a shortcut', async () => {
  const { app } = await renderDevice('Desk lamp');

  await pressControls('Save as shortcut', /^Turn off/, 'Save');

  expect(app.stores.templateStore.getState().templates).toMatchObject([
    { name: 'Desk lamp: Turn off', topic: 'zigbee2mqtt/Desk lamp/set', payload: '{"state":"OFF"}' },
  ]);
});

test('offers no refresh for a device without a gettable value', async () => {
  await renderDevice('Kitchen climate');

  expect(screen.getByText('21.4 °C')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Refresh' })).toBeNull();
});

test('shows the raw value of an unknown type', async () => {
  const home = await renderDevice('Desk lamp');
  const [, entry] = createDeviceList([SAMPLE_DEVICES[0]]);
  const exposes = [{ type: 'hologram', property: 'image', access: 1 }];

  await home.deliverMessage('bridge/devices', [{ ...entry, definition: { exposes } }]);
  await home.deliverMessage('Desk lamp', { image: [1, { a: 2 }] });

  expect(screen.getByText('[1,{"a":2}]')).toBeOnTheScreen();
});

test('refuses an invalid name without asking the bridge', async () => {
  const home = await renderDevice('Desk lamp');
  await pressControls('Device actions', 'Rename');

  await typeText('Device name', 'Lamp/2');
  await pressControls('Rename');

  expect(screen.getByText('A name can’t end with a slash and a number')).toBeOnTheScreen();
  expect(home.listCommands()).toEqual([]);
});

test('removes nothing when the confirmation is canceled', async () => {
  const home = await renderDevice('Desk lamp');

  await pressControls('Device actions', 'Remove from the network', 'Cancel');

  expect(home.listCommands()).toEqual([]);
});

test('says so when the device leaves the list', async () => {
  const home = await renderDevice('Desk lamp');

  await home.deliverMessage('bridge/devices', []);

  expect(screen.getByText('This device is not in the list')).toBeOnTheScreen();
});
