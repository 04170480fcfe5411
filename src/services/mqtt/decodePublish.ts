import type { MessageProperties, MqttMessage, Qos } from '../../types/mqtt';
import { decodeLatin1 } from '../payloads/textEncoding';
import { MqttError } from './MqttError';
import type { RawPacket } from './PacketSplitter';

const MAX_VARIABLE_INTEGER_SHIFT = 21;

/** MQTT 5, section 3.3.2.3. Topic Alias is absent because CONNECT allows the broker none. */
const PAYLOAD_FORMAT_INDICATOR = 0x01;
const MESSAGE_EXPIRY_INTERVAL = 0x02;
const CONTENT_TYPE = 0x03;
const RESPONSE_TOPIC = 0x08;
const CORRELATION_DATA = 0x09;
const SUBSCRIPTION_IDENTIFIER = 0x0b;
const USER_PROPERTY = 0x26;

interface Cursor {
  readonly bytes: Uint8Array;
  offset: number;
  readonly end: number;
}

function createMalformedError(problem: string): MqttError {
  return new MqttError('malformedPacket', `PUBLISH ${problem}`);
}

/** Hermes creates a view three times as fast with the constructor as with `subarray`. */
function createView(bytes: Uint8Array, start: number, end: number): Uint8Array {
  return new Uint8Array(bytes.buffer, bytes.byteOffset + start, end - start);
}

/** Runs entirely in the engine. On Hermes, `Buffer` and `TextDecoder` loop over each byte in JavaScript. */
function decodeUtf8(view: Uint8Array): string {
  const percentEncodedText = escape(decodeLatin1(view));
  try {
    return decodeURIComponent(percentEncodedText);
  } catch {
    throw createMalformedError('has a string that is not valid UTF-8');
  }
}

function readInteger(cursor: Cursor, byteCount: number): number {
  const end = cursor.offset + byteCount;
  if (end > cursor.end) throw createMalformedError(`ends inside a ${byteCount}-byte integer`);
  let value = 0;
  while (cursor.offset < end) value = value * 0x100 + cursor.bytes[cursor.offset++];
  return value;
}

function readVariableInteger(cursor: Cursor): number {
  let value = 0;
  for (let shift = 0; shift <= MAX_VARIABLE_INTEGER_SHIFT && cursor.offset < cursor.end; shift += 7) {
    const byte = cursor.bytes[cursor.offset++];
    value |= (byte & 0x7f) << shift;
    if (byte < 0x80) return value;
  }
  throw createMalformedError('has an unterminated variable byte integer');
}

/** Returns a view of a length-prefixed string or binary field. */
function readField(cursor: Cursor): Uint8Array {
  const { bytes, offset } = cursor;
  const end = offset + 2 + ((bytes[offset] << 8) | bytes[offset + 1]);
  if (end > cursor.end) throw createMalformedError('ends inside a length-prefixed field');
  cursor.offset = end;
  return createView(bytes, offset + 2, end);
}

function readProperties(cursor: Cursor): MessageProperties {
  const properties: MessageProperties = {};
  while (cursor.offset < cursor.end) {
    const identifier = cursor.bytes[cursor.offset++];
    switch (identifier) {
      case USER_PROPERTY:
        (properties.userProperties ??= []).push({
          key: decodeUtf8(readField(cursor)),
          value: decodeUtf8(readField(cursor)),
        });
        break;
      case CONTENT_TYPE:
        properties.contentType = decodeUtf8(readField(cursor));
        break;
      case PAYLOAD_FORMAT_INDICATOR:
        properties.isUtf8Payload = readInteger(cursor, 1) !== 0;
        break;
      case MESSAGE_EXPIRY_INTERVAL:
        properties.messageExpirySec = readInteger(cursor, 4);
        break;
      case RESPONSE_TOPIC:
        properties.responseTopic = decodeUtf8(readField(cursor));
        break;
      case CORRELATION_DATA:
        properties.correlationData = new Uint8Array(readField(cursor));
        break;
      case SUBSCRIPTION_IDENTIFIER:
        (properties.subscriptionIdentifiers ??= []).push(readVariableInteger(cursor));
        break;
      default:
        throw createMalformedError(`has the unexpected property identifier ${identifier}`);
    }
  }
  return properties;
}

/** Returns the Packet Identifier of a QoS 1 or 2 PUBLISH that `decodePublish` has accepted. */
export function readPublishPacketId({ bytes, bodyStart }: RawPacket): number {
  const offset = bodyStart + 2 + ((bytes[bodyStart] << 8) | bytes[bodyStart + 1]);
  return (bytes[offset] << 8) | bytes[offset + 1];
}

/**
 * Decodes a PUBLISH (MQTT 5, section 3.3). The result shares no memory with `packet`, so a stored
 * message does not pin its chunk. Throws `malformedPacket`.
 */
export function decodePublish(packet: RawPacket, isVersion5: boolean, receivedAt: number): MqttMessage {
  const { bytes, end, skippedByteCount } = packet;
  const flags = bytes[packet.start];
  const qos = (flags >> 1) & 0b11;
  if (qos === 3) throw createMalformedError('has QoS 3');

  const cursor: Cursor = { bytes, offset: packet.bodyStart, end };
  const topic = decodeUtf8(readField(cursor));
  if (topic === '') throw createMalformedError('has an empty topic');
  if (qos > 0 && readInteger(cursor, 2) === 0) throw createMalformedError('has packet identifier 0');

  const propertyByteCount = isVersion5 ? readVariableInteger(cursor) : 0;
  const payloadStart = cursor.offset + propertyByteCount;
  const size = end + skippedByteCount - payloadStart;
  if (size < 0) throw createMalformedError('ends inside its properties');

  return {
    topic,
    payload: skippedByteCount > 0 ? new Uint8Array(0) : new Uint8Array(createView(bytes, payloadStart, end)),
    size,
    qos: qos as Qos,
    retain: (flags & 1) === 1,
    receivedAt,
    properties:
      propertyByteCount > 0 && payloadStart <= end
        ? readProperties({ bytes, offset: cursor.offset, end: payloadStart })
        : undefined,
  };
}
