import type { ConnectionFailure } from '../../types/mqtt';
import { Deferred } from './Deferred';
import type { FlowContext } from './flowContext';
import { MqttError } from './MqttError';
import { encodePacket } from './packetCodec';

/** Sends one connection's PINGREQ packets and detects a broker that has gone silent. */
export class PingFlow {
  /** In call order, which is the order of the responses. */
  private readonly responses: Deferred<void>[] = [];
  private keepAliveTimer: ReturnType<typeof setInterval> | undefined;

  constructor(
    private readonly context: FlowContext,
    private readonly onTimeout: (failure: ConnectionFailure) => void,
  ) {}

  /** Zero turns keep-alive off (MQTT 5, section 3.1.2.10). */
  startKeepAlive(keepAliveSec: number): void {
    if (keepAliveSec === 0) return;
    this.keepAliveTimer = setInterval(() => {
      // The connection's failure is reported through `onTimeout` or by whoever calls `abort`.
      this.ping(this.context.timeoutMs).catch(() => undefined);
    }, keepAliveSec * 1_000);
  }

  async ping(timeoutMs: number): Promise<number> {
    const { channel, mqttVersion } = this.context;
    const sentAt = Date.now();
    const response = new Deferred<void>();
    this.responses.push(response);
    this.startSilenceTimeout(response, timeoutMs);
    void channel.writePacket(encodePacket({ cmd: 'pingreq' }, mqttVersion));
    await response.promise;
    return Date.now() - sentAt;
  }

  handlePingresp(): void {
    this.responses.shift()?.resolve();
  }

  abort(failure: ConnectionFailure): void {
    clearInterval(this.keepAliveTimer);
    this.responses.forEach((response) => response.reject(failure));
  }

  /** PINGRESP queues behind a backlog of messages, so any received data extends the timeout. */
  private startSilenceTimeout(response: Deferred<void>, timeoutMs: number): void {
    const { channel } = this.context;
    const previousChunkCount = channel.receivedChunkCount;
    response.startTimeout(timeoutMs, () => {
      if (channel.receivedChunkCount > previousChunkCount) this.startSilenceTimeout(response, timeoutMs);
      else this.onTimeout(new MqttError('keepAliveTimeout', `No data within ${timeoutMs} ms of PINGREQ`));
    });
  }
}
