import fc from 'fast-check';

import { createTlsOptions, readCertificate } from '../../../dev/certificates/brokers/brokerCertificates';
import { readBytes, splitBytes } from '../../../dev/testing/byteStreams';
import { createServerFrame, createUpgradeResponse } from '../../../dev/testing/webSocketFixtures';
import { openTransport } from './openTransport';

const OPTIONS = { host: 'localhost', port: 8083, timeoutMs: 10_000, webSocketPath: '/mqtt?token=secret' };

/** Returns a socket that answers its first write with the chunks of `respond(request)` and then ends. */
function createScriptedSocket(respond, peerCertificates = []) {
  let resolveChunks;
  const chunks = new Promise((resolve) => (resolveChunks = resolve));
  return {
    peerCertificates,
    tcpConnectMs: 7,
    readChunk: async () => (await chunks).shift() ?? null,
    writeChunk: async (request) => resolveChunks(respond(Buffer.from(request).toString())),
    close: jest.fn(),
  };
}

function createSilentSocket() {
  return createScriptedSocket(() => new Promise(() => {}));
}

function openOnSocket(socket, overrides = {}) {
  return openTransport(async () => socket, { ...OPTIONS, ...overrides });
}

function openWithResponse(response) {
  return openOnSocket(createScriptedSocket(() => [Buffer.from(response)]));
}

function openWithHeaders(headers) {
  return openOnSocket(createScriptedSocket((request) => [createUpgradeResponse(request, headers)]));
}

afterEach(() => jest.useRealTimers());

test.each([1, 3, 1000])(
  'keeps the frames that follow a response in chunks of %i bytes',
  async (chunkLength) => {
    const socket = createScriptedSocket((request) =>
      splitBytes(Buffer.concat([createUpgradeResponse(request), createServerFrame(0x82, 'early')]), [
        chunkLength,
      ]),
    );

    expect((await readBytes(await openOnSocket(socket))).toString()).toBe('early');
  },
);

test.each([
  ['other letter case', { Upgrade: undefined, upgrade: 'WebSocket' }],
  ['a Connection list', { Connection: 'keep-alive, upgrade' }],
  ['no subprotocol', { 'Sec-WebSocket-Protocol': undefined }],
])('accepts a response with %s', async (_title, headers) => {
  await expect(openWithHeaders(headers)).resolves.toMatchObject({ tcpConnectMs: 7 });
});

test.each([
  ['Upgrade', undefined],
  ['Connection', 'close'],
  ['Sec-WebSocket-Accept', 'AAAA'],
  ['Sec-WebSocket-Protocol', 'chat'],
  ['Sec-WebSocket-Extensions', 'permessage-deflate'],
])('refuses a response whose %s header is %s', async (name, value) => {
  await expect(openWithHeaders({ [name]: value })).rejects.toMatchObject({
    code: 'webSocketProtocolError',
    message: expect.stringContaining(name),
  });
});

test.each([200, 301, 403, 404])('reports HTTP status %i without the path', async (httpStatus) => {
  await expect(openWithResponse(`HTTP/1.1 ${httpStatus} Status\r\n\r\n`)).rejects.toMatchObject({
    code: 'webSocketUpgradeRefused',
    message: expect.not.stringContaining('secret'),
    httpStatus,
    tcpConnectMs: 7,
  });
});

test.each(['', '\x20\x02\x00\x01', 'SSH-2.0-server\r\n', 'HTTP/x\r\n\r\n'])(
  'reports the response %j as notWebSocketPort',
  async (response) => {
    await expect(openWithResponse(response)).rejects.toMatchObject({ code: 'notWebSocketPort' });
  },
);

test('refuses response headers over 32 KB', async () => {
  await expect(openWithHeaders({ Padding: 'a'.repeat(33_000) })).rejects.toMatchObject({
    code: 'webSocketProtocolError',
  });
});

test('a corrupted response gives a stream or a typed error', async () => {
  const editsArbitrary = fc.array(fc.tuple(fc.nat(150), fc.nat(255)), { minLength: 1, maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(editsArbitrary, fc.integer({ min: 1, max: 200 }), async (edits, chunkLength) => {
      const socket = createScriptedSocket((request) => {
        const response = createUpgradeResponse(request);
        for (const [index, value] of edits) response[index] = value;
        return splitBytes(response, [chunkLength]);
      });

      const outcome = await openOnSocket(socket).then(
        () => 'opened',
        ({ code }) => code,
      );

      expect(outcome).toMatch(/^(opened|notWebSocketPort|webSocketUpgradeRefused|webSocketProtocolError)$/);
    }),
    { seed: 6455, numRuns: 1000 },
  );
});

test('the socket and the upgrade share one timeout', async () => {
  jest.useFakeTimers();
  const openSlowly = () => new Promise((resolve) => setTimeout(resolve, 6000, createSilentSocket()));
  const onFailure = jest.fn();
  openTransport(openSlowly, OPTIONS).catch(onFailure);

  await jest.advanceTimersByTimeAsync(OPTIONS.timeoutMs);

  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout', tcpConnectMs: 7 }));
});

test('leaves no timer after it opens', async () => {
  jest.useFakeTimers();

  await openWithHeaders({});

  expect(jest.getTimerCount()).toBe(0);
});

test('an abort during the upgrade closes the socket', async () => {
  const socket = createSilentSocket();
  const abortController = new AbortController();

  const opening = openOnSocket(socket, { signal: abortController.signal });
  setImmediate(() => abortController.abort());

  await expect(opening).rejects.toMatchObject({ code: 'aborted' });
  expect(socket.close).toHaveBeenCalled();
});

test('reports the socket before the upgrade and the transport after it', async () => {
  const steps = [];
  const socket = createScriptedSocket((request) => {
    steps.push('upgrade');
    return [createUpgradeResponse(request)];
  });

  await openOnSocket(socket, {
    onSocketOpen: () => steps.push('socket'),
    onTransportOpen: () => steps.push('transport'),
  });

  expect(steps).toEqual(['socket', 'upgrade', 'transport']);
});

describe('in selfSigned mode', () => {
  function openWithChain(peerCertificates, tlsOverrides) {
    const socket = createScriptedSocket(() => [], peerCertificates);
    return openOnSocket(socket, { webSocketPath: undefined, tls: createTlsOptions(tlsOverrides) });
  }

  test('checks the name of a certificate from the imported CA', async () => {
    const peerCertificates = [readCertificate('server-other-name'), readCertificate('ca')];

    await expect(openWithChain(peerCertificates)).rejects.toMatchObject({
      code: 'certificateNameMismatch',
      peerCertificates,
    });
  });

  test("checks no name when the imported certificate is the server's own", async () => {
    const chain = [readCertificate('server-other-name')];

    await expect(openWithChain(chain, { trustAnchors: chain })).resolves.toMatchObject({
      peerCertificates: chain,
    });
  });

  test('refuses a socket that reports no certificate', async () => {
    await expect(openWithChain([])).rejects.toMatchObject({ code: 'certificateUntrusted' });
  });
});
