import type { IConnackPacket, IDisconnectPacket, Packet } from 'mqtt-packet';

import type {
  ConnectionFailure,
  ConnectOptions,
  ConnectResult,
  MqttClientEvents,
  MqttMessage,
} from '../../types/mqtt';
import type { ByteSocket } from '../../types/transport';
import { SocketError } from '../transport/SocketError';
import { createRefusalError, getServerLimits } from './connack';
import { decodePublish, readPublishPacketId } from './decodePublish';
import { Deferred } from './Deferred';
import type { FlowContext } from './flowContext';
import { MqttError } from './MqttError';
import { PacketChannel, PUBACK, PUBCOMP, PUBREC, PUBREL } from './PacketChannel';
import { createControlPacketDecoder, encodePacket } from './packetCodec';
import type { RawPacket } from './PacketSplitter';
import { PingFlow } from './PingFlow';
import { PublishFlow } from './PublishFlow';
import type { SessionState } from './SessionState';
import { SubscriptionFlow } from './SubscriptionFlow';
import type { ListenerList, TypedEmitter } from './TypedEmitter';

const PUBLISH_PACKET_TYPE = 3;
const SESSION_TAKEN_OVER = 0x8e;

export interface MqttConnectionContext {
  readonly socket: ByteSocket;
  readonly options: ConnectOptions;
  readonly session: SessionState;
  /** Receives the `message` and `suback` events. */
  readonly events: TypedEmitter<MqttClientEvents>;
  /** Called on CONNACK, before any message that follows it in the same chunk. */
  onEstablished(): void;
  /** Called when an established connection ends without a call to `disconnect`. */
  onLost(failure: ConnectionFailure): void;
}

function createDisconnectError({ reasonCode, properties }: IDisconnectPacket): MqttError {
  const errorCode = reasonCode === SESSION_TAKEN_OVER ? 'sessionTakenOver' : 'disconnectedByServer';
  const details = { reasonCode, reasonString: properties?.reasonString };
  return new MqttError(errorCode, `DISCONNECT has reasonCode ${reasonCode}`, details);
}

/** The protocol exchange on one socket, from CONNECT to the socket's close. */
export class MqttConnection {
  readonly subscriptionFlow: SubscriptionFlow;
  readonly pingFlow: PingFlow;
  /** Set once the connection is established. */
  publishFlow: PublishFlow | undefined;
  private readonly channel: PacketChannel;
  private readonly flowContext: FlowContext;
  private readonly decodeControlPacket: (packet: RawPacket) => Packet;
  private readonly messageListeners: ListenerList<MqttMessage>;
  private readonly isVersion5: boolean;
  private readonly handshake = new Deferred<ConnectResult>();

  constructor(private readonly context: MqttConnectionContext) {
    const { mqttVersion, transport } = context.options;
    this.messageListeners = context.events.getListenerList('message');
    this.isVersion5 = mqttVersion === '5';
    this.decodeControlPacket = createControlPacketDecoder(mqttVersion);
    this.channel = new PacketChannel(context.socket, {
      onPacket: this.handlePacket,
      onFailure: (failure) => this.fail(failure),
    });
    const { timeoutMs } = transport;
    this.flowContext = { channel: this.channel, session: context.session, mqttVersion, timeoutMs };
    this.subscriptionFlow = new SubscriptionFlow(this.flowContext);
    this.pingFlow = new PingFlow(this.flowContext, (failure) => this.fail(failure));
  }

  /** Writes the encoded CONNECT and waits up to `timeoutMs` for CONNACK. */
  connect(connectPacket: Uint8Array, timeoutMs: number): Promise<ConnectResult> {
    this.handshake.startTimeout(timeoutMs, () => {
      this.fail(new MqttError('connackTimeout', `No CONNACK within ${timeoutMs} ms`));
    });
    void this.channel.writePacket(connectPacket);
    return this.handshake.promise;
  }

  async disconnect(): Promise<void> {
    if (!this.publishFlow)
      return this.fail(new SocketError('aborted', 'disconnect was called before CONNACK'));
    this.abortFlows(new MqttError('notConnected', 'disconnect was called'));
    const packet = encodePacket({ cmd: 'disconnect' }, this.flowContext.mqttVersion);
    await this.channel.closeGracefully(packet);
  }

  private readonly handlePacket = (packet: RawPacket): void => {
    const { channel } = this;
    if (!channel.isOpen) return;
    if (packet.bytes[packet.start] >> 4 !== PUBLISH_PACKET_TYPE) {
      this.handleControlPacket(this.decodeControlPacket(packet));
      return;
    }

    const message = decodePublish(packet, this.isVersion5, channel.sliceReceivedAt);
    const { qos } = message;
    if (qos === 1) {
      channel.queueAcknowledgement(PUBACK, readPublishPacketId(packet));
    } else if (qos === 2) {
      const { unreleasedPacketIds } = this.context.session;
      const packetId = readPublishPacketId(packet);
      channel.queueAcknowledgement(PUBREC, packetId);
      if (unreleasedPacketIds.has(packetId)) return;
      unreleasedPacketIds.add(packetId);
    }
    this.messageListeners.emit(message);
  };

  private handleControlPacket(packet: Packet): void {
    // The channel has checked that the first packet is a CONNACK.
    if (!this.publishFlow) return this.handleConnack(packet as IConnackPacket);

    switch (packet.cmd) {
      case 'puback':
      case 'pubrec':
      case 'pubcomp':
        return this.publishFlow.handleAcknowledgement(packet);
      case 'pubrel':
        this.context.session.unreleasedPacketIds.delete(packet.messageId ?? 0);
        return this.channel.queueAcknowledgement(PUBCOMP, packet.messageId ?? 0);
      case 'suback': {
        const result = this.subscriptionFlow.handleSuback(packet);
        return result && this.context.events.emit('suback', result);
      }
      case 'unsuback':
        return this.subscriptionFlow.handleUnsuback(packet);
      case 'pingresp':
        return this.pingFlow.handlePingresp();
      case 'disconnect':
        throw createDisconnectError(packet);
      default:
        throw new MqttError('malformedPacket', `Unexpected ${packet.cmd} on an established connection`);
    }
  }

  private handleConnack(packet: IConnackPacket): void {
    const { options, session } = this.context;
    const reasonCode = packet.reasonCode ?? packet.returnCode;
    if (reasonCode === undefined) throw new MqttError('malformedPacket', 'CONNACK has no reason code');
    if (reasonCode !== 0) throw createRefusalError(reasonCode, packet.properties?.reasonString);

    if (!packet.sessionPresent) session.clear();
    session.uncompletedPacketIds.forEach((packetId) => this.channel.queueAcknowledgement(PUBREL, packetId));

    const serverLimits = getServerLimits(packet, options.mqttVersion);
    this.publishFlow = new PublishFlow(this.flowContext, serverLimits);
    this.pingFlow.startKeepAlive(packet.properties?.serverKeepAlive ?? options.keepAliveSec);
    this.handshake.resolve({ isSessionPresent: packet.sessionPresent, serverLimits });
    this.context.onEstablished();
  }

  private fail(cause: ConnectionFailure): void {
    const failure = this.addFailureContext(cause);
    this.channel.close();
    if (!this.publishFlow) return this.handshake.reject(failure);
    this.abortFlows(failure);
    this.context.onLost(failure);
  }

  /** A close by the broker says most about the packet that it left unanswered. */
  private addFailureContext(cause: ConnectionFailure): ConnectionFailure {
    const { code, message, reasonCode, reasonString } = cause;
    if (code !== 'connectionClosed' && code !== 'disconnectedByServer') return cause;
    if (!this.publishFlow) return new MqttError('closedBeforeConnack', `${message} before CONNACK`);

    const filter = this.subscriptionFlow.getUnansweredFilter();
    if (filter === undefined) return cause;
    const details = { filter, reasonCode, reasonString };
    return new MqttError('closedAfterSubscribe', `${message} after SUBSCRIBE to ${filter}`, details);
  }

  private abortFlows(failure: ConnectionFailure): void {
    this.pingFlow.abort(failure);
    this.subscriptionFlow.abort(failure);
    this.publishFlow?.abort();
  }
}
