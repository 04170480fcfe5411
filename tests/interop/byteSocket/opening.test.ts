import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import tls from 'node:tls';

import {
  createTlsOptions,
  readIdentity,
  readServerCredentials,
} from '../../../dev/certificates/brokers/brokerCertificates';
import { readBytes } from '../../../dev/testing/byteStreams';
import { findFreePorts } from '../../../dev/testing/loopbackServer';
import { setUpLoopbackServers } from '../../../dev/testing/setUpLoopbackServers';
import { describeEachSocket } from './describeEachSocket';

const listen = setUpLoopbackServers();

function createSilentServer() {
  return net.createServer((peer) => peer.resume());
}

/** Answers with what the client's handshake negotiated. */
function createReportingServer(options = {}) {
  return tls.createServer({ ...readServerCredentials(), ...options }, (peer) =>
    peer.end(JSON.stringify({ serverName: peer.servername, alpnProtocol: peer.alpnProtocol })),
  );
}

describeEachSocket((openTestTransport) => {
  async function getNegotiation(server, tlsOverrides) {
    const socket = await openTestTransport(await listen(server), { tls: createTlsOptions(tlsOverrides) });
    return JSON.parse((await readBytes(socket)).toString());
  }

  test('opens a plain socket by host name', async () => {
    const socket = await openTestTransport(await listen(createSilentServer()), { host: 'localhost' });

    expect(socket).toMatchObject({ peerCertificates: [], tcpConnectMs: expect.any(Number) });
  });

  test('reports a closed port as connectionRefused', async () => {
    const [port] = await findFreePorts(1);

    await expect(openTestTransport(port)).rejects.toMatchObject({
      name: 'SocketError',
      code: 'connectionRefused',
      tcpConnectMs: undefined,
    });
  });

  test('reports a name that cannot resolve as hostNotFound', async () => {
    // The resolver refuses an empty label without sending a query.
    await expect(openTestTransport(1883, { host: 'broker..invalid' })).rejects.toMatchObject({
      code: 'hostNotFound',
    });
  });

  test('times out in a TLS handshake that gets no response', async () => {
    const opening = openTestTransport(await listen(createSilentServer()), {
      tls: createTlsOptions(),
      timeoutMs: 1500,
    });

    await expect(opening).rejects.toMatchObject({ code: 'timeout', tcpConnectMs: expect.any(Number) });
  });

  test('an abort rejects and closes the connection', async () => {
    const server = createSilentServer();
    const abortController = new AbortController();
    const opening = openTestTransport(await listen(server), {
      tls: createTlsOptions(),
      signal: abortController.signal,
    });
    const [peer] = await once(server, 'connection');
    const peerClosed = new Promise((resolve) => peer.on('close', resolve));

    abortController.abort();

    await expect(opening).rejects.toMatchObject({ code: 'aborted' });
    await peerClosed;
  });

  test('rejects when the signal is already aborted', async () => {
    const opening = openTestTransport(await listen(createSilentServer()), { signal: AbortSignal.abort() });

    await expect(opening).rejects.toMatchObject({ code: 'aborted' });
  });

  test('reports an HTTP port as notTlsPort', async () => {
    const opening = openTestTransport(await listen(http.createServer()), { tls: createTlsOptions() });

    await expect(opening).rejects.toMatchObject({ code: 'notTlsPort', tcpConnectMs: expect.any(Number) });
  });

  test.each(['localhost', 'broker.test'])('sends %s as SNI', async (serverName) => {
    const negotiation = await getNegotiation(createReportingServer(), { validation: 'insecure', serverName });

    expect(negotiation.serverName).toBe(serverName);
  });

  test.each(['127.0.0.1', '::1'])('sends no SNI for the address %s', async (serverName) => {
    expect((await getNegotiation(createReportingServer(), { serverName })).serverName).toBe(false);
  });

  // Mosquitto's listeners do not negotiate ALPN.
  test('negotiates an ALPN protocol', async () => {
    const server = createReportingServer({ ALPNProtocols: ['x-amzn-mqtt-ca'] });

    const negotiation = await getNegotiation(server, { alpnProtocols: ['mqtt', 'x-amzn-mqtt-ca'] });

    expect(negotiation.alpnProtocol).toBe('x-amzn-mqtt-ca');
  });

  test('reports a refused ALPN protocol as tlsHandshakeFailed', async () => {
    const negotiating = getNegotiation(createReportingServer({ ALPNProtocols: ['h2'] }), {
      alpnProtocols: ['mqtt'],
    });

    await expect(negotiating).rejects.toMatchObject({ code: 'tlsHandshakeFailed' });
  });

  test('reports a missing identity under TLS 1.2 as clientCertificateRequired', async () => {
    const server = createReportingServer({ maxVersion: 'TLSv1.2', requestCert: true });

    await expect(getNegotiation(server, {})).rejects.toMatchObject({ code: 'clientCertificateRequired' });
  });

  test('connects without an identity when the server only requests one', async () => {
    const server = createReportingServer({ requestCert: true, rejectUnauthorized: false });

    expect((await getNegotiation(server, {})).serverName).toBe('localhost');
  });

  test('reports an identity that cannot be opened as tlsHandshakeFailed', async () => {
    const identity = { ...readIdentity('client-ec'), passphrase: 'wrong' };

    await expect(getNegotiation(createReportingServer(), { identity })).rejects.toMatchObject({
      code: 'tlsHandshakeFailed',
    });
  });
});
