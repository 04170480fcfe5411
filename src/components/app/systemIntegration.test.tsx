import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { advanceTime, createPhoneApp, renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressControl, typeText } from '../../../dev/testing/userActions';
import { getBrokerEditorHref } from '../navigation/routes';

let app;
let systemUi;

beforeEach(async () => {
  systemUi = { setTheme: jest.fn(), setAccessibilityFocus: jest.fn() };
  app = await createPhoneApp({ systemUi });
  await app.addBroker({ name: 'Home' });
});

test('applies the chosen theme to what the system draws', async () => {
  await renderApp(app, '/settings');

  await pressControl('radio', 'Dark');

  expect(systemUi.setTheme).toHaveBeenLastCalledWith('dark');
});

test('moves the screen reader to the title of a sheet', async () => {
  await renderApp(app);

  await pressButton('Actions for Home');

  expect(systemUi.setAccessibilityFocus.mock.calls.map(([view]) => view.props.children)).toEqual(['Home']);
});

test('closes a sheet on the back button', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp(app);
  await pressButton('Actions for Home');

  act(() => addListener.mock.lastCall[1]());
  await advanceTime();

  expect(screen.queryByRole('button', { name: 'Duplicate' })).toBeNull();
});

test('reports the open sidebar item as selected', async () => {
  await renderApp(app);

  expect(screen.getByRole('button', { name: /^Brokers/, includeHiddenElements: true })).toBeSelected();
});

test('announces a field error where live regions do not exist', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();
  await renderApp(app, getBrokerEditorHref());

  await typeText('Port', '70000');

  expect(announce.mock.calls.map(([text]) => text)).toEqual(
    Platform.OS === 'ios' ? ['Port must be 1–65535'] : [],
  );
});
