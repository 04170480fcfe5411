import { createBrokerSettings } from '../../dev/testing/createBrokerSettings';
import { setUpTestApp } from '../../dev/testing/setUpTestApp';

const context = setUpTestApp();
const getState = () => context.app.stores.brokerStore.getState();

function failWrites() {
  context.app.dependencies.keyValueStore.setItem = () => Promise.reject(new Error('disk full'));
}

test('keeps a broker across a restart', async () => {
  const broker = await context.app.addBroker({
    will: { topic: 'status', payload: 'gone', qos: 1, retain: true },
  });

  await context.app.restart();

  expect(getState().brokers).toEqual([broker]);
});

test('replaces a blank client ID with a generated one', async () => {
  const broker = await context.app.addBroker({ clientId: '' });

  expect(broker.clientId).not.toBe('');
});

test('keeps a generated client ID through an edit', async () => {
  const broker = await context.app.addBroker({ clientId: '' });

  const editedBroker = await getState().saveBroker({
    brokerId: broker.id,
    settings: { ...broker, name: 'Office' },
  });

  expect(editedBroker.clientId).toBe(broker.clientId);
});

test('keeps the password out of plain storage', async () => {
  await context.app.addBroker({}, 'correct horse');

  expect(context.app.device.items.get('brokers')).not.toContain('correct horse');
});

test.each([
  ['keeps the password when none is given', undefined, ['old']],
  ['replaces the password', 'new', ['new']],
  ['removes the password', null, []],
])('an edit %s', async (_, password, expectedSecrets) => {
  const broker = await context.app.addBroker({}, 'old');

  await getState().saveBroker({ brokerId: broker.id, settings: broker, password });

  expect([...context.app.device.secrets.values()]).toEqual(expectedSecrets);
});

test('keeps the old password when an edit cannot be written', async () => {
  const broker = await context.app.addBroker({}, 'old');
  failWrites();

  await expect(
    getState().saveBroker({ brokerId: broker.id, settings: broker, password: 'new' }),
  ).rejects.toThrow();

  expect(await getState().getPassword(broker.id)).toBe('old');
});

test('keeps the old password when another change follows an edit that cannot be written', async () => {
  const broker = await context.app.addBroker({}, 'old');
  jest.spyOn(context.app.dependencies.keyValueStore, 'setItem').mockImplementationOnce(async () => {
    void getState().setWasConnected(broker.id, true);
    throw new Error('disk full');
  });

  await expect(
    getState().saveBroker({ brokerId: broker.id, settings: broker, password: 'new' }),
  ).rejects.toThrow();
  await context.app.restart();

  expect(await getState().getPassword(broker.id)).toBe('old');
});

test('stores no secret for a broker that cannot be written', async () => {
  failWrites();

  await expect(
    getState().saveBroker({ settings: createBrokerSettings(), password: 'new' }),
  ).rejects.toThrow();

  expect(context.app.device.secrets.size).toBe(0);
});

test("keeps a duplicate's password when the original is deleted", async () => {
  const original = await context.app.addBroker({}, 'secret');
  const copy = await getState().duplicateBroker(original.id);

  await getState().removeBroker(original.id);

  expect(await getState().getPassword(copy.id)).toBe('secret');
});

test('gives a duplicate its own client ID', async () => {
  const original = await context.app.addBroker({ clientId: 'kitchen' });

  expect((await getState().duplicateBroker(original.id)).clientId).not.toBe('kitchen');
});

test('makes a duplicate ask for a password that cannot be read', async () => {
  const original = await context.app.addBroker({}, 'secret');
  context.app.device.secrets.clear();

  const copy = await getState().duplicateBroker(original.id);

  expect(await getState().getPassword(copy.id)).toBeNull();
});

test('keeps the order across a restart', async () => {
  for (const name of ['A', 'B', 'C']) await context.app.addBroker({ name });
  await getState().moveBroker(0, 2);

  await context.app.restart();

  expect(getState().brokers.map(({ name }) => name)).toEqual(['B', 'C', 'A']);
});
