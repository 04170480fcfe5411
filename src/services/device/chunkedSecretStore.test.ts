import { createChunkedSecretStore } from './chunkedSecretStore';

const LARGE_SECRET = 'Schlüssel 🔑 '.repeat(1_000);

function createStore() {
  const items = new Map();
  const keychain = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
  return { items, keychain, store: createChunkedSecretStore(keychain) };
}

test.each([
  ['an empty', ''],
  ['a short', 'password'],
  ['a large', LARGE_SECRET],
])('reads %s secret back', async (_, secret) => {
  const { store } = createStore();

  await store.setSecret('key', secret);

  expect(await store.getSecret('key')).toBe(secret);
});

test('keeps every keychain value under 2 KB', async () => {
  const { store, items } = createStore();

  await store.setSecret('key', LARGE_SECRET);

  expect(Math.max(...[...items.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(2_000);
});

test('leaves no chunk behind after a large secret is replaced and deleted', async () => {
  const { store, items } = createStore();
  await store.setSecret('key', LARGE_SECRET);
  await store.setSecret('key', 'short');

  await store.deleteSecret('key');

  expect(items.size).toBe(0);
});

test('treats a secret with a missing chunk as missing', async () => {
  const { store, items } = createStore();
  await store.setSecret('key', LARGE_SECRET);

  items.delete('key.1');

  expect(await store.getSecret('key')).toBeNull();
});

test('treats a failed read as a missing secret', async () => {
  const { store, keychain } = createStore();
  await store.setSecret('key', 'password');

  keychain.getItem = () => Promise.reject(new Error('keystore invalidated'));

  expect(await store.getSecret('key')).toBeNull();
});
