import { screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { advanceTime, createPhoneApp, renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressControl } from '../../../dev/testing/userActions';
import { getBrokerHref, getMessageHref, getPublishHref } from '../navigation/routes';

let app;
let broker;

function setKeyboardHeight(height) {
  jest.mocked(useKeyboardState).mockImplementation((select) => select({ isVisible: height > 0, height }));
}

beforeEach(async () => {
  Dimensions.set({ window: { width: 844, height: 390, scale: 3, fontScale: 1 } });
  setKeyboardHeight(0);
  app = await createPhoneApp();
  broker = await app.addConnectedBroker();
  app.fakeBroker.deliverMessage('lamp', 'ON');
  await advanceTime();
});

test('opens the search from the broker’s header', async () => {
  await renderApp(app, getBrokerHref(broker.id));

  await pressButton('Search topics and payloads');

  expect(screen).toHavePathname('/search');
});

test('offers every digit on the hex keypad', async () => {
  await renderApp(app, getPublishHref({ brokerId: broker.id, topic: 'frame' }));

  await pressControl('tab', 'Hex');

  expect(screen.getAllByRole('button', { name: /^[0-9A-F]$/ })).toHaveLength(16);
});

test.each([
  { keyboardHeight: 0, tabCount: 3 },
  { keyboardHeight: 200, tabCount: 0 },
])(
  'shows $tabCount message tabs above a keyboard of $keyboardHeight pt',
  async ({ keyboardHeight, tabCount }) => {
    setKeyboardHeight(keyboardHeight);

    await renderApp(app, getMessageHref(broker.id, 'lamp', { query: 'ON' }));

    expect(screen.queryAllByRole('tab')).toHaveLength(tabCount);
  },
);
