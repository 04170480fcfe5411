import type { CertificateErrorCode } from '../../types/certificates';

export class CertificateError extends Error {
  readonly code: CertificateErrorCode;

  constructor(code: CertificateErrorCode, message: string) {
    super(message);
    this.name = 'CertificateError';
    this.code = code;
  }
}

/** Runs `parse` and reports any failure of the ASN.1 layer as a `CertificateError` with `code`. */
export function parseOrThrow<Result>(code: CertificateErrorCode, parse: () => Result): Result {
  try {
    return parse();
  } catch (error) {
    if (error instanceof CertificateError) throw error;
    throw new CertificateError(code, `ASN.1 parsing failed: ${String(error)}`);
  }
}
