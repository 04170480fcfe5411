import { once } from 'node:events';
import net from 'node:net';
import tls from 'node:tls';

import {
  createTlsOptions,
  readCertificate,
  readIdentity,
  readServerCredentials,
} from '../../../dev/certificates/brokers/brokerCertificates';
import { setUpLoopbackServers } from '../../../dev/testing/setUpLoopbackServers';
import { startMosquitto } from '../support/mosquitto';
import { describeEachSocket } from './describeEachSocket';
import { CONNACK_ACCEPTED, exchangeConnect } from './exchangeConnect';

const FULL = { validation: 'full', trustAnchors: [] };
const INSECURE = { validation: 'insecure', trustAnchors: [] };

function trustOnly(...names) {
  return { trustAnchors: names.map(readCertificate) };
}

const ACCEPTED_CASES = [
  ['full: a valid chain', 'server', FULL],
  ['full: an intermediate that the server sends', 'server-intermediate', FULL],
  ['full: an SNI override', 'server-other-name', { ...FULL, serverName: 'broker.test' }],
  ['full: an IP subjectAltName', 'server', { ...FULL, serverName: '127.0.0.1' }],
  ['selfSigned: a valid chain', 'server', {}],
  ['selfSigned: an intermediate that the server sends', 'server-intermediate', {}],
  ['selfSigned: an imported intermediate', 'server-intermediate', trustOnly('intermediate-ca')],
  ['selfSigned: a CA bundle', 'server', trustOnly('other-ca', 'ca')],
  ['selfSigned: an SNI override', 'server-other-name', { serverName: 'broker.test' }],
  ['selfSigned: an IPv4 subjectAltName', 'server', { serverName: '127.0.0.1' }],
  ['selfSigned: an IPv6 subjectAltName', 'server', { serverName: '::1' }],
  ['selfSigned: the CN when there is no subjectAltName', 'server-common-name', {}],
  [
    'selfSigned: a trusted self-signed certificate with any name',
    'server-self-signed',
    trustOnly('server-self-signed'),
  ],
  [
    'selfSigned: a trusted CA-issued certificate with any name',
    'server-other-name',
    trustOnly('server-other-name'),
  ],
  [
    'selfSigned: a server name with an underscore',
    'server-self-signed',
    { ...trustOnly('server-self-signed'), serverName: 'home_broker.test' },
  ],
  ['selfSigned: ALPN that the broker ignores', 'server', { alpnProtocols: ['mqtt'] }],
  ['insecure: an unknown CA', 'server-self-signed', INSECURE],
  ['insecure: an expired certificate', 'server-expired', INSECURE],
];

const REFUSED_CASES = [
  ['full: an unknown CA', 'certificateUntrusted', 'server-self-signed', FULL],
  [
    'full: a certificate that is only imported',
    'certificateUntrusted',
    'server-self-signed',
    { ...FULL, ...trustOnly('server-self-signed') },
  ],
  ['full: a wrong name', 'certificateNameMismatch', 'server-other-name', FULL],
  ['full: a wrong SNI override', 'certificateNameMismatch', 'server', { ...FULL, serverName: 'broker.test' }],
  ['full: a wrong IP address', 'certificateNameMismatch', 'server', { ...FULL, serverName: '127.0.0.2' }],
  [
    'full: a wrong name with an underscore',
    'certificateNameMismatch',
    'server',
    { ...FULL, serverName: 'home_broker.test' },
  ],
  ['full: an expired certificate', 'certificateExpired', 'server-expired', FULL],
  ['selfSigned: the wrong CA', 'certificateUntrusted', 'server', trustOnly('other-ca')],
  ['selfSigned: no imported certificate', 'certificateUntrusted', 'server', trustOnly()],
  [
    'selfSigned: a sibling of the trusted certificate',
    'certificateUntrusted',
    'server',
    trustOnly('server-common-name'),
  ],
  ['selfSigned: an issuer that is no CA', 'certificateUntrusted', 'server-issued-by-client', {}],
  [
    "selfSigned: the CA in the client identity's chain",
    'certificateUntrusted',
    'server',
    { ...trustOnly('other-ca'), identity: readIdentity('client-rsa') },
  ],
  ['selfSigned: a wrong name', 'certificateNameMismatch', 'server-other-name', {}],
  ['selfSigned: a wrong CN', 'certificateNameMismatch', 'server-common-name', { serverName: 'broker.test' }],
  ['selfSigned: an expired certificate', 'certificateExpired', 'server-expired', {}],
  [
    'selfSigned: a trusted certificate that has expired',
    'certificateExpired',
    'server-expired',
    trustOnly('server-expired'),
  ],
];

const listen = setUpLoopbackServers();
let mosquitto;

beforeAll(async () => {
  const certificates = [...ACCEPTED_CASES.map((row) => row[1]), ...REFUSED_CASES.map((row) => row[2])];
  const listeners = Object.fromEntries(certificates.map((certificate) => [certificate, { certificate }]));
  mosquitto = await startMosquitto({ listeners });
});
afterAll(() => mosquitto?.close());

/** Starts a TLS server. `receivedBytes` resolves with the decrypted bytes once its connection has closed. */
async function startRecordingServer(certificate) {
  const server = net.createServer();
  const receivedBytes = once(server, 'connection').then(async ([tcpPeer]) => {
    const peer = new tls.TLSSocket(tcpPeer, { isServer: true, ...readServerCredentials(certificate) });
    const chunks = [];
    peer.on('data', (chunk) => chunks.push(chunk)).on('error', () => peer.destroy());
    await new Promise((resolve) => peer.on('close', resolve));
    return Buffer.concat(chunks);
  });
  return { port: await listen(server), receivedBytes };
}

describeEachSocket((openTestTransport) => {
  test.each(ACCEPTED_CASES)('accepts, in %s', async (_title, certificate, overrides) => {
    const socket = await openTestTransport(mosquitto.ports[certificate], {
      tls: createTlsOptions(overrides),
    });

    expect(await exchangeConnect(socket)).toEqual(CONNACK_ACCEPTED);
  });

  test("reports the server's chain, leaf first", async () => {
    const socket = await openTestTransport(mosquitto.ports['server-intermediate'], {
      tls: createTlsOptions(INSECURE),
    });

    expect(socket.peerCertificates.slice(0, 2)).toEqual(
      ['server-intermediate', 'intermediate-ca'].map(readCertificate),
    );
  });

  test.each(REFUSED_CASES)(
    'refuses, in %s, with %s and the certificate',
    async (_title, code, certificate, overrides) => {
      const opening = openTestTransport(mosquitto.ports[certificate], { tls: createTlsOptions(overrides) });

      await expect(opening).rejects.toMatchObject({
        code,
        peerCertificates: expect.arrayContaining([readCertificate(certificate)]),
        tcpConnectMs: expect.any(Number),
      });
    },
  );

  describe.each([
    ['MQTT', undefined],
    ['WebSocket', '/mqtt?token=secret'],
  ])('writes no %s byte', (_protocol, webSocketPath) => {
    test.each(REFUSED_CASES)('after refusing, in %s', async (_title, code, certificate, overrides) => {
      const { port, receivedBytes } = await startRecordingServer(certificate);

      const connecting = openTestTransport(port, { tls: createTlsOptions(overrides), webSocketPath }).then(
        exchangeConnect,
      );

      await expect(connecting).rejects.toMatchObject({ code });
      expect(await receivedBytes).toHaveLength(0);
    });
  });

  test('the recording server sees the bytes of an accepted connection', async () => {
    const { port, receivedBytes } = await startRecordingServer('server');
    const socket = await openTestTransport(port, { tls: createTlsOptions() });

    await socket.writeChunk(Buffer.from('connect'));
    socket.close();

    expect((await receivedBytes).toString()).toBe('connect');
  });
});
