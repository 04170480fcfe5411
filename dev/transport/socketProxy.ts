import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type WebSocket, WebSocketServer } from 'ws';

import { toSocketError } from '../../src/services/transport/SocketError';
import type { ByteSocket, OpenSocket } from '../../src/types/transport';
import { LOOPBACK_HOST } from '../testing/loopbackServer';
import { openNodeSocket } from './nodeSocket';
import {
  decodeProxyMessage,
  encodeProxyMessage,
  type ProxyOperation,
  type ProxyRequest,
  type ProxyResponse,
} from './proxyProtocol';

const HTTP_FORBIDDEN = 403;

export interface SocketProxyOptions {
  /** 0 selects a free port. */
  port: number;
  /** Any web page can reach a loopback port, so only these origins may open sockets. */
  allowedOrigins: string[];
  openSocket?: OpenSocket;
}

export interface SocketProxy {
  url: string;
  close(): Promise<void>;
}

function serveClient(client: WebSocket, openSocket: OpenSocket): void {
  const abortController = new AbortController();
  let socket: ByteSocket | undefined;

  async function respond(
    operation: ProxyOperation,
    createResponse: () => Promise<ProxyResponse | Uint8Array>,
  ): Promise<void> {
    try {
      const response = await createResponse();
      client.send(ArrayBuffer.isView(response) ? response : encodeProxyMessage(response));
    } catch (error) {
      const { code, message, peerCertificates, tcpConnectMs } = toSocketError(error);
      const details = { peerCertificates, tcpConnectMs };
      client.send(encodeProxyMessage({ operation, status: 'failed', code, message, details }));
    }
  }

  function getSocket(): ByteSocket {
    if (!socket) throw new Error('The socket is not open');
    return socket;
  }

  function handleRequest(request: ProxyRequest): Promise<void> {
    if (request.type === 'read') {
      return respond(
        'read',
        async () => (await getSocket().readChunk()) ?? { operation: 'read', status: 'ended' },
      );
    }
    return respond('open', async () => {
      socket = await openSocket({ ...request.options, signal: abortController.signal });
      const { peerCertificates, tcpConnectMs } = socket;
      return { operation: 'open', status: 'opened', peerCertificates, tcpConnectMs };
    });
  }

  async function handleMessage(data: Buffer, isBinary: boolean): Promise<void> {
    if (!isBinary) return handleRequest(decodeProxyMessage<ProxyRequest>(data.toString()));
    return respond('write', async () => {
      await getSocket().writeChunk(data);
      return { operation: 'write', status: 'written' };
    });
  }

  client.on('message', (data: Buffer, isBinary) => {
    handleMessage(data, isBinary).catch(() => client.terminate());
  });
  client.on('error', () => client.terminate());
  client.on('close', () => {
    abortController.abort();
    socket?.close();
  });
}

/** Starts the server that opens TCP and TLS sockets for the browser preview, which cannot open its own. */
export async function startSocketProxy(options: SocketProxyOptions): Promise<SocketProxy> {
  const { port, allowedOrigins, openSocket = openNodeSocket } = options;
  const server = new WebSocketServer({
    host: LOOPBACK_HOST,
    port,
    verifyClient: ({ origin }, accept) => accept(allowedOrigins.includes(origin), HTTP_FORBIDDEN),
  });
  server.on('connection', (client) => serveClient(client, openSocket));
  await once(server, 'listening');

  return {
    url: `ws://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async close() {
      for (const client of server.clients) client.terminate();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
