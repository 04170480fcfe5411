import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { advanceTime, createPhoneApp, type PhoneApp, renderApp } from '../../../dev/testing/renderApp';
import { pressButton, typeText } from '../../../dev/testing/userActions';
import { redirectSystemPath } from '../../app/+native-intent';
import { createDraft } from '../../services/publishing/createDraft';
import { createShortcutLink } from '../../services/shortcuts/shortcutLinks';

const CALLBACKS = '?x-success=caller://done&x-error=caller://failed';

let app: PhoneApp;
let link: string;

beforeEach(async () => {
  app = await createPhoneApp();
  const draft = createDraft((await app.addBroker()).id, 'lamp/set', '{"state":"ON"}');
  link = createShortcutLink(
    (await app.stores.templateStore.getState().saveTemplate({ name: 'Lamp on', draft })).id,
  );
  await renderApp(app, '/shortcuts');
});

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressButton(name);
  }
}

/** Does what the router does with a link that arrives while the app is running. */
async function openLink(url: string) {
  act(() => router.navigate(redirectSystemPath({ path: url, initial: false }) as string));
  await advanceTime();
}

function getTemplateNames() {
  return app.stores.templateStore.getState().templates.map(({ name }) => name);
}

describe('the list', () => {
  test('runs a shortcut', async () => {
    await pressButtons('Run Lamp on');

    expect(app.fakeBroker.publishedMessages).toMatchObject([{ topic: 'lamp/set' }]);
  });

  test('duplicates a shortcut', async () => {
    await pressButtons('Actions for Lamp on', 'Duplicate');

    expect(getTemplateNames()).toEqual(['Lamp on', 'Lamp on copy']);
  });

  test('deletes a shortcut after a confirmation', async () => {
    await pressButtons('Actions for Lamp on', 'Delete', 'Delete');

    expect(screen.getByText('No shortcuts yet')).toBeOnTheScreen();
  });

  test('adds a shortcut without sending it', async () => {
    await pressButtons('New shortcut');
    await typeText('Name', 'Bell');
    await typeText('Topic', 'bell');

    await pressButtons('Save');

    expect([getTemplateNames(), app.fakeBroker.connectRequests]).toEqual([['Lamp on', 'Bell'], []]);
    expect(screen).toHavePathname('/shortcuts');
  });
});

describe('a link', () => {
  test('publishes once for each opening', async () => {
    await openLink(link);
    await openLink(link);

    expect(app.fakeBroker.publishedMessages).toHaveLength(2);
  });

  test('does not publish again when the user comes back to its screen', async () => {
    await openLink(link);

    act(() => router.push('/shortcuts'));
    await pressButtons('Back');

    expect(screen.getByText('Sent')).toBeOnTheScreen();
    expect(app.fakeBroker.publishedMessages).toHaveLength(1);
  });

  test('opens x-success after the message is out', async () => {
    await openLink(link + CALLBACKS);

    expect(app.device.openedUrls).toEqual(['caller://done']);
  });

  test('does not reuse the callbacks of an earlier opening', async () => {
    await openLink(link + CALLBACKS);
    await openLink(link);

    expect(app.device.openedUrls).toEqual(['caller://done']);
  });

  test('opens x-error with the reason', async () => {
    app.fakeBroker.refuseConnect();

    await openLink(link + CALLBACKS);

    expect(app.device.openedUrls).toEqual([
      expect.stringContaining('caller://failed?errorCode=notAuthorized&errorMessage=Not%20authorized'),
    ]);
  });

  test('offers a retry after a failure', async () => {
    app.device.setNetworkType('none');
    await openLink(link);
    expect(screen.getByText('No network')).toBeOnTheScreen();
    app.device.setNetworkType('wifi');

    await pressButtons('Try again');

    expect(app.fakeBroker.publishedMessages).toHaveLength(1);
  });

  test("leads to the broker's settings after a refused connection", async () => {
    app.fakeBroker.refuseConnect();
    await openLink(link);

    await pressButtons('Edit broker');

    expect(screen).toHavePathname('/broker-editor');
  });

  test('sends nothing later when the network returns', async () => {
    app.device.setNetworkType('none');
    await openLink(link);

    act(() => app.device.setNetworkType('wifi'));
    await advanceTime(120_000);

    expect(app.fakeBroker.connectRequests).toEqual([]);
  });

  test('with an unknown ID says so and does nothing', async () => {
    await openLink(createShortcutLink('0123') + CALLBACKS);

    expect(screen.getByText('Shortcut not found')).toBeOnTheScreen();
    expect([app.fakeBroker.connectRequests, app.device.openedUrls]).toEqual([[], []]);
  });
});

test('a quick action publishes its shortcut', async () => {
  act(() => app.device.quickActions.chooseAction(0));
  await advanceTime();

  expect(app.fakeBroker.publishedMessages).toHaveLength(1);
});
