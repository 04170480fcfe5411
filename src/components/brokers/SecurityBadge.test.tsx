import { screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { PHONE_WINDOW } from '../../../dev/testing/openMessageDetails';
import { advanceTime, createPhoneApp, renderApp } from '../../../dev/testing/renderApp';
import { pressText, typeText } from '../../../dev/testing/userActions';
import { createDeviceListMessage, getSampleDevice } from '../../../dev/testing/zigbeeFixtures';
import { createDraft } from '../../services/publishing/createDraft';
import {
  getBrokerHref,
  getDeviceHref,
  getMessageHref,
  getPublishHref,
  getRetainedHref,
  getSearchHref,
} from '../navigation/routes';

const INSECURE_SETTINGS = { name: 'Lab', tls: true, validation: 'insecure' } as const;

// A tablet's sidebar would add the locks of its recent topics.
beforeEach(() => Dimensions.set({ window: PHONE_WINDOW }));

/** Returns an app whose broker has a topic, a Zigbee device and a shortcut. */
async function createAppWithBroker(settings) {
  const app = await createPhoneApp();
  const { id: brokerId } = await app.addConnectedBroker(settings);
  const deviceList = createDeviceListMessage();
  app.fakeBroker.deliverMessage(deviceList.topic, deviceList.text);
  app.fakeBroker.deliverMessage('valve', 'shut');
  const draft = createDraft(brokerId, 'valve/set', 'open');
  await app.stores.templateStore.getState().saveTemplate({ name: 'Open valve', draft });
  await advanceTime();
  return { app, brokerId };
}

function countRedLocks() {
  return (
    screen.queryAllByLabelText('Unverified certificate').length + screen.queryAllByText('Unverified').length
  );
}

describe.each([
  ['the broker list', () => undefined],
  ['the topic tree', (brokerId) => getBrokerHref(brokerId)],
  ['message details', (brokerId) => getMessageHref(brokerId, 'valve')],
  ['retained messages', (brokerId) => getRetainedHref(brokerId, null)],
  [
    'a device',
    (brokerId) => getDeviceHref(brokerId, 'zigbee2mqtt', getSampleDevice('Desk lamp').ieeeAddress),
  ],
  ['Publish', (brokerId) => getPublishHref({ brokerId })],
  ['Search', (brokerId) => getSearchHref(brokerId)],
  ['Shortcuts', () => '/shortcuts'],
])('the screen of %s', (_name, getHref) => {
  test.each([
    ['insecure', 1],
    ['full', 0],
  ])('with %s validation has %i red locks', async (validation, expectedCount) => {
    const { app, brokerId } = await createAppWithBroker({ tls: true, validation });

    await renderApp(app, getHref(brokerId));

    expect(countRedLocks()).toBe(expectedCount);
  });
});

test('a search result has the red lock', async () => {
  const { app } = await createAppWithBroker(INSECURE_SETTINGS);
  await renderApp(app, getSearchHref());

  await typeText('Search', 'shut');
  await advanceTime(1_000);

  expect(countRedLocks()).toBe(1);
});

test.each([
  ['Search', getSearchHref(), 'All brokers'],
  ['Publish', getPublishHref(), 'Broker'],
])('the broker menu of %s has the red lock', async (_name, href, menuLabel) => {
  const app = await createPhoneApp();
  await app.addBroker();
  await app.addBroker(INSECURE_SETTINGS);
  await renderApp(app, href);

  await pressText(menuLabel);

  expect(screen.getByRole('radio', { name: /^Lab/ })).toContainElement(
    screen.getByLabelText('Unverified certificate'),
  );
});

test('a favorite in the sidebar of a tablet has the red lock', async () => {
  const { app, brokerId } = await createAppWithBroker(INSECURE_SETTINGS);
  await app.stores.bookmarkStore.getState().toggleFavorite({ brokerId, path: 'valve' });
  Dimensions.set({ window: { ...PHONE_WINDOW, width: 834, height: 1194 } });

  await renderApp(app);

  expect(screen.getByTestId('favorite-row')).toContainElement(
    screen.getByLabelText('Unverified certificate'),
  );
});
