import { setUpTestApp } from '../../dev/testing/setUpTestApp';

const context = setUpTestApp();
const getSettings = () => context.app.stores.settingsStore.getState();
const getNotices = () => context.app.stores.noticeStore.getState().notices;

async function restartWithDocument(text) {
  context.app.device.items.set('settings', text);
  await context.app.restart();
}

describe.each([
  ['truncated JSON', '{"version":1,"data":{"the'],
  ['a value outside the schema', '{"version":1,"data":{"theme":"sepia"}}'],
  [
    'a newer version',
    '{"version":2,"data":{"theme":"dark","keepScreenAwake":false,"topicSortOrder":"name"}}',
  ],
])('a document with %s', (_, text) => {
  beforeEach(() => restartWithDocument(text));

  test('is reported', () => {
    expect(getNotices()).toMatchObject([{ kind: 'unreadable', subject: 'settings' }]);
  });

  test('is never overwritten', async () => {
    await expect(getSettings().updateSettings({ theme: 'light' })).rejects.toMatchObject({
      code: 'documentUnreadable',
    });

    expect(context.app.device.items.get('settings')).toBe(text);
  });
});

test('starting over keeps a backup of the unreadable text', async () => {
  await restartWithDocument('damaged');

  await getNotices()[0].startOver();

  expect([...context.app.device.items].filter(([, text]) => text === 'damaged')).toEqual([
    [expect.stringMatching(/^settings\.backup\./), 'damaged'],
  ]);
});

test('starting over lets changes be saved again', async () => {
  await restartWithDocument('damaged');
  await getNotices()[0].startOver();

  await getSettings().updateSettings({ theme: 'dark' });
  await context.app.restart();

  expect(getSettings().theme).toBe('dark');
});

test('reverts a change whose write fails', async () => {
  context.app.dependencies.keyValueStore.setItem = () => Promise.reject(new Error('disk full'));

  await expect(getSettings().updateSettings({ theme: 'dark' })).rejects.toMatchObject({
    code: 'writeFailed',
  });

  expect(getSettings().theme).toBe('system');
});

test('keeps both of two changes made at once', async () => {
  await Promise.all([
    getSettings().updateSettings({ theme: 'dark' }),
    getSettings().updateSettings({ keepScreenAwake: true }),
  ]);

  await context.app.restart();

  expect(getSettings()).toMatchObject({ theme: 'dark', keepScreenAwake: true });
});
