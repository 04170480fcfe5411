import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, createPhoneApp, renderApp } from '../../../dev/testing/renderApp';
import { pressText } from '../../../dev/testing/userActions';
import { getBrokerHref } from '../navigation/routes';

/** Jest's window has the size of a tablet, so the sidebar is always shown. */
async function openSidebar({ favorites = [] as string[], recents = [] as string[] } = {}) {
  const app = await createPhoneApp();
  const broker = await app.addConnectedBroker({ name: 'Home' });
  app.fakeBroker.deliverMessage('house/lamp', 'ON');
  await advanceTime();
  const { addFavorites, recordRecent } = app.stores.bookmarkStore.getState();
  await addFavorites(favorites.map((path) => ({ brokerId: broker.id, path })));
  for (const path of recents) await recordRecent({ brokerId: broker.id, path });
  await renderApp(app, getBrokerHref(broker.id));
  return { app, broker };
}

test('says how to add a favorite while there is none', async () => {
  await openSidebar();

  expect(screen.getByText('Tap the star on a topic or a branch to keep it here.')).toBeOnTheScreen();
});

test("a favorite's preview follows its topic", async () => {
  const { app } = await openSidebar({ favorites: ['house/lamp'] });

  app.fakeBroker.deliverMessage('house/lamp', 'OFF');
  await advanceTime();

  expect(screen.getByTestId('favorite-row')).toHaveTextContent(/lamp.*Home · house.*OFF/);
});

test.each([
  { name: 'topic opens its details', path: 'house/lamp', pathnameSuffix: '/message' },
  { name: 'branch opens its level', path: 'house', pathnameSuffix: '' },
])('a favorite $name', async ({ path, pathnameSuffix }) => {
  const { broker } = await openSidebar({ favorites: [path] });

  fireEvent.press(screen.getByTestId('favorite-row'));
  await advanceTime(500);

  expect(screen).toHavePathname(`/brokers/${broker.id}${pathnameSuffix}`);
  expect(screen.getByRole('button', { name: 'Remove from favorites' })).toBeOnTheScreen();
});

test('lists the recent topics newest first', async () => {
  await openSidebar({ recents: ['first', 'second'] });

  const [newestRow, oldestRow] = screen.getAllByTestId('recent-row');
  expect(newestRow).toHaveTextContent(/second/);
  expect(oldestRow).toHaveTextContent(/first/);
});

test('clears the recent topics', async () => {
  await openSidebar({ recents: ['house/lamp'] });

  await pressText('Clear');

  expect(screen.queryByTestId('recent-row')).toBeNull();
});
