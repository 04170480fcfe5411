import { readFileSync } from 'node:fs';

import {
  createTlsOptions,
  getCertificatePath,
  IDENTITY_PASSPHRASE,
  readIdentity,
} from '../../../dev/certificates/brokers/brokerCertificates';
import { readIdentityFiles } from '../../../src/services/certificates/importCertificates';
import { startMosquitto } from '../support/mosquitto';
import { describeEachSocket } from './describeEachSocket';
import { CONNACK_ACCEPTED, exchangeConnect } from './exchangeConnect';

const TLS = { tls: createTlsOptions() };
const WEB_SOCKET = { webSocketPath: '/mqtt' };
const ACCEPTED_IDENTITIES = ['client-rsa', 'client-ec', 'client-intermediate'];

let mosquitto;

beforeAll(async () => {
  mosquitto = await startMosquitto({
    listeners: {
      tcp: {},
      ws: { isWebSocket: true },
      tls: { certificate: 'server' },
      wss: { certificate: 'server', isWebSocket: true },
      mutualTls: { certificate: 'server', requiresClientCertificate: true },
      mutualWss: { certificate: 'server', requiresClientCertificate: true, isWebSocket: true },
    },
  });
});
afterAll(() => mosquitto?.close());

describeEachSocket((openTestTransport) => {
  async function connectToListener(listenerName, options) {
    return exchangeConnect(await openTestTransport(mosquitto.ports[listenerName], options));
  }

  test.each([
    ['tcp', {}],
    ['ws', WEB_SOCKET],
    ['tls', TLS],
    ['wss', { ...TLS, ...WEB_SOCKET }],
  ])('reaches the %s listener', async (listenerName, options) => {
    expect(await connectToListener(listenerName, options)).toEqual(CONNACK_ACCEPTED);
  });

  test.each([
    ['TLS', 'tcp', 'notTlsPort', TLS],
    ['TLS', 'ws', 'notTlsPort', { ...TLS, ...WEB_SOCKET }],
    ['WebSocket', 'tcp', 'notWebSocketPort', WEB_SOCKET],
    ['WebSocket', 'tls', 'notWebSocketPort', { ...TLS, ...WEB_SOCKET }],
    ['plain WebSocket', 'wss', 'notWebSocketPort', WEB_SOCKET],
  ])('reports %s on the %s listener as %s', async (_protocol, listenerName, code, options) => {
    await expect(connectToListener(listenerName, options)).rejects.toMatchObject({ code });
  });

  test('does not blame an accepted identity when the upgrade fails', async () => {
    const tls = createTlsOptions({ identity: readIdentity('client-ec') });

    await expect(connectToListener('mutualTls', { tls, ...WEB_SOCKET })).rejects.toMatchObject({
      code: 'notWebSocketPort',
    });
  });

  describe.each([
    ['mutualTls', {}],
    ['mutualWss', WEB_SOCKET],
  ])('on the %s listener', (listenerName, options) => {
    function connectWithIdentity(identity) {
      return connectToListener(listenerName, { ...options, tls: createTlsOptions({ identity }) });
    }

    test.each(ACCEPTED_IDENTITIES)('signs in with %s as OpenSSL packs it', async (name) => {
      expect(await connectWithIdentity(readIdentity(name))).toEqual(CONNACK_ACCEPTED);
    });

    test.each(ACCEPTED_IDENTITIES)('signs in with %s as the app stores it', async (name) => {
      const { identity } = readIdentityFiles(
        [readFileSync(getCertificatePath(name, 'p12'))],
        IDENTITY_PASSPHRASE,
      );

      expect(await connectWithIdentity(identity)).toEqual(CONNACK_ACCEPTED);
    });

    test('reports a missing identity as clientCertificateRequired', async () => {
      await expect(connectWithIdentity(undefined)).rejects.toMatchObject({
        code: 'clientCertificateRequired',
      });
    });

    test.each(['client-other-ca', 'client-expired'])(
      'reports %s as clientCertificateRejected',
      async (name) => {
        await expect(connectWithIdentity(readIdentity(name))).rejects.toMatchObject({
          code: 'clientCertificateRejected',
        });
      },
    );
  });
});
