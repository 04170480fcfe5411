import { Buffer } from 'buffer';
import { generate, parser, writeToStream, type IPublishPacket, type Packet } from 'mqtt-packet';

import type { ConnectOptions, MessageProperties, MqttVersion, OutgoingMessage } from '../../types/mqtt';
import { MqttError } from './MqttError';
import type { RawPacket } from './PacketSplitter';

// The cache allocates 65,536 buffers on the first packet, which would stall the first connection.
writeToStream.cacheNumbers = false;

const PROTOCOL_VERSIONS = { '3.1.1': 4, '5': 5 } as const;

function toBuffer(bytes: Uint8Array): Buffer {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
}

function toPacketProperties(properties: MessageProperties = {}): IPublishPacket['properties'] {
  // mqtt-packet also takes an array of single-key objects, the only form that keeps the order.
  const userProperties = properties.userProperties?.map(({ key, value }) => ({ [key]: value }));
  return {
    payloadFormatIndicator: properties.isUtf8Payload,
    messageExpiryInterval: properties.messageExpirySec,
    contentType: properties.contentType,
    responseTopic: properties.responseTopic,
    correlationData: properties.correlationData && toBuffer(properties.correlationData),
    userProperties: userProperties?.length ? (userProperties as never) : undefined,
  };
}

function toPacketFields(
  message: OutgoingMessage,
): Pick<IPublishPacket, 'topic' | 'payload' | 'qos' | 'retain' | 'properties'> {
  return {
    ...message,
    payload: toBuffer(message.payload),
    properties: toPacketProperties(message.properties),
  };
}

export function createPublishPacket(message: OutgoingMessage, packetId?: number): Packet {
  return { cmd: 'publish', dup: false, messageId: packetId, ...toPacketFields(message) };
}

/** No Maximum Packet Size is announced, since the broker would drop larger messages without a notice. */
export function createConnectPacket(options: ConnectOptions): Packet {
  const { username, password, will } = options;
  return {
    cmd: 'connect',
    protocolVersion: PROTOCOL_VERSIONS[options.mqttVersion],
    clientId: options.clientId,
    clean: options.cleanStart,
    keepalive: options.keepAliveSec,
    // MQTT 3.1.1 allows a password only after a user name, which may be empty (section 3.1.2.9).
    username: username || (password ? '' : undefined),
    password: password ? Buffer.from(password) : undefined,
    will: will && toPacketFields(will),
    properties: { sessionExpiryInterval: options.sessionExpirySec },
  };
}

/** Throws `unencodablePacket`. */
export function encodePacket(packet: Packet, mqttVersion: MqttVersion): Uint8Array {
  try {
    return generate(packet, { protocolVersion: PROTOCOL_VERSIONS[mqttVersion] });
  } catch (error) {
    throw new MqttError('unencodablePacket', `Cannot encode ${packet.cmd}: ${(error as Error).message}`);
  }
}

/** Returns a decoder for every packet but PUBLISH. The decoder throws `malformedPacket`. */
export function createControlPacketDecoder(mqttVersion: MqttVersion): (packet: RawPacket) => Packet {
  let decodedPacket: Packet;
  const packetParser = parser({ protocolVersion: PROTOCOL_VERSIONS[mqttVersion] });
  packetParser.on('packet', (packet) => (decodedPacket = packet));

  return ({ bytes, start, end, skippedByteCount }) => {
    try {
      if (skippedByteCount > 0) throw new RangeError(`size ${end + skippedByteCount} exceeds the limit`);
      // The parser has no error listener, so it throws its errors.
      packetParser.parse(toBuffer(bytes.subarray(start, end)));
      return decodedPacket;
    } catch (error) {
      throw new MqttError('malformedPacket', `Packet type ${bytes[start] >> 4}: ${(error as Error).message}`);
    }
  };
}
