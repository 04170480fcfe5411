import type { MessageProperties } from '../../types/mqtt';
import { decodeStrictUtf8 } from '../payloads/textEncoding';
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

/** Reads `packet` from `offset` up to `end`. */
export interface Cursor {
  readonly packet: RawPacket;
  offset: number;
  end: number;
}

export function createMalformedError(problem: string): MqttError {
  return new MqttError('malformedPacket', `PUBLISH ${problem}`);
}

function readInteger(cursor: Cursor, byteCount: number): number {
  const end = cursor.offset + byteCount;
  if (end > cursor.end) throw createMalformedError(`ends inside a ${byteCount}-byte integer`);
  let value = 0;
  while (cursor.offset < end) value = value * 0x100 + cursor.packet.bytes[cursor.offset++];
  return value;
}

export function readVariableInteger(cursor: Cursor): number {
  let value = 0;
  for (let shift = 0; shift <= MAX_VARIABLE_INTEGER_SHIFT && cursor.offset < cursor.end; shift += 7) {
    const byte = cursor.packet.bytes[cursor.offset++];
    value |= (byte & 0x7f) << shift;
    if (byte < 0x80) return value;
  }
  throw createMalformedError('has an unterminated variable byte integer');
}

/** Returns a view of a length-prefixed string or binary field. */
function readField(cursor: Cursor): Uint8Array {
  const { offset } = cursor;
  const { bytes, buffer, byteOffset } = cursor.packet;
  const end = offset + 2 + ((bytes[offset] << 8) | bytes[offset + 1]);
  if (end > cursor.end) throw createMalformedError('ends inside a length-prefixed field');
  cursor.offset = end;
  return new Uint8Array(buffer, byteOffset + offset + 2, end - offset - 2);
}

function readString(cursor: Cursor): string {
  const start = cursor.offset + 2;
  const text = decodeStrictUtf8(readField(cursor), cursor.offset - start);
  if (text === undefined) throw createMalformedError('has a property that is not valid UTF-8');
  return text;
}

export function readProperties(cursor: Cursor): MessageProperties {
  const properties: MessageProperties = {};
  while (cursor.offset < cursor.end) {
    const identifier = cursor.packet.bytes[cursor.offset++];
    switch (identifier) {
      case USER_PROPERTY:
        (properties.userProperties ??= []).push({
          key: readString(cursor),
          value: readString(cursor),
        });
        break;
      case CONTENT_TYPE:
        properties.contentType = readString(cursor);
        break;
      case PAYLOAD_FORMAT_INDICATOR:
        properties.isUtf8Payload = readInteger(cursor, 1) !== 0;
        break;
      case MESSAGE_EXPIRY_INTERVAL:
        properties.messageExpirySec = readInteger(cursor, 4);
        break;
      case RESPONSE_TOPIC:
        properties.responseTopic = readString(cursor);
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
