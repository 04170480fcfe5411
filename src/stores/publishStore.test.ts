import { FakeBroker } from '../../dev/fakeMqttClient';
import { createTestApp, type TestApp } from '../../dev/testing/createTestApp';
import { RECENT_PUBLISH_DATABASE } from '../database/recentPublishRepository';
import { createDraft } from '../services/publishing/createDraft';
import { deleteBroker } from './createAppStores';

let app: TestApp;
let fakeBroker: FakeBroker;
let brokerId: string;

beforeEach(async () => {
  fakeBroker = new FakeBroker();
  app = await createTestApp({ createMqttClient: fakeBroker.createMqttClient });
  brokerId = (await app.addBroker()).id;
});

afterEach(() => app.dispose());

async function sendPayloads(payloads: string[], targetBrokerId = brokerId) {
  for (const payload of payloads) {
    await app.stores.publishStore.getState().sendDraft(createDraft(targetBrokerId, 'lamp', payload));
  }
}

async function loadRecentPayloads() {
  await app.stores.publishStore.getState().loadRecentPublishes(brokerId);
  return app.stores.publishStore.getState().recentPublishes[brokerId]?.map(({ draft }) => draft.payload);
}

test('connects to send, and stays connected', async () => {
  await sendPayloads(['on']);

  expect(app.stores.connectionStore.getState().connections[brokerId]?.status).toBe('connected');
});

test('does not connect for an invalid draft', async () => {
  const outcome = await app.stores.publishStore.getState().sendDraft(createDraft(brokerId, 'lamp/#'));

  expect([outcome, fakeBroker.connectRequests]).toEqual([{ status: 'invalid' }, []]);
});

test('keeps the last 20 publishes, newest first', async () => {
  const payloads = Array.from({ length: 21 }, (_, index) => String(index));

  await sendPayloads(payloads);

  expect(await loadRecentPayloads()).toEqual(payloads.slice(1).reverse());
});

test("does not count another broker's publishes", async () => {
  await sendPayloads(['own']);

  await sendPayloads([...'abcdefghijklmnopqrstu'], (await app.addBroker()).id);

  expect(await loadRecentPayloads()).toEqual(['own']);
});

test('moves a repeated publish to the top', async () => {
  await sendPayloads(['on', 'off', 'on']);

  expect(await loadRecentPayloads()).toEqual(['on', 'off']);
});

test('does not list a failed publish', async () => {
  fakeBroker.refuseConnect();

  await sendPayloads(['on']);

  expect(await loadRecentPayloads()).toEqual([]);
});

test('keeps the exact text across a restart', async () => {
  const payload = "'); DROP TABLE recent_publishes; --\u0000😀";
  await sendPayloads([payload]);
  await loadRecentPayloads();

  await app.restart();

  expect(await loadRecentPayloads()).toEqual([payload]);
});

test('deletes recent publishes with their broker', async () => {
  await sendPayloads(['on']);

  await deleteBroker(app.stores, brokerId);

  expect(await loadRecentPayloads()).toEqual([]);
});

describe('with a damaged database', () => {
  beforeEach(async () => {
    await sendPayloads(['on']);
    await loadRecentPayloads();
    app.device.databases.get(RECENT_PUBLISH_DATABASE.name)!.run("UPDATE recent_publishes SET draft = '{'");
    await loadRecentPayloads();
  });

  test('adds a notice', () => {
    expect(app.stores.noticeStore.getState().notices).toEqual([
      { kind: 'discarded', subject: 'recentPublishes' },
    ]);
  });

  test('starts a new list', async () => {
    await sendPayloads(['off']);

    expect(await loadRecentPayloads()).toEqual(['off']);
  });
});
