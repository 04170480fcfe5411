import { Buffer } from 'buffer';

import type { MessageProperties, MqttVersion, OutgoingMessage } from '../../types/mqtt';
import type { DraftProperties, PublishDraft } from '../../types/templates';
import {
  findPublishTopicProblem,
  MAX_STRING_BYTE_COUNT,
  type PublishTopicProblem,
} from '../mqtt/topicValidation';
import { parseJson, type JsonError } from '../payloads/parseJson';
import { encodePayload, type EncodeResult, type EncodingProblem } from './encodePayload';
import { hasCurlyQuoteAt } from './curlyQuotes';

/** A four-byte integer (MQTT 5, section 3.3.2.3.3). */
export const MAX_MESSAGE_EXPIRY_SEC = 0xffff_ffff;

export type DraftProblem =
  | EncodingProblem
  | { code: 'invalidTopic'; topicProblem: PublishTopicProblem }
  | { code: 'invalidJson' | 'curlyQuotes'; jsonError: JsonError }
  | { code: 'valueTooLong' | 'invalidExpiry' };

export type DraftProblems = Partial<
  Record<'topic' | 'payload' | Exclude<keyof DraftProperties, 'correlationDataMode'>, DraftProblem>
>;

export interface BuildResult {
  /** Set when there is no problem. */
  message?: OutgoingMessage;
  problems: DraftProblems;
  /** Set when the payload can be encoded, even if it is invalid JSON. */
  payloadByteCount?: number;
}

function checkTopic(topic: string): DraftProblem | undefined {
  const topicProblem = findPublishTopicProblem(topic);
  return topicProblem && { code: 'invalidTopic', topicProblem };
}

function checkJson(text: string): DraftProblem | undefined {
  const jsonError = parseJson(text).error;
  return jsonError && { code: hasCurlyQuoteAt(text, jsonError) ? 'curlyQuotes' : 'invalidJson', jsonError };
}

function checkLengths(values: (string | Uint8Array)[]): DraftProblem | undefined {
  const getByteCount = (value: string | Uint8Array): number =>
    typeof value === 'string' ? Buffer.byteLength(value) : value.length;
  return values.some((value) => getByteCount(value) > MAX_STRING_BYTE_COUNT)
    ? { code: 'valueTooLong' }
    : undefined;
}

function encodeCorrelationData({ correlationData, correlationDataMode }: DraftProperties): EncodeResult {
  return encodePayload({ mode: correlationDataMode, encoding: 'utf8', payload: correlationData });
}

function checkProperties(properties: DraftProperties): DraftProblems {
  const { bytes, error } = encodeCorrelationData(properties);
  const expiryText = properties.messageExpirySec.trim();
  const isExpiryValid = /^\d*$/.test(expiryText) && Number(expiryText) <= MAX_MESSAGE_EXPIRY_SEC;
  return {
    contentType: checkLengths([properties.contentType]),
    responseTopic: properties.responseTopic === '' ? undefined : checkTopic(properties.responseTopic),
    correlationData: error ?? checkLengths([bytes]),
    messageExpirySec: isExpiryValid ? undefined : { code: 'invalidExpiry' },
    userProperties: checkLengths(properties.userProperties.flatMap(({ key, value }) => [key, value])),
  };
}

function buildProperties(properties: DraftProperties): MessageProperties {
  const { bytes } = encodeCorrelationData(properties);
  const userProperties = properties.userProperties.filter(({ key, value }) => key !== '' || value !== '');
  return {
    contentType: properties.contentType || undefined,
    responseTopic: properties.responseTopic || undefined,
    correlationData: bytes?.length ? bytes : undefined,
    messageExpirySec: properties.messageExpirySec.trim() ? Number(properties.messageExpirySec) : undefined,
    userProperties: userProperties.length > 0 ? userProperties : undefined,
  };
}

/** Validates `draft` and encodes it. Its properties apply only to MQTT 5. */
export function buildMessage(draft: PublishDraft, mqttVersion: MqttVersion): BuildResult {
  const { topic, qos, retain } = draft;
  const properties = mqttVersion === '5' ? draft.properties : undefined;
  const { bytes, error } = encodePayload(draft);
  const problems: DraftProblems = {
    topic: checkTopic(topic),
    payload: (draft.mode === 'json' ? checkJson(draft.payload) : undefined) ?? error,
    ...(properties && checkProperties(properties)),
  };

  const isValid = bytes !== undefined && !Object.values(problems).some(Boolean);
  return {
    message: isValid
      ? { topic, payload: bytes, qos, retain, properties: properties && buildProperties(properties) }
      : undefined,
    problems,
    payloadByteCount: bytes?.length,
  };
}
