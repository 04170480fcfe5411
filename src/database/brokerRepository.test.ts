import { setUpTestApp } from '../../dev/testing/setUpTestApp';
import storedData from '../../dev/testing/storedDataVersion1.json';

const context = setUpTestApp();
const getState = () => context.app.stores.brokerStore.getState();
const getPaths = () => getState().brokers.map(({ wsPath }) => wsPath);
const getSecrets = () => [...context.app.device.secrets.values()];
const addBroker = (wsPath: string) => context.app.addBroker({ transport: 'ws', wsPath });

function changePath(wsPath: string) {
  const [broker] = getState().brokers;
  return getState().saveBroker({ brokerId: broker.id, settings: { ...broker, wsPath } });
}

test('keeps the query of a WebSocket path out of plain storage', async () => {
  await addBroker('/mqtt?token=abc123');

  expect(context.app.device.items.get('brokers')).not.toContain('token');
});

test.each(['/mqtt', '/mqtt?', '/mqtt?token=abc&next=/a?b'])(
  'keeps the path %s across a restart',
  async (wsPath) => {
    await addBroker(wsPath);

    await context.app.restart();

    expect(getPaths()).toEqual([wsPath]);
  },
);

test.each([
  ['replaces', '/mqtt?new', ['?new']],
  ['keeps', '/other?old', ['?old']],
  ['removes', '/mqtt', []],
])('an edit %s the stored query', async (_, wsPath, expectedSecrets) => {
  await addBroker('/mqtt?old');

  await changePath(wsPath);

  expect(getSecrets()).toEqual(expectedSecrets);
});

test('deletes the query with its broker', async () => {
  const { id } = await addBroker('/mqtt?token');

  await getState().removeBroker(id);

  expect(getSecrets()).toEqual([]);
});

test("keeps a duplicate's query when the original is deleted", async () => {
  const { id } = await addBroker('/mqtt?token');
  await getState().duplicateBroker(id);

  await getState().removeBroker(id);
  await context.app.restart();

  expect(getPaths()).toEqual(['/mqtt?token']);
});

test('keeps only the old query when an edit cannot be written', async () => {
  await addBroker('/mqtt?old');
  context.app.dependencies.keyValueStore.setItem = () => Promise.reject(new Error('disk full'));

  await expect(changePath('/mqtt?new')).rejects.toMatchObject({ code: 'writeFailed' });

  expect(getSecrets()).toEqual(['?old']);
});

test('keeps a query that could not be read during one launch', async () => {
  const { secretStore } = context.app.dependencies;
  const { getSecret } = secretStore;
  const { id } = await addBroker('/mqtt?token');
  secretStore.getSecret = async () => null;
  await context.app.restart();
  await getState().duplicateBroker(id);

  secretStore.getSecret = getSecret;
  await context.app.restart();

  expect(getPaths()[0]).toBe('/mqtt?token');
});

test('opens a version 2 document whole', async () => {
  const broker = { ...storedData.documents.brokers.data[0], wsPath: '/mqtt', wasConnected: false };
  const data = [{ ...broker, pathQueryRef: 'pathQuery.1' }];
  context.app.device.items.set('brokers', JSON.stringify({ version: 2, data }));
  context.app.device.secrets.set('pathQuery.1', '?token=abc');

  await context.app.restart();

  expect(getState().brokers).toEqual([{ ...broker, wsPath: '/mqtt?token=abc' }]);
});

describe('a version 1 document with a query', () => {
  const broker = { ...storedData.documents.brokers.data[0], wsPath: '/mqtt?token=abc', wasConnected: false };

  beforeEach(() => {
    context.app.device.items.set('brokers', JSON.stringify({ version: 1, data: [broker] }));
  });

  test('has its query moved out of plain storage at the first launch', async () => {
    await context.app.restart();

    expect(context.app.device.items.get('brokers')).not.toContain('token');
  });

  test('opens whole after the migration', async () => {
    await context.app.restart();
    await context.app.restart();

    expect(getState().brokers).toEqual([broker]);
  });

  test('opens whole when the secure store refuses the query', async () => {
    context.app.dependencies.secretStore.setSecret = () => Promise.reject(new Error('keychain locked'));

    await context.app.restart();
    await context.app.restart();

    expect(getState().brokers).toEqual([broker]);
  });
});
