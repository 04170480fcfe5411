import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import type { Duplex } from 'node:stream';

import { createWebSocketStream, WebSocketServer } from 'ws';

export const BROKER_HOST = '127.0.0.1';
export const WEB_SOCKET_PATH = '/mqtt';

type StreamHandler = (stream: Duplex) => void;

export interface Listener {
  readonly port: number;
  dropConnections(): void;
  close(): Promise<void>;
}

async function startListener(server: net.Server, port: number): Promise<Listener> {
  const sockets = new Set<net.Socket>();
  server.on('connection', (socket) => {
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

export function startTcpListener(port: number, handleStream: StreamHandler): Promise<Listener> {
  return startListener(net.createServer(handleStream), port);
}

export function startWebSocketListener(port: number, handleStream: StreamHandler): Promise<Listener> {
  const server = http.createServer((_request, response) => response.writeHead(426).end());
  const webSocketServer = new WebSocketServer({ noServer: true, path: WEB_SOCKET_PATH });
  server.on('upgrade', (request, socket, head) => {
    webSocketServer.handleUpgrade(request, socket, head, (webSocket) => {
      handleStream(createWebSocketStream(webSocket));
    });
  });
  return startListener(server, port);
}
