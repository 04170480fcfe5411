import { expect, getVisibleText, test } from './support/fixtures';

function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

test.beforeEach(async ({ openApp }) => openApp());

test('acceptance check 1: First broker', async ({ page }) => {
  await expect(page.getByText('Add your first broker')).toBeVisible();

  await pressButton(page, 'Add broker');
  await getField(page, 'Host').fill('test.example.local');
  await getField(page, 'Port').fill('1883');
  await pressButton(page, 'Save');

  await expect(page.getByText('test.example.local:1883')).toBeVisible();
  await expect(getVisibleText(page, 'Disconnected')).toBeVisible();
});

test('acceptance check 2: Port validation', async ({ page }) => {
  await pressButton(page, 'Add broker');
  await getField(page, 'Host').fill('127.0.0.1');
  await getField(page, 'Port').fill('70000');
  await pressButton(page, 'Save');

  await expect(page.getByText('Port must be 1–65535')).toBeVisible();
  await page.goto('/');
  await expect(page.getByText('Add your first broker')).toBeVisible();
});

test('splits a typed address only when the field is left', async ({ page }) => {
  await pressButton(page, 'Add broker');

  await getField(page, 'Host').pressSequentially('mqtt://127.0.0.1:18830');
  await getField(page, 'Name').focus();

  await expect(getField(page, 'Host')).toHaveValue('127.0.0.1');
  await expect(getField(page, 'Port')).toHaveValue('18830');
});

test('takes the fixes of a connection test into the unsaved form, and then connects', async ({
  page,
  broker,
}) => {
  await pressButton(page, 'Add broker');
  await getField(page, 'Name').fill('Workshop');
  await getField(page, 'Host').fill(`127.0.0.1:${broker.ports.ws}`);

  await pressButton(page, 'Test connection');
  await pressButton(page, 'Use WebSocket');
  await pressButton(page, 'Use MQTT 3.1.1');
  await pressButton(page, 'Close');
  await expect(getField(page, 'Path')).toHaveValue('/mqtt');
  await pressButton(page, 'Save');
  await page.getByRole('switch', { name: 'Connect Workshop' }).click();

  await expect(getVisibleText(page, 'Connected', { exact: true })).toBeVisible();
});

test('keeps the password out of the address of the connection test', async ({ page, broker }) => {
  await pressButton(page, 'Add broker');
  await getField(page, 'Host').fill(`mqtt://operator:test-password@127.0.0.1:${broker.ports.tcp}`);

  await pressButton(page, 'Test connection');

  await expect(page).toHaveURL('/connection-test');
});
