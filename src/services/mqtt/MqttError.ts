import type { ConnectionFailure, MqttErrorCode } from '../../types/mqtt';

/** Reason codes from this value on report a failure (MQTT 5, section 2.4). */
export const MIN_FAILURE_REASON_CODE = 0x80;

export type MqttErrorDetails = Omit<ConnectionFailure, 'code' | 'message'>;

export class MqttError extends Error implements ConnectionFailure {
  override readonly name = 'MqttError';
  readonly code: MqttErrorCode;
  readonly reasonCode?: number;
  readonly reasonString?: string;
  readonly filter?: string;
  readonly limit?: number;

  constructor(code: MqttErrorCode, message: string, details: MqttErrorDetails = {}) {
    super(message);
    this.code = code;
    Object.assign(this, details);
  }
}

/** Narrows a caught value. Anything but a `SocketError` or an `MqttError` becomes `unexpectedError`. */
export function toConnectionFailure(error: unknown): ConnectionFailure {
  const { name, message } = error as Error;
  if (name === 'MqttError' || name === 'SocketError') return error as ConnectionFailure;
  return new MqttError('unexpectedError', message);
}
