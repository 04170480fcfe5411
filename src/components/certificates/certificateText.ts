import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { formatCount } from '../../services/formatting';
import type { CertificateKind } from '../../types/certificates';

const EXPIRY_WARNING_DAYS = 30;

export const KIND_LABELS: Record<CertificateKind, string> = {
  ca: 'CA certificate',
  clientIdentity: 'Client certificate',
};

export interface ExpiryWarning {
  tone: 'error' | 'warning';
  label: string;
}

/** Formats an ISO 8601 date in local time: "4 March 2028". */
export function formatDate(isoDate: string): string {
  return format(isoDate, 'd MMMM yyyy');
}

/** Formats lowercase hex as pairs: "3F A1 09". */
export function formatFingerprint(sha256: string): string {
  return sha256.toUpperCase().replace(/..(?=.)/g, '$& ');
}

export function getExpiryWarning(notAfter: string, nowMs: number): ExpiryWarning | undefined {
  if (Date.parse(notAfter) < nowMs) return { tone: 'error', label: `Expired on ${formatDate(notAfter)}` };
  const dayCount = differenceInCalendarDays(notAfter, nowMs);
  if (dayCount > EXPIRY_WARNING_DAYS) return undefined;
  return {
    tone: 'warning',
    label: dayCount === 0 ? 'Expires today' : `Expires in ${formatCount(dayCount, 'day')}`,
  };
}

export function describeExpiry(notAfter: string, nowMs: number): string {
  return getExpiryWarning(notAfter, nowMs)?.label ?? `Expires on ${formatDate(notAfter)}`;
}
