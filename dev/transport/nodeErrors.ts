import { SocketError } from '../../src/services/transport/SocketError';
import type { SocketErrorCode, TlsOptions } from '../../src/types/transport';

const CODE_BY_SYSTEM_ERROR: Record<string, SocketErrorCode | undefined> = {
  ENOTFOUND: 'hostNotFound',
  EAI_AGAIN: 'hostNotFound',
  EAI_FAIL: 'hostNotFound',
  ECONNREFUSED: 'connectionRefused',
  EHOSTUNREACH: 'noRoute',
  ENETUNREACH: 'noRoute',
  EADDRNOTAVAIL: 'noRoute',
  ETIMEDOUT: 'timeout',
  ECONNRESET: 'connectionClosed',
  ECANCELED: 'connectionClosed',
  EPIPE: 'connectionClosed',
  ERR_STREAM_DESTROYED: 'connectionClosed',
};

const CODE_BY_VERIFICATION_ERROR: Record<string, SocketErrorCode | undefined> = {
  CERT_HAS_EXPIRED: 'certificateExpired',
  CERT_NOT_YET_VALID: 'certificateExpired',
  ERR_TLS_CERT_ALTNAME_INVALID: 'certificateNameMismatch',
};

const NOT_TLS_RECORD = /wrong version number|packet length too long/;

/** Maps an error of the TCP handshake or of an open socket. */
export function mapSocketError(error: NodeJS.ErrnoException): SocketError {
  // The AggregateError for a host with several addresses has a code and no message.
  const message = error.message || String(error.code);
  return new SocketError(CODE_BY_SYSTEM_ERROR[error.code ?? ''] ?? 'socketFailed', message);
}

/** Maps an error of the TLS handshake. `hasNegotiatedKeys` tells that the server accepted the ClientHello. */
export function mapHandshakeError(error: Error, hasNegotiatedKeys: boolean): SocketError {
  const isNotTls = mapSocketError(error).code === 'connectionClosed' || NOT_TLS_RECORD.test(error.message);
  return new SocketError(isNotTls && !hasNegotiatedKeys ? 'notTlsPort' : 'tlsHandshakeFailed', error.message);
}

/** Maps an error that follows the server's request for a client certificate and precedes its first data. */
export function mapIdentityError(error: Error, { identity }: TlsOptions): SocketError {
  return new SocketError(identity ? 'clientCertificateRejected' : 'clientCertificateRequired', error.message);
}

/** Maps a TLS socket's `authorizationError`, which is an OpenSSL or Node error code. */
export function mapVerificationError(verificationError: string): SocketError {
  return new SocketError(
    CODE_BY_VERIFICATION_ERROR[verificationError] ?? 'certificateUntrusted',
    `The server's certificate failed verification with ${verificationError}`,
  );
}
