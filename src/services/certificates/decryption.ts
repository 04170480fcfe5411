import type { cipher } from 'node-forge';

import type { Asn1Node, ByteString } from './asn1';
import { decodeDer, getChildren, getContent, getInteger, getOid } from './asn1';
import { CertificateError, parseOrThrow } from './CertificateError';
import { forge } from './forge';
import { MAX_ITERATION_COUNT } from './importLimits';
import { OIDS } from './oids';

/** The `DEK-Info` header of a key in OpenSSL's traditional PEM encryption (RFC 1423). */
export interface DekInfo {
  algorithm: string;
  /** The initialization vector as hex. */
  parameters: string;
}

const PEM_CIPHERS: Record<string, { algorithm: cipher.Algorithm; keyByteCount: number } | undefined> = {
  'DES-EDE3-CBC': { algorithm: '3DES-CBC', keyByteCount: 24 },
  'AES-128-CBC': { algorithm: 'AES-CBC', keyByteCount: 16 },
  'AES-192-CBC': { algorithm: 'AES-CBC', keyByteCount: 24 },
  'AES-256-CBC': { algorithm: 'AES-CBC', keyByteCount: 32 },
};
const PEM_SALT_BYTE_COUNT = 8;

export function assertIterationCount(iterationCount: number): void {
  if (iterationCount > MAX_ITERATION_COUNT) {
    throw new CertificateError(
      'tooManyIterations',
      `iterationCount ${iterationCount} exceeds ${MAX_ITERATION_COUNT}`,
    );
  }
}

/** A wrong key passes the padding check once in 256 tries, so the plaintext must also be a SEQUENCE. */
function decryptSequence(decipher: cipher.BlockCipher, ciphertext: ByteString): Asn1Node {
  return parseOrThrow('wrongPassphrase', () => {
    decipher.update(forge.util.createBuffer(ciphertext));
    if (!decipher.finish()) throw new Error('the padding is invalid');
    const node = decodeDer(decipher.output.getBytes());
    if (node.type !== forge.asn1.Type.SEQUENCE) throw new Error('the plaintext is not a SEQUENCE');
    return node;
  });
}

/** Returns the SEQUENCE that starts with the salt and the iteration count. */
function getDerivationParameters(schemeOid: string, parameters: Asn1Node): Asn1Node {
  if (schemeOid !== OIDS.pbes2) return parameters;
  const [functionOid, functionParameters] = getChildren(getChildren(parameters)[0]);
  if (getOid(functionOid) !== OIDS.pbkdf2) {
    throw new CertificateError(
      'unsupportedEncryption',
      `key derivation ${getOid(functionOid)} is not PBKDF2`,
    );
  }
  return functionParameters;
}

/** Decrypts with the PBES2 (RFC 8018) or PKCS#12 (RFC 7292, appendix C) scheme that `algorithm` names. */
export function decryptContent(algorithm: Asn1Node, ciphertext: Asn1Node, passphrase: string): Asn1Node {
  const [schemeOidNode, parameters] = getChildren(algorithm);
  const schemeOid = getOid(schemeOidNode);
  assertIterationCount(getInteger(getChildren(getDerivationParameters(schemeOid, parameters))[1]));
  // PBES2 derives its key from UTF-8. For the PKCS#12 schemes, forge encodes UTF-16 itself.
  const password = schemeOid === OIDS.pbes2 ? forge.util.encodeUtf8(passphrase) : passphrase;
  const decipher = parseOrThrow('unsupportedEncryption', () =>
    forge.pbe.getCipher(schemeOid, parameters, password),
  );
  return decryptSequence(decipher, getContent(ciphertext));
}

/** Decrypts an EncryptedPrivateKeyInfo (RFC 5958, section 3). */
export function decryptPrivateKeyInfo(encryptedKeyInfo: Asn1Node, passphrase: string): Asn1Node {
  const [algorithm, ciphertext] = getChildren(encryptedKeyInfo);
  return decryptContent(algorithm, ciphertext, passphrase);
}

export function decryptPemKey(dekInfo: DekInfo, ciphertext: ByteString, passphrase: string): Asn1Node {
  const pemCipher = PEM_CIPHERS[dekInfo.algorithm];
  if (!pemCipher) {
    throw new CertificateError('unsupportedEncryption', `DEK-Info algorithm ${dekInfo.algorithm} is unknown`);
  }
  const iv = forge.util.hexToBytes(dekInfo.parameters);
  const salt = iv.slice(0, PEM_SALT_BYTE_COUNT);
  const key = forge.pbe.opensslDeriveBytes(forge.util.encodeUtf8(passphrase), salt, pemCipher.keyByteCount);
  const decipher = forge.cipher.createDecipher(pemCipher.algorithm, key);
  decipher.start({ iv });
  return decryptSequence(decipher, ciphertext);
}
