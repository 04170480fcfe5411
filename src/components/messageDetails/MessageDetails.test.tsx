import { screen } from 'expo-router/testing-library';

import { DETAILS_TOPIC, openMessageDetails } from '../../../dev/testing/openMessageDetails';
import { advanceTime } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';
import { createDeviceListMessage } from '../../../dev/testing/zigbeeFixtures';

const HOUR_MS = 3_600_000;

describe('summary', () => {
  test('shows the topic, QoS, size and content type', async () => {
    await openMessageDetails(['ON'], { fields: { qos: 1, properties: { contentType: 'text/plain' } } });

    for (const text of [DETAILS_TOPIC, 'QoS 1', '2 B', 'text/plain']) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  test('shows the retain flag per message', async () => {
    const { deliverMessage } = await openMessageDetails(['ON'], { fields: { retain: true } });

    await deliverMessage('OFF');
    expect(screen.queryByText('Retained')).toBeNull();

    await pressButton('Older');
    expect(screen.getByText('Retained')).toBeVisible();
  });

  test('shows an old message with its real age', async () => {
    await openMessageDetails(['ON'], { fields: { receivedAt: Date.now() - 3.5 * HOUR_MS } });

    expect(screen.getByText('Home · 3 h ago')).toBeVisible();
  });

  test('moves the delivery facts to the header on a low screen', async () => {
    await openMessageDetails(['ON'], { fields: { retain: true }, windowSize: { width: 844, height: 390 } });

    expect(screen.getByText('now · Retained · QoS 0 · 2 B')).toBeVisible();
  });

  test('lists user properties in order, with repeated keys', async () => {
    const userProperties = [
      { key: 'b', value: '1' },
      { key: '1', value: '2' },
      { key: 'b', value: '3' },
    ];
    await openMessageDetails(['ON'], { fields: { properties: { userProperties } } });

    await pressButton(/MQTT 5 properties/);

    const propertyRows = screen.getAllByHintText('Copies the value').slice(0, 3);
    userProperties.forEach(({ key, value }, index) => {
      expect(propertyRows[index]).toHaveTextContent(key + value, { exact: false });
    });
  });
});

describe('history', () => {
  test('the view follows the latest message', async () => {
    const { deliverMessage } = await openMessageDetails(['first']);

    await deliverMessage('second');

    expect(screen.getByText('second')).toBeVisible();
  });

  test('an older message stays open, and "Newer" shows the count', async () => {
    const { deliverMessage } = await openMessageDetails(['first', 'second']);
    await pressButton('Older');

    await deliverMessage('third');

    expect(screen.getByText('first')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Newer (2)' })).toBeEnabled();
  });

  test('stepping to the latest message follows again', async () => {
    const { deliverMessage } = await openMessageDetails(['first', 'second']);
    await pressButton('Older');
    await pressButton('Newer (1)');

    await deliverMessage('third');

    expect(screen.getByText('third')).toBeVisible();
  });

  test('an open message stays after the history drops it', async () => {
    const { app, deliverMessage } = await openMessageDetails(['first', 'second']);
    await pressButton('Older');

    Array.from({ length: 99 }, () => app.fakeBroker.deliverMessage(DETAILS_TOPIC, 'later'));
    await deliverMessage('last');

    expect(screen.getByText('first')).toBeVisible();
    expect(screen.getByText('No longer in history')).toBeVisible();
  });

  test('the same payload twice gives two entries', async () => {
    await openMessageDetails(['same', 'same'], { tab: 'history' });

    expect(screen.getAllByText('same')).toHaveLength(2);
  });

  test('an entry of the History tab opens its message', async () => {
    await openMessageDetails(['first', 'second'], { tab: 'history' });

    await pressButton(/first/);

    expect(screen.getByLabelText('Payload content')).toHaveTextContent(/first/);
  });

  test('says when the requested message is no longer stored', async () => {
    await openMessageDetails(['latest'], { messageId: 999 });

    expect(screen.getByText(/no longer stored/)).toBeVisible();
  });
});

describe('tabs', () => {
  test('Changes appears with the second message', async () => {
    const { deliverMessage } = await openMessageDetails(['first']);
    expect(screen.queryByRole('tab', { name: 'Changes' })).toBeNull();

    await deliverMessage('second');

    expect(screen.getByRole('tab', { name: 'Changes' })).toBeVisible();
  });

  test('Chart appears with a numeric value', async () => {
    const { deliverMessage } = await openMessageDetails(['starting']);
    expect(screen.queryByRole('tab', { name: 'Chart' })).toBeNull();

    await deliverMessage('21.5');

    expect(screen.getByRole('tab', { name: 'Chart' })).toBeVisible();
  });
});

describe('without a payload', () => {
  test('zero bytes are labelled "Empty"', async () => {
    await openMessageDetails(['']);

    expect(screen.getByText('Empty')).toBeVisible();
  });

  test('a skipped packet shows its size and "Too large to load"', async () => {
    await openMessageDetails([''], { fields: { size: 100 * 1024 * 1024 } });

    expect(screen.getByText('Too large to load')).toBeVisible();
    expect(screen.getByText('100 MB')).toBeVisible();
  });

  test('a topic without a message shows the first one that arrives', async () => {
    const { deliverMessage } = await openMessageDetails([]);
    expect(screen.getByText('Waiting for a message')).toBeVisible();

    await deliverMessage('first');

    expect(screen.getByText('first')).toBeVisible();
  });
});

test('opening a topic records it as recent', async () => {
  const { app, broker } = await openMessageDetails(['ON']);

  expect(app.stores.bookmarkStore.getState().recents).toEqual([{ brokerId: broker.id, path: DETAILS_TOPIC }]);
});

describe('the Controls button', () => {
  test('opens the Zigbee device that reports on the topic', async () => {
    const { app, broker } = await openMessageDetails(['{"state":"ON"}']);
    const { topic, text } = createDeviceListMessage(
      [{ ieee_address: '0x01', friendly_name: 'lamp' }],
      'home',
    );
    app.fakeBroker.deliverMessage(topic, text);
    await advanceTime();

    await pressButton('Controls');

    expect(screen).toHavePathname(`/brokers/${broker.id}/device`);
  });

  test('is absent on any other topic', async () => {
    await openMessageDetails(['{"state":"ON"}']);

    expect(screen.queryByRole('button', { name: 'Controls' })).toBeNull();
  });
});
