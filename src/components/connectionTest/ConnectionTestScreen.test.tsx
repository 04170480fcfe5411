import { act, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { readFixture, readFixtureDer } from '../../../dev/testing/importFixtures';
import { advanceTime, createPhoneApp, renderApp } from '../../../dev/testing/renderApp';
import { pressButton, typeText } from '../../../dev/testing/userActions';
import { SocketError } from '../../services/transport/SocketError';
import { getBrokerEditorHref, getConnectionTestHref } from '../navigation/routes';

const PASSED_TEXT = 'These settings work.';
const UNACCEPTABLE_PROTOCOL_VERSION = 1;

let app;

const getBroker = () => app.stores.brokerStore.getState().brokers[0];

async function openTest(settings = {}, password?) {
  const { id } = await app.addBroker(settings, password);
  await renderApp(app, getConnectionTestHref(id));
  // Only the first attempt fails.
  app.fakeBroker.connectFailure = undefined;
}

function failConnect(code) {
  app.fakeBroker.connectFailure = new SocketError(code, code, { tcpConnectMs: 1 });
}

beforeEach(async () => {
  app = await createPhoneApp();
});

test('connects the broker after a test that passed', async () => {
  await openTest();

  await pressButton('Connect');

  expect(app.stores.connectionStore.getState().connections[getBroker().id].status).toBe('connected');
});

test('saves an unsaved form with its fix after a test that passed, and closes the editor', async () => {
  app.fakeBroker.refuseConnect(UNACCEPTABLE_PROTOCOL_VERSION);
  await renderApp(app, getBrokerEditorHref());
  await typeText('Host', 'broker.local');
  await pressButton('Test connection');
  app.fakeBroker.connectFailure = undefined;
  await pressButton('Use MQTT 3.1.1');

  await pressButton('Save broker');

  expect(getBroker()).toMatchObject({ host: 'broker.local', mqttVersion: '3.1.1' });
  expect(screen).toHavePathname('/');
});

describe('an untrusted certificate', () => {
  beforeEach(async () => {
    app.fakeBroker.failCertificateValidation([readFixtureDer('server.pem')]);
    await openTest({ tls: true, username: 'operator' }, 'test-password');
  });

  test('is shown with its names and fingerprint', () => {
    expect(
      screen.getByText('edge.plant.example, *.line.plant.example, 192.0.2.7, 2001:db8::7'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^([0-9A-F]{2} ){31}[0-9A-F]{2}$/)).toBeOnTheScreen();
  });

  test('ends the test before the password is sent', () => {
    expect(screen.getByText('Not tried. Your password was not sent.')).toBeOnTheScreen();
  });

  test('is tested again with its imported CA', async () => {
    app.device.filesToPick.push(readFixture('ca-rsa.pem'));

    await pressButton('Import its CA');

    expect(app.fakeBroker.connectRequests[1].transport.tls).toMatchObject({
      validation: 'selfSigned',
      trustAnchors: [readFixtureDer('ca-rsa.pem')],
    });
  });

  test('becomes the only trust anchor after the confirmation', async () => {
    await pressButton('Trust this certificate');
    await pressButton('Trust');

    expect(app.fakeBroker.connectRequests[1].transport.tls.trustAnchors).toEqual([
      readFixtureDer('server.pem'),
    ]);
  });

  test('stays untrusted when the confirmation is canceled', async () => {
    await pressButton('Trust this certificate');
    await pressButton('Cancel');

    expect([getBroker().validation, app.stores.certificateStore.getState().certificates]).toEqual([
      'full',
      [],
    ]);
  });
});

test('switches to MQTT 3.1.1 in one tap when the broker refuses MQTT 5', async () => {
  app.fakeBroker.refuseConnect(1);
  await openTest();

  await pressButton('Use MQTT 3.1.1');

  expect(getBroker().mqttVersion).toBe('3.1.1');
  expect(screen.getByText(PASSED_TEXT)).toBeOnTheScreen();
});

test.each([
  ['in one tap without a password', undefined, false],
  ['only after a confirmation with a password', 'test-password', true],
])('turns TLS off %s', async (_description, password, expectedTls) => {
  failConnect('notTlsPort');
  await openTest({ tls: true }, password);

  await pressButton('Turn TLS off');

  expect(getBroker().tls).toBe(expectedTls);
});

test('leads to the editor after a refused password', async () => {
  app.fakeBroker.refuseConnect(0x86);
  await openTest();

  await pressButton('Edit broker');

  expect(screen).toHavePathname('/broker-editor');
});

test('opens the system settings for local network access, and tests again on return', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  failConnect('localNetworkDenied');
  await openTest();

  await pressButton('Allow access');
  act(() => app.device.setAppState('foreground'));
  await advanceTime();

  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(screen.getByText(PASSED_TEXT)).toBeOnTheScreen();
});

test('marks the certificate step of an insecure broker', async () => {
  await openTest({ tls: true, validation: 'insecure' });

  expect(screen.getByLabelText('Check its certificate: Insecure')).toBeOnTheScreen();
});

test('tests with the broker’s own client ID after a confirmation', async () => {
  await openTest({ clientId: 'press-02' });

  await pressButton('Test with your client ID');
  await pressButton('Test');

  expect(app.fakeBroker.connectRequests.map(({ clientId }) => clientId === 'press-02')).toEqual([
    false,
    true,
  ]);
});

test('says that there is nothing to test without a broker or a form', async () => {
  await renderApp(app, getConnectionTestHref());

  expect(screen.getByText('Nothing to test')).toBeOnTheScreen();
});
