import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createPhoneApp, renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressControl, typeText } from '../../../dev/testing/userActions';
import { MqttError } from '../../services/mqtt/MqttError';
import { getPublishHref } from '../navigation/routes';

async function openPublish(options: Parameters<typeof getPublishHref>[0] = { topic: 'lamp/set' }) {
  const app = await createPhoneApp();
  const broker = await app.addConnectedBroker();
  await renderApp(app, getPublishHref({ brokerId: broker.id, ...options }));
  return app.fakeBroker;
}

async function typePayload(mode: string, text: string) {
  await pressControl('tab', mode);
  await typeText('Payload', text);
}

function decodePayloads({ publishedMessages }: Awaited<ReturnType<typeof openPublish>>) {
  return publishedMessages.map(({ payload }) => Buffer.from(payload).toString());
}

test('formats JSON only when asked', async () => {
  const fakeBroker = await openPublish({ topic: 'lamp/set', payload: '{"v":5.0}' });

  for (const name of ['Send', 'Format', 'Send']) {
    await pressButton(name);
  }

  expect(decodePayloads(fakeBroker)).toEqual(['{"v":5.0}', '{\n  "v": 5.0\n}']);
});

test('disables Send for invalid JSON, with the line and cause', async () => {
  await openPublish();

  await typePayload('JSON', '{\n"a" 1}');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText('Line 2, column 5: a colon is missing')).toBeOnTheScreen();
});

test('repairs pasted curly quotes', async () => {
  const fakeBroker = await openPublish();
  await typePayload('JSON', '{“a”:1}');

  await pressButton('Fix quotes');
  await pressButton('Send');

  expect(decodePayloads(fakeBroker)).toEqual(['{"a":1}']);
});

test('names the character that Latin-1 lacks', async () => {
  await openPublish({ topic: 'price', payload: '5 €' });

  await pressControl('radio', 'Latin-1');

  expect(screen.getByText(/“€” does not exist in Latin-1/)).toBeOnTheScreen();
});

test('warns of a trailing space in the topic', async () => {
  await openPublish({ topic: 'a/b ' });

  expect(screen.getByText(/ends with a space/)).toBeOnTheScreen();
});

test('says why binary bytes cannot be edited as text', async () => {
  await openPublish();
  await typePayload('Hex', '00ff');

  await pressControl('tab', 'Text');

  expect(screen.getByText(/These bytes are not text/)).toBeOnTheScreen();
});

test('continues at the end of the bytes after a switch to hex', async () => {
  await openPublish({ topic: 'frame', payload: 'hi' });

  await pressControl('tab', 'Hex');
  await pressButton('F');

  expect(screen.getByLabelText('Payload')).toHaveDisplayValue('68 69 F');
});

test('builds a command from suggestions alone', async () => {
  const fakeBroker = await openPublish();
  fakeBroker.deliverMessage('lamp', '{"state":"ON","color":{"x":0.3}}');

  await pressControl('tab', 'JSON');
  for (const name of ['"color"', '"x"', '0.3', '}', '"state"', '"ON"']) {
    await pressButton(`Insert ${name}`);
  }
  await pressButton('Send');

  expect(decodePayloads(fakeBroker)).toEqual(['{"color":{"x":0.3},"state":"ON"}']);
});

test('sends the MQTT 5 properties in the order typed', async () => {
  const fakeBroker = await openPublish();
  await pressButton(/MQTT 5 properties/);
  await typeText('Content type', 'text/plain');
  for (const [index, key] of ['b', '1'].entries()) {
    await pressButton('Add user property');
    await typeText(`User property ${index + 1} name`, key);
  }

  await pressButton('Send');

  expect(fakeBroker.publishedMessages[0].properties).toEqual({
    contentType: 'text/plain',
    userProperties: [
      { key: 'b', value: '' },
      { key: '1', value: '' },
    ],
  });
});

test.each([
  ['acknowledged', 'Acknowledged'],
  ['acknowledgedWithoutSubscribers', 'Acknowledged, no subscribers'],
  [new MqttError('publishRefused', 'refused', { reasonCode: 0x87 }), /^Message refused/],
  [new MqttError('deliveryUnknown', 'dropped'), /^Delivery unknown/],
] as const)('reports the outcome %s in a toast', async (outcome, expectedText) => {
  const fakeBroker = await openPublish();
  fakeBroker.publishOutcome = outcome;
  await pressControl('radio', '1');

  await pressButton('Send');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("refuses a message over the broker's limit, and names the limit", async () => {
  const fakeBroker = await openPublish({ topic: 'lamp', payload: 'x'.repeat(2_000) });
  fakeBroker.serverLimits = { ...fakeBroker.serverLimits, maximumPacketSize: 1_024 };

  await pressButton('Send');

  expect(screen.getByText(/accepts up to 1 KB/)).toBeOnTheScreen();
});

test('treats a draft whose delivery is unknown as unsent when closing', async () => {
  const fakeBroker = await openPublish();
  fakeBroker.publishOutcome = new MqttError('deliveryUnknown', 'dropped');
  await typeText('Payload', 'unlock');
  await pressButton('Send');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Payload')).toHaveDisplayValue('unlock');
});

test('closes without a question after the message is sent', async () => {
  await openPublish();
  await typeText('Payload', 'on');
  await pressButton('Send');

  await pressButton('Close');

  expect(screen).toHavePathname('/');
});

test('sends once for a double tap', async () => {
  const fakeBroker = await openPublish();

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await pressButton('Send');

  expect(fakeBroker.publishedMessages).toHaveLength(1);
});

test('refuses to save a payload over 64 KB as a shortcut', async () => {
  await openPublish();
  await typeText('Payload', 'x'.repeat(65_537));
  await pressButton('Save as shortcut');
  await typeText('Shortcut name', 'Large');

  await pressButton('Save');

  expect(screen.getByText(/A shortcut holds up to 64 KB/)).toBeOnTheScreen();
});

test('says so when the open message is too large to edit', async () => {
  const app = await createPhoneApp();
  const { id: brokerId } = await app.addConnectedBroker();
  await renderApp(app);
  app.fakeBroker.deliverMessage('camera', new Uint8Array(70_000));
  const messageId = app.stores.topicStore.getState().getLiveReader(brokerId).getLatestMessage('camera')!.id;

  act(() => router.push(getPublishHref({ brokerId, topic: 'camera', messageId })));

  expect(screen.getByText(/The payload was left out/)).toBeOnTheScreen();
});

test('invites the user to add a broker when there is none', async () => {
  await renderApp(await createPhoneApp(), getPublishHref());

  expect(screen.getByText('No broker to publish to')).toBeOnTheScreen();
});
