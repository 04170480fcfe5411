import { SocketError } from '../../src/services/transport/SocketError';
import { waitWithTimeout } from '../../src/services/transport/waitWithTimeout';
import type { ByteSocket, OpenSocket, SocketOptions } from '../../src/types/transport';
import {
  decodeProxyMessage,
  encodeProxyMessage,
  type ProxyOperation,
  type ProxyResponse,
} from './proxyProtocol';

/** The proxy applies `timeoutMs` itself and reports how far it got. This covers a proxy that is silent. */
const PROXY_TIMEOUT_MARGIN_MS = 2_000;

type Reply = ProxyResponse | Uint8Array;

interface PendingOperation {
  resolve(reply: Reply): void;
  reject(error: SocketError): void;
}

class ProxySocket implements ByteSocket {
  peerCertificates: Uint8Array[] = [];
  tcpConnectMs = 0;

  private readonly webSocket: WebSocket;
  /** The proxy answers the operations of one kind in order. */
  private readonly pending: Record<ProxyOperation, PendingOperation[]> = { open: [], read: [], write: [] };
  private failure: SocketError | undefined;
  private isClosed = false;

  constructor(webSocket: WebSocket) {
    this.webSocket = webSocket;
    webSocket.binaryType = 'arraybuffer';
    webSocket.onmessage = ({ data }) => this.handleMessage(data);
    webSocket.onerror = webSocket.onclose = () =>
      this.fail(new SocketError('socketFailed', `The socket proxy at ${webSocket.url} is unreachable`));
  }

  async open(options: Omit<SocketOptions, 'signal'>): Promise<void> {
    this.webSocket.onopen = () => this.webSocket.send(encodeProxyMessage({ type: 'open', options }));
    const reply = await this.waitForReply('open');
    if ('tcpConnectMs' in reply) {
      this.peerCertificates = reply.peerCertificates;
      this.tcpConnectMs = reply.tcpConnectMs;
    }
  }

  async readChunk(): Promise<Uint8Array | null> {
    try {
      const reply = await this.sendRequest('read', encodeProxyMessage({ type: 'read' }));
      return 'status' in reply ? null : reply;
    } catch (error) {
      if (this.isClosed) return null;
      throw error;
    }
  }

  async writeChunk(chunk: Uint8Array): Promise<void> {
    await this.sendRequest('write', chunk as Uint8Array<ArrayBuffer>);
  }

  close(): void {
    this.isClosed = true;
    this.fail(new SocketError('connectionClosed', 'The socket is closed'));
    this.webSocket.close();
  }

  private sendRequest(operation: ProxyOperation, data: string | Uint8Array<ArrayBuffer>): Promise<Reply> {
    if (this.failure) return Promise.reject(this.failure);
    this.webSocket.send(data);
    return this.waitForReply(operation);
  }

  private waitForReply(operation: ProxyOperation): Promise<Reply> {
    return new Promise((resolve, reject) => this.pending[operation].push({ resolve, reject }));
  }

  private handleMessage(data: string | ArrayBuffer): void {
    if (typeof data !== 'string') return this.pending.read.shift()?.resolve(new Uint8Array(data));

    const response = decodeProxyMessage<ProxyResponse>(data);
    const operation = this.pending[response.operation].shift();
    if (response.status !== 'failed') return operation?.resolve(response);
    operation?.reject(new SocketError(response.code, response.message, response.details));
  }

  private fail(error: SocketError): void {
    this.failure ??= error;
    for (const operations of Object.values(this.pending)) {
      for (const operation of operations.splice(0)) operation.reject(error);
    }
  }
}

/** Returns an `OpenSocket` for the browser, whose sockets are opened by the proxy at `proxyUrl`. */
export function createProxySocketOpener(
  proxyUrl: string,
  createWebSocket = (url: string): WebSocket => new WebSocket(url),
): OpenSocket {
  return async ({ signal, ...options }) => {
    const socket = new ProxySocket(createWebSocket(proxyUrl));
    try {
      await waitWithTimeout(socket.open(options), options.timeoutMs + PROXY_TIMEOUT_MARGIN_MS, signal);
      return socket;
    } catch (error) {
      socket.close();
      throw error;
    }
  };
}
