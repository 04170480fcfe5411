import { expect, readClipboard } from '../e2e/support/fixtures';
import { fillDraft, getButton } from '../e2e/support/publishing';
import { startMosquittoSub } from '../interop/support/mosquittoClients';
import { addAndOpenBroker, test } from './support/fixtures';

test('saves a shortcut and fires it from a cold start', async ({ page, mosquitto, openApp, runStep }) => {
  const port = mosquitto.ports.tcp;
  const lampSubscriber = await startMosquittoSub({ port, topic: 'home/#' });
  await openApp();

  await runStep('add the broker and write the message', async () => {
    await addAndOpenBroker(page, `${mosquitto.host}:${port}`);
    await getButton(page, 'Publish').click();
    await fillDraft(page, 'home/lamp/set', 'JSON', '{"state":"ON"}');
  });

  await runStep('name the shortcut', async () => {
    await getButton(page, 'Save as shortcut').click();
    await page.getByRole('textbox', { name: 'Shortcut name' }).fill('Lamp on');
  });

  await runStep('save it', async () => {
    await getButton(page, 'Save').click();
    await expect(page.getByRole('status')).toHaveText(/Shortcut saved/);
  });

  await runStep('copy its link', async () => {
    await getButton(page, 'Copy link').click();
    await expect(page.getByRole('status')).toHaveText(/Link copied/);
  });

  await runStep('launch the app with the link', async () => {
    await openApp((await readClipboard(page)).replace('topicscope:/', ''));
    await expect(page.getByRole('heading', { name: 'Sent' })).toBeVisible();
  });

  expect(await lampSubscriber.messages).toMatchObject([
    { topic: 'home/lamp/set', payload: Buffer.from('{"state":"ON"}') },
  ]);
});
