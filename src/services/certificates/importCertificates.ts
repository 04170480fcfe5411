import type { CertificateKind, ParsedCertificate } from '../../types/certificates';
import type { ClientIdentity } from '../../types/transport';
import { CertificateError, parseOrThrow } from './CertificateError';
import { decryptPemKey, decryptPrivateKeyInfo } from './decryption';
import { assertEntryCount, type FileEntry, readFileEntries } from './fileEntries';
import { forge } from './forge';
import { parseCertificate } from './parseCertificate';
import { type PrivateKey, readPrivateKey } from './privateKey';
import { readPkcs12Entries } from './readPkcs12';
import { writePkcs12 } from './writePkcs12';

export interface ImportedIdentity {
  /** Leaf first, each followed by its issuer. */
  chain: ParsedCertificate[];
  identity: ClientIdentity;
}

function parseUniqueCertificates(entries: FileEntry[]): ParsedCertificate[] {
  assertEntryCount(entries.length);
  const certificates = entries.flatMap((entry) =>
    entry.kind === 'certificate' ? [parseCertificate(entry.der)] : [],
  );
  return [...new Map(certificates.map((certificate) => [certificate.sha256, certificate])).values()];
}

/** Returns the certificates of a CA file or bundle. Throws a `CertificateError`. */
export function readCaFile(bytes: Uint8Array): ParsedCertificate[] {
  const entries = readFileEntries(bytes);
  const certificates = parseUniqueCertificates(entries);
  const keyEntry = entries.find(({ kind }) => kind !== 'certificate');
  if (keyEntry) {
    const isIdentity = keyEntry.kind === 'pkcs12' || certificates.length > 0;
    throw new CertificateError(
      isIdentity ? 'identityGivenAsCa' : 'keyGivenAsCa',
      `the file holds an entry of kind ${keyEntry.kind}`,
    );
  }
  if (certificates.length === 0)
    throw new CertificateError('unrecognizedFile', 'the file holds no certificate');
  return certificates;
}

function readKeys(entry: FileEntry, passphrase: string): PrivateKey[] {
  switch (entry.kind) {
    case 'privateKey':
      return [readPrivateKey(entry.node)];
    case 'encryptedPrivateKey':
      return [readPrivateKey(decryptPrivateKeyInfo(entry.node, passphrase))];
    case 'encryptedPemKey':
      return [readPrivateKey(decryptPemKey(entry.dekInfo, entry.ciphertext, passphrase))];
    default:
      return [];
  }
}

/** Follows issuer names from `leaf`. Certificates outside its chain are left out. */
function buildChain(leaf: ParsedCertificate, certificates: ParsedCertificate[]): ParsedCertificate[] {
  const chain: ParsedCertificate[] = [];
  let certificate: ParsedCertificate | undefined = leaf;
  while (certificate) {
    chain.push(certificate);
    const issuer: string = certificate.issuer;
    certificate = certificates.find((other) => other.subject === issuer && !chain.includes(other));
  }
  return chain;
}

/**
 * Returns the client identity in a PKCS#12 file, or in certificate and key files in any order.
 * Throws a `CertificateError`. After `keyMissing`, `certificateMissing` or `wrongPassphrase`, call
 * it again with the missing input.
 */
export function readIdentityFiles(files: Uint8Array[], passphrase: string): ImportedIdentity {
  return parseOrThrow('damagedFile', () => {
    const entries = files
      .flatMap(readFileEntries)
      .flatMap((entry) => (entry.kind === 'pkcs12' ? readPkcs12Entries(entry.node, passphrase) : [entry]));
    const certificates = parseUniqueCertificates(entries);
    if (certificates.length === 0)
      throw new CertificateError('certificateMissing', 'no file holds a certificate');
    const keys = entries.flatMap((entry) => readKeys(entry, passphrase));
    if (keys.length === 0) throw new CertificateError('keyMissing', 'no file holds a private key');

    for (const { privateKeyInfo, publicKeys } of keys) {
      const leaf = certificates.find(({ publicKey }) => publicKeys.includes(publicKey));
      if (leaf) {
        const chain = buildChain(leaf, certificates);
        return { chain, identity: writePkcs12(privateKeyInfo, chain) };
      }
    }
    throw new CertificateError('keyMismatch', 'no certificate has the public key of the private key');
  });
}

/** Returns the same ID for the same bundle, or for the same identity with any chain. */
export function getContentId(kind: CertificateKind, members: ParsedCertificate[]): string {
  const identifyingMembers = kind === 'ca' ? members : members.slice(0, 1);
  const fingerprints = identifyingMembers.map(({ sha256 }) => sha256).sort();
  return forge.md.sha256
    .create()
    .update([kind, ...fingerprints].join())
    .digest()
    .toHex();
}
