import { screen } from 'expo-router/testing-library';

import { createPhoneApp, renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';
import { getPublishHref } from '../navigation/routes';

let isBroken;

function BreakableInput() {
  if (isBroken) throw new Error('render failed');
  return null;
}

beforeEach(async () => {
  isBroken = true;
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = await createPhoneApp({ HighlightedInput: BreakableInput });
  const broker = await app.addConnectedBroker();
  await renderApp(app, getPublishHref({ brokerId: broker.id, topic: 'a', payload: '{}' }));
});

afterEach(() => jest.mocked(console.error).mockRestore());

test('shows the screen again when a retry succeeds', async () => {
  isBroken = false;

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Send' })).toBeOnTheScreen();
});

test('goes back to the previous screen with the broker still connected', async () => {
  await pressButton('Go back');

  expect(screen.getByText('Connected')).toBeOnTheScreen();
});
