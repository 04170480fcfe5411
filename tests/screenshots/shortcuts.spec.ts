import { expect, test } from '../e2e/support/fixtures';
import { addTemplate, getButton } from '../e2e/support/publishing';
import { captureScreen } from './captureScreen';

test('no shortcuts', async ({ page, openApp }) => {
  await openApp('/shortcuts');
  await expect(page.getByText('No shortcuts yet')).toBeVisible();
  await captureScreen(page, 'shortcuts-empty');

  await getButton(page, 'How to use shortcuts').click();
  await captureScreen(page, 'shortcuts-guide');
});

test('list, menu and editor', async ({ page, storedApp, addBroker, openApp }) => {
  const { id } = await addBroker();
  await addTemplate(storedApp, id);
  await addTemplate(storedApp, id, 'Open the garage', {
    topic: 'garage/door',
    mode: 'text',
    payload: 'open',
    qos: 1,
  });
  await addTemplate(storedApp, id, 'Reset the packaging controller on the second line', {
    topic: 'factory/line 2/packaging/controller/commands/reset',
    mode: 'hex',
    payload: '02 A0 FF 10 03',
    retain: true,
  });
  await addTemplate(storedApp, id, 'Heating to 21 °C', { topic: 'radiator/set', payload: '{"setpoint":21}' });
  await addTemplate(storedApp, id, 'Ring the bell', { topic: 'bell', mode: 'text', payload: '' });
  await openApp('/shortcuts');
  await expect(getButton(page, 'Run Lamp on')).toBeVisible();
  await captureScreen(page, 'shortcuts-list');

  await getButton(page, 'Actions for Open the garage').click();
  await captureScreen(page, 'shortcuts-menu');

  await page.getByRole('button', { name: 'Edit' }).click();
  await captureScreen(page, 'shortcuts-editor');
});

test('link results', async ({ page, broker, storedApp, addBroker, openApp }) => {
  const { id: brokerId } = await addBroker({ connectTimeoutSec: 120 }, { isConnected: false });
  const { id } = await addTemplate(storedApp, brokerId, 'Lamp on', { qos: 1 });
  let answerConnect: ((error: null, isAccepted: boolean) => void) | undefined;
  broker.aedes.authenticate = (_client, _username, _password, callback) => void (answerConnect = callback);

  await openApp(`/shortcut/${id}`);
  await expect.poll(() => answerConnect).toBeDefined();
  await captureScreen(page, 'shortcut-sending');

  answerConnect!(null, false);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'shortcut-failed');

  broker.aedes.authenticate = (_client, _username, _password, callback) => callback(null, true);
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'shortcut-sent');

  await openApp('/shortcut/unknown');
  await expect(page.getByText('Shortcut not found')).toBeVisible();
  await captureScreen(page, 'shortcut-unknown');
});
