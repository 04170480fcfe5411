import type { ByteSocket } from '../../types/transport';
import { type DecodedChunk, WebSocketDecoder } from './WebSocketDecoder';
import { encodeFrame, Opcode } from './webSocketFrames';

/** Status code 1000 (RFC 6455, section 7.4.1). */
const NORMAL_CLOSURE_PAYLOAD = Uint8Array.of(0x03, 0xe8);

/** Carries a byte stream in binary WebSocket frames, over a socket that has been upgraded. */
export class WebSocketStream implements ByteSocket {
  readonly peerCertificates: Uint8Array[];
  readonly tcpConnectMs: number;

  private readonly socket: ByteSocket;
  private readonly decoder = new WebSocketDecoder();
  private initialBytes: Uint8Array | undefined;
  private end: DecodedChunk['end'];
  private unansweredPingPayload: Uint8Array | undefined;
  private isWritingPong = false;
  private isClosed = false;

  /** `initialBytes` are the frame bytes that arrived together with the upgrade response. */
  constructor(socket: ByteSocket, initialBytes: Uint8Array) {
    this.socket = socket;
    this.initialBytes = initialBytes;
    this.peerCertificates = socket.peerCertificates;
    this.tcpConnectMs = socket.tcpConnectMs;
  }

  async readChunk(): Promise<Uint8Array | null> {
    while (!this.end) {
      const chunk = this.initialBytes ?? (await this.socket.readChunk());
      this.initialBytes = undefined;
      if (chunk === null || this.isClosed) return null;

      const { payload, pingPayload, end } = this.decoder.decodeChunk(chunk);
      this.end = end;
      if (pingPayload) void this.answerPing(pingPayload);
      if (payload.length > 0) return payload;
    }
    if (this.end === 'closed' || this.isClosed) return null;
    throw this.end;
  }

  writeChunk(chunk: Uint8Array): Promise<void> {
    return this.socket.writeChunk(encodeFrame(Opcode.binary, chunk));
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    // The Close frame is not awaited, because a peer that has stopped reading would keep the socket open.
    void this.writeControlFrame(Opcode.close, NORMAL_CLOSURE_PAYLOAD);
    this.socket.close();
  }

  /** Keeps one Pong in flight, so that a peer that pings without reading cannot grow the write queue. */
  private async answerPing(pingPayload: Uint8Array): Promise<void> {
    this.unansweredPingPayload = pingPayload;
    if (this.isWritingPong) return;

    this.isWritingPong = true;
    while (this.unansweredPingPayload) {
      const payload = this.unansweredPingPayload;
      this.unansweredPingPayload = undefined;
      await this.writeControlFrame(Opcode.pong, payload);
    }
    this.isWritingPong = false;
  }

  private async writeControlFrame(opcode: number, payload: Uint8Array): Promise<void> {
    try {
      await this.socket.writeChunk(encodeFrame(opcode, payload));
    } catch {
      // The socket is broken or closed, which `readChunk` reports.
    }
  }
}
