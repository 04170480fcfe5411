import { screen } from 'expo-router/testing-library';

import { advanceTime, createPhoneApp, renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressControl } from '../../../dev/testing/userActions';
import { MqttError } from '../../services/mqtt/MqttError';
import { getRetainedHref } from '../navigation/routes';

const LISTING_DURATION_MS = 2_000;

/** The fake broker retains nothing, so a test delivers what each listing should find. */
async function answerListing(fakeBroker, topics) {
  topics.forEach((topic) => fakeBroker.deliverMessage(topic, 'value', { retain: true }));
  await advanceTime(LISTING_DURATION_MS);
}

async function openCleanup(topics) {
  const app = await createPhoneApp();
  const broker = await app.addBroker();
  await renderApp(app, getRetainedHref(broker.id, null));
  await answerListing(app.fakeBroker, topics);
  return app.fakeBroker;
}

test('says that subscribers will receive an empty message', async () => {
  await openCleanup(['a']);

  expect(screen.getByText(/Subscribers will receive an empty message/)).toBeOnTheScreen();
});

test('sends nothing during the review', async () => {
  const fakeBroker = await openCleanup(['a']);

  expect(fakeBroker.publishedMessages).toEqual([]);
});

test('spares a topic that is deselected', async () => {
  const fakeBroker = await openCleanup(['attic', 'cellar']);

  await pressControl('checkbox', /attic/);
  await pressButton('Clear 1 message');

  expect(fakeBroker.publishedMessages).toMatchObject([
    { topic: 'cellar', retain: true, payload: { length: 0 } },
  ]);
});

test('reports a refusal', async () => {
  const fakeBroker = await openCleanup(['a']);
  fakeBroker.publishOutcome = new MqttError('publishRefused', 'PUBACK 0x87', { reasonCode: 0x87 });

  await pressButton('Clear 1 message');
  await answerListing(fakeBroker, ['a']);

  expect(screen.getByText('The broker refused 1 message')).toBeOnTheScreen();
});

test('reports a message that the broker acknowledged but kept', async () => {
  const fakeBroker = await openCleanup(['a', 'b']);

  await pressButton('Clear 2 messages');
  await answerListing(fakeBroker, ['a']);

  expect(screen.getByText('1 of 2 cleared')).toBeOnTheScreen();
});

test('offers another try when the broker cannot be reached', async () => {
  const app = await createPhoneApp();
  const broker = await app.addBroker();
  app.device.setNetworkType('none');

  await renderApp(app, getRetainedHref(broker.id, null));

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
