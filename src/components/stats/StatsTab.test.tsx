import { screen } from 'expo-router/testing-library';

import { advanceTime, createPhoneApp, renderApp } from '../../../dev/testing/renderApp';
import { pressControl } from '../../../dev/testing/userActions';
import { getBrokerHref } from '../navigation/routes';

let fakeBroker;

beforeEach(async () => {
  const app = await createPhoneApp();
  const broker = await app.addConnectedBroker();
  fakeBroker = app.fakeBroker;
  await renderApp(app, getBrokerHref(broker.id, { tab: 'stats' }));
});

test('totals what has arrived', async () => {
  fakeBroker.deliverMessage('a', 'x'.repeat(1_024));
  fakeBroker.deliverMessage('a', 'x'.repeat(1_024));

  await advanceTime();

  expect(screen.getByTestId('total-Payloads received')).toHaveTextContent(/2 KB$/);
});

test('does not subscribe to $SYS unasked', () => {
  expect(fakeBroker.subscribeRequests).toEqual([{ filter: '#', qos: 0 }]);
});

test('unsubscribes from $SYS when the tab is left', async () => {
  await pressControl('switch', 'Show $SYS figures');

  await pressControl('tab', 'Topics');

  expect(fakeBroker.unsubscribeRequests).toEqual(['$SYS/#']);
});

test('says so when the broker rejects $SYS', async () => {
  fakeBroker.rejectedFilters.add('$SYS/#');

  await pressControl('switch', 'Show $SYS figures');

  expect(screen.getByText('This account may not read the broker’s own figures.')).toBeOnTheScreen();
});
