import type { ParsedCertificate } from '../../types/certificates';
import type { ClientIdentity } from '../../types/transport';
import { createId } from '../identifiers';
import type { Asn1Node } from './asn1';
import {
  createAlgorithmIdentifier,
  createContextTag,
  createInteger,
  createOctetString,
  createOid,
  createSequence,
  createSet,
  encodeDer,
  toBytes,
  toByteString,
} from './asn1';
import { forge } from './forge';
import { OIDS } from './oids';
import { computePkcs12Mac } from './pkcs12Mac';

const PKCS12_VERSION = 3;
const SALT_BYTE_COUNT = 8;

/** Iterations slow down guessing, which a passphrase of 128 random bits already rules out. */
const ITERATION_COUNT = 16;

function createTypedValue(oid: string, value: Asn1Node, ...otherFields: Asn1Node[]): Asn1Node {
  return createSequence(createOid(oid), createContextTag(0, value), ...otherFields);
}

function createDataContent(content: Asn1Node): Asn1Node {
  return createTypedValue(OIDS.data, createOctetString(encodeDer(content)));
}

function createCertificateBag({ der }: ParsedCertificate, ...attributes: Asn1Node[]): Asn1Node {
  const certificate = createTypedValue(OIDS.x509Certificate, createOctetString(toByteString(der)));
  return createTypedValue(OIDS.certBag, certificate, ...attributes);
}

function createMacData(authenticatedSafe: Asn1Node, passphrase: string): Asn1Node {
  const salt = toByteString(crypto.getRandomValues(new Uint8Array(SALT_BYTE_COUNT)));
  const parameters = { digestOid: OIDS.sha1, salt, iterationCount: ITERATION_COUNT };
  const mac = computePkcs12Mac(encodeDer(authenticatedSafe), passphrase, parameters);
  return createSequence(
    createSequence(createAlgorithmIdentifier(OIDS.sha1), createOctetString(mac)),
    createOctetString(salt),
    createInteger(ITERATION_COUNT),
  );
}

/**
 * Packs a key and its chain, leaf first, with 3DES, SHA-1 and a random ASCII passphrase. Older
 * Android and iOS versions cannot open OpenSSL 3's default encryption, and node-forge's own writer
 * takes only RSA keys.
 */
export function writePkcs12(
  privateKeyInfo: Asn1Node,
  [leaf, ...issuers]: ParsedCertificate[],
): ClientIdentity {
  const passphrase = createId();
  const keyId = createOctetString(forge.util.hexToBytes(leaf.sha256));
  const keyAttributes = createSet(createSequence(createOid(OIDS.localKeyId), createSet(keyId)));
  const encryptedKey = forge.pki.encryptPrivateKeyInfo(privateKeyInfo, passphrase, {
    algorithm: '3des',
    count: ITERATION_COUNT,
  });
  const certificateBags = [
    createCertificateBag(leaf, keyAttributes),
    ...issuers.map((issuer) => createCertificateBag(issuer)),
  ];
  const authenticatedSafe = createSequence(
    createDataContent(createSequence(...certificateBags)),
    createDataContent(
      createSequence(createTypedValue(OIDS.pkcs8ShroudedKeyBag, encryptedKey, keyAttributes)),
    ),
  );
  const pfx = createSequence(
    createInteger(PKCS12_VERSION),
    createDataContent(authenticatedSafe),
    createMacData(authenticatedSafe, passphrase),
  );
  return { pkcs12: toBytes(encodeDer(pfx)), passphrase };
}
