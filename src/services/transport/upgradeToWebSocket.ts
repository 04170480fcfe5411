import { Buffer } from 'buffer';

import type { ByteSocket, SocketOptions } from '../../types/transport';
import { encodeBase64 } from '../bytes';
import { forge } from '../certificates/forge';
import { SocketError } from './SocketError';
import { encodeUpgradeRequest, MQTT_SUBPROTOCOL } from './upgradeRequest';
import { WebSocketStream } from './WebSocketStream';

/** RFC 6455, section 1.3. */
const ACCEPT_GUID = '258EAFA5-E914-47DA-95CA-C5AB0DC85B11';
const KEY_BYTE_COUNT = 16;
const MAX_RESPONSE_HEAD_BYTE_COUNT = 32 * 1024;
const HTTP_PREFIX = 'HTTP/';
const HEAD_TERMINATOR = '\r\n\r\n';
const SWITCHING_PROTOCOLS_STATUS = 101;

interface UpgradeResponse {
  /** The status line and the header lines. */
  head: string;
  frameBytes: Uint8Array;
}

async function readResponse(socket: ByteSocket): Promise<UpgradeResponse> {
  let text = '';
  while (text.length < MAX_RESPONSE_HEAD_BYTE_COUNT) {
    const chunk = await socket.readChunk();
    if (chunk === null) throw new SocketError('connectionClosed', 'The peer closed the connection');

    const chunkStart = text.length;
    text += Buffer.from(chunk.subarray(0, MAX_RESPONSE_HEAD_BYTE_COUNT - chunkStart)).toString('latin1');
    if (!HTTP_PREFIX.startsWith(text.slice(0, HTTP_PREFIX.length))) {
      throw new SocketError('notWebSocketPort', 'The response to the upgrade request is not HTTP');
    }
    const headLength = text.indexOf(HEAD_TERMINATOR, chunkStart - HEAD_TERMINATOR.length);
    if (headLength !== -1) {
      const frameStart = headLength + HEAD_TERMINATOR.length - chunkStart;
      return { head: text.slice(0, headLength), frameBytes: chunk.subarray(frameStart) };
    }
  }
  throw new SocketError(
    'webSocketProtocolError',
    `The upgrade response's headers exceed ${MAX_RESPONSE_HEAD_BYTE_COUNT} bytes`,
  );
}

async function requestUpgrade(socket: ByteSocket, request: Uint8Array): Promise<UpgradeResponse> {
  try {
    // The read starts first: it, and not the write, sees the alert that rejects a client certificate.
    const [response] = await Promise.all([readResponse(socket), socket.writeChunk(request)]);
    return response;
  } catch (error) {
    // An MQTT listener closes a connection that does not start with CONNECT.
    if (error instanceof SocketError && error.code === 'connectionClosed') {
      throw new SocketError('notWebSocketPort', 'The peer closed the connection after the upgrade request');
    }
    throw error;
  }
}

function findHeader(head: string, name: string): string | undefined {
  return new RegExp(`^${name}:(.*)$`, 'im').exec(head)?.[1].trim();
}

function computeAcceptValue(key: string): string {
  const digest = forge.md.sha1.create().update(`${key}${ACCEPT_GUID}`).digest();
  return Buffer.from(digest.toHex(), 'hex').toString('base64');
}

/** Returns the name of the first header that fails the client's checks (RFC 6455, section 4.1). */
function findInvalidHeader(head: string, key: string): string | undefined {
  if (findHeader(head, 'Upgrade')?.toLowerCase() !== 'websocket') return 'Upgrade';
  if (!/\bupgrade\b/i.test(findHeader(head, 'Connection') ?? '')) return 'Connection';
  if (findHeader(head, 'Sec-WebSocket-Accept') !== computeAcceptValue(key)) return 'Sec-WebSocket-Accept';
  if (findHeader(head, 'Sec-WebSocket-Extensions')) return 'Sec-WebSocket-Extensions';
  // A server may select no subprotocol, but not one that was not offered.
  const subprotocol = findHeader(head, 'Sec-WebSocket-Protocol');
  return subprotocol && subprotocol !== MQTT_SUBPROTOCOL ? 'Sec-WebSocket-Protocol' : undefined;
}

function validateResponseHead(head: string, key: string): void {
  const statusMatch = /^HTTP\/\d\.\d (\d{3})/.exec(head);
  if (!statusMatch) throw new SocketError('notWebSocketPort', 'The response has no HTTP status line');

  const httpStatus = Number(statusMatch[1]);
  if (httpStatus !== SWITCHING_PROTOCOLS_STATUS) {
    // The message omits the path, whose query string may hold an access token.
    throw new SocketError('webSocketUpgradeRefused', `The upgrade request got HTTP status ${httpStatus}`, {
      httpStatus,
    });
  }
  const headerName = findInvalidHeader(head, key);
  if (headerName) {
    throw new SocketError(
      'webSocketProtocolError',
      `The upgrade response has an invalid ${headerName} header`,
    );
  }
}

/** Runs the opening handshake on `socket`. After a rejection, the caller closes `socket`. */
export async function upgradeToWebSocket(
  socket: ByteSocket,
  options: SocketOptions,
  path: string,
): Promise<ByteSocket> {
  const key = encodeBase64(crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT)));
  const { head, frameBytes } = await requestUpgrade(socket, encodeUpgradeRequest(options, path, key));
  validateResponseHead(head, key);
  return new WebSocketStream(socket, frameBytes);
}
