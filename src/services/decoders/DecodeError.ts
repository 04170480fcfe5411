import type { DecodeErrorCode, DecodeFailure } from './decoderTypes';

export class DecodeError extends Error {
  constructor(
    readonly code: DecodeErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'DecodeError';
  }
}

/** The libraries' errors have no common code, so they are classified by name and message. */
const LIBRARY_ERROR_PATTERNS: [RegExp, DecodeErrorCode][] = [
  [/Extra (data|\d+ of)/, 'trailingData'],
  [/Max(imum)? depth/, 'tooDeep'],
  [/^RangeError|unexpected (EOF|end)/i, 'truncated'],
];

export function toDecodeFailure(error: unknown): DecodeFailure {
  if (error instanceof DecodeError) {
    return { code: error.code, message: error.message };
  }
  const message = String(error);
  const [, code = 'invalid'] = LIBRARY_ERROR_PATTERNS.find(([pattern]) => pattern.test(message)) ?? [];
  return { code, message };
}
