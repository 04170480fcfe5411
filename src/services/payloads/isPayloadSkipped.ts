import type { MqttMessage } from '../../types/mqtt';

/** Returns true for a message whose packet was too large to load, so that only its size is known. */
export function isPayloadSkipped({ payload, size }: MqttMessage): boolean {
  return size > payload.length;
}
