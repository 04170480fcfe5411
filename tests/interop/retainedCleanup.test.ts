import mqtt from 'mqtt';

import { createTestApp } from '../../dev/testing/createTestApp';
import { waitUntil } from '../../dev/testing/waitUntil';
import { createRetainedStore } from '../../src/stores/retainedStore';
import { startMosquitto } from './support/mosquitto';

let app;
let mosquitto;

afterEach(async () => {
  app.dispose();
  await mosquitto.close();
});

async function publishMessages(messages) {
  const client = await mqtt.connectAsync({
    host: mosquitto.host,
    port: mosquitto.ports.tcp,
    protocolVersion: 5,
  });
  for (const { topic, text = 'value', ...options } of messages) {
    await client.publishAsync(topic, text, { qos: 1, retain: true, ...options });
  }
  await client.endAsync();
}

/** Starts a broker that holds `messages`, and returns the cleanup of `scope` after its first listing. */
async function openCleanup(
  messages,
  { scope = { path: null, isTopicOnly: false }, ...mosquittoOptions } = {},
) {
  mosquitto = await startMosquitto({ configLines: ['set_tcp_nodelay true'], ...mosquittoOptions });
  app = await createTestApp();
  await publishMessages(messages);
  const broker = await app.addBroker({ port: mosquitto.ports.tcp });
  const store = createRetainedStore(app.stores, broker.id, scope);
  const listMessages = async () => {
    await store.getState().listMessages();
    return store.getState().phase.list?.messages;
  };
  return { store, listMessages, messages: await listMessages() };
}

const createMessages = (count) => Array.from({ length: count }, (_, index) => ({ topic: `old/${index}` }));
const getTopics = (messages) => messages.map(({ topic }) => topic);

test('lists the retained value, not the latest message', async () => {
  const { messages } = await openCleanup([
    { topic: 'a', text: 'retained' },
    { topic: 'a', text: 'latest', retain: false },
    { topic: 'b', retain: false },
  ]);

  expect(messages.map(({ payload }) => String(Buffer.from(payload)))).toEqual(['retained']);
});

test.each([
  [false, ['a', 'a/b']],
  [true, ['a']],
])('with isTopicOnly %s lists %j', async (isTopicOnly, expectedTopics) => {
  const { messages } = await openCleanup([{ topic: 'a' }, { topic: 'a/b' }, { topic: 'ab' }], {
    scope: { path: 'a', isTopicOnly },
  });

  expect(getTopics(messages)).toEqual(expectedTopics);
});

test('clears 10,000 topics', async () => {
  const { store, messages, listMessages } = await openCleanup(createMessages(10_000));

  await store.getState().clearMessages(messages);

  expect(store.getState().clearedMessages).toHaveLength(10_000);
  expect(await listMessages()).toEqual([]);
});

test('leaves the remaining topics retained after a cancel', async () => {
  const { store, messages, listMessages } = await openCleanup(createMessages(2_000));
  const clearing = store.getState().clearMessages(messages);
  await waitUntil(() => store.getState().phase.doneCount > 0);

  store.getState().cancel();
  await clearing;

  const remainingMessages = await listMessages();
  expect(remainingMessages.length).toBeGreaterThan(0);
  expect(getTopics([...store.getState().clearedMessages, ...remainingMessages])).toEqual(getTopics(messages));
});

test('restores a value with its MQTT 5 properties', async () => {
  const properties = { contentType: 'text/plain', userProperties: { unit: '°C' } };
  const { store, messages, listMessages } = await openCleanup([{ topic: 'a', text: '21', properties }]);
  await store.getState().clearMessages(messages);

  await store.getState().restoreMessages(store.getState().clearedMessages);

  expect(await listMessages()).toEqual([{ ...messages[0], receivedAt: expect.any(Number) }]);
});

test('reports a subscription that the broker rejects', async () => {
  const { store } = await openCleanup([], {
    scope: { path: 'secret', isTopicOnly: false },
    deniedFilters: ['secret/#'],
  });

  expect(store.getState().phase).toMatchObject({ name: 'failed', failure: { code: 'subscribeRefused' } });
});
