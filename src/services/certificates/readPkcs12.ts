import type { Asn1Node, ByteString } from './asn1';
import { decodeDer, getChildren, getContent, getInteger, getOid, toBytes } from './asn1';
import { CertificateError } from './CertificateError';
import { assertIterationCount, decryptContent } from './decryption';
import type { FileEntry } from './fileEntries';
import { OIDS } from './oids';
import { computePkcs12Mac } from './pkcs12Mac';

/** Reads the `{ type OID, [0] EXPLICIT value }` pair that starts a ContentInfo, a SafeBag and a CertBag. */
function readTypedValue(node: Asn1Node): { oid: string; value: Asn1Node } {
  const [type, taggedValue] = getChildren(node);
  return { oid: getOid(type), value: getChildren(taggedValue)[0] };
}

function verifyMac(macData: Asn1Node, content: ByteString, passphrase: string): void {
  const [digestInfo, salt, iterations] = getChildren(macData);
  const [digestAlgorithm, expectedMac] = getChildren(digestInfo);
  const iterationCount = iterations ? getInteger(iterations) : 1;
  assertIterationCount(iterationCount);
  const digestOid = getOid(getChildren(digestAlgorithm)[0]);
  const mac = computePkcs12Mac(content, passphrase, { digestOid, salt: getContent(salt), iterationCount });
  if (mac !== getContent(expectedMac)) {
    throw new CertificateError('wrongPassphrase', 'the PKCS#12 MAC does not match');
  }
}

function readSafeBags(contentInfo: Asn1Node, passphrase: string): Asn1Node[] {
  const { oid, value } = readTypedValue(contentInfo);
  if (oid === OIDS.data) return getChildren(decodeDer(getContent(value)));
  if (oid !== OIDS.encryptedData) {
    throw new CertificateError('unsupportedEncryption', `content type ${oid} is not password-protected`);
  }
  const [, algorithm, ciphertext] = getChildren(getChildren(value)[1]);
  return getChildren(decryptContent(algorithm, ciphertext, passphrase));
}

function readBagEntries(safeBag: Asn1Node): FileEntry[] {
  const { oid, value } = readTypedValue(safeBag);
  switch (oid) {
    case OIDS.keyBag:
      return [{ kind: 'privateKey', node: value }];
    case OIDS.pkcs8ShroudedKeyBag:
      return [{ kind: 'encryptedPrivateKey', node: value }];
    case OIDS.certBag:
      return [{ kind: 'certificate', der: toBytes(getContent(readTypedValue(value).value)) }];
    default:
      return [];
  }
}

/**
 * Lists the certificates and keys of a PFX (RFC 7292, section 4). node-forge's own reader fails on
 * AES with a non-ASCII passphrase, and reports a wrong passphrase only in its message text.
 */
export function readPkcs12Entries(pfx: Asn1Node, passphrase: string): FileEntry[] {
  const [, authSafe, macData] = getChildren(pfx);
  const content = getContent(readTypedValue(authSafe).value);
  if (macData) verifyMac(macData, content, passphrase);
  return getChildren(decodeDer(content))
    .flatMap((contentInfo) => readSafeBags(contentInfo, passphrase))
    .flatMap(readBagEntries);
}
