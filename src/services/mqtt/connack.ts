import type { IConnackPacket } from 'mqtt-packet';

import type { MqttErrorCode, MqttVersion, Qos, ServerLimits } from '../../types/mqtt';
import { MqttError } from './MqttError';

/** What applies where CONNACK states no limit (MQTT 5, section 3.2.2.3). */
export const DEFAULT_SERVER_LIMITS: ServerLimits = {
  maximumPacketSize: 268_435_460,
  maximumQos: 2,
  isRetainAvailable: true,
  receiveMaximum: 65_535,
};

/** An MQTT 3.1.1 broker cannot state its limit, so this is the one that Mosquitto states in MQTT 5. */
const VERSION_3_RECEIVE_MAXIMUM = 20;

/** Both versions' codes, because a 3.1.1 broker refuses an MQTT 5 CONNECT with a return code. */
const REFUSAL_ERROR_CODES: Record<number, MqttErrorCode> = {
  1: 'unsupportedVersion',
  2: 'clientIdRejected',
  3: 'serverUnavailable',
  4: 'badCredentials',
  5: 'notAuthorized',
  0x84: 'unsupportedVersion',
  0x85: 'clientIdRejected',
  0x86: 'badCredentials',
  0x87: 'notAuthorized',
  0x88: 'serverUnavailable',
  0x89: 'serverUnavailable',
};

export function createRefusalError(reasonCode: number, reasonString?: string): MqttError {
  const errorCode = REFUSAL_ERROR_CODES[reasonCode] ?? 'connectRefused';
  return new MqttError(errorCode, `CONNACK has reasonCode ${reasonCode}`, { reasonCode, reasonString });
}

export function getServerLimits({ properties = {} }: IConnackPacket, mqttVersion: MqttVersion): ServerLimits {
  if (mqttVersion === '3.1.1') return { ...DEFAULT_SERVER_LIMITS, receiveMaximum: VERSION_3_RECEIVE_MAXIMUM };
  return {
    maximumPacketSize: properties.maximumPacketSize || DEFAULT_SERVER_LIMITS.maximumPacketSize,
    maximumQos: (properties.maximumQoS as Qos | undefined) ?? DEFAULT_SERVER_LIMITS.maximumQos,
    isRetainAvailable: properties.retainAvailable ?? DEFAULT_SERVER_LIMITS.isRetainAvailable,
    receiveMaximum: properties.receiveMaximum || DEFAULT_SERVER_LIMITS.receiveMaximum,
  };
}
