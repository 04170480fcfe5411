import { FakeBroker } from '../../dev/fakeMqttClient';
import { createTestApp, type TestApp } from '../../dev/testing/createTestApp';
import { createDraft } from '../services/publishing/createDraft';
import type { PublishTemplate } from '../types/templates';
import { deleteBroker } from './createAppStores';

let app: TestApp;
let fakeBroker: FakeBroker;
let template: PublishTemplate;

beforeEach(async () => {
  fakeBroker = new FakeBroker();
  app = await createTestApp({ createMqttClient: fakeBroker.createMqttClient });
  const draft = createDraft((await app.addBroker()).id, 'door/set', 'unlock');
  template = await app.stores.templateStore.getState().saveTemplate({ name: 'Unlock', draft });
});

afterEach(() => app.dispose());

function openLink(openingId: string) {
  return app.stores.shortcutStore.getState().runShortcutOnce(openingId, template);
}

test('publishes once for one opening, however often it is reported', async () => {
  await Promise.all([openLink('first'), openLink('first')]);
  await openLink('first');

  expect(fakeBroker.publishedMessages).toHaveLength(1);
});

test('publishes again for another opening', async () => {
  await openLink('first');
  await openLink('second');

  expect(fakeBroker.publishedMessages).toHaveLength(2);
});

test('ignores a second run while the first is in progress', async () => {
  const { runShortcut } = app.stores.shortcutStore.getState();

  await Promise.all([runShortcut('row', template), runShortcut('row', template)]);

  expect(fakeBroker.publishedMessages).toHaveLength(1);
});

test('closes a connection that it opened before it reports the outcome', async () => {
  await openLink('first');

  expect(fakeBroker.connectedClients).toEqual([]);
});

test('never sets wasConnected', async () => {
  const observedValues: boolean[] = [];
  app.stores.brokerStore.subscribe(({ brokers }) => observedValues.push(brokers[0].wasConnected));

  await openLink('first');
  await app.restart();

  expect([observedValues, fakeBroker.connectRequests.length]).toEqual([[], 1]);
});

test("leaves the user's own connection open", async () => {
  app.stores.connectionStore.getState().connect(template.brokerId);

  await openLink('first');

  expect(fakeBroker.connectedClients).toHaveLength(1);
});

test('offers the first four templates as quick actions', async () => {
  await app.stores.templateStore.getState().addTemplates([...'abcd'].map((name) => ({ ...template, name })));

  expect(app.device.quickActions.actions.map(({ title }) => title)).toEqual(['Unlock', 'a', 'b', 'c']);
});

test('removes the quick actions of a deleted broker', async () => {
  await deleteBroker(app.stores, template.brokerId);

  expect(app.device.quickActions.actions).toEqual([]);
});
