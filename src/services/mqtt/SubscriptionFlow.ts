import type { ISubackPacket, IUnsubackPacket, Packet } from 'mqtt-packet';

import type { ConnectionFailure, Qos, SubscribeResult } from '../../types/mqtt';
import { Deferred } from './Deferred';
import type { FlowContext } from './flowContext';
import { MIN_FAILURE_REASON_CODE, MqttError } from './MqttError';
import { encodePacket } from './packetCodec';
import { findTopicFilterProblem } from './topicValidation';

interface PendingRequest<Result> {
  readonly filter: string;
  readonly result: Deferred<Result>;
}

/** By packet identifier, in call order. An entry stays after its timeout, since a late answer still applies. */
type PendingRequests<Result> = Map<number, PendingRequest<Result>>;

/** Sends one connection's SUBSCRIBE and UNSUBSCRIBE packets, with one filter each. */
export class SubscriptionFlow {
  private readonly subscribeRequests: PendingRequests<SubscribeResult> = new Map();
  private readonly unsubscribeRequests: PendingRequests<void> = new Map();

  constructor(private readonly context: FlowContext) {}

  subscribe(filter: string, qos: Qos): Promise<SubscribeResult> {
    // Retain As Published keeps each message's own retain flag. MQTT 3.1.1 has no such option.
    const subscriptions = [{ topic: filter, qos, rap: true }];
    return this.sendRequest(this.subscribeRequests, filter, { cmd: 'subscribe', subscriptions });
  }

  unsubscribe(filter: string): Promise<void> {
    return this.sendRequest(this.unsubscribeRequests, filter, {
      cmd: 'unsubscribe',
      unsubscriptions: [filter],
    });
  }

  /** Returns the result, or `undefined` for an unknown packet identifier. */
  handleSuback({ messageId, granted }: ISubackPacket): SubscribeResult | undefined {
    if (granted.length !== 1) {
      throw new MqttError('malformedPacket', `SUBACK has ${granted.length} reason codes for 1 filter`);
    }
    const request = this.takeRequest(this.subscribeRequests, messageId);
    if (!request) return undefined;

    const { filter } = request;
    const reasonCode = granted[0] as number;
    const result: SubscribeResult =
      reasonCode >= MIN_FAILURE_REASON_CODE
        ? { filter, status: 'rejected', reasonCode }
        : { filter, status: 'granted', grantedQos: reasonCode as Qos };
    request.result.resolve(result);
    return result;
  }

  handleUnsuback({ messageId }: IUnsubackPacket): void {
    this.takeRequest(this.unsubscribeRequests, messageId)?.result.resolve();
  }

  /** Returns the filter of the oldest unanswered SUBSCRIBE. */
  getUnansweredFilter(): string | undefined {
    const [request] = this.subscribeRequests.values();
    return request?.filter;
  }

  abort(failure: ConnectionFailure): void {
    for (const [packetId, { result }] of [...this.subscribeRequests, ...this.unsubscribeRequests]) {
      this.context.session.freePacketId(packetId);
      result.reject(failure);
    }
  }

  private async sendRequest<Result>(
    requests: PendingRequests<Result>,
    filter: string,
    packet: Packet,
  ): Promise<Result> {
    const problem = findTopicFilterProblem(filter);
    if (problem) throw new MqttError('invalidTopic', `filter is invalid: ${problem}`, { filter });

    const { channel, session, mqttVersion, timeoutMs } = this.context;
    const packetId = session.allocatePacketId();
    const result = new Deferred<Result>();
    requests.set(packetId, { filter, result });
    result.startTimeout(timeoutMs, () => {
      const message = `${packet.cmd} was not acknowledged within ${timeoutMs} ms`;
      result.reject(new MqttError('requestTimeout', message, { filter }));
    });
    void channel.writePacket(encodePacket({ ...packet, messageId: packetId }, mqttVersion));
    return result.promise;
  }

  private takeRequest<Result>(
    requests: PendingRequests<Result>,
    packetId = 0,
  ): PendingRequest<Result> | undefined {
    const request = requests.get(packetId);
    if (requests.delete(packetId)) this.context.session.freePacketId(packetId);
    return request;
  }
}
