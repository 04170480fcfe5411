import net from 'node:net';

import { generate } from 'mqtt-packet';

import { listenOnLoopback, LOOPBACK_HOST } from '../loopbackServer';
import { createConnack } from './scriptedBroker';

/** Starts a server that answers an MQTT 3.1.1 CONNECT and leaves the socket to `onConnected`. */
export function startRawBroker(onConnected: (socket: net.Socket) => void) {
  const connack = generate(createConnack() as never);
  return listenOnLoopback(
    net.createServer((socket) => socket.once('data', () => socket.write(connack, () => onConnected(socket)))),
  );
}

/** Starts a TCP relay to `brokerPort`. `forwardChunk` carries the broker's bytes to the client. */
export function startRelay(
  brokerPort: number,
  forwardChunk: (chunk: Buffer, clientSocket: net.Socket) => void | Promise<void>,
) {
  const server = net.createServer({ noDelay: true }, async (clientSocket) => {
    const brokerSocket = net.connect({ host: LOOPBACK_HOST, port: brokerPort, noDelay: true });
    clientSocket.on('close', () => brokerSocket.destroy()).pipe(brokerSocket);
    try {
      for await (const chunk of brokerSocket) await forwardChunk(chunk, clientSocket);
      clientSocket.end();
    } catch {
      clientSocket.destroy();
    }
  });
  return listenOnLoopback(server);
}
