import { screen } from 'expo-router/testing-library';

import { createPhoneApp, renderApp } from '../../../dev/testing/renderApp';

test('invites the user to add a broker on a fresh install', async () => {
  await renderApp(await createPhoneApp());

  expect(screen.getByText('Add your first broker')).toBeOnTheScreen();
});
