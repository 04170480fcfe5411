/** The failure reason codes that a broker can send (MQTT 5, section 2.4), less the unspecified 0x80. */
const REASON_TEXTS: Record<number, string> = {
  0x81: 'The broker could not read the request',
  0x82: 'The broker reported a protocol error',
  0x83: 'The broker does not support this request',
  0x84: 'MQTT version not supported',
  0x85: 'Client ID not accepted',
  0x86: 'Wrong username or password',
  0x87: 'Not authorized',
  0x88: 'The broker is unavailable',
  0x89: 'The broker is busy',
  0x8a: 'This client is banned',
  0x8b: 'The broker is shutting down',
  0x8c: 'The broker requires another sign-in method',
  0x8d: 'The broker did not hear from this device in time',
  0x8e: 'Another client connected with the same client ID',
  0x8f: 'The broker does not accept this filter',
  0x90: 'The broker does not accept this topic',
  0x91: 'The broker is still handling an earlier message',
  0x92: 'The broker no longer has this message',
  0x93: 'Too many messages at once',
  0x94: 'The broker reported an invalid topic alias',
  0x95: 'Too large for the broker',
  0x96: 'Too many messages per second',
  0x97: 'A quota on the broker is used up',
  0x98: 'An administrator closed the connection',
  0x99: 'The payload does not match its declared format',
  0x9a: 'The broker does not keep retained messages',
  0x9b: 'The broker does not offer this QoS',
  0x9c: 'The broker asks you to use another server',
  0x9d: 'The broker has moved to another server',
  0x9e: 'The broker does not offer shared subscriptions',
  0x9f: 'Too many connections in a short time',
  0xa0: 'The connection reached its time limit',
  0xa1: 'The broker does not offer subscription identifiers',
  0xa2: 'The broker does not allow wildcards',
};

/** Returns a phrase without a final period, for a CONNACK, SUBACK, PUBACK or DISCONNECT reason code. */
export function describeReasonCode(reasonCode: number | undefined): string {
  return REASON_TEXTS[reasonCode ?? 0] ?? 'The broker gave no reason';
}
