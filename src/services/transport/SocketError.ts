import type { ConnectionFailure } from '../../types/mqtt';
import type { SocketErrorCode } from '../../types/transport';

export type SocketErrorDetails = Pick<ConnectionFailure, 'httpStatus' | 'peerCertificates' | 'tcpConnectMs'>;

export class SocketError extends Error implements ConnectionFailure {
  readonly code: SocketErrorCode;
  readonly httpStatus?: number;
  readonly peerCertificates?: Uint8Array[];
  readonly tcpConnectMs?: number;

  constructor(code: SocketErrorCode, message: string, details: SocketErrorDetails = {}) {
    super(message);
    this.name = 'SocketError';
    this.code = code;
    this.httpStatus = details.httpStatus;
    this.peerCertificates = details.peerCertificates;
    this.tcpConnectMs = details.tcpConnectMs;
  }
}

/** Returns `error` as a `SocketError` with `details` added. Any other error becomes `socketFailed`. */
export function toSocketError(error: unknown, details: SocketErrorDetails = {}): SocketError {
  if (error instanceof SocketError) {
    return new SocketError(error.code, error.message, { ...error, ...details });
  }
  return new SocketError('socketFailed', String(error), details);
}
