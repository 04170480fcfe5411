import type { MqttVersion, OutgoingMessage, ServerLimits } from '../../types/mqtt';
import { MqttError } from './MqttError';
import { createPublishPacket, encodePacket } from './packetCodec';
import { findPublishTopicProblem } from './topicValidation';

function assertPublishTopic(fieldName: string, topic: string): void {
  const problem = findPublishTopicProblem(topic);
  if (problem) throw new MqttError('invalidTopic', `${fieldName} is invalid: ${problem}`);
}

/** Encodes a PUBLISH, and throws for one over which the broker would close the connection. */
export function encodePublish(
  message: OutgoingMessage,
  packetId: number | undefined,
  mqttVersion: MqttVersion,
  { maximumQos, isRetainAvailable, maximumPacketSize }: ServerLimits,
): Uint8Array {
  assertPublishTopic('topic', message.topic);
  const responseTopic = message.properties?.responseTopic;
  if (responseTopic !== undefined) assertPublishTopic('responseTopic', responseTopic);
  if (message.qos > maximumQos) {
    throw new MqttError('qosNotSupported', `qos ${message.qos} exceeds maximumQos ${maximumQos}`, {
      limit: maximumQos,
    });
  }
  if (message.retain && !isRetainAvailable) {
    throw new MqttError('retainNotSupported', 'retain is set and isRetainAvailable is false');
  }

  const packet = encodePacket(createPublishPacket(message, packetId), mqttVersion);
  if (packet.length > maximumPacketSize) {
    throw new MqttError(
      'packetTooLarge',
      `packetSize ${packet.length} exceeds maximumPacketSize ${maximumPacketSize}`,
      { limit: maximumPacketSize },
    );
  }
  return packet;
}
