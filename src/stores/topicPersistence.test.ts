import initSqlJs from 'sql.js';

import { createMessage } from '../../dev/testing/createMessage';
import { createTestDependencies } from '../../dev/testing/createTestDependencies';
import { BROKER_ID, launchTopicStores } from '../../dev/testing/launchTopicStores';
import { MESSAGE_DATABASE_NAME } from '../database/messageDatabase';

/** Launches the app with `savedTopics` stored. `relaunch` stands for a kill: nothing is flushed. */
async function launchApp(savedTopics: string[] = []) {
  const { dependencies, device } = createTestDependencies();
  const stores = await launchTopicStores(dependencies);
  jest.useFakeTimers();
  savedTopics.forEach((topic) => stores.receiveMessage({ topic }));
  await jest.runAllTimersAsync();
  return {
    ...stores,
    device,
    actions: stores.topicStore.getState(),
    getDatabase: () => device.databases.get(MESSAGE_DATABASE_NAME)!,
    relaunch: () => launchTopicStores(dependencies),
    getRestoredTopics: async () => (await launchTopicStores(dependencies)).getReader().getBranchTopics(null),
  };
}

function createTopics(topicCount: number) {
  return Array.from({ length: topicCount }, (_, index) => `sensor/${index}`);
}

afterEach(() => {
  jest.useRealTimers();
});

describe('after a restart', () => {
  test.each([
    {
      name: 'binary bytes and its real age',
      payload: Uint8Array.of(0, 255, 16),
      receivedAt: 1_700_000_000_123,
    },
    { name: 'an empty payload', qos: 2 as const, retain: true },
    { name: 'the size of a payload too large to load', size: 100_000_000 },
    { name: 'a topic of 65,535 bytes', topic: 'x'.repeat(65_535) },
    { name: 'a topic of special characters', topic: "/%2F/?&/../💡/__proto__/'); --/b " },
    {
      name: 'every MQTT 5 property',
      properties: {
        contentType: 'text/plain',
        responseTopic: 'reply',
        correlationData: Uint8Array.of(0, 200),
        messageExpirySec: 0,
        isUtf8Payload: true,
        subscriptionIdentifiers: [7],
        userProperties: [
          { key: 'b', value: '1' },
          { key: '1', value: '2' },
          { key: 'b', value: '3' },
        ],
      },
    },
  ])('the last message has $name', async ({ name: _name, ...fields }) => {
    const app = await launchApp();
    const message = createMessage(fields);
    app.receiveMessage(message);
    await jest.runAllTimersAsync();

    const { getReader } = await app.relaunch();

    expect(getReader().getLatestMessage(message.topic)).toEqual({ ...message, id: expect.any(Number) });
  });

  test('a topic has its count and only its last message', async () => {
    const { getReader } = await (await launchApp(['a', 'a', 'a'])).relaunch();

    expect(getReader().getTopic('a')?.messageCount).toBe(3);
    expect(getReader().getHistory('a')).toHaveLength(1);
  });

  test('an unchanged retained message adds no entry', async () => {
    const { getReader, receiveMessage } = await (await launchApp(['a'])).relaunch();

    receiveMessage({ topic: 'a', retain: true });

    expect(getReader().getHistory('a')).toHaveLength(1);
  });

  test('more topics than one batch holds are all there', async () => {
    const app = await launchApp(createTopics(1_300));

    expect(await app.getRestoredTopics()).toEqual(createTopics(1_300));
  });

  test('topics received just before going to the background are there', async () => {
    const app = await launchApp();
    createTopics(1_300).forEach((topic) => app.receiveMessage({ topic }));

    app.device.setAppState('background');
    await jest.advanceTimersByTimeAsync(0);

    expect(await app.getRestoredTopics()).toHaveLength(1_300);
  });

  test('a cleared branch stays cleared', async () => {
    const app = await launchApp([...createTopics(600), 'kept']);

    app.actions.clearMessages(BROKER_ID, 'sensor', { includeDescendants: true });
    await jest.runAllTimersAsync();

    expect(await app.getRestoredTopics()).toEqual(['kept']);
  });

  test('a topic that was cleared and received again is there', async () => {
    const app = await launchApp(['a']);

    app.actions.clearTopics(BROKER_ID, ['a']);
    app.receiveMessage({ topic: 'a' });
    await jest.runAllTimersAsync();

    expect(await app.getRestoredTopics()).toEqual(['a']);
  });

  test('a deleted broker has no topics, even if a message arrived late', async () => {
    const app = await launchApp(['a']);

    await app.actions.removeBroker(BROKER_ID);
    app.receiveMessage({ topic: 'late' });
    await jest.runAllTimersAsync();

    expect(await app.getRestoredTopics()).toEqual([]);
  });
});

test('clearing all messages frees their disk space', async () => {
  const { actions, receiveMessage, getReader } = await launchApp();
  receiveMessage({ payload: new Uint8Array(1_000_000) });
  expect(await actions.measureStorage()).toBeGreaterThan(1_000_000);

  await actions.clearAllMessages();

  expect(await actions.measureStorage()).toBeLessThan(20_000);
  expect(getReader().topicCount).toBe(0);
});

describe('storage faults', () => {
  async function receiveOnFullDisk() {
    const app = await launchApp(['saved']);
    app.getDatabase().exec('PRAGMA max_page_count = 1');
    app.receiveMessage({ topic: 'large', payload: new Uint8Array(100_000) });
    await app.actions.flushChanges();
    return app;
  }

  async function damageDatabase(app: Awaited<ReturnType<typeof launchApp>>, startOffset: number) {
    const bytes = app.getDatabase().export().fill(0xff, startOffset);
    app.device.databases.set(MESSAGE_DATABASE_NAME, new (await initSqlJs()).Database(bytes));
  }

  test('a write that is interrupted halfway leaves the earlier topics', async () => {
    const app = await launchApp(['saved']);
    app.getDatabase().exec(
      `CREATE TRIGGER interrupt BEFORE INSERT ON last_message WHEN NEW.topic = 'sensor/300'
       BEGIN SELECT RAISE(FAIL, 'interrupted'); END`,
    );
    app.actions.clearTopics(BROKER_ID, ['saved']);
    createTopics(400).forEach((topic) => app.receiveMessage({ topic }));

    await app.actions.flushChanges();

    expect(await app.getRestoredTopics()).toEqual(['saved']);
  });

  test('deleting a broker rejects when its topics cannot be deleted', async () => {
    const app = await launchApp(['saved']);
    app.getDatabase().exec('PRAGMA query_only = ON');

    await expect(app.actions.removeBroker(BROKER_ID)).rejects.toThrow('cannot delete the stored messages');
  });

  test('a full disk is reported', async () => {
    const app = await receiveOnFullDisk();

    expect(app.noticeStore.getState().notices).toMatchObject([{ kind: 'writeFailed', subject: 'messages' }]);
  });

  test('a full disk leaves the topics in memory', async () => {
    const app = await receiveOnFullDisk();

    expect(app.actions.getLiveReader(BROKER_ID).topicCount).toBe(2);
  });

  test('the topics are saved once the disk has free space again', async () => {
    const app = await receiveOnFullDisk();

    app.getDatabase().exec('PRAGMA max_page_count = 1000');
    await jest.runAllTimersAsync();

    expect(await app.getRestoredTopics()).toEqual(['saved', 'large']);
  });

  test.each([
    { name: 'header', startOffset: 0 },
    { name: 'table pages', startOffset: 4_096 },
  ])('a database with damaged $name is reported and replaced', async ({ startOffset }) => {
    const app = await launchApp(['lost']);
    await damageDatabase(app, startOffset);

    const { noticeStore, receiveMessage } = await app.relaunch();
    receiveMessage({ topic: 'new' });
    await jest.runAllTimersAsync();

    expect(noticeStore.getState().notices).toMatchObject([{ kind: 'discarded', subject: 'messages' }]);
    expect(await app.getRestoredTopics()).toEqual(['new']);
  });

  test('a damaged database leaves the favorites intact', async () => {
    const app = await launchApp(['a']);
    await app.bookmarkStore.getState().toggleFavorite({ brokerId: BROKER_ID, path: 'a' });
    await damageDatabase(app, 0);

    const { bookmarkStore } = await app.relaunch();

    expect(bookmarkStore.getState().favorites).toEqual([{ brokerId: BROKER_ID, path: 'a' }]);
  });

  test('a database of a newer release is reported and left untouched', async () => {
    const app = await launchApp(['a']);
    app.getDatabase().exec('PRAGMA user_version = 99');

    const { noticeStore, receiveMessage } = await app.relaunch();
    receiveMessage({ topic: 'b' });
    await jest.runAllTimersAsync();

    expect(noticeStore.getState().notices).toMatchObject([{ kind: 'unreadable', subject: 'messages' }]);
    expect(app.getDatabase().exec('SELECT topic FROM last_message')[0].values).toEqual([['a']]);
  });

  test('starting over from an unreadable database saves the topics in memory', async () => {
    const app = await launchApp(['a']);
    app.getDatabase().exec('PRAGMA user_version = 99');
    const { noticeStore, receiveMessage } = await app.relaunch();
    receiveMessage({ topic: 'b' });

    await noticeStore.getState().notices[0].startOver?.();
    await jest.runAllTimersAsync();

    expect(await app.getRestoredTopics()).toEqual(['b']);
  });
});
