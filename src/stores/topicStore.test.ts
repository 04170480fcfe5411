import { createTestDependencies } from '../../dev/testing/createTestDependencies';
import { BROKER_ID, launchTopicStores } from '../../dev/testing/launchTopicStores';

async function launchWithTopics(topics: string[]) {
  const { dependencies, device } = createTestDependencies();
  const stores = await launchTopicStores(dependencies);
  jest.useFakeTimers();
  topics.forEach((topic) => stores.receiveMessage({ topic }));
  await jest.runAllTimersAsync();
  return { ...stores, device, actions: stores.topicStore.getState() };
}

afterEach(() => {
  jest.useRealTimers();
});

test('announces at most ten revisions a second', async () => {
  const { topicStore, receiveMessage, getReader } = await launchWithTopics([]);
  const listener = jest.fn();
  topicStore.subscribe(listener);

  for (let elapsedMs = 0; elapsedMs < 1_000; elapsedMs += 1) {
    receiveMessage({ topic: 'sensor' });
    jest.advanceTimersByTime(1);
  }

  expect(listener).toHaveBeenCalledTimes(10);
  expect(getReader().receivedMessageCount).toBe(1_000);
});

test('runs no timer once the last message is saved', async () => {
  const { receiveMessage } = await launchWithTopics([]);

  receiveMessage({ topic: 'sensor' });
  await jest.advanceTimersByTimeAsync(2_000);

  expect(jest.getTimerCount()).toBe(0);
});

test('keeps the topics of each broker apart', async () => {
  const { actions } = await launchWithTopics(['a']);

  expect(actions.getLiveReader('other').topicCount).toBe(0);
});

test('drops a favorite topic last', async () => {
  const { bookmarkStore, receiveMessage, actions } = await launchWithTopics(['favorite', 'ordinary']);
  await bookmarkStore.getState().toggleFavorite({ brokerId: BROKER_ID, path: 'favorite' });

  for (let index = 0; index < 49_999; index += 1) receiveMessage({ topic: `sensor/${index}` });

  expect(actions.getLiveReader(BROKER_ID).getChildPaths(null, 'name')).toEqual(['favorite', 'sensor']);
});

test.each([
  { name: 'a topic', path: 'a', includeDescendants: false, expectedTopics: ['a/b', 'ab'] },
  { name: 'a branch', path: 'a', includeDescendants: true, expectedTopics: ['ab'] },
  { name: 'the whole tree', path: null, includeDescendants: true, expectedTopics: [] },
])('clears $name at once', async ({ path, includeDescendants, expectedTopics }) => {
  const { actions, getReader } = await launchWithTopics(['a', 'a/b', 'ab']);

  actions.clearMessages(BROKER_ID, path, { includeDescendants });

  expect(getReader().getBranchTopics(null)).toEqual(expectedTopics);
  expect(getReader().topicCount).toBe(expectedTopics.length);
});

test('leaves no listener or timer after dispose', async () => {
  const { actions, receiveMessage, device } = await launchWithTopics([]);
  receiveMessage({ topic: 'sensor' });

  actions.dispose();

  expect(device.getListenerCount()).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});

describe('while paused', () => {
  async function pauseAndReceive() {
    const stores = await launchWithTopics(['a', 'b']);
    stores.actions.pause(BROKER_ID);
    const pausedReader = stores.getReader();
    ['a', 'a', 'c'].forEach((topic) => stores.receiveMessage({ topic }));
    await jest.runAllTimersAsync();
    return { ...stores, pausedReader };
  }

  test('the reader keeps its identity and its content', async () => {
    const { getReader, pausedReader } = await pauseAndReceive();

    expect(getReader()).toBe(pausedReader);
    expect(pausedReader.getChildPaths(null, 'name')).toEqual(['a', 'b']);
    expect(pausedReader.getHistory('a')).toHaveLength(1);
  });

  test('the arriving messages are counted', async () => {
    const { topicStore } = await pauseAndReceive();

    expect(topicStore.getState().pausedMessageCounts[BROKER_ID]).toBe(3);
  });

  test('the live reader sees the arriving messages', async () => {
    const { actions } = await pauseAndReceive();

    expect(actions.getLiveReader(BROKER_ID).getHistory('a')).toHaveLength(3);
  });

  test('clearing a topic removes it from the frozen view too', async () => {
    const { actions, getReader } = await pauseAndReceive();

    actions.clearTopics(BROKER_ID, ['a']);

    expect(getReader().getBranchTopics(null)).toEqual(['b']);
    expect(actions.getLiveReader(BROKER_ID).getBranchTopics(null)).toEqual(['b', 'c']);
  });

  test('resuming shows what arrived', async () => {
    const { actions, getReader, topicStore } = await pauseAndReceive();

    actions.resume(BROKER_ID);

    expect(getReader().getChildPaths(null, 'name')).toEqual(['a', 'b', 'c']);
    expect(topicStore.getState().pausedMessageCounts[BROKER_ID]).toBeUndefined();
  });
});
