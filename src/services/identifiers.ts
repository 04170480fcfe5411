import { Buffer } from 'buffer';

function createRandomHex(byteCount: number): string {
  return Buffer.from(crypto.getRandomValues(new Uint8Array(byteCount))).toString('hex');
}

/** Returns 128 random bits as hex: unguessable, and valid in a link and in a secure store key. */
export function createId(): string {
  return createRandomHex(16);
}

/** Returns 22 alphanumeric characters, which every broker must accept (MQTT 3.1.1, section 3.1.3.1). */
export function createClientId(): string {
  return `topicscope${createRandomHex(6)}`;
}

export function isGeneratedClientId(clientId: string): boolean {
  return /^topicscope[0-9a-f]{12}$/.test(clientId);
}
