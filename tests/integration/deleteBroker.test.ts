import { createTestApp } from '../../dev/testing/createTestApp';
import { FakeBroker } from '../../dev/fakeMqttClient';
import { waitUntil } from '../../dev/testing/waitUntil';
import { deleteBroker } from '../../src/stores/createAppStores';

let app;

afterEach(() => app.dispose());

/** Adds a broker with a password, a message, a favorite, a recent, a template and a recent publish. */
async function addUsedBroker(fakeBroker, name) {
  const { id: brokerId } = await app.addBroker({ name }, `${name} password`);
  const { connectionStore, bookmarkStore, templateStore, publishStore, topicStore } = app.stores;
  const draft = {
    brokerId,
    topic: 'lamp/set',
    qos: 0,
    retain: false,
    mode: 'text',
    encoding: 'utf8',
    payload: 'ON',
  };
  connectionStore.getState().connect(brokerId);
  await waitUntil(() => connectionStore.getState().connections[brokerId]?.status === 'connected');
  fakeBroker.deliverMessage('lamp', 'ON');
  await bookmarkStore.getState().toggleFavorite({ brokerId, path: 'lamp' });
  await bookmarkStore.getState().recordRecent({ brokerId, path: 'lamp' });
  await templateStore.getState().saveTemplate({ name: 'Lamp on', draft });
  await publishStore.getState().sendDraft(draft);
  await publishStore.getState().loadRecentPublishes(brokerId);
  await topicStore.getState().flushChanges();
  return brokerId;
}

/** Returns the names of the documents and tables that mention `brokerId`. */
function findTraces(brokerId) {
  const tables = [
    ['messages.db', 'last_message'],
    ['recent-publishes.db', 'recent_publishes'],
  ];
  const contents = [
    ...app.device.items,
    ...tables.map(([name, table]) => [
      table,
      JSON.stringify(app.device.databases.get(name).exec(`SELECT broker_id FROM ${table}`)),
    ]),
  ];
  return contents
    .filter(([, text]) => text.includes(brokerId))
    .map(([name]) => name)
    .sort();
}

let deletedId;
let keptId;

beforeEach(async () => {
  const fakeBroker = new FakeBroker();
  app = await createTestApp({ createMqttClient: fakeBroker.createMqttClient });
  deletedId = await addUsedBroker(fakeBroker, 'Deleted');
  keptId = await addUsedBroker(fakeBroker, 'Kept');
  await deleteBroker(app.stores, deletedId);
});

test('leaves nothing of the broker in any document or database', () => {
  expect(findTraces(deletedId)).toEqual([]);
});

test("keeps another broker's data", () => {
  expect(findTraces(keptId)).toEqual([
    'bookmarks',
    'brokers',
    'last_message',
    'recent_publishes',
    'templates',
  ]);
});

test("deletes only that broker's password", () => {
  expect([...app.device.secrets.values()]).toEqual(['Kept password']);
});
