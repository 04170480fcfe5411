import { screen } from 'expo-router/testing-library';

import { advanceTime, createPhoneApp, renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressControl, typeText } from '../../../dev/testing/userActions';
import { getSearchHref } from '../navigation/routes';

async function searchFor(text) {
  const app = await createPhoneApp();
  await app.addConnectedBroker();
  app.fakeBroker.deliverMessage('home/lamp', '{"state":"ON"}');
  app.fakeBroker.deliverMessage('log', 'Lamp replaced');
  await advanceTime();
  await renderApp(app, getSearchHref());
  await typeText('Search', text);
  await advanceTime();
  return app;
}

const getResults = () => screen.queryAllByTestId('search-result');

test('says how to search before anything is typed', async () => {
  await searchFor('');

  expect(screen.getByText('Search every stored message')).toBeOnTheScreen();
});

test('says why each topic matches', async () => {
  await searchFor('lamp');

  expect(getResults()[0]).toHaveTextContent(/home\/lamp.*Topic name/);
  expect(getResults()[1]).toHaveTextContent(/Lamp replaced.*1 message/);
});

test.each(['Match case', 'Payloads'])('narrows the results with %s', async (name) => {
  await searchFor('lamp');

  await pressControl('checkbox', name);
  await advanceTime();

  expect(getResults()).toHaveLength(1);
});

test('offers to widen a search that finds nothing', async () => {
  await searchFor('REPLACED');
  await pressControl('checkbox', 'Match case');
  await advanceTime();

  await pressButton('Search everything');
  await advanceTime();

  expect(getResults()).toHaveLength(1);
});
