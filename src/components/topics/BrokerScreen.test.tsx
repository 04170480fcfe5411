import * as Clipboard from 'expo-clipboard';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { advanceTime, createPhoneApp, renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressText } from '../../../dev/testing/userActions';
import type { BranchPath } from '../../types/topics';
import { getBrokerHref } from '../navigation/routes';

async function openTree(topics: string[], path: BranchPath = null) {
  const app = await createPhoneApp();
  const broker = await app.addConnectedBroker();
  topics.forEach((topic) => app.fakeBroker.deliverMessage(topic, 'payload'));
  await advanceTime();
  await renderApp(app, getBrokerHref(broker.id, { path }));

  async function receiveMessage(topic: string, text = 'payload') {
    app.fakeBroker.deliverMessage(topic, text);
    await advanceTime();
  }
  return { app, broker, receiveMessage };
}

function getRowIndex(row: ReturnType<typeof screen.getByTestId>): number {
  return row.props.index ?? getRowIndex(row.parent!);
}

/** FlashList positions its cells absolutely, so the order of the elements is not that of the rows. */
function getRowNames() {
  return screen
    .getAllByTestId('topic-row')
    .sort((first, second) => getRowIndex(first) - getRowIndex(second))
    .map((row) => within(row).getAllByText(/./)[0].props.children);
}

function getCrumbLabels() {
  const crumbs = within(screen.getByLabelText('Topic levels')).getAllByRole('button');
  return crumbs.map((crumb) => crumb.props.accessibilityLabel);
}

describe('rows', () => {
  test('a branch shows its child count, message count, age and latest payload', async () => {
    await openTree(['home/lamp', 'home/lamp', 'home/door']);

    expect(screen.getByText('2 topics · 3 msgs · now')).toBeOnTheScreen();
    expect(screen.getByText('door payload')).toBeOnTheScreen();
  });

  test('the age advances without messages', async () => {
    await openTree(['lamp']);

    await advanceTime(61_000);

    expect(screen.getByText('1 msg · 1 min')).toBeOnTheScreen();
  });

  test('an empty level is labelled and a trailing space is visible', async () => {
    await openTree(['a/', 'a/b '], 'a');

    expect(getRowNames()).toEqual(['(empty)', 'b␣']);
  });

  test("a branch's own message is the first row of its level", async () => {
    await openTree(['z/lamp/availability', 'z/lamp'], 'z/lamp');

    expect(getRowNames()).toEqual(['lamp', 'availability']);
  });

  test('rows keep their natural order while messages arrive', async () => {
    const { receiveMessage } = await openTree(['sensor10', 'sensor2']);

    await receiveMessage('sensor10');

    expect(getRowNames()).toEqual(['sensor2', 'sensor10']);
  });

  test('only the changed row tints', async () => {
    const { receiveMessage } = await openTree(['a', 'b']);

    await receiveMessage('b');

    const rows = screen.getAllByTestId('topic-row');
    expect(rows.map((row) => within(row).queryByTestId('change-tint') !== null)).toEqual([false, true]);
  });

  test.each([
    ['a long press', 'longPress', undefined],
    ["a screen reader's action", 'accessibilityAction', { nativeEvent: { actionName: 'copy' } }],
  ])('%s copies the exact topic', async (_name, eventName, event) => {
    const setString = jest.spyOn(Clipboard, 'setStringAsync').mockClear().mockResolvedValue(true);
    await openTree(['a/b '], 'a');

    fireEvent(screen.getByTestId('topic-row'), eventName, event);
    await advanceTime();

    expect(setString).toHaveBeenCalledWith('a/b ');
  });
});

describe('navigation', () => {
  test('tapping a branch skips the empty levels', async () => {
    await openTree(['a/b/c/d']);

    await pressText('a');

    expect(getCrumbLabels()).toEqual(['All topics', 'a', 'b', 'c']);
  });

  test("the row of a branch's own message opens that message", async () => {
    await openTree(['z/lamp/availability', 'z/lamp'], 'z/lamp');

    await pressText('This topic');

    expect(screen.getByRole('button', { name: 'Publish to this topic' })).toBeOnTheScreen();
  });

  test('a crumb of a skipped level opens it in place of the deeper levels', async () => {
    await openTree(['a/b/c/d', 'a/b/e']);
    await pressText('a');
    await pressText('c');

    await pressButton('a');

    expect(getCrumbLabels()).toEqual(['All topics', 'a']);
  });

  test('Back from a skipped level that a crumb opened does not return to the deeper levels', async () => {
    await openTree(['a/b/c/d', 'a/b/e']);
    await pressText('a');
    await pressText('c');
    await pressButton('a');

    await pressButton('Back');

    expect(getCrumbLabels()).toEqual(['All topics']);
  });

  test('a crumb of a visited level returns to its screen', async () => {
    await openTree(['a/b/c/d', 'a/b/e']);
    await pressText('a');
    await pressText('c');

    await pressButton('All topics');
    await pressButton('Back');

    expect(screen).toHavePathname('/');
  });
});

test('offers no Devices tab without a Zigbee2MQTT bridge', async () => {
  await openTree(['lamp']);

  expect(screen.queryByRole('tab', { name: 'Devices' })).toBeNull();
  expect(screen.getByRole('tab', { name: 'Topics' })).toBeSelected();
});

describe('sorting', () => {
  test.each([
    ['Latest', ['c', 'b', 'a']],
    ['Busiest', ['b', 'a', 'c']],
  ])('%s reorders the rows', async (label, expectedNames) => {
    await openTree(['a', 'b', 'b', 'c']);

    await pressButton('Sort topics: A–Z');
    await pressText(label);

    expect(getRowNames()).toEqual(expectedNames);
  });

  test('the latest order holds while a finger is on the list', async () => {
    const { app, receiveMessage } = await openTree(['a', 'b']);
    await act(() => app.stores.settingsStore.getState().updateSettings({ topicSortOrder: 'latest' }));

    fireEvent(screen.getByText('a'), 'touchStart');
    await receiveMessage('a');
    await advanceTime(5_000);
    expect(getRowNames()).toEqual(['b', 'a']);
    fireEvent(screen.getByText('a'), 'touchEnd');
    await advanceTime(5_000);

    expect(getRowNames()).toEqual(['a', 'b']);
  });
});

describe('actions', () => {
  test('pausing holds the rows and counts the new messages', async () => {
    const { receiveMessage } = await openTree(['a']);

    await pressButton('Pause updates');
    await receiveMessage('b');

    expect(getRowNames()).toEqual(['a']);
    expect(screen.getByText('Paused · 1 new')).toBeOnTheScreen();
  });

  test('the star makes the open branch a favorite', async () => {
    const { app, broker } = await openTree(['a/b'], 'a');

    await pressButton('Add to favorites');

    expect(app.stores.bookmarkStore.getState().favorites).toEqual([{ brokerId: broker.id, path: 'a' }]);
  });

  test.each([
    ['Clear messages', ['b']],
    ['Cancel', ['a/x', 'b']],
  ])('answering "%s" when clearing a branch leaves %j', async (answer, expectedTopics) => {
    const { app, broker } = await openTree(['a/x', 'b'], 'a');
    await pressButton('Broker actions');
    await pressText('Clear messages');

    await pressButton(answer);

    expect(app.stores.topicStore.getState().getLiveReader(broker.id).getBranchTopics(null)).toEqual(
      expectedTopics,
    );
    expect(app.fakeBroker.publishedMessages).toEqual([]);
  });
});
