import { generate, type IConnackPacket, type Packet, parser } from 'mqtt-packet';

import type { ByteSocket } from '../../../src/types/transport';
import { createTestClient, type TestSettings } from './createTestClient';

/** An in-memory socket whose far end is the test. */
class ScriptedSocket implements ByteSocket {
  readonly peerCertificates = [];
  readonly tcpConnectMs = 0;
  /** The packets that the client has written, decoded by mqtt-packet. */
  readonly packets: any[] = [];
  readonly writtenChunks: Uint8Array[] = [];
  readonly unreadChunks: (Uint8Array | null)[] = [];
  /** While true, a write never completes, as with a peer that has stopped reading. */
  isWriteBlocked = false;
  isClosed = false;
  private readonly parser = parser().on('packet', (packet) => this.packets.push(packet));
  private resumeRead: (() => void) | undefined;

  async readChunk() {
    if (!this.isClosed && this.unreadChunks.length === 0) {
      await new Promise<void>((resolve) => (this.resumeRead = resolve));
    }
    return this.isClosed ? null : this.unreadChunks.shift()!;
  }

  async writeChunk(chunk: Uint8Array) {
    if (this.isWriteBlocked) return new Promise<void>(() => undefined);
    this.writtenChunks.push(chunk);
    this.parser.parse(Buffer.from(chunk));
  }

  close() {
    this.isClosed = true;
    this.resumeRead?.();
  }

  /** Sends one chunk, or the end of the stream for `null`, and lets the client handle it. */
  async sendBytes(bytes: ArrayLike<number> | null) {
    this.unreadChunks.push(bytes && new Uint8Array(bytes));
    this.resumeRead?.();
    await jest.advanceTimersByTimeAsync(0);
  }

  /** Sends `packets` in one chunk, in the protocol version of the client's CONNECT. */
  sendPackets(...packets: object[]) {
    const { protocolVersion } = this.packets[0];
    return this.sendBytes(
      Buffer.concat(packets.map((packet) => generate(packet as Packet, { protocolVersion }))),
    );
  }

  getPackets(cmd: Packet['cmd']) {
    return this.packets.filter((packet) => packet.cmd === cmd);
  }

  /** Answers the client's latest packet with the same packet identifier. */
  answerLastPacket(cmd: Packet['cmd'], fields: object = {}) {
    return this.sendPackets({ cmd, messageId: this.packets.at(-1).messageId, reasonCode: 0, ...fields });
  }
}

export function createConnack(fields: Partial<IConnackPacket> = {}) {
  return { cmd: 'connack', sessionPresent: false, returnCode: 0, reasonCode: 0, ...fields };
}

/** Resolves with the rejection, so that a test can cause the failure first and inspect it afterwards. */
export function catchFailure(promise: Promise<unknown>) {
  return promise.then(
    (value) => ({ unexpectedValue: value }),
    (failure) => failure,
  );
}

/** Returns the real client over scripted sockets. Requires Jest's fake timers. */
export function createScriptedClient() {
  const sockets: ScriptedSocket[] = [];
  const testClient = createTestClient(async () => sockets[sockets.push(new ScriptedSocket()) - 1]);

  /** Returns once the client has written CONNECT. `outcome` is the result or the failure of `connect`. */
  async function startConnect(settings?: TestSettings) {
    const outcome = testClient.connect(settings).catch((failure) => failure);
    await jest.advanceTimersByTimeAsync(0);
    return { socket: sockets.at(-1)!, outcome };
  }

  async function establishConnection(settings?: TestSettings, connackFields?: Partial<IConnackPacket>) {
    const { socket } = await startConnect(settings);
    await socket.sendPackets(createConnack(connackFields));
    return socket;
  }

  return { ...testClient, sockets, startConnect, establishConnection };
}

export async function connectScriptedClient(
  settings?: TestSettings,
  connackFields?: Partial<IConnackPacket>,
) {
  const scriptedClient = createScriptedClient();
  return { ...scriptedClient, socket: await scriptedClient.establishConnection(settings, connackFields) };
}
