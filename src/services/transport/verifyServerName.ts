import { Buffer } from 'buffer';

import type { TlsOptions } from '../../types/transport';
import { matchesServerName } from '../certificates/matchesServerName';
import { parseCertificate } from '../certificates/parseCertificate';
import { SocketError } from './SocketError';

/**
 * The name check of `selfSigned` mode, where the socket validates only the chain. Without it, any
 * holder of a certificate from the imported CA could pose as the broker. An imported server
 * certificate identifies the broker by itself, so its names are not checked.
 */
export function verifyServerName(peerCertificates: Uint8Array[], tls: TlsOptions): void {
  if (peerCertificates.length === 0) {
    throw new SocketError('certificateUntrusted', 'The server sent no certificate');
  }
  const serverCertificate = Buffer.from(peerCertificates[0]);
  if (tls.trustAnchors.some((anchor) => serverCertificate.equals(Buffer.from(anchor)))) return;

  if (!matchesServerName(parseCertificate(serverCertificate), tls.serverName)) {
    throw new SocketError(
      'certificateNameMismatch',
      `The server's certificate was not issued for serverName ${tls.serverName}`,
    );
  }
}
