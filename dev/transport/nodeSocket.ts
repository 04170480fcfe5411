import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import tls from 'node:tls';

import { toSocketError } from '../../src/services/transport/SocketError';
import { waitWithTimeout } from '../../src/services/transport/waitWithTimeout';
import type { ByteSocket, OpenSocket, SocketOptions, TlsOptions } from '../../src/types/transport';
import { MAX_CHUNK_BYTE_COUNT, NodeByteSocket } from './NodeByteSocket';
import { mapHandshakeError, mapSocketError, mapVerificationError } from './nodeErrors';

function formatPem(certificate: Uint8Array): string {
  return new X509Certificate(certificate).toString();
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
    ca: (validation === 'selfSigned' ? trustAnchors : systemRoots)?.map(formatPem),
    // An imported intermediate or server certificate is a trust anchor too.
    allowPartialTrustChain: validation === 'selfSigned',
    checkServerIdentity: (_host, certificate) =>
      validation === 'full' ? tls.checkServerIdentity(serverName, certificate) : undefined,
    // `connectSocket` checks `authorized` itself, because Node discards the chain when it rejects.
    rejectUnauthorized: false,
    ...(identity && { pfx: Buffer.from(identity.pkcs12), passphrase: identity.passphrase }),
  };
}

async function waitForTlsHandshake(socket: tls.TLSSocket, options: TlsOptions): Promise<void> {
  let hasNegotiatedKeys = false;
  socket.once('keylog', () => {
    hasNegotiatedKeys = true;
  });
  try {
    await once(socket, 'secureConnect');
  } catch (error) {
    throw mapHandshakeError(error as Error, options, hasNegotiatedKeys);
  }
}

async function connectSocket(options: SocketOptions, systemRoots?: Uint8Array[]): Promise<ByteSocket> {
  const startedAt = performance.now();
  const streamOptions = { highWaterMark: MAX_CHUNK_BYTE_COUNT };
  const tcpSocket = new net.Socket(streamOptions as net.SocketConstructorOpts).setNoDelay();
  const progress: { tcpConnectMs?: number; peerCertificates?: Uint8Array[] } = {};

  async function runHandshakes(): Promise<ByteSocket> {
    await once(tcpSocket.connect(options.port, options.host), 'connect').catch((error: Error) => {
      throw mapSocketError(error);
    });
    const tcpConnectMs = Math.round(performance.now() - startedAt);
    progress.tcpConnectMs = tcpConnectMs;
    if (!options.tls) return new NodeByteSocket(tcpSocket, { tcpConnectMs, peerCertificates: [] }, undefined);

    const tlsSettings = createTlsSettings(options.tls, systemRoots);
    const tlsSocket = tls.connect({ ...tlsSettings, ...streamOptions, socket: tcpSocket });
    // A server that refuses the client may send its alert while this side refuses the server.
    tlsSocket.on('error', () => tlsSocket.destroy());
    await waitForTlsHandshake(tlsSocket, options.tls);
    const peerCertificates = getPeerCertificates(tlsSocket);
    progress.peerCertificates = peerCertificates;
    if (options.tls.validation !== 'insecure' && !tlsSocket.authorized) {
      throw mapVerificationError(String(tlsSocket.authorizationError));
    }
    return new NodeByteSocket(tlsSocket, { tcpConnectMs, peerCertificates }, options.tls);
  }

  try {
    return await waitWithTimeout(runHandshakes(), options.timeoutMs, options.signal);
  } catch (error) {
    tcpSocket.destroy();
    throw toSocketError(error, progress);
  }
}

/** Opens a `ByteSocket` on Node's `net` and `tls`. */
export const openNodeSocket: OpenSocket = (options) => connectSocket(options);

/** Returns an `openNodeSocket` whose `full` validation trusts `systemRoots` (DER) in place of Node's roots. */
export function createNodeSocketOpener(systemRoots: Uint8Array[]): OpenSocket {
  return (options) => connectSocket(options, systemRoots);
}
