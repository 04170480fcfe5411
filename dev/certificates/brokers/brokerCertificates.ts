import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ClientIdentity, TlsOptions } from '../../../src/types/transport';

export const IDENTITY_PASSPHRASE = 'topicscope';

export type CaName = 'ca' | 'other-ca' | 'intermediate-ca';

/** `server` is issued by `ca` for localhost, 127.0.0.1 and ::1. `generate.sh` defines the others. */
export type ServerCertificateName =
  | 'server'
  | 'server-intermediate'
  | 'server-expired'
  | 'server-common-name'
  | 'server-other-name'
  | 'server-self-signed'
  | 'server-issued-by-client';

export type IdentityName =
  'client-rsa' | 'client-ec' | 'client-intermediate' | 'client-expired' | 'client-other-ca';

export type CertificateName = CaName | ServerCertificateName | IdentityName;

export function getCertificatePath(name: CertificateName, extension: 'crt' | 'key' | 'p12' = 'crt'): string {
  return path.join(__dirname, `${name}.${extension}`);
}

/** Returns the file's first certificate as DER. */
export function readCertificate(name: CertificateName): Uint8Array {
  return new Uint8Array(new X509Certificate(readFileSync(getCertificatePath(name))).raw);
}

export function readIdentity(name: IdentityName): ClientIdentity {
  const pkcs12 = new Uint8Array(readFileSync(getCertificatePath(name, 'p12')));
  return { pkcs12, passphrase: IDENTITY_PASSPHRASE };
}

/** Returns the `cert` and `key` options of `tls.createServer`. */
export function readServerCredentials(name: ServerCertificateName = 'server'): { cert: Buffer; key: Buffer } {
  return { cert: readFileSync(getCertificatePath(name)), key: readFileSync(getCertificatePath(name, 'key')) };
}

/** Returns options that accept the `server` certificate, with `overrides` applied. */
export function createTlsOptions(overrides: Partial<TlsOptions> = {}): TlsOptions {
  return {
    validation: 'selfSigned',
    serverName: 'localhost',
    alpnProtocols: [],
    trustAnchors: [readCertificate('ca')],
    ...overrides,
  };
}
