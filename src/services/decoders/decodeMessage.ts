import type { MqttMessage } from '../../types/mqtt';
import type { Message } from '../../types/topics';
import { decodeTextPayload, encodeText } from '../payloads/textEncoding';
import { decodeCbor } from './cbor';
import { type DecodedValue, escapeControlCharacters, formatAsJson } from './decodedValue';
import { DecodeError, toDecodeFailure } from './DecodeError';
import type { DecodeResult, DecoderId } from './decoderTypes';
import { decompressGzip } from './gzip';
import { decodeImage } from './image';
import { MAX_DECOMPRESSED_BYTE_COUNT, MAX_STRUCTURED_BYTE_COUNT, MAX_TRIAL_BYTE_COUNT } from './limits';
import { decodeMessagePack } from './messagePack';
import { decodeProtobuf } from './protobuf';
import { findSignatureFormat } from './signatures';
import { decodeSparkplug } from './sparkplug';

const STRUCTURED_DECODERS = {
  cbor: decodeCbor,
  messagePack: decodeMessagePack,
  sparkplug: decodeSparkplug,
  protobuf: decodeProtobuf,
} satisfies Record<string, (bytes: Uint8Array) => DecodedValue>;

type StructuredDecoderId = keyof typeof STRUCTURED_DECODERS;

/** STATE messages are JSON. */
const SPARKPLUG_TOPIC_PATTERN = /^spBv1\.0\/(?!STATE\/)/;

const CONTENT_TYPE_PATTERNS: [DecoderId, RegExp][] = [
  ['image', /^image\/(png|jpe?g|gif|webp)$/],
  ['gzip', /[/+](x-)?gzip$/],
  ['cbor', /(^|[/+])cbor$/],
  ['messagePack', /(^|[/+])(x-|vnd\.)?(msgpack|messagepack)$/],
  ['protobuf', /(^|[/+])(x-|vnd\.google\.)?proto(buf)?$/],
];

/** Returns the decoder that the signature, topic or content type names. It takes constant time. */
export function getDefaultDecoderId({ payload, topic, properties }: MqttMessage): DecoderId | undefined {
  if (payload.length === 0) {
    return undefined;
  }
  const format = findSignatureFormat(payload);
  if (format !== undefined) {
    return format === 'gzip' || format === 'cbor' ? format : 'image';
  }
  if (SPARKPLUG_TOPIC_PATTERN.test(topic)) {
    return 'sparkplug';
  }
  const mediaType = properties?.contentType?.split(';')[0].trim().toLowerCase() ?? '';
  return CONTENT_TYPE_PATTERNS.find(([, pattern]) => pattern.test(mediaType))?.[0];
}

function isDecodable(payload: Uint8Array, decoderId: StructuredDecoderId): boolean {
  try {
    STRUCTURED_DECODERS[decoderId](payload);
    return true;
  } catch {
    return false;
  }
}

/** Returns the default decoder, or else each one that decodes the whole of a binary payload. */
export function getOfferedDecoderIds(message: MqttMessage): DecoderId[] {
  const defaultDecoderId = getDefaultDecoderId(message);
  if (defaultDecoderId !== undefined) {
    return [defaultDecoderId];
  }
  const { payload } = message;
  if (payload.length > MAX_TRIAL_BYTE_COUNT || decodeTextPayload(payload) !== undefined) {
    return [];
  }
  const decoderIds = Object.keys(STRUCTURED_DECODERS) as StructuredDecoderId[];
  return decoderIds.filter((decoderId) => isDecodable(payload, decoderId));
}

function convertToJson(
  payload: Uint8Array,
  decoderId: StructuredDecoderId,
  maxByteCount: number,
): Uint8Array {
  if (payload.length > maxByteCount) {
    throw new DecodeError('inputTooLarge', `length ${payload.length} exceeds maxByteCount ${maxByteCount}`);
  }
  return encodeText(escapeControlCharacters(formatAsJson(STRUCTURED_DECODERS[decoderId](payload))));
}

/** Never throws. `maxByteCount` lowers the limits for callers that decode many messages. */
export function decodeMessage(
  message: Message,
  decoderId: DecoderId,
  maxByteCount = MAX_DECOMPRESSED_BYTE_COUNT,
): DecodeResult {
  try {
    if (decoderId === 'image') {
      return { kind: 'image', image: decodeImage(message.payload) };
    }
    const payload =
      decoderId === 'gzip'
        ? decompressGzip(message.payload, maxByteCount)
        : convertToJson(message.payload, decoderId, Math.min(maxByteCount, MAX_STRUCTURED_BYTE_COUNT));
    return { kind: 'message', message: { ...message, payload, size: payload.length } };
  } catch (error) {
    return { kind: 'failure', failure: toDecodeFailure(error) };
  }
}

/** Returns the decoded message, or `message` itself for no decoder, an image or a failure. */
export function getDecodedMessage(message: Message, decoderId: DecoderId | undefined): Message {
  const result = decoderId && decodeMessage(message, decoderId);
  return result?.kind === 'message' ? result.message : message;
}
