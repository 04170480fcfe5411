import { Buffer } from 'buffer';

import type { KeyAlgorithm, ParsedCertificate } from '../../types/certificates';
import type { Asn1Node } from './asn1';
import { decodeDer, getChildren, getContent, getOid, hasContextTag, toBytes, toByteString } from './asn1';
import { parseOrThrow } from './CertificateError';
import { forge } from './forge';
import { formatIpAddress, normalizeIpAddress } from './ipAddress';
import { OIDS } from './oids';

// Structure and tags: RFC 5280, sections 4.1 and 4.2.1.6.
const VERSION_TAG = 0;
const EXTENSIONS_TAG = 3;
const DNS_NAME_TAG = 2;
const IP_ADDRESS_TAG = 7;

const ATTRIBUTE_TYPES: Record<string, string> = {
  '2.5.4.3': 'CN',
  '2.5.4.5': 'serialNumber',
  '2.5.4.6': 'C',
  '2.5.4.7': 'L',
  '2.5.4.8': 'ST',
  '2.5.4.10': 'O',
  '2.5.4.11': 'OU',
  '0.9.2342.19200300.100.1.25': 'DC',
  '1.2.840.113549.1.9.1': 'emailAddress',
};

const KEY_ALGORITHMS: Record<string, KeyAlgorithm> = {
  [OIDS.rsaEncryption]: 'rsa',
  [OIDS.ecPublicKey]: 'ec',
  [OIDS.ed25519]: 'ed25519',
};

interface NameAttribute {
  type: string;
  value: string;
}

type ServerNames = Pick<ParsedCertificate, 'dnsNames' | 'ipAddresses'>;

function getKeyAlgorithm(algorithmIdentifier: Asn1Node): KeyAlgorithm {
  return KEY_ALGORITHMS[getOid(getChildren(algorithmIdentifier)[0])] ?? 'other';
}

function parseName(name: Asn1Node): NameAttribute[] {
  return getChildren(name)
    .flatMap(getChildren)
    .map((attribute) => {
      const [type, value] = getChildren(attribute);
      const oid = getOid(type);
      const content = getContent(value);
      const isUtf8 = value.type === forge.asn1.Type.UTF8;
      return {
        type: ATTRIBUTE_TYPES[oid] ?? oid,
        value: isUtf8 ? Buffer.from(content, 'latin1').toString('utf8') : content,
      };
    });
}

function formatName(attributes: NameAttribute[]): string {
  return attributes.map(({ type, value }) => `${type}=${value}`).join(', ');
}

/** Returns the last attribute of `type`, which is the most specific one. */
function findAttribute(attributes: NameAttribute[], type: string): string | undefined {
  return attributes.filter((attribute) => attribute.type === type).pop()?.value;
}

function getDisplayName(attributes: NameAttribute[]): string {
  return findAttribute(attributes, 'CN') ?? findAttribute(attributes, 'O') ?? formatName(attributes);
}

function parseTime(time: Asn1Node): string {
  const isUtcTime = time.type === forge.asn1.Type.UTCTIME;
  const toDate = isUtcTime ? forge.asn1.utcTimeToDate : forge.asn1.generalizedTimeToDate;
  return toDate(getContent(time)).toISOString();
}

function findSubjectAltNames(optionalFields: Asn1Node[]): Asn1Node[] | undefined {
  const extensionFields = optionalFields
    .filter((field) => hasContextTag(field, EXTENSIONS_TAG))
    .flatMap((field) => getChildren(getChildren(field)[0]))
    .map(getChildren)
    .find(([extensionId]) => getOid(extensionId) === OIDS.subjectAltName);
  return extensionFields && getChildren(decodeDer(getContent(extensionFields[extensionFields.length - 1])));
}

function getServerNames(subject: NameAttribute[], altNames: Asn1Node[] | undefined): ServerNames {
  if (altNames) {
    return {
      dnsNames: altNames.filter((name) => hasContextTag(name, DNS_NAME_TAG)).map(getContent),
      ipAddresses: altNames
        .filter((name) => hasContextTag(name, IP_ADDRESS_TAG))
        .map((name) => formatIpAddress(Array.from(toBytes(getContent(name))))),
    };
  }
  const commonName = findAttribute(subject, 'CN');
  if (!commonName) return { dnsNames: [], ipAddresses: [] };
  const ipAddress = normalizeIpAddress(commonName);
  return ipAddress ? { dnsNames: [], ipAddresses: [ipAddress] } : { dnsNames: [commonName], ipAddresses: [] };
}

/**
 * Reads a DER certificate with any key algorithm, which node-forge's X.509 module cannot do. It
 * verifies no signature. Throws a `CertificateError` with code `damagedFile`.
 */
export function parseCertificate(der: Uint8Array): ParsedCertificate {
  return parseOrThrow('damagedFile', () => {
    const derByteString = toByteString(der);
    const [tbsCertificate] = getChildren(decodeDer(derByteString));
    const fields = getChildren(tbsCertificate).filter((field) => !hasContextTag(field, VERSION_TAG));
    const [, , issuerField, validity, subjectField, publicKeyInfo, ...optionalFields] = fields;
    const [notBefore, notAfter] = getChildren(validity).map(parseTime);
    if (!notAfter) throw new Error('validity has no notAfter');
    const [keyAlgorithm, publicKeyBits] = getChildren(publicKeyInfo);
    const subject = parseName(subjectField);
    const issuer = parseName(issuerField);
    const { dnsNames, ipAddresses } = getServerNames(subject, findSubjectAltNames(optionalFields));
    return {
      der,
      subject: formatName(subject),
      subjectName: getDisplayName(subject) || (dnsNames[0] ?? ipAddresses[0] ?? ''),
      issuer: formatName(issuer),
      issuerName: getDisplayName(issuer),
      dnsNames,
      ipAddresses,
      notBefore,
      notAfter,
      sha256: forge.md.sha256.create().update(derByteString).digest().toHex(),
      keyAlgorithm: getKeyAlgorithm(keyAlgorithm),
      // The first byte of a BIT STRING counts its unused bits.
      publicKey: forge.util.bytesToHex(getContent(publicKeyBits).slice(1)),
    };
  });
}
