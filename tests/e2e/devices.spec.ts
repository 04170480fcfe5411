import { createManyDevices } from '../../dev/sampleBroker/zigbee/sampleDevices';
import { expect, getVisibleText } from './support/fixtures';
import { chooseDeviceAction, filterDevices, openDevice, test } from './support/zigbeeHome';

/** Returns what the app has published, with each random transaction ID replaced. */
function listCommands(broker) {
  return broker.clientMessages.map(({ topic, payload }) => [
    topic,
    payload.toString().replace(/"transaction":"[0-9a-f]{32}"/, '"transaction":"ID"'),
  ]);
}

const getDialogButton = (page, name) => page.getByRole('dialog').getByRole('button', { name, exact: true });

async function renameDevice(page, name) {
  await chooseDeviceAction(page, 'Rename');
  await page.getByRole('textbox', { name: 'Device name' }).fill(name);
  await getDialogButton(page, 'Rename').click();
}

test('offers the Devices tab only once a bridge is seen', async ({ page, broker, openBroker }) => {
  await openBroker();
  await broker.publish('sensor', '1');
  await expect(getVisibleText(page, 'sensor', { exact: true })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Devices' })).toHaveCount(0);

  await broker.publish('home/z2m/bridge/devices', '[]');

  await expect(page.getByRole('tab', { name: 'Devices' })).toBeVisible();
});

test('switches a lamp', async ({ page, broker, openHome }) => {
  await openHome();
  await filterDevices(page, 'Desk');
  const lampSwitch = page.getByRole('switch', { name: 'Desk lamp' });

  await lampSwitch.click();

  await expect.poll(() => listCommands(broker)).toEqual([['zigbee2mqtt/Desk lamp/set', '{"state":"OFF"}']]);
  await expect(page.getByText('Waiting for the device…')).toBeHidden();
  await expect(lampSwitch).not.toBeChecked();
});

test('dims a lamp with one command at the end of the drag', async ({ page, broker, openHome }) => {
  await openHome();
  await filterDevices(page, 'Desk');
  const slider = page.getByTestId('Desk lamp brightness slider');
  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();

  await page.mouse.move(x + width * 0.7, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 10 });
  await page.mouse.up();

  await expect
    .poll(() => listCommands(broker))
    .toEqual([['zigbee2mqtt/Desk lamp/set', '{"brightness":127}']]);
  await expect(getVisibleText(page, '50%')).toBeVisible();
});

test('controls a device whose name and base topic have slashes', async ({ page, broker, openHome }) => {
  await openHome({ baseTopic: 'home/z2m' });
  await openDevice(page, 'Bedroom/Blind');

  await page.getByRole('button', { name: 'Close: Move' }).click();

  await expect(page.getByRole('slider', { name: 'Position' })).toHaveAttribute('aria-valuetext', '0%');
  expect(listCommands(broker)).toEqual([['home/z2m/Bedroom/Blind/set', '{"state":"CLOSE"}']]);
});

test('gets the state of a device that has not reported', async ({ page, broker, openHome }) => {
  await openHome();
  await filterDevices(page, 'Porch');

  await page.getByRole('button', { name: 'Refresh Porch fan' }).click();

  await expect(page.getByRole('switch', { name: 'Porch fan' })).not.toBeChecked();
  expect(listCommands(broker)).toEqual([['zigbee2mqtt/Porch fan/get', '{"fan_state":""}']]);
});

for (const majorVersion of [1, 2] as const) {
  test(`allows joining on Zigbee2MQTT ${majorVersion}.x`, async ({ page, broker, openHome }) => {
    await openHome({ majorVersion });

    await page.getByRole('button', { name: 'Allow joining' }).click();

    await expect(page.getByRole('timer')).toHaveText(/^4:[01]\d$/);
    expect(listCommands(broker)).toEqual([
      ['zigbee2mqtt/bridge/request/permit_join', '{"value":true,"time":254,"transaction":"ID"}'],
    ]);
  });
}

test('shows a device as it joins', async ({ page, openHome }) => {
  const home = await openHome();

  await home.joinDevice();

  await expect(page.getByText('Ready · Xiaomi Mi wireless switch')).toBeVisible();
});

test('renames a device', async ({ page, broker, openHome }) => {
  await openHome();
  await openDevice(page, 'Desk lamp');

  await renameDevice(page, 'Office/Reading lamp');

  await expect(page.getByRole('heading', { name: 'Office/Reading lamp' })).toBeVisible();
  expect(listCommands(broker)).toEqual([
    [
      'zigbee2mqtt/bridge/request/device/rename',
      '{"from":"Desk lamp","to":"Office/Reading lamp","transaction":"ID"}',
    ],
  ]);
});

test('keeps a name that the bridge refuses, with its error', async ({ page, openHome }) => {
  await openHome();
  await openDevice(page, 'Desk lamp');

  await renameDevice(page, 'Radiator');

  await expect(page.getByText("friendly_name 'Radiator' is already in use")).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Device name' })).toHaveValue('Radiator');
});

test('forces the removal of an offline device after a second confirmation', async ({
  page,
  broker,
  openHome,
}) => {
  await openHome();
  await openDevice(page, 'Garden plug');

  await chooseDeviceAction(page, 'Remove from the network');
  await getDialogButton(page, 'Remove').click();
  await getDialogButton(page, 'Force remove').click();

  await expect(getVisibleText(page, /^No device has that in its name/)).toBeVisible();
  expect(listCommands(broker)).toEqual([
    ['zigbee2mqtt/bridge/request/device/remove', '{"id":"0x000d6ffffe3a1c0c","transaction":"ID"}'],
    [
      'zigbee2mqtt/bridge/request/device/remove',
      '{"id":"0x000d6ffffe3a1c0c","force":true,"transaction":"ID"}',
    ],
  ]);
});

test('opens the chart of a device', async ({ page, openHome }) => {
  const home = await openHome();
  await openDevice(page, 'Kitchen climate');
  await home.reportState('Kitchen climate', { temperature: 22 });

  await page.getByRole('button', { name: 'Chart' }).click();

  await expect(page.getByRole('tab', { name: 'Chart' })).toHaveAttribute('aria-selected', 'true');
});

test('mounts only the visible rows of 500 devices', async ({ page, openHome }) => {
  await openHome({ devices: createManyDevices(500) });

  await expect(page.getByText('Online · 500 devices')).toBeVisible();

  await expect(page.getByText('Back door lock 7', { exact: true })).toBeAttached();
  expect(await page.getByRole('button').count()).toBeLessThan(100);
});
