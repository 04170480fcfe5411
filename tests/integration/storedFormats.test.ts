import { gunzipSync } from 'node:zlib';

import initSqlJs from 'sql.js';

import { createTestApp } from '../../dev/testing/createTestApp';
import { readFixtureDer } from '../../dev/testing/importFixtures';
// Written by release 1.0.0. It must never be regenerated.
import storedData from '../../dev/testing/storedDataVersion1.json';
import { parseBrokerFile } from '../../src/services/transfer/brokerFile';

const { documents, secrets, gzippedDatabases, brokerFile } = storedData;
const brokerId = documents.brokers.data[0].id;

let app;

beforeAll(async () => {
  const { Database } = await initSqlJs();
  app = await createTestApp();
  Object.entries(documents).forEach(([key, document]) => app.device.items.set(key, JSON.stringify(document)));
  Object.entries(secrets).forEach(([key, secret]) => app.device.secrets.set(key, secret));
  Object.entries(gzippedDatabases).forEach(([name, base64]) =>
    app.device.databases.set(name, new Database(gunzipSync(Buffer.from(base64, 'base64')))),
  );
  await app.restart();
});

afterAll(() => app.dispose());

test.each([
  ['brokerStore', { brokers: documents.brokers.data }],
  ['certificateStore', { certificates: documents.certificates.data }],
  ['templateStore', { templates: documents.templates.data }],
  ['bookmarkStore', documents.bookmarks.data],
  ['settingsStore', documents.settings.data],
])('%s opens its version 1 document whole', (storeName, expectedState) => {
  expect(app.stores[storeName].getState()).toMatchObject(expectedState);
});

test('reads a version 1 password', async () => {
  expect(await app.stores.brokerStore.getState().getPassword(brokerId)).toBe('version-one');
});

test('reads version 1 certificates', async () => {
  const [broker] = app.stores.brokerStore.getState().brokers;

  expect(await app.stores.certificateStore.getState().loadTlsOptions(broker)).toMatchObject({
    trustAnchors: [readFixtureDer('ca-ec.pem')],
    identity: { pkcs12: expect.any(Uint8Array), passphrase: expect.any(String) },
  });
});

test('reads a version 1 last message', () => {
  expect(app.stores.topicStore.getState().getLiveReader(brokerId).getLatestMessage('lamp')).toMatchObject({
    payload: Uint8Array.of(0x00, 0xff, 0x10),
    qos: 1,
    retain: true,
    receivedAt: 1_799_600_000_000,
    properties: { correlationData: Uint8Array.of(1, 2), userProperties: [{ key: 'b', value: '1' }] },
  });
});

test('reads a version 1 recent publish', async () => {
  await app.stores.publishStore.getState().loadRecentPublishes(brokerId);

  expect(app.stores.publishStore.getState().recentPublishes[brokerId]).toMatchObject([
    {
      draft: {
        topic: 'lamp/set',
        payload: '{"state":"ON"}',
        properties: { contentType: 'application/json' },
      },
    },
  ]);
});

test('imports a version 1 broker file whole', () => {
  expect(parseBrokerFile(Buffer.from(JSON.stringify(brokerFile)))).toMatchObject(brokerFile.brokers);
});
