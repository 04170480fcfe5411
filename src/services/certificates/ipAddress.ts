import ipaddr from 'ipaddr.js';

/** Returns the canonical form of an IPv4 or IPv6 address without its zone, or `undefined` for other text. */
export function normalizeIpAddress(text: string): string | undefined {
  const isIpAddress = ipaddr.IPv4.isValidFourPartDecimal(text) || ipaddr.IPv6.isValid(text);
  return isIpAddress ? formatIpAddress(ipaddr.parse(text).toByteArray()) : undefined;
}

/** Formats 4 or 16 bytes. */
export function formatIpAddress(bytes: number[]): string {
  return ipaddr.fromByteArray(bytes).toString();
}
