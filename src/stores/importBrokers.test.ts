import { createBrokerSettings } from '../../dev/testing/createBrokerSettings';
import { setUpTestApp } from '../../dev/testing/setUpTestApp';
import { createClientId } from '../services/identifiers';
import { importBrokers } from './importBrokers';

const TEMPLATE = {
  name: 'Lamp on',
  topic: 'lamp/set',
  qos: 0,
  retain: false,
  mode: 'text',
  encoding: 'utf8',
  payload: 'ON',
};

const context = setUpTestApp();
const getBrokers = () => context.app.stores.brokerStore.getState().brokers;

function createEntry(settings = {}, fields = {}) {
  return {
    settings: createBrokerSettings(settings),
    hasPassword: false,
    templates: [TEMPLATE],
    favorites: ['lamp'],
    ...fields,
  };
}

test('attaches templates and favorites to the new broker', async () => {
  await importBrokers(context.app.stores, [createEntry()], []);

  const { templateStore, bookmarkStore } = context.app.stores;
  const brokerId = getBrokers()[0].id;
  expect([templateStore.getState().templates, bookmarkStore.getState().favorites]).toMatchObject([
    [{ ...TEMPLATE, brokerId }],
    [{ brokerId, path: 'lamp' }],
  ]);
});

test('overwrites no broker of the same name', async () => {
  const existingBroker = await context.app.addBroker();

  await importBrokers(context.app.stores, [createEntry({ port: 1884 })], []);

  expect(getBrokers()).toMatchObject([existingBroker, { name: 'Home', port: 1884 }]);
});

test('connects nothing, also after a restart', async () => {
  await importBrokers(context.app.stores, [createEntry()], []);

  await context.app.restart();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(context.fakeBroker.connectRequests).toEqual([]);
});

test.each([
  [false, 'full'],
  [true, 'insecure'],
])(
  'with the confirmation %s gives an insecure broker %s validation',
  async (isConfirmed, expectedValidation) => {
    const entry = createEntry({ tls: true, validation: 'insecure' });

    await importBrokers(context.app.stores, [entry], isConfirmed ? [entry] : []);

    expect(getBrokers()[0].validation).toBe(expectedValidation);
  },
);

test('does not connect without the password that the broker had', async () => {
  await importBrokers(context.app.stores, [createEntry({}, { hasPassword: true })], []);
  const { connectionStore } = context.app.stores;

  connectionStore.getState().connect(getBrokers()[0].id);
  await jest.advanceTimersByTimeAsync(100);

  expect(connectionStore.getState().connections[getBrokers()[0].id].lastError.code).toBe('passwordMissing');
});

test.each([
  ['keeps a client ID that the user chose', 'press-02', true],
  ['replaces a client ID that another broker has', 'in-use', false],
  ['replaces a generated client ID', createClientId(), false],
])('%s', async (_, clientId, isKept) => {
  await context.app.addBroker({ clientId: 'in-use' });

  await importBrokers(context.app.stores, [createEntry({ clientId })], []);

  expect(getBrokers()[1].clientId === clientId).toBe(isKept);
});

test('leaves no template behind when the brokers cannot be written', async () => {
  context.app.device.items.set('brokers', 'damaged');
  await context.app.restart();

  await expect(importBrokers(context.app.stores, [createEntry()], [])).rejects.toThrow();

  expect(context.app.stores.templateStore.getState().templates).toEqual([]);
});
