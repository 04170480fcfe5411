import type { ParsedCertificate } from '../../types/certificates';
import { normalizeIpAddress } from './ipAddress';

/** `*.com` would cover a whole top-level domain. */
const MIN_WILDCARD_LABEL_COUNT = 3;

function splitLabels(dnsName: string): string[] {
  // Only ASCII letters fold: `toLowerCase` would also turn U+212A KELVIN SIGN into "k".
  return dnsName
    .replace(/[A-Z]/g, (letter) => letter.toLowerCase())
    .replace(/\.$/, '')
    .split('.');
}

/** A wildcard is the whole leftmost label and stands for exactly one label (RFC 9525, section 6.3). */
function matchesDnsName(pattern: string, serverName: string): boolean {
  const patternLabels = splitLabels(pattern);
  const serverLabels = splitLabels(serverName);
  if (patternLabels.length !== serverLabels.length || serverLabels.includes('')) return false;
  const hasWildcard = patternLabels[0] === '*' && patternLabels.length >= MIN_WILDCARD_LABEL_COUNT;
  return patternLabels.every((label, index) => (hasWildcard && index === 0) || label === serverLabels[index]);
}

/** Returns whether `certificate` was issued for `serverName`, a DNS name or an IP address without brackets. */
export function matchesServerName(
  certificate: Pick<ParsedCertificate, 'dnsNames' | 'ipAddresses'>,
  serverName: string,
): boolean {
  const ipAddress = normalizeIpAddress(serverName);
  if (ipAddress) return certificate.ipAddresses.includes(ipAddress);
  return certificate.dnsNames.some((pattern) => matchesDnsName(pattern, serverName));
}
