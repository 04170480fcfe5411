import type { Asn1Node, ByteString } from './asn1';
import { decodeDer, encodeDer, getChildren, getOid, hasContextTag, toBytes, toByteString } from './asn1';
import { CertificateError, parseOrThrow } from './CertificateError';
import type { DekInfo } from './decryption';
import { forge } from './forge';
import { MAX_CERTIFICATE_COUNT } from './importLimits';
import { OIDS } from './oids';

/** One object of a certificate file. */
export type FileEntry =
  | { kind: 'certificate'; der: Uint8Array }
  | { kind: 'privateKey' | 'encryptedPrivateKey' | 'pkcs12'; node: Asn1Node }
  | { kind: 'encryptedPemKey'; dekInfo: DekInfo; ciphertext: ByteString };

const PEM_BEGIN_MARKER = '-----BEGIN ';

/** Blocks that accompany certificates and keys but play no part in TLS here. */
const IGNORED_PEM_LABELS = ['EC PARAMETERS', 'DH PARAMETERS', 'X509 CRL'];

/** A SEQUENCE tag and a long-form length, with which every certificate, key and container starts. */
const DER_PREFIX_PATTERN = /^\x30[\x80-\x83]/;

const PKCS12_VERSION = '\x03';
const PKCS7_CERTIFICATES_TAG = 0;

/** A CertificationRequestInfo has at most four fields, and a TBSCertificate at least six. */
const MIN_TBS_CERTIFICATE_FIELD_COUNT = 6;

function createCertificateEntry(certificate: Asn1Node): FileEntry {
  if (getChildren(getChildren(certificate)[0]).length < MIN_TBS_CERTIFICATE_FIELD_COUNT) {
    throw new CertificateError('signingRequestGiven', 'the file holds a PKCS#10 request');
  }
  return { kind: 'certificate', der: toBytes(encodeDer(certificate)) };
}

function readPkcs7Entries(content: Asn1Node): FileEntry[] {
  return getChildren(getChildren(content)[0])
    .filter((field) => hasContextTag(field, PKCS7_CERTIFICATES_TAG))
    .flatMap(getChildren)
    .map(createCertificateEntry);
}

/** Tells the formats apart by their first fields, since neither extensions nor PEM labels are reliable. */
function readDerEntries(der: ByteString): FileEntry[] {
  const { BITSTRING, INTEGER, OCTETSTRING, OID, SEQUENCE } = forge.asn1.Type;
  const node = decodeDer(der);
  const [first, second] = getChildren(node);
  if (first.type === INTEGER) {
    return [{ kind: first.value === PKCS12_VERSION ? 'pkcs12' : 'privateKey', node }];
  }
  if (first.type === OID && getOid(first) === OIDS.signedData) return readPkcs7Entries(second);
  if (second.type === SEQUENCE) return [createCertificateEntry(node)];
  if (second.type === OCTETSTRING) return [{ kind: 'encryptedPrivateKey', node }];
  if (second.type === BITSTRING) throw new CertificateError('publicKeyGiven', 'the file holds a public key');
  throw new CertificateError('unrecognizedFile', 'the ASN.1 structure is no certificate, key or container');
}

function readPemEntries(block: string): FileEntry[] {
  // An encrypted key's headers end at a blank line, which forge misses if it holds a space.
  const lines = block.split(/\r\n?|\n/).map((line) => line.trim());
  const [{ type, body, dekInfo }] = forge.pem.decode(lines.join('\n'));
  if (IGNORED_PEM_LABELS.includes(type)) return [];
  if (type.endsWith('PUBLIC KEY')) throw new CertificateError('publicKeyGiven', `the PEM label is ${type}`);
  if (type === 'OPENSSH PRIVATE KEY')
    throw new CertificateError('unsupportedKey', `the PEM label is ${type}`);
  return dekInfo ? [{ kind: 'encryptedPemKey', dekInfo, ciphertext: body }] : readDerEntries(body);
}

export function assertEntryCount(entryCount: number): void {
  if (entryCount > MAX_CERTIFICATE_COUNT) {
    throw new CertificateError(
      'tooManyCertificates',
      `entryCount ${entryCount} exceeds ${MAX_CERTIFICATE_COUNT}`,
    );
  }
}

/** Lists the certificates, keys and containers of a PEM, DER, PKCS#7 or PKCS#12 file. */
export function readFileEntries(bytes: Uint8Array): FileEntry[] {
  if (bytes.length === 0) throw new CertificateError('emptyFile', 'the file has 0 bytes');
  const content = toByteString(bytes);

  // Each block is decoded alone, so that a cut-off block fails the import instead of being skipped.
  const pemBlocks = content.split(PEM_BEGIN_MARKER).slice(1);
  if (pemBlocks.length === 0 && !DER_PREFIX_PATTERN.test(content)) {
    throw new CertificateError('unrecognizedFile', 'the file has no PEM block and does not start as DER');
  }
  assertEntryCount(pemBlocks.length);
  return parseOrThrow('damagedFile', () =>
    pemBlocks.length > 0
      ? pemBlocks.flatMap((block) => readPemEntries(PEM_BEGIN_MARKER + block))
      : readDerEntries(content),
  );
}
