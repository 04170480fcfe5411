import { createTestDependencies } from '../../dev/testing/createTestDependencies';
import { createDraft } from '../services/publishing/createDraft';
import { createNoticeStore } from './noticeStore';
import { createTemplateStore } from './templateStore';

const LAMP_ON = { name: 'Lamp on', draft: createDraft('home', 'lamp/set', '{"state":"ON"}') };

async function launchStore(dependencies = createTestDependencies().dependencies) {
  const store = createTemplateStore({ dependencies, noticeStore: createNoticeStore() });
  await store.getState().load();
  return { ...store.getState(), getTemplates: () => store.getState().templates, dependencies };
}

function createHexInput(byteCount: number) {
  return {
    name: 'Frame',
    draft: { ...LAMP_ON.draft, mode: 'hex' as const, payload: 'AB '.repeat(byteCount) },
  };
}

test('keeps a template across a restart', async () => {
  const store = await launchStore();
  const template = await store.saveTemplate(LAMP_ON);

  expect((await launchStore(store.dependencies)).getTemplates()).toEqual([template]);
});

test('names a template by 128 random bits', async () => {
  expect((await (await launchStore()).saveTemplate(LAMP_ON)).id).toMatch(/^[0-9a-f]{32}$/);
});

test('keeps the ID and index of an edited template', async () => {
  const store = await launchStore();
  const first = await store.saveTemplate(LAMP_ON);
  const second = await store.saveTemplate(LAMP_ON);

  await store.saveTemplate({ ...LAMP_ON, templateId: first.id, name: 'Renamed' });

  expect(store.getTemplates()).toEqual([{ ...first, name: 'Renamed' }, second]);
});

test('gives a duplicate its own ID', async () => {
  const store = await launchStore();
  const template = await store.saveTemplate(LAMP_ON);

  await store.duplicateTemplate(template);

  expect(store.getTemplates()[1]).toEqual({
    ...template,
    name: 'Lamp on copy',
    id: expect.not.stringMatching(template.id),
  });
});

test('moves a template to another index', async () => {
  const store = await launchStore();
  await store.addTemplates(['a', 'b', 'c'].map((name) => ({ ...LAMP_ON.draft, name })));

  await store.moveTemplate(2, 0);

  expect(store.getTemplates().map(({ name }) => name)).toEqual(['c', 'a', 'b']);
});

test('accepts a payload of 64 KB', async () => {
  const store = await launchStore();

  await store.saveTemplate(createHexInput(65_536));

  expect(store.getTemplates()).toHaveLength(1);
});

test('refuses a payload over 64 KB', async () => {
  await expect((await launchStore()).saveTemplate(createHexInput(65_537))).rejects.toMatchObject({
    code: 'payloadTooLarge',
  });
});

test('refuses a template that would make the stored document unreadable on Android', async () => {
  const store = await launchStore();
  for (let index = 0; index < 7; index += 1) {
    await store.saveTemplate(createHexInput(65_536));
  }

  await expect(store.saveTemplate(createHexInput(65_536))).rejects.toMatchObject({ code: 'storageFull' });
});

test("deletes only the removed broker's templates", async () => {
  const store = await launchStore();
  await store.saveTemplate(LAMP_ON);
  const otherTemplate = await store.saveTemplate({ name: 'Other', draft: createDraft('factory', 'a') });

  await store.removeBroker('home');

  expect(store.getTemplates()).toEqual([otherTemplate]);
});
