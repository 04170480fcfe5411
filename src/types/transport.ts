export type TransportKind = 'tcp' | 'ws';

export type CertificateValidation = 'full' | 'selfSigned' | 'insecure';

/** A private key with its certificate chain, in a PKCS#12 container that every phone can open. */
export interface ClientIdentity {
  pkcs12: Uint8Array;
  passphrase: string;
}

export interface TlsOptions {
  validation: CertificateValidation;
  /** The name that is sent as SNI and checked against the certificate. */
  serverName: string;
  alpnProtocols: string[];
  /** DER certificates. In `selfSigned` mode the chain must end in one of them. */
  trustAnchors: Uint8Array[];
  identity?: ClientIdentity;
}

export interface SocketOptions {
  host: string;
  port: number;
  timeoutMs: number;
  tls?: TlsOptions;
  signal?: AbortSignal;
}

export const SOCKET_ERROR_CODES = [
  'aborted',
  'timeout',
  'hostNotFound',
  'connectionRefused',
  'noRoute',
  'localNetworkDenied',
  'connectionClosed',
  'certificateUntrusted',
  'certificateExpired',
  'certificateNameMismatch',
  'clientCertificateRequired',
  'clientCertificateRejected',
  'notTlsPort',
  'tlsHandshakeFailed',
  'notWebSocketPort',
  'webSocketUpgradeRefused',
  'webSocketProtocolError',
  'socketFailed',
] as const;

export type SocketErrorCode = (typeof SOCKET_ERROR_CODES)[number];

/** An open, ordered byte stream. Every rejection is a `SocketError`. */
export interface ByteSocket {
  /** The peer's certificate chain as DER, leaf first. Empty without TLS. */
  readonly peerCertificates: Uint8Array[];
  /** The duration of name resolution and the TCP handshake. */
  readonly tcpConnectMs: number;
  /** Resolves with up to 256 KB, or `null` at the end of the stream. One call may be pending. */
  readChunk(): Promise<Uint8Array | null>;
  /** Chunks are written in call order. */
  writeChunk(chunk: Uint8Array): Promise<void>;
  /** Idempotent. A pending `readChunk` resolves with `null`. */
  close(): void;
}

export type OpenSocket = (options: SocketOptions) => Promise<ByteSocket>;

export interface TransportOptions extends SocketOptions {
  /** When set, the stream is WebSocket-framed after an upgrade request for this path. */
  webSocketPath?: string;
  /** Called once the server's certificate is accepted, before any WebSocket upgrade. */
  onSocketOpen?: (socket: Pick<ByteSocket, 'peerCertificates' | 'tcpConnectMs'>) => void;
  /** Called once the stream can carry MQTT packets. */
  onTransportOpen?: () => void;
}
