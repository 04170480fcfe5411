import { createMessage } from '../../dev/testing/createMessage';
import { setUpTestApp } from '../../dev/testing/setUpTestApp';
import { createLiveFeedStore } from './liveFeedStore';

const context = setUpTestApp();

async function deliverMessages(topics) {
  const addMessage = context.app.stores.topicStore.getState().openMessageSink('broker');
  topics.forEach((topic) => addMessage(createMessage({ topic })));
  await jest.advanceTimersByTimeAsync(500);
}

async function openFeed({ path = null, filter = '' } = {}) {
  const store = createLiveFeedStore(context.app.stores.topicStore, { brokerId: 'broker', path, filter });
  store.getState().watch();
  await jest.advanceTimersByTimeAsync(500);
  return store;
}

const getTopics = (store) => store.getState().messages.map(({ topic }) => topic);

test('lists stored and new messages, newest first', async () => {
  await deliverMessages(['a', 'b']);
  const store = await openFeed();

  await deliverMessages(['c', 'a']);

  expect(getTopics(store)).toEqual(['a', 'c', 'b', 'a']);
});

test.each([
  [{ filter: 'home/+/temperature' }, ['home/hall/temperature']],
  [{ path: 'home' }, ['home/hall/humidity', 'home/hall/temperature']],
])('keeps to %j', async (options, expectedTopics) => {
  await deliverMessages(['home/hall/temperature', 'home/hall/humidity', 'homework/desk/temperature']);

  expect(getTopics(await openFeed(options))).toEqual(expectedTopics);
});

test('finds a match far back in the history', async () => {
  await deliverMessages(['rare', ...Array.from({ length: 5_000 }, (_, index) => `noise/${index}`)]);

  expect(getTopics(await openFeed({ filter: 'rare' }))).toEqual(['rare']);
});

test('holds still and counts what arrives while it is held', async () => {
  await deliverMessages(['a']);
  const store = await openFeed();

  store.getState().setIsHeld(true);
  await deliverMessages(['b', 'c']);

  expect([getTopics(store), store.getState().waitingCount]).toEqual([['a'], 2]);
});

test('freezes while the broker is paused', async () => {
  await deliverMessages(['a']);
  const store = await openFeed();

  context.app.stores.topicStore.getState().pause('broker');
  await deliverMessages(['b']);

  expect(getTopics(store)).toEqual(['a']);
});
