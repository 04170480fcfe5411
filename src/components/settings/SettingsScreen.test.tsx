import { act, screen } from 'expo-router/testing-library';

import licenses from '../../../assets/licenses.json';
import { advanceTime, createPhoneApp, renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressControl } from '../../../dev/testing/userActions';
import packageJson from '../../../package.json';
import { DARK_COLORS } from '../theme/tokens';

let app;
let broker;

beforeEach(async () => {
  app = await createPhoneApp();
  broker = await app.addConnectedBroker();
  await renderApp(app, '/settings');
});

test('applies the chosen theme', async () => {
  await pressControl('radio', 'Dark');

  expect(screen.getByText('Theme')).toHaveStyle({ color: DARK_COLORS.text });
});

test('clears the stored messages after a confirmation', async () => {
  app.fakeBroker.deliverMessage('a', 'x');
  await advanceTime();

  await pressButton('Clear stored messages');
  await pressButton('Clear');

  expect(app.stores.topicStore.getState().getLiveReader(broker.id).topicCount).toBe(0);
});

test('exports no password', async () => {
  await act(() => app.addBroker({ name: 'Office' }, 'correct horse'));

  await pressButton('Export brokers');

  expect(String(app.device.sharedFiles[0].bytes)).not.toContain('correct horse');
});

test('refuses to import a file over 5 MiB', async () => {
  app.device.filesToPick.push({ name: 'video.mp4', bytes: new Uint8Array(6 * 1024 * 1024) });

  await pressButton('Import brokers');

  expect(screen.getByText('video.mp4 is 6 MB. The limit is 5 MB.')).toBeOnTheScreen();
});

test('shows the version', async () => {
  await pressButton('About Topicscope');

  expect(screen.getByText(`Version ${packageJson.version}`)).toBeOnTheScreen();
});

test('has the license of every dependency', () => {
  expect(licenses.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(packageJson.dependencies)),
  );
});
