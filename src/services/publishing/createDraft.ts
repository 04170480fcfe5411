import type { MessageProperties, MqttMessage } from '../../types/mqtt';
import type { DraftProperties, PublishDraft } from '../../types/templates';
import { formatHex } from '../payloads/hex';
import { parseJson } from '../payloads/parseJson';
import { decodeTextPayload } from '../payloads/textEncoding';
import type { DraftPayload } from './encodePayload';

/** A phone's text input lays out its whole value on every keystroke. */
export const MAX_EDITABLE_BYTE_COUNT = 64 * 1024;

export function createDraftProperties(properties: MessageProperties = {}): DraftProperties {
  const { correlationData = new Uint8Array() } = properties;
  const correlationText = decodeTextPayload(correlationData);
  const isSingleLineText = correlationText !== undefined && !/[\r\n]/.test(correlationText);
  return {
    contentType: properties.contentType ?? '',
    responseTopic: properties.responseTopic ?? '',
    correlationData: isSingleLineText ? correlationText : formatHex(correlationData),
    correlationDataMode: isSingleLineText ? 'text' : 'hex',
    messageExpirySec: String(properties.messageExpirySec ?? ''),
    userProperties: properties.userProperties ?? [],
  };
}

function createTextPayload(text: string): DraftPayload {
  return { mode: parseJson(text).root ? 'json' : 'text', encoding: 'utf8', payload: text };
}

export function createDraft(brokerId: string, topic = '', payloadText = ''): PublishDraft {
  return { brokerId, topic, qos: 0, retain: false, ...createTextPayload(payloadText) };
}

export function isEditable(message: MqttMessage): boolean {
  return message.size <= MAX_EDITABLE_BYTE_COUNT;
}

/** Returns a draft that sends `message` again. Its payload is empty unless the message `isEditable`. */
export function createDraftFromMessage(brokerId: string, message: MqttMessage): PublishDraft {
  const bytes = isEditable(message) ? message.payload : new Uint8Array();
  const text = decodeTextPayload(bytes);
  return {
    ...createDraft(brokerId, message.topic, text),
    ...(text === undefined && { mode: 'hex', payload: formatHex(bytes) }),
    qos: message.qos,
    retain: message.retain,
    properties: createDraftProperties(message.properties),
  };
}
