import { CertificateError } from '../../services/certificates/CertificateError';
import {
  MAX_CERTIFICATE_COUNT,
  MAX_FILE_BYTE_COUNT,
  MAX_ITERATION_COUNT,
} from '../../services/certificates/importLimits';
import { formatByteCount, formatNumber } from '../../services/formatting';
import type { CertificateErrorCode } from '../../types/certificates';

const MESSAGES: Record<CertificateErrorCode, string> = {
  fileTooLarge: `This file is larger than ${formatByteCount(MAX_FILE_BYTE_COUNT)}. A certificate is only a few KB.`,
  emptyFile: 'This file is empty. Download or copy it again.',
  unrecognizedFile:
    'This is not a certificate file. Choose a PEM, DER or PKCS#12 file, often named .crt, .pem, .cer, .p12 or .pfx. A PEM file must be plain text, not UTF-16 or rich text.',
  damagedFile: 'This file is damaged or cut off. Download or copy it again.',
  keyGivenAsCa:
    'This is a private key, not a CA certificate. Choose the CA’s certificate, often named ca.crt.',
  identityGivenAsCa:
    'This file is made to hold a private key, so it is not a CA certificate. Import it as a client certificate, or choose the CA’s certificate, often named ca.crt.',
  signingRequestGiven: 'This is a certificate request (CSR). Choose the certificate that was issued for it.',
  publicKeyGiven: 'This is a public key. Choose the certificate or the private key.',
  certificateMissing: 'The private key came without its certificate.',
  keyMissing: 'The certificate came without its private key.',
  keyMismatch:
    'This private key does not belong to this certificate. Choose the two files that were issued together.',
  unsupportedKey: 'This type of key can’t be used. A client key must be RSA, or EC on P-256, P-384 or P-521.',
  unsupportedEncryption:
    'This file’s encryption is not supported. Export it again with OpenSSL’s default settings.',
  tooManyIterations: `This file would take too long to unlock. Export it again with at most ${formatNumber(MAX_ITERATION_COUNT)} iterations.`,
  tooManyCertificates: `This file holds more than ${MAX_CERTIFICATE_COUNT} certificates. Import only your broker’s CA.`,
  wrongPassphrase: 'Wrong passphrase',
};

export function getImportErrorCode(error: unknown): CertificateErrorCode | undefined {
  return error instanceof CertificateError ? error.code : undefined;
}

export function describeImportError(error: unknown): string {
  const code = getImportErrorCode(error);
  return code
    ? MESSAGES[code]
    : 'The file could not be read or saved. Check that this device has free storage.';
}
