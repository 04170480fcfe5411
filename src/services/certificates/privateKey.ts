import type * as NistCurves from '@noble/curves/nist';

import type { Asn1Node } from './asn1';
import {
  createAlgorithmIdentifier,
  createBitString,
  createContextTag,
  createInteger,
  createOctetString,
  createOid,
  createSequence,
  decodeDer,
  encodeDer,
  getChildren,
  getContent,
  getOid,
  hasContextTag,
  toByteString,
} from './asn1';
import { CertificateError } from './CertificateError';
import { forge } from './forge';
import { OIDS } from './oids';

export interface PrivateKey {
  /** PKCS#8 (RFC 5958). */
  privateKeyInfo: Asn1Node;
  /** Each encoding that a certificate's subjectPublicKey may have for this key, as hex. */
  publicKeys: string[];
}

/** The curves that both phones offer for TLS client authentication. */
const CURVE_NAMES: Record<string, 'p256' | 'p384' | 'p521' | undefined> = {
  [OIDS.secp256r1]: 'p256',
  [OIDS.secp384r1]: 'p384',
  [OIDS.secp521r1]: 'p521',
};

// RFC 5915, section 3
const EC_PARAMETERS_TAG = 0;
const EC_PUBLIC_KEY_TAG = 1;

/** Setting up the curves takes tens of milliseconds on Hermes, which an import would add to every launch. */
function loadCurves(): typeof NistCurves {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@noble/curves/nist');
}

function createPrivateKeyInfo(algorithm: Asn1Node, key: Asn1Node): Asn1Node {
  return createSequence(createInteger(0), algorithm, createOctetString(encodeDer(key)));
}

function readRsaKey(rsaPrivateKey: Asn1Node): PrivateKey {
  const [, modulus, publicExponent] = getChildren(rsaPrivateKey);
  return {
    privateKeyInfo: createPrivateKeyInfo(createAlgorithmIdentifier(OIDS.rsaEncryption), rsaPrivateKey),
    publicKeys: [forge.util.bytesToHex(encodeDer(createSequence(modulus, publicExponent)))],
  };
}

/** The public point is optional in a file and Java omits it, so it is always computed. */
function readEcKey(ecPrivateKey: Asn1Node, parameters: Asn1Node | undefined): PrivateKey {
  const curveName = parameters?.type === forge.asn1.Type.OID ? CURVE_NAMES[getOid(parameters)] : undefined;
  if (!parameters || !curveName) {
    throw new CertificateError('unsupportedKey', 'the EC key does not name P-256, P-384 or P-521');
  }
  const curve = loadCurves()[curveName];
  const [version, scalar] = getChildren(ecPrivateKey);
  // A copy of the base point skips the precomputed table, which costs more than one multiplication.
  const basePoint = curve.Point.fromAffine(curve.Point.BASE.toAffine());
  const point = basePoint.multiply(BigInt(`0x${forge.util.bytesToHex(getContent(scalar))}`));
  const publicKeyField = createContextTag(
    EC_PUBLIC_KEY_TAG,
    createBitString(toByteString(point.toBytes(false))),
  );
  return {
    privateKeyInfo: createPrivateKeyInfo(
      createSequence(createOid(OIDS.ecPublicKey), parameters),
      createSequence(version, scalar, publicKeyField),
    ),
    publicKeys: [point.toHex(false), point.toHex(true)],
  };
}

function readPkcs8Key(algorithm: Asn1Node, keyOctets: Asn1Node): PrivateKey {
  const [algorithmOid, parameters] = getChildren(algorithm);
  const oid = getOid(algorithmOid);
  if (oid === OIDS.rsaEncryption) return readRsaKey(decodeDer(getContent(keyOctets)));
  if (oid === OIDS.ecPublicKey) return readEcKey(decodeDer(getContent(keyOctets)), parameters);
  throw new CertificateError('unsupportedKey', `key algorithm ${oid} is neither RSA nor EC`);
}

/** Reads an unencrypted PKCS#1, SEC1 or PKCS#8 key. The field after the version tells them apart. */
export function readPrivateKey(node: Asn1Node): PrivateKey {
  const [, firstField, secondField] = getChildren(node);
  switch (firstField.type) {
    case forge.asn1.Type.INTEGER:
      return readRsaKey(node);
    case forge.asn1.Type.OCTETSTRING: {
      const hasParameters = secondField && hasContextTag(secondField, EC_PARAMETERS_TAG);
      return readEcKey(node, hasParameters ? getChildren(secondField)[0] : undefined);
    }
    default:
      return readPkcs8Key(firstField, secondField);
  }
}
