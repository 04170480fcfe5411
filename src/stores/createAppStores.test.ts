import initSqlJs from 'sql.js';

import { FakeBroker } from '../../dev/fakeMqttClient';
import { createMessage } from '../../dev/testing/createMessage';
import { createTestApp, type TestApp } from '../../dev/testing/createTestApp';
import { MESSAGE_DATABASE_NAME } from '../database/messageDatabase';
import { createDraft } from '../services/publishing/createDraft';
import { deleteBroker } from './createAppStores';

const ONE_OF_EACH = {
  brokers: 1,
  topics: 1,
  templates: 1,
  favorites: 1,
  recents: 1,
  publishes: 1,
  passwords: 1,
};

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp({ createMqttClient: new FakeBroker().createMqttClient });
});

afterEach(() => app.dispose());

async function storeMessage(brokerId: string, fields: Parameters<typeof createMessage>[0]) {
  app.stores.topicStore.getState().openMessageSink(brokerId)(createMessage(fields));
  await app.stores.topicStore.getState().flushChanges();
}

/** Adds a broker with one of everything that can belong to it, and returns its ID. */
async function addUsedBroker(name: string) {
  const { templateStore, bookmarkStore, publishStore } = app.stores;
  const { id: brokerId } = await app.addBroker({ name }, `${name}-password`);
  await storeMessage(brokerId, { topic: 'lamp' });
  const draft = createDraft(brokerId, 'lamp/set', 'ON');
  await templateStore.getState().saveTemplate({ name, draft });
  await publishStore.getState().sendDraft(draft);
  await bookmarkStore.getState().toggleFavorite({ brokerId, path: 'lamp' });
  await bookmarkStore.getState().recordRecent({ brokerId, path: 'lamp' });
  return brokerId;
}

async function countStoredItems(brokerId: string) {
  const { brokerStore, topicStore, templateStore, bookmarkStore, publishStore } = app.stores;
  await publishStore.getState().loadRecentPublishes(brokerId);
  const countOwned = (items) => items.filter((item) => item.brokerId === brokerId).length;
  return {
    brokers: brokerStore.getState().brokers.filter(({ id }) => id === brokerId).length,
    topics: topicStore.getState().getLiveReader(brokerId).topicCount,
    templates: countOwned(templateStore.getState().templates),
    favorites: countOwned(bookmarkStore.getState().favorites),
    recents: countOwned(bookmarkStore.getState().recents),
    publishes: publishStore.getState().recentPublishes[brokerId]?.length,
    passwords: app.device.secrets.size,
  };
}

function getMessageDatabase() {
  return app.device.databases.get(MESSAGE_DATABASE_NAME)!;
}

describe('deleting a broker', () => {
  test('deletes everything that belongs to it', async () => {
    const brokerId = await addUsedBroker('Home');

    await deleteBroker(app.stores, brokerId);
    await app.restart();

    expect(Object.values(await countStoredItems(brokerId))).toEqual([0, 0, 0, 0, 0, 0, 0]);
  });

  test('while the message database cannot be opened deletes its messages at the next launch', async () => {
    const brokerId = await addUsedBroker('Home');
    jest.spyOn(app.dependencies, 'openDatabase').mockRejectedValueOnce(new Error('disk is full'));
    await app.restart();

    await deleteBroker(app.stores, brokerId);
    await app.restart();

    expect(getMessageDatabase().exec('SELECT * FROM last_message')).toEqual([]);
  });

  test("keeps everything that is another broker's", async () => {
    const keptBrokerId = await addUsedBroker('Home');

    await deleteBroker(app.stores, await addUsedBroker('Office'));
    await app.restart();

    expect(await countStoredItems(keptBrokerId)).toEqual(ONE_OF_EACH);
  });
});

test('keeps the stored messages while the broker list is unreadable', async () => {
  const brokerId = await addUsedBroker('Home');
  app.device.items.set('brokers', 'damaged');

  await app.restart();

  expect((await countStoredItems(brokerId)).topics).toBe(1);
});

describe('brokers, favorites and templates are intact after', () => {
  test('an interrupted write of messages', async () => {
    const brokerId = await addUsedBroker('Home');
    getMessageDatabase().exec(
      "CREATE TRIGGER interrupt BEFORE INSERT ON last_message BEGIN SELECT RAISE(FAIL, 'interrupted'); END",
    );

    await storeMessage(brokerId, { topic: 'unsaved' });
    await app.restart();

    expect(await countStoredItems(brokerId)).toEqual(ONE_OF_EACH);
  });

  test('a full disk', async () => {
    const brokerId = await addUsedBroker('Home');
    getMessageDatabase().exec('PRAGMA max_page_count = 1');
    app.dependencies.keyValueStore.setItem = () => Promise.reject(new Error('ENOSPC'));

    await storeMessage(brokerId, { topic: 'unsaved', payload: new Uint8Array(100_000) });
    await expect(app.addBroker({ name: 'Unsaved' }, 'unsaved-password')).rejects.toThrow();
    await app.restart();

    expect(await countStoredItems(brokerId)).toEqual(ONE_OF_EACH);
  });

  test('damage to the message database', async () => {
    const brokerId = await addUsedBroker('Home');
    const damagedBytes = getMessageDatabase().export().fill(0xff);
    app.device.databases.set(MESSAGE_DATABASE_NAME, new (await initSqlJs()).Database(damagedBytes));

    await app.restart();

    expect(await countStoredItems(brokerId)).toEqual({ ...ONE_OF_EACH, topics: 0 });
  });
});
