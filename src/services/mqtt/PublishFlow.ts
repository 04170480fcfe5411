import type { IPubackPacket, IPubcompPacket, IPubrecPacket } from 'mqtt-packet';

import type { OutgoingMessage, PublishResult, ServerLimits } from '../../types/mqtt';
import { Deferred } from './Deferred';
import { encodePublish } from './encodePublish';
import type { FlowContext } from './flowContext';
import { MIN_FAILURE_REASON_CODE, MqttError } from './MqttError';
import { PUBREL } from './PacketChannel';

const NO_MATCHING_SUBSCRIBERS = 0x10;

interface PendingPublish {
  readonly packet: Uint8Array;
  readonly result: Deferred<PublishResult>;
  hasSubscribers: boolean;
}

/** Sends one connection's messages (MQTT 5, section 4.3). No PUBLISH is ever sent a second time. */
export class PublishFlow {
  private readonly unwrittenQos0Results = new Set<Deferred<PublishResult>>();
  /** By packet identifier, in call order. These wait because of the broker's Receive Maximum. */
  private readonly queuedPublishes = new Map<number, PendingPublish>();
  /** By packet identifier. An entry stays after its timeout, because the broker still counts it. */
  private readonly sentPublishes = new Map<number, PendingPublish>();

  constructor(
    private readonly context: FlowContext,
    private readonly serverLimits: ServerLimits,
  ) {}

  async publish(message: OutgoingMessage): Promise<PublishResult> {
    return message.qos === 0 ? this.publishUnacknowledged(message) : this.publishAcknowledged(message);
  }

  handleAcknowledgement(packet: IPubackPacket | IPubrecPacket | IPubcompPacket): void {
    const { cmd, messageId: packetId = 0, reasonCode = 0 } = packet;
    const { channel, session } = this.context;
    const publish = this.sentPublishes.get(packetId);
    // Without `publish`, this answers an earlier connection's packet, and only a PUBREL is repeated.
    if (!publish && !session.uncompletedPacketIds.has(packetId)) return;
    if (publish && reasonCode === NO_MATCHING_SUBSCRIBERS) publish.hasSubscribers = false;

    if (reasonCode >= MIN_FAILURE_REASON_CODE) {
      const details = { reasonCode, reasonString: packet.properties?.reasonString };
      publish?.result.reject(new MqttError('publishRefused', `${cmd} has reasonCode ${reasonCode}`, details));
    } else if (cmd === 'pubrec') {
      session.uncompletedPacketIds.add(packetId);
      channel.queueAcknowledgement(PUBREL, packetId);
      return;
    } else {
      publish?.result.resolve(publish.hasSubscribers ? 'acknowledged' : 'acknowledgedWithoutSubscribers');
    }
    this.sentPublishes.delete(packetId);
    session.freePacketId(packetId);
    this.sendQueuedPublishes();
  }

  /** Rejects every pending publish. Sent ones keep their packet identifiers in the session. */
  abort(): void {
    const deliveryError = new MqttError('deliveryUnknown', 'The connection ended before the acknowledgement');
    this.unwrittenQos0Results.forEach((result) => result.reject(deliveryError));
    this.sentPublishes.forEach(({ result }) => result.reject(deliveryError));
    this.queuedPublishes.forEach((_, packetId) => {
      this.cancelQueuedPublish(
        packetId,
        new MqttError('notConnected', 'The connection ended before PUBLISH'),
      );
    });
  }

  private publishUnacknowledged(message: OutgoingMessage): Promise<PublishResult> {
    const { channel, mqttVersion } = this.context;
    const packet = encodePublish(message, undefined, mqttVersion, this.serverLimits);
    const result = new Deferred<PublishResult>();
    this.unwrittenQos0Results.add(result);
    this.startDeliveryTimeout(result);
    void channel.writePacket(packet).then((isWritten) => {
      this.unwrittenQos0Results.delete(result);
      if (isWritten) result.resolve('sent');
      else result.reject(new MqttError('deliveryUnknown', 'The socket failed while writing PUBLISH'));
    });
    return result.promise;
  }

  private publishAcknowledged(message: OutgoingMessage): Promise<PublishResult> {
    const { session, mqttVersion, timeoutMs } = this.context;
    const packetId = session.allocatePacketId();
    const result = new Deferred<PublishResult>();
    try {
      const packet = encodePublish(message, packetId, mqttVersion, this.serverLimits);
      this.queuedPublishes.set(packetId, { packet, result, hasSubscribers: true });
    } catch (error) {
      session.freePacketId(packetId);
      throw error;
    }
    result.startTimeout(timeoutMs, () => {
      const error = new MqttError('requestTimeout', `PUBLISH waited ${timeoutMs} ms for receiveMaximum`);
      this.cancelQueuedPublish(packetId, error);
    });
    this.sendQueuedPublishes();
    return result.promise;
  }

  private sendQueuedPublishes(): void {
    for (const [packetId, publish] of this.queuedPublishes) {
      if (this.sentPublishes.size >= this.serverLimits.receiveMaximum) return;
      this.queuedPublishes.delete(packetId);
      this.sentPublishes.set(packetId, publish);
      this.startDeliveryTimeout(publish.result);
      void this.context.channel.writePacket(publish.packet);
    }
  }

  private cancelQueuedPublish(packetId: number, error: MqttError): void {
    this.queuedPublishes.get(packetId)?.result.reject(error);
    this.queuedPublishes.delete(packetId);
    this.context.session.freePacketId(packetId);
  }

  private startDeliveryTimeout(result: Deferred<PublishResult>): void {
    const { timeoutMs } = this.context;
    result.startTimeout(timeoutMs, () => {
      result.reject(new MqttError('deliveryUnknown', `PUBLISH did not complete within ${timeoutMs} ms`));
    });
  }
}
