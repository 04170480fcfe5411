export type KeyAlgorithm = 'rsa' | 'ec' | 'ed25519' | 'other';

/** The fields of an X.509 certificate that the app shows or checks. */
export interface ParsedCertificate {
  readonly der: Uint8Array;
  /** The distinguished name, such as `O=Plant, CN=edge.plant.example`. */
  readonly subject: string;
  /** The subject's common name, else its organization, else its first subjectAltName. */
  readonly subjectName: string;
  readonly issuer: string;
  readonly issuerName: string;
  /** The subjectAltName DNS entries, or the common name when the certificate has no subjectAltName. */
  readonly dnsNames: string[];
  /** The subjectAltName IP entries, or a common name that is an IP address, in canonical form. */
  readonly ipAddresses: string[];
  /** ISO 8601. */
  readonly notBefore: string;
  /** ISO 8601. */
  readonly notAfter: string;
  /** The SHA-256 fingerprint as lowercase hex. */
  readonly sha256: string;
  readonly keyAlgorithm: KeyAlgorithm;
  /** The content of subjectPublicKey as lowercase hex. */
  readonly publicKey: string;
}

export type CertificateKind = 'ca' | 'clientIdentity';

/** The metadata of an imported certificate. Its bytes are in the secure store. */
export interface Certificate {
  id: string;
  kind: CertificateKind;
  label: string;
  subject: string;
  issuerName: string;
  /** ISO 8601. For a bundle, the latest expiry of its certificates. */
  notAfter: string;
  /** The fingerprint of the first certificate, as lowercase hex. */
  sha256: string;
  /** The number of certificates in a CA bundle or in an identity's chain. */
  certificateCount: number;
  dataRef: string;
  passphraseRef?: string;
}

export type CertificateErrorCode =
  | 'fileTooLarge'
  | 'emptyFile'
  | 'unrecognizedFile'
  | 'damagedFile'
  | 'keyGivenAsCa'
  | 'identityGivenAsCa'
  | 'signingRequestGiven'
  | 'publicKeyGiven'
  | 'certificateMissing'
  | 'keyMissing'
  | 'keyMismatch'
  | 'unsupportedKey'
  | 'unsupportedEncryption'
  | 'tooManyIterations'
  | 'tooManyCertificates'
  | 'wrongPassphrase';
