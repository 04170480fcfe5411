/** RFC 6455, section 5.2. */
export const Opcode = { continuation: 0x0, binary: 0x2, close: 0x8, ping: 0x9, pong: 0xa } as const;

export const FIN_BIT = 0x80;
export const MASK_BIT = 0x80;

/** The largest length that the second header byte holds itself, and the limit for a control frame. */
export const MAX_SHORT_LENGTH = 125;
export const LENGTH_16_BIT_MARKER = 126;
export const LENGTH_64_BIT_MARKER = 127;

const MASK_BYTE_COUNT = 4;

function encodeHeader(opcode: number, payloadLength: number): Uint8Array {
  const firstByte = FIN_BIT | opcode;
  if (payloadLength <= MAX_SHORT_LENGTH) return Uint8Array.of(firstByte, MASK_BIT | payloadLength);
  if (payloadLength <= 0xffff) {
    return Uint8Array.of(firstByte, MASK_BIT | LENGTH_16_BIT_MARKER, payloadLength >> 8, payloadLength);
  }
  const header = Uint8Array.of(firstByte, MASK_BIT | LENGTH_64_BIT_MARKER, 0, 0, 0, 0, 0, 0, 0, 0);
  // An MQTT packet is at most 256 MB, so the upper 32 bits are zero.
  new DataView(header.buffer).setUint32(6, payloadLength);
  return header;
}

/** Returns the masking key followed by the masked payload. It XORs 32 bits at a time (section 5.3). */
function maskPayload(payload: Uint8Array): Uint8Array {
  const words = new Int32Array(1 + Math.ceil(payload.length / MASK_BYTE_COUNT));
  const bytes = new Uint8Array(words.buffer, 0, MASK_BYTE_COUNT + payload.length);
  bytes.set(crypto.getRandomValues(new Uint8Array(MASK_BYTE_COUNT)));
  bytes.set(payload, MASK_BYTE_COUNT);

  const maskingKey = words[0];
  const wordCount = words.length;
  for (let index = 1; index < wordCount; index += 1) words[index] ^= maskingKey;
  return bytes;
}

/** Returns one final, masked client frame. */
export function encodeFrame(opcode: number, payload: Uint8Array): Uint8Array {
  const header = encodeHeader(opcode, payload.length);
  const body = maskPayload(payload);
  const frame = new Uint8Array(header.length + body.length);
  frame.set(header);
  frame.set(body, header.length);
  return frame;
}
