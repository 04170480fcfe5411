import { screen } from 'expo-router/testing-library';

import { advanceTime, createPhoneApp, renderApp } from '../../../dev/testing/renderApp';
import { typeText } from '../../../dev/testing/userActions';
import { getBrokerHref } from '../navigation/routes';

beforeEach(async () => {
  const app = await createPhoneApp();
  const broker = await app.addConnectedBroker();
  app.fakeBroker.deliverMessage('home/hall/temperature', '21');
  await advanceTime();
  await renderApp(app, getBrokerHref(broker.id, { tab: 'live' }));
  await advanceTime(500);
});

test('shows a message with its topic and payload', () => {
  expect(screen.getByTestId('live-row')).toHaveTextContent(/home\/hall\/temperature.*21/);
});

test('explains a filter that matches nothing', async () => {
  await typeText('Topic filter', 'home');

  expect(screen.getByText('Nothing matches this filter')).toBeOnTheScreen();
});

test('names the error of an invalid filter', async () => {
  await typeText('Topic filter', 'home/#/temperature');

  expect(screen.getByRole('alert')).toHaveTextContent(/# must be the whole last level/);
});
