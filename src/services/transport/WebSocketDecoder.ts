import { Buffer } from 'buffer';

import { SocketError } from './SocketError';
import {
  FIN_BIT,
  LENGTH_16_BIT_MARKER,
  LENGTH_64_BIT_MARKER,
  MASK_BIT,
  MAX_SHORT_LENGTH,
  Opcode,
} from './webSocketFrames';

const FINAL_BINARY_FRAME = FIN_BIT | Opcode.binary;
const NO_BYTES: Uint8Array = new Uint8Array(0);

export interface DecodedChunk {
  /** The payload bytes of every data frame in the chunk, joined. */
  payload: Uint8Array;
  /** The payload of the chunk's last Ping. Earlier ones need no Pong (RFC 6455, section 5.5.3). */
  pingPayload?: Uint8Array;
  /** Set when the stream ends after `payload`, with a Close frame or a protocol violation. */
  end?: 'closed' | SocketError;
}

function createProtocolError(message: string): SocketError {
  return new SocketError('webSocketProtocolError', message);
}

function readExtendedLength(bytes: Uint8Array, start: number, end: number): number {
  let length = 0;
  for (let index = start; index < end; index += 1) length = length * 256 + bytes[index];
  return length;
}

/**
 * Turns a server's frames into a byte stream. MQTT packets need not align with frames (MQTT 5,
 * section 6), so payload bytes are passed on as they arrive and a frame's length allocates nothing.
 */
export class WebSocketDecoder {
  /** An incomplete header or control frame from the previous chunk: at most 126 bytes. */
  private carriedBytes = NO_BYTES;
  /** The payload bytes of the current data frame that have not arrived yet. */
  private remainingByteCount = 0;
  private isMessageFragmented = false;

  /** Must not be called again after a result with `end`. */
  decodeChunk(chunk: Uint8Array): DecodedChunk {
    const bytes = this.carriedBytes.length === 0 ? chunk : Buffer.concat([this.carriedBytes, chunk]);
    const { buffer, byteOffset, length: byteCount } = bytes;
    const output = new Uint8Array(byteCount);
    let outputLength = 0;
    let offset = 0;
    let remainingByteCount = this.remainingByteCount;
    let pingPayload: DecodedChunk['pingPayload'];
    let end: DecodedChunk['end'];

    while (offset < byteCount) {
      if (remainingByteCount > 0) {
        const availableCount = byteCount - offset;
        const copyCount = remainingByteCount < availableCount ? remainingByteCount : availableCount;
        output.set(new Uint8Array(buffer, byteOffset + offset, copyCount), outputLength);
        outputLength += copyCount;
        offset += copyCount;
        remainingByteCount -= copyCount;
      }
      if (offset + 2 > byteCount) break;

      const firstByte = bytes[offset];
      const secondByte = bytes[offset + 1];
      // Nearly every frame is a whole, unmasked binary message, which needs no further check.
      if (firstByte !== FINAL_BINARY_FRAME || secondByte >= MASK_BIT || this.isMessageFragmented) {
        end = this.findHeaderError(firstByte, secondByte);
        if (end) break;
      }

      let payloadOffset = offset + 2;
      let payloadLength = secondByte;
      if (secondByte === LENGTH_16_BIT_MARKER) {
        payloadOffset += 2;
        if (payloadOffset > byteCount) break;
        payloadLength = (bytes[offset + 2] << 8) | bytes[offset + 3];
      } else if (secondByte === LENGTH_64_BIT_MARKER) {
        payloadOffset += 8;
        if (payloadOffset > byteCount) break;
        payloadLength = readExtendedLength(bytes, offset + 2, payloadOffset);
        if (!Number.isSafeInteger(payloadLength)) {
          end = createProtocolError(`Frame payloadLength ${payloadLength} is out of range`);
          break;
        }
      }

      const opcode = firstByte & 0x0f;
      if (opcode < Opcode.close) {
        this.isMessageFragmented = firstByte < FIN_BIT;
        remainingByteCount = payloadLength;
        offset = payloadOffset;
      } else if (opcode === Opcode.close) {
        end = 'closed';
        break;
      } else {
        if (payloadOffset + payloadLength > byteCount) break;
        offset = payloadOffset + payloadLength;
        if (opcode === Opcode.ping) pingPayload = new Uint8Array(bytes.subarray(payloadOffset, offset));
      }
    }

    this.remainingByteCount = remainingByteCount;
    this.carriedBytes = end || offset === byteCount ? NO_BYTES : new Uint8Array(bytes.subarray(offset));
    return { payload: output.subarray(0, outputLength), pingPayload, end };
  }

  private findHeaderError(firstByte: number, secondByte: number): SocketError | undefined {
    if (secondByte >= MASK_BIT) return createProtocolError('The server sent a masked frame');

    // The reserved bits stay in, so a frame that sets one matches no opcode.
    switch (firstByte & ~FIN_BIT) {
      case Opcode.binary:
        return this.isMessageFragmented
          ? createProtocolError('A binary frame interrupted a fragmented message')
          : undefined;
      case Opcode.continuation:
        return this.isMessageFragmented
          ? undefined
          : createProtocolError('A continuation frame has no message to continue');
      case Opcode.close:
      case Opcode.ping:
      case Opcode.pong:
        return firstByte < FIN_BIT || secondByte > MAX_SHORT_LENGTH
          ? createProtocolError(`A control frame is fragmented or exceeds ${MAX_SHORT_LENGTH} bytes`)
          : undefined;
      default:
        return createProtocolError(
          `firstByte 0x${firstByte.toString(16)} starts neither a binary frame nor a control frame`,
        );
    }
  }
}
