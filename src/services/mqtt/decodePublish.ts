import type { MessageProperties, MqttMessage, Qos } from '../../types/mqtt';
import { decodeStrictUtf8 } from '../payloads/textEncoding';
import type { RawPacket } from './PacketSplitter';
import { createMalformedError, readProperties, readVariableInteger } from './publishFields';

/** Returns the Packet Identifier of a QoS 1 or 2 PUBLISH that `decodePublish` has accepted. */
export function readPublishPacketId({ bytes, bodyStart }: RawPacket): number {
  const offset = bodyStart + 2 + ((bytes[bodyStart] << 8) | bytes[bodyStart + 1]);
  return (bytes[offset] << 8) | bytes[offset + 1];
}

/**
 * Decodes a PUBLISH (MQTT 5, section 3.3). The result shares no memory with `packet`, so a stored
 * message does not pin its chunk. Throws `malformedPacket`.
 *
 * This runs for every message. On Hermes the `Uint8Array` constructor is several times as fast as
 * `subarray` and `slice`.
 */
export function decodePublish(packet: RawPacket, isVersion5: boolean, receivedAt: number): MqttMessage {
  const { bytes, buffer, byteOffset, bodyStart, end, skippedByteCount } = packet;
  const flags = bytes[packet.start];
  const qos = (flags >> 1) & 0b11;
  if (qos === 3) throw createMalformedError('has QoS 3');

  const topicStart = bodyStart + 2;
  const topicLength = (bytes[bodyStart] << 8) | bytes[bodyStart + 1];
  const topicEnd = topicStart + topicLength;
  let payloadStart = qos === 0 ? topicEnd : topicEnd + 2;
  if (payloadStart > end) throw createMalformedError('ends inside its topic or packet identifier');
  if (topicLength === 0) throw createMalformedError('has an empty topic');
  if (qos > 0 && (bytes[topicEnd] | bytes[topicEnd + 1]) === 0) {
    throw createMalformedError('has packet identifier 0');
  }

  const topic = decodeStrictUtf8(new Uint8Array(buffer, byteOffset + topicStart, topicLength), topicLength);
  if (topic === undefined) throw createMalformedError('has a topic that is not valid UTF-8');

  let properties: MessageProperties | undefined;
  if (isVersion5) {
    const cursor = { packet, offset: payloadStart, end };
    const propertyByteCount = readVariableInteger(cursor);
    payloadStart = cursor.end = cursor.offset + propertyByteCount;
    // An oversized packet's properties may reach into its skipped part.
    if (propertyByteCount > 0 && payloadStart <= end) properties = readProperties(cursor);
  }
  const size = end + skippedByteCount - payloadStart;
  if (size < 0) throw createMalformedError('ends inside its properties');

  return {
    id: 0,
    topic,
    payload:
      skippedByteCount > 0
        ? new Uint8Array(0)
        : new Uint8Array(new Uint8Array(buffer, byteOffset + payloadStart, size)),
    size,
    qos: qos as Qos,
    retain: (flags & 1) === 1,
    receivedAt,
    properties,
  };
}
