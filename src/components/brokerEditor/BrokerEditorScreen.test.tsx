import { screen } from 'expo-router/testing-library';

import { readFixture } from '../../../dev/testing/importFixtures';
import { createPhoneApp, renderApp } from '../../../dev/testing/renderApp';
import { pressControl, typeText } from '../../../dev/testing/userActions';
import { getBrokerEditorHref } from '../navigation/routes';

let app;

const getField = (label) => screen.getByLabelText(label);
const getBrokers = () => app.stores.brokerStore.getState().brokers;

beforeEach(async () => {
  app = await createPhoneApp();
});

describe('a new broker', () => {
  beforeEach(async () => {
    await renderApp(app, getBrokerEditorHref());
    await typeText('Host', 'broker.example');
  });

  test('is saved with MQTT 5, the filter # and a generated client ID', async () => {
    await pressControl('button', 'Save');

    expect(getBrokers()).toMatchObject([
      {
        mqttVersion: '5',
        subscriptions: [{ filter: '#', qos: 0 }],
        clientId: expect.stringMatching(/^\w{1,23}$/),
      },
    ]);
  });

  test('is not saved with port 70000', async () => {
    await typeText('Port', '70000');
    await pressControl('button', 'Save');

    expect(screen.getByText('Port must be 1–65535')).toBeOnTheScreen();
    expect(getBrokers()).toEqual([]);
  });

  test('takes host, port, transport, TLS and path from a pasted URL', async () => {
    await typeText('Host', ' wss://other.example:8084/ws ');
    await pressControl('button', 'Save');

    expect(getBrokers()).toMatchObject([
      { host: 'other.example', port: 8084, transport: 'ws', tls: true, wsPath: '/ws' },
    ]);
  });

  test('takes the default port of a pasted URL without one', async () => {
    await typeText('Port', '1884');
    await typeText('Host', 'mqtts://other.example');

    expect(getField('Port')).toHaveDisplayValue('8883');
  });

  test('keeps the password of a pasted URL only in the secure store', async () => {
    await typeText('Host', 'operator:test-password@other.example');
    await pressControl('button', 'Save');

    expect([...app.device.secrets.values()]).toEqual(['test-password']);
    expect([...app.device.items.values()].join()).not.toContain('test-password');
  });

  test('moves an untouched port with TLS and the transport', async () => {
    const ports = [];
    for (const control of [
      ['switch', 'TLS'],
      ['radio', 'WebSocket'],
      ['switch', 'TLS'],
      ['radio', 'TCP'],
    ]) {
      await pressControl(...control);
      ports.push(getField('Port').props.value);
    }

    expect(ports).toEqual(['8883', '443', '80', '1883']);
  });

  test('keeps a typed port when TLS changes', async () => {
    await typeText('Port', '1883');
    await pressControl('switch', 'TLS');

    expect(getField('Port')).toHaveDisplayValue('1883');
  });

  test('shows an invalid filter’s error beside it', async () => {
    await typeText('Topic filter 1', 'home/#/state');
    await pressControl('button', 'Save');

    expect(screen.getByText(/# must be the whole last level/)).toBeOnTheScreen();
  });

  test('saves an added subscription with its QoS, without the removed one', async () => {
    await pressControl('button', 'Add subscription');
    await typeText('Topic filter 2', 'home/+/state');
    await pressControl('button', 'QoS 0 for filter 2');
    await pressControl('radio', /QoS 2/);
    await pressControl('button', 'Remove filter 1');
    await pressControl('button', 'Save');

    expect(getBrokers()[0].subscriptions).toEqual([{ filter: 'home/+/state', qos: 2 }]);
  });

  test('saves a last will', async () => {
    await pressControl('switch', 'Send a last will');
    await typeText('Topic', 'phone/status');
    await typeText('Payload', 'offline');
    await pressControl('switch', 'Retain');
    await pressControl('button', 'Save');

    expect(getBrokers()[0].will).toEqual({ topic: 'phone/status', payload: 'offline', qos: 0, retain: true });
  });

  test.each([
    ['Accept any', 'insecure'],
    ['Cancel', 'full'],
  ])('after "%s" in the insecure confirmation has the validation %s', async (answer, validation) => {
    await pressControl('switch', 'TLS');
    await pressControl('button', /^Trust/);
    await pressControl('radio', /Any certificate/);
    await pressControl('button', answer);
    await pressControl('button', 'Save');

    expect(getBrokers()).toMatchObject([{ validation }]);
  });

  test('is not saved with its own CA until one is chosen', async () => {
    await pressControl('switch', 'TLS');
    await pressControl('button', /^Trust/);
    await pressControl('radio', /My own CA/);
    await pressControl('button', 'Save');

    expect(screen.getByText('Choose or import a CA certificate')).toBeOnTheScreen();
    expect(getBrokers()).toEqual([]);
  });

  test('imports a CA without leaving the form', async () => {
    app.device.filesToPick.push(readFixture('ca-rsa.pem'));
    await pressControl('switch', 'TLS');
    await pressControl('button', /^Trust/);
    await pressControl('radio', /My own CA/);
    await pressControl('button', 'Add CA certificate');
    await pressControl('button', 'Save');

    const [{ id }] = app.stores.certificateStore.getState().certificates;
    expect(getBrokers()).toMatchObject([
      { host: 'broker.example', validation: 'selfSigned', caCertIds: [id] },
    ]);
  });

  test('asks before its entries are discarded', async () => {
    await pressControl('button', 'Cancel');
    await pressControl('button', 'Keep editing');

    expect(getField('Host')).toHaveDisplayValue('broker.example');
  });

  test('keeps its entries when saving fails', async () => {
    app.dependencies.keyValueStore.setItem = () => Promise.reject(new Error('disk full'));
    await pressControl('button', 'Save');

    expect(screen.getByText(/Could not save the broker/)).toBeOnTheScreen();
    expect(getField('Host')).toHaveDisplayValue('broker.example');
  });
});

describe('a stored broker with a password', () => {
  let broker;

  const openEditor = () => renderApp(app, getBrokerEditorHref(broker.id));

  beforeEach(async () => {
    broker = await app.addBroker({ username: 'operator' }, 'test-password');
  });

  test('closes without a question when nothing changed', async () => {
    await openEditor();
    await pressControl('button', 'Cancel');

    expect(screen).toHavePathname('/');
  });

  test('asks before a fix from the connection test is discarded', async () => {
    app.fakeBroker.refuseConnect(1);
    await openEditor();
    for (const name of ['Test connection', 'Use MQTT 3.1.1', 'Close', 'Cancel']) {
      await pressControl('button', name);
    }

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('changes nothing but the edited field', async () => {
    await openEditor();
    await typeText('Name', 'Workshop');
    await pressControl('button', 'Save');

    expect(getBrokers()).toEqual([{ ...broker, name: 'Workshop' }]);
  });

  test('deletes the password when the field is cleared', async () => {
    await openEditor();
    await typeText('Password', '');
    await pressControl('button', 'Save');

    expect([getBrokers()[0].passwordRef, app.device.secrets.size]).toEqual([undefined, 0]);
  });

  test('asks again for a password that cannot be read', async () => {
    app.device.secrets.clear();
    await openEditor();

    expect(screen.getByText(/The saved password cannot be read/)).toBeOnTheScreen();
  });

  test('is not saved without a password that cannot be read', async () => {
    app.device.secrets.clear();
    await openEditor();

    await pressControl('button', 'Save');

    expect(getBrokers()).toEqual([broker]);
  });

  test('drops a password that cannot be read only on request', async () => {
    app.device.secrets.clear();
    await openEditor();
    await pressControl('button', 'Connect without a password');
    await pressControl('button', 'Save');

    expect(getBrokers()[0].passwordRef).toBeUndefined();
  });
});
