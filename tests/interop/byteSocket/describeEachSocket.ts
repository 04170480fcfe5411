import { getCertificatePath, readCertificate } from '../../../dev/certificates/brokers/brokerCertificates';
import { createPageSocketOpener } from '../../../dev/testing/createPageSocketOpener';
import { LOOPBACK_HOST } from '../../../dev/testing/loopbackServer';
import { createNodeSocketOpener } from '../../../dev/transport/nodeSocket';
import { startSocketProxy } from '../../../dev/transport/socketProxy';
import { createNativeSocketOpener } from '../../../src/services/transport/createNativeSocketOpener';
import { openTransport } from '../../../src/services/transport/openTransport';
import type { ByteSocket, OpenSocket, TransportOptions } from '../../../src/types/transport';
import { startJavaSocketModule } from '../support/javaSocketModule';

const TIMEOUT_MS = 20_000;
const PREVIEW_ORIGIN = 'http://localhost:8081';

interface Implementation {
  openSocket: OpenSocket;
  close?(): Promise<void>;
}

/** In each implementation, `ca` stands for the system's roots. */
const IMPLEMENTATIONS: Record<string, () => Promise<Implementation>> = {
  Node: async () => ({ openSocket: createNodeSocketOpener([readCertificate('ca')]) }),
  'the socket proxy': async () => {
    const openSocket = createNodeSocketOpener([readCertificate('ca')]);
    const proxy = await startSocketProxy({ port: 0, allowedOrigins: [PREVIEW_ORIGIN], openSocket });
    return { openSocket: createPageSocketOpener(proxy.url, PREVIEW_ORIGIN), close: proxy.close };
  },
  'the Java core': async () => {
    const { nativeModule, close } = await startJavaSocketModule(getCertificatePath('ca'));
    return { openSocket: createNativeSocketOpener(nativeModule), close };
  },
};

/** Opens a transport to a loopback port. It is closed after the test. */
export type OpenTestTransport = (port: number, options?: Partial<TransportOptions>) => Promise<ByteSocket>;

/** Declares the same tests for every `ByteSocket` implementation that runs outside a phone. */
export function describeEachSocket(declareTests: (openTestTransport: OpenTestTransport) => void): void {
  describe.each(Object.entries(IMPLEMENTATIONS))('on %s', (_name, startImplementation) => {
    let implementation: Implementation;
    const sockets: ByteSocket[] = [];

    beforeAll(async () => {
      implementation = await startImplementation();
    });
    afterEach(() => sockets.splice(0).forEach((socket) => socket.close()));
    afterAll(() => implementation?.close?.());

    declareTests(async (port, options) => {
      const defaults = { host: LOOPBACK_HOST, port, timeoutMs: TIMEOUT_MS };
      const socket = await openTransport(implementation.openSocket, { ...defaults, ...options });
      sockets.push(socket);
      return socket;
    });
  });
}
