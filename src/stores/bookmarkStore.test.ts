import { createTestDependencies } from '../../dev/testing/createTestDependencies';
import { createBookmarkStore } from './bookmarkStore';
import { createNoticeStore } from './noticeStore';

const LAMP = { brokerId: 'home', path: 'home/lamp' };
const FACTORY_LAMP = { brokerId: 'factory', path: 'home/lamp' };

async function loadStore(dependencies = createTestDependencies().dependencies) {
  const store = createBookmarkStore({ dependencies, noticeStore: createNoticeStore() });
  await store.getState().load();
  return store;
}

test('toggles a favorite of one broker only', async () => {
  const store = await loadStore();
  await store.getState().addFavorites([LAMP, FACTORY_LAMP]);

  await store.getState().toggleFavorite(LAMP);

  expect(store.getState().favorites).toEqual([FACTORY_LAMP]);
});

test('adds a favorite only once', async () => {
  const store = await loadStore();
  await store.getState().toggleFavorite(LAMP);

  await store.getState().addFavorites([FACTORY_LAMP, LAMP]);

  expect(store.getState().favorites).toEqual([LAMP, FACTORY_LAMP]);
});

test('keeps the last 20 recents, newest first', async () => {
  const store = await loadStore();

  for (let index = 1; index <= 25; index += 1) {
    await store.getState().recordRecent({ brokerId: 'home', path: String(index) });
  }

  const paths = store.getState().recents.map(({ path }) => path);
  expect(paths).toEqual(Array.from({ length: 20 }, (_, index) => String(25 - index)));
});

test('moves a reopened topic to the front of the recents', async () => {
  const store = await loadStore();

  for (const reference of [LAMP, FACTORY_LAMP, LAMP]) await store.getState().recordRecent(reference);

  expect(store.getState().recents).toEqual([LAMP, FACTORY_LAMP]);
});

test.each(['', 'a/b ', '%2F/?/&/../💡', '__proto__'])(
  'restores the bookmarks of "%s" after a restart',
  async (path) => {
    const { dependencies } = createTestDependencies();
    const reference = { brokerId: 'home', path };
    const { toggleFavorite, recordRecent } = (await loadStore(dependencies)).getState();
    await toggleFavorite(reference);
    await recordRecent(reference);

    const restartedStore = await loadStore(dependencies);

    expect(restartedStore.getState()).toMatchObject({ favorites: [reference], recents: [reference] });
  },
);

test("removes a deleted broker's favorites and recents", async () => {
  const store = await loadStore();
  await store.getState().addFavorites([LAMP, FACTORY_LAMP]);
  await store.getState().recordRecent(LAMP);

  await store.getState().removeBroker('home');

  expect(store.getState()).toMatchObject({ favorites: [FACTORY_LAMP], recents: [] });
});
