import { createMessage } from '../../dev/testing/createMessage';
import { setUpTestApp } from '../../dev/testing/setUpTestApp';
import { createSearchStore } from './searchStore';

const context = setUpTestApp();

function deliverMessages(brokerId, topics) {
  const addMessage = context.app.stores.topicStore.getState().openMessageSink(brokerId);
  topics.forEach((topic) => addMessage(createMessage({ topic })));
}

function startSearch(request) {
  const store = createSearchStore(context.app.stores);
  const stopWatching = store.getState().watch();
  const setRequest = (changes) =>
    store.getState().setRequest({
      matchCase: false,
      includesTopics: true,
      includesPayloads: true,
      brokerId: undefined,
      ...changes,
    });
  setRequest(request);
  return {
    store,
    setRequest,
    stopWatching,
    getTopics: () => store.getState().results.map(({ topic }) => topic),
  };
}

test('waits 300 ms after the last keystroke', async () => {
  const { store, setRequest } = startSearch({ text: 'la' });
  await jest.advanceTimersByTimeAsync(200);

  setRequest({ text: 'lamp' });
  await jest.advanceTimersByTimeAsync(299);

  expect(store.getState().query).toBeUndefined();
});

test.each([
  [undefined, ['lamp/a', 'lamp/b']],
  ['b', ['lamp/b']],
])('with the broker filter %s finds %j', async (brokerId, expectedTopics) => {
  deliverMessages('a', ['lamp/a']);
  deliverMessages('b', ['lamp/b']);

  const { getTopics } = startSearch({ text: 'lamp', brokerId });
  await jest.advanceTimersByTimeAsync(400);

  expect(getTopics()).toEqual(expectedTopics);
});

test('shows new matches under traffic that never pauses', async () => {
  const { getTopics } = startSearch({ text: 'lamp' });

  for (let index = 0; index < 40; index += 1) {
    deliverMessages('a', [index === 20 ? 'lamp' : 'noise']);
    await jest.advanceTimersByTimeAsync(50);
  }

  expect(getTopics()).toEqual(['lamp']);
});

test.each([
  [500, false],
  [501, true],
])('with %i matching topics shows 500, and isCapped is %s', async (topicCount, isCapped) => {
  deliverMessages(
    'a',
    Array.from({ length: topicCount }, (_, index) => `lamp/${index}`),
  );

  const { store } = startSearch({ text: 'lamp' });
  await jest.advanceTimersByTimeAsync(400);

  expect([store.getState().results.length, store.getState().isCapped]).toEqual([500, isCapped]);
});

test('stops following a query that has been replaced', async () => {
  const { setRequest, getTopics } = startSearch({ text: 'lamp' });
  await jest.advanceTimersByTimeAsync(400);

  setRequest({ text: 'door' });
  deliverMessages('a', ['lamp', 'door']);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(getTopics()).toEqual(['door']);
});

test('catches up with what arrived while it was not watched', async () => {
  const { store, stopWatching, getTopics } = startSearch({ text: 'lamp' });
  await jest.advanceTimersByTimeAsync(400);
  stopWatching();
  deliverMessages('a', ['lamp']);
  await jest.advanceTimersByTimeAsync(1_000);

  store.getState().watch();
  await jest.advanceTimersByTimeAsync(400);

  expect(getTopics()).toEqual(['lamp']);
});

test('drops the results of a deleted broker', async () => {
  deliverMessages('a', ['lamp']);
  const { getTopics } = startSearch({ text: 'lamp' });
  await jest.advanceTimersByTimeAsync(400);

  await context.app.stores.topicStore.getState().removeBroker('a');
  await jest.advanceTimersByTimeAsync(400);

  expect(getTopics()).toEqual([]);
});
