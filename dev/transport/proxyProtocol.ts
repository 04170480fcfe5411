import { Buffer } from 'buffer';

import type { SocketErrorDetails } from '../../src/services/transport/SocketError';
import type { SocketErrorCode, SocketOptions } from '../../src/types/transport';

/**
 * One WebSocket carries one `ByteSocket`. Text frames hold the messages below. A binary frame is a
 * chunk: to the proxy it is a write, and from the proxy it answers a `read`.
 */
export type ProxyRequest = { type: 'open'; options: Omit<SocketOptions, 'signal'> } | { type: 'read' };

export type ProxyOperation = 'open' | 'read' | 'write';

export type ProxyResponse =
  | { operation: 'open'; status: 'opened'; peerCertificates: Uint8Array[]; tcpConnectMs: number }
  | { operation: 'read'; status: 'ended' }
  | { operation: 'write'; status: 'written' }
  | {
      operation: ProxyOperation;
      status: 'failed';
      code: SocketErrorCode;
      message: string;
      details: SocketErrorDetails;
    };

export function encodeProxyMessage(message: ProxyRequest | ProxyResponse): string {
  // `this[key]` is the value before `toJSON`, which turns a Buffer into an array of numbers.
  return JSON.stringify(message, function replaceBytes(this: Record<string, unknown>, key, value: unknown) {
    const original = this[key];
    return ArrayBuffer.isView(original)
      ? { base64: Buffer.from(original as Uint8Array).toString('base64') }
      : value;
  });
}

export function decodeProxyMessage<Message extends ProxyRequest | ProxyResponse>(text: string): Message {
  return JSON.parse(text, (_key, value) =>
    typeof value?.base64 === 'string' ? new Uint8Array(Buffer.from(value.base64, 'base64')) : value,
  );
}
