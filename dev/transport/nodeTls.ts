import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import tls from 'node:tls';

import { decodeDer, encodeDer, toByteString } from '../../src/services/certificates/asn1';
import { forge } from '../../src/services/certificates/forge';
import { readPkcs12Entries } from '../../src/services/certificates/readPkcs12';
import { type SocketError, toSocketError } from '../../src/services/transport/SocketError';
import type { ByteSocket, ClientIdentity, TlsOptions } from '../../src/types/transport';
import { NodeByteSocket, STREAM_OPTIONS } from './NodeByteSocket';
import { mapHandshakeError, mapIdentityError, mapSocketError, mapVerificationError } from './nodeErrors';

function formatCertificatePem(der: Uint8Array): string {
  return new X509Certificate(der).toString();
}

/** Node's `pfx` option would add the identity's issuers to the trust anchors for the server. */
function createIdentitySettings({ pkcs12, passphrase }: ClientIdentity): tls.SecureContextOptions {
  const settings = { cert: '', key: '', passphrase };
  for (const entry of readPkcs12Entries(decodeDer(toByteString(pkcs12)), passphrase)) {
    if (entry.kind === 'certificate') settings.cert += formatCertificatePem(entry.der);
    if (entry.kind === 'encryptedPrivateKey') {
      settings.key = forge.pem.encode({ type: 'ENCRYPTED PRIVATE KEY', body: encodeDer(entry.node) });
    }
  }
  return settings;
}

function getPeerCertificates(socket: tls.TLSSocket): Uint8Array[] {
  const chain = new Set<tls.DetailedPeerCertificate>();
  let certificate = socket.getPeerCertificate(true);
  // A self-signed certificate is its own issuer.
  while (certificate?.raw && !chain.has(certificate)) {
    chain.add(certificate);
    certificate = certificate.issuerCertificate;
  }
  return [...chain].map(({ raw }) => new Uint8Array(raw));
}

function createTlsSettings(
  options: TlsOptions,
  systemRoots: Uint8Array[] | undefined,
): tls.ConnectionOptions {
  const { validation, serverName, alpnProtocols, trustAnchors, identity } = options;
  return {
    // SNI carries no IP address (RFC 6066, section 3).
    servername: net.isIP(serverName) ? '' : serverName,
    ALPNProtocols: alpnProtocols,
    ca: (validation === 'selfSigned' ? trustAnchors : systemRoots)?.map(formatCertificatePem),
    // An imported intermediate or server certificate is a trust anchor too.
    allowPartialTrustChain: validation === 'selfSigned',
    checkServerIdentity: (_host, certificate) =>
      validation === 'full' ? tls.checkServerIdentity(serverName, certificate) : undefined,
    // `connectTls` checks `authorized` itself, because Node discards the chain when it rejects.
    rejectUnauthorized: false,
    ...(identity && createIdentitySettings(identity)),
  };
}

/** Runs the TLS handshake on `tcpSocket`. After a rejection, the caller destroys `tcpSocket`. */
export async function connectTls(
  tcpSocket: net.Socket,
  tcpConnectMs: number,
  options: TlsOptions,
  systemRoots: Uint8Array[] | undefined,
): Promise<ByteSocket> {
  let socket: tls.TLSSocket;
  let hasNegotiatedKeys = false;
  let wasIdentityRequested = false;

  try {
    socket = tls.connect({
      ...createTlsSettings(options, systemRoots),
      ...STREAM_OPTIONS,
      socket: tcpSocket,
    });
    // A server that refuses the client may send its alert while this side refuses the server.
    socket.on('error', () => socket.destroy());
    // Node has no event for a CertificateRequest, but only that message gives a client shared algorithms.
    socket.on('keylog', () => {
      hasNegotiatedKeys = true;
      wasIdentityRequested = socket.getSharedSigalgs().length > 0;
    });
    await once(socket, 'secureConnect');
  } catch (error) {
    throw wasIdentityRequested
      ? mapIdentityError(error as Error, options)
      : mapHandshakeError(error as Error, hasNegotiatedKeys);
  }

  const peerCertificates = getPeerCertificates(socket);
  if (options.validation !== 'insecure' && !socket.authorized) {
    throw toSocketError(mapVerificationError(String(socket.authorizationError)), { peerCertificates });
  }

  // Under TLS 1.3 the server judges the client's certificate after the client's handshake has ended.
  const mapError = (error: Error): SocketError =>
    wasIdentityRequested && socket.bytesRead === 0 ? mapIdentityError(error, options) : mapSocketError(error);
  return new NodeByteSocket(socket, { tcpConnectMs, peerCertificates }, mapError);
}
