import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import net from 'node:net';
import type { Duplex } from 'node:stream';
import tls from 'node:tls';

import { createWebSocketStream, WebSocketServer } from 'ws';

export const BROKER_HOST = '127.0.0.1';
const WEB_SOCKET_PATH = '/mqtt';

type StreamHandler = (stream: Duplex) => void;

export interface Listener {
  readonly port: number;
  dropConnections(): void;
  close(): Promise<void>;
}

async function startListener(server: net.Server, port: number): Promise<Listener> {
  const sockets = new Set<net.Socket>();
  server.on('connection', (socket: net.Socket) => {
    socket.setNoDelay(true);
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server.listen(port, BROKER_HOST), 'listening');

  function dropConnections(): void {
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    port: (server.address() as net.AddressInfo).port,
    dropConnections,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        dropConnections();
      }),
  };
}

/** With `tlsOptions`, the listener speaks TLS. */
export function startTcpListener(
  port: number,
  handleStream: StreamHandler,
  tlsOptions?: tls.TlsOptions,
): Promise<Listener> {
  const server = tlsOptions ? tls.createServer(tlsOptions, handleStream) : net.createServer(handleStream);
  return startListener(server, port);
}

/** With `tlsOptions`, the listener speaks TLS. */
export function startWebSocketListener(
  port: number,
  handleStream: StreamHandler,
  tlsOptions?: tls.TlsOptions,
): Promise<Listener> {
  const requireUpgrade: http.RequestListener = (_request, response) => response.writeHead(426).end();
  const server = tlsOptions
    ? https.createServer(tlsOptions, requireUpgrade)
    : http.createServer(requireUpgrade);
  const webSocketServer = new WebSocketServer({ noServer: true, path: WEB_SOCKET_PATH });
  server.on('upgrade', (request, socket, head) => {
    webSocketServer.handleUpgrade(request, socket, head, (webSocket) => {
      handleStream(createWebSocketStream(webSocket));
    });
  });
  return startListener(server, port);
}
