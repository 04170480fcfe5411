import http from 'node:http';
import https from 'node:https';
import net from 'node:net';
import type { Duplex } from 'node:stream';
import tls from 'node:tls';

import { createWebSocketStream, WebSocketServer } from 'ws';

import { listenOnLoopback, type LoopbackServer } from '../testing/loopbackServer';

const WEB_SOCKET_PATH = '/mqtt';

type StreamHandler = (stream: Duplex) => void;

function startListener(server: net.Server, port: number): Promise<LoopbackServer> {
  server.on('connection', (socket) => socket.setNoDelay(true));
  return listenOnLoopback(server, port);
}

/** With `tlsOptions`, the listener speaks TLS. */
export function startTcpListener(
  port: number,
  handleStream: StreamHandler,
  tlsOptions?: tls.TlsOptions,
): Promise<LoopbackServer> {
  const server = tlsOptions ? tls.createServer(tlsOptions, handleStream) : net.createServer(handleStream);
  return startListener(server, port);
}

/** With `tlsOptions`, the listener speaks TLS. */
export function startWebSocketListener(
  port: number,
  handleStream: StreamHandler,
  tlsOptions?: tls.TlsOptions,
): Promise<LoopbackServer> {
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
