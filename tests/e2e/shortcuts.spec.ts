import { expect, getVisibleText, readClipboard, test } from './support/fixtures';
import { addTemplate, fillDraft, getButton, getPayloadInput, getPublishedLines } from './support/publishing';

const LAMP_ON_LINE = 'home/lamp/set {"state":"ON"}';

test('acceptance check 11: Shortcut publish', async ({ page, broker, addBroker, openApp }) => {
  await addBroker({}, { isConnected: false });
  await openApp('/publish');
  await fillDraft(page, 'home/lamp/set', 'JSON', '{"state":"ON"}');
  await getButton(page, 'Save as shortcut').click();
  await page.getByRole('textbox', { name: 'Shortcut name' }).fill('Lamp on');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('status')).toHaveText(/Shortcut saved/);
  await openApp('/shortcuts');
  await getButton(page, 'Actions for Lamp on').click();
  await page.getByRole('button', { name: 'Copy link' }).click();
  await expect(page.getByRole('status')).toHaveText(/Link copied/);

  await openApp((await readClipboard(page)).replace('topicscope:/', ''));

  await expect(page.getByRole('heading', { name: 'Sent' })).toBeVisible();
  await expect.poll(() => getPublishedLines(broker)).toEqual([LAMP_ON_LINE]);
});

test.describe('with a stored shortcut', () => {
  let path: string;

  test.beforeEach(async ({ storedApp, addBroker }) => {
    const { id: brokerId } = await addBroker({}, { isConnected: false });
    path = `/shortcut/${(await addTemplate(storedApp, brokerId, 'Lamp on', { qos: 1 })).id}`;
  });

  test('a link cannot alter the topic or payload', async ({ page, broker, openApp }) => {
    await openApp(`${path}?topic=door&payload=open`);

    await expect(page.getByRole('heading', { name: 'Acknowledged' })).toBeVisible();
    expect(getPublishedLines(broker)).toEqual([LAMP_ON_LINE]);
  });

  test('a restored launch does not publish again', async ({ page, broker, openApp }) => {
    await openApp(path);
    await expect(page.getByRole('heading', { name: 'Acknowledged' })).toBeVisible();

    await page.reload();

    await expect(getVisibleText(page, 'Disconnected')).toBeVisible();
    expect(getPublishedLines(broker)).toEqual([LAMP_ON_LINE]);
  });

  test('a link closes the connection that it opened', async ({ page, broker, openApp }) => {
    await openApp(path);
    await getButton(page, 'Done').click();

    await expect.poll(() => broker.aedes.connectedClients).toBe(0);
  });

  test('a link opens its x-success URL unchanged', async ({ page, openApp }) => {
    const successUrl = 'shortcuts://x-callback-url/done?name=a%2Fb&n=1';
    const openedUrl = page.waitForEvent('console', (message) => message.text().startsWith('Open URL'));

    await openApp(`${path}?x-success=${encodeURIComponent(successUrl)}`);

    expect((await openedUrl).text()).toBe(`Open URL: ${successUrl}`);
  });

  test('an edited shortcut sends its new payload', async ({ page, broker, openApp }) => {
    await openApp('/shortcuts');
    await getButton(page, 'Actions for Lamp on').click();
    await page.getByRole('button', { name: 'Edit' }).click();
    await getPayloadInput(page).fill('{"state":"OFF"}');
    await getButton(page, 'Save').click();

    await getButton(page, 'Run Lamp on').click();

    await expect.poll(() => getPublishedLines(broker)).toEqual(['home/lamp/set {"state":"OFF"}']);
  });
});
