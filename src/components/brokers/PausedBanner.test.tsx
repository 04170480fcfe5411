import { screen } from 'expo-router/testing-library';

import { advanceTime, createPhoneApp, renderApp } from '../../../dev/testing/renderApp';
import { pressButton, typeText } from '../../../dev/testing/userActions';
import { getBrokerHref, getMessageHref, getSearchHref } from '../navigation/routes';

/** Covers the search's debounce, and a few ticks of the rate charts. */
const UPDATE_DELAY_MS = 3_000;

/** Opens a screen of a broker that was paused after the message "value-1". */
async function renderPausedBroker(getHref) {
  const app = await createPhoneApp();
  const broker = await app.addConnectedBroker();
  app.fakeBroker.deliverMessage('counter', 'value-1');
  await advanceTime();
  app.stores.topicStore.getState().pause(broker.id);
  await renderApp(app, getHref(broker.id));

  return async function deliverMessage(text) {
    app.fakeBroker.deliverMessage('counter', text);
    await advanceTime(UPDATE_DELAY_MS);
  };
}

describe.each([
  ['the Live tab', (brokerId) => getBrokerHref(brokerId, { tab: 'live' }), 'Resume updates'],
  ['message details', (brokerId) => getMessageHref(brokerId, 'counter'), 'Resume'],
])('%s of a paused broker', (_name, getHref, resumeButtonName) => {
  test('does not show a new message', async () => {
    const deliverMessage = await renderPausedBroker(getHref);

    await deliverMessage('value-2');

    expect(screen.queryAllByText('value-2')).toEqual([]);
  });

  test('shows the new message after resuming', async () => {
    const deliverMessage = await renderPausedBroker(getHref);
    await deliverMessage('value-2');

    await pressButton(resumeButtonName);

    expect(screen.getAllByText('value-2')[0]).toBeOnTheScreen();
  });
});

test('Search finds what arrived during the pause only after resuming', async () => {
  const deliverMessage = await renderPausedBroker(getSearchHref);
  await typeText('Search', 'value-2');
  await deliverMessage('value-2');
  expect(screen.getByText('No matches yet')).toBeOnTheScreen();

  await pressButton('Resume updates');
  await advanceTime(UPDATE_DELAY_MS);

  expect(screen.getByTestId('search-result')).toBeOnTheScreen();
});

test('the rate charts hold still while the broker is paused', async () => {
  const deliverMessage = await renderPausedBroker((brokerId) => getBrokerHref(brokerId, { tab: 'stats' }));
  const readPeaks = () => screen.getAllByText(/^peak/).map(({ props }) => props.children);
  const expectedPeaks = readPeaks();

  await deliverMessage('x'.repeat(10_000));

  expect(readPeaks()).toEqual(expectedPeaks);
});

test('the broker list marks a paused broker', async () => {
  await renderPausedBroker(() => undefined);

  expect(screen.getByText('Paused')).toBeOnTheScreen();
});
