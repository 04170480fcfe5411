import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';

const NUMBER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });
const BYTES_PER_KILOBYTE = 1_024;
const BYTE_UNITS = ['B', 'KB', 'MB', 'GB'];

/** An age below this reads "now", so that a busy topic does not flicker between "now" and "1 s". */
const MIN_SHOWN_AGE_SEC = 2;

/** Formats with group separators and at most one decimal: "1,284". */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** Formats a count with its noun: "1 topic", "1,284 topics". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats in units of 1,024: "214 B", "1.5 KB", "16 MB". */
export function formatByteCount(byteCount: number): string {
  let value = Math.round(byteCount);
  let unitIndex = 0;
  while (value >= BYTES_PER_KILOBYTE && unitIndex < BYTE_UNITS.length - 1) {
    value /= BYTES_PER_KILOBYTE;
    unitIndex += 1;
  }
  return `${formatNumber(value)} ${BYTE_UNITS[unitIndex]}`;
}

/** Formats the time from `timestamp` to `nowMs` in one unit: "now", "18 s", "4 min", "3 h", "2 d". */
export function formatAge(timestamp: number, nowMs: number): string {
  const ageSec = differenceInSeconds(nowMs, timestamp);
  if (ageSec < MIN_SHOWN_AGE_SEC) {
    return 'now';
  }
  if (ageSec < secondsInMinute) {
    return `${ageSec} s`;
  }
  if (ageSec < secondsInHour) {
    return `${Math.floor(ageSec / secondsInMinute)} min`;
  }
  if (ageSec < secondsInDay) {
    return `${Math.floor(ageSec / secondsInHour)} h`;
  }
  return `${Math.floor(ageSec / secondsInDay)} d`;
}

/** Formats a host and port, with the brackets that an IPv6 address needs. */
export function formatAddress({ host, port }: { host: string; port: number }): string {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}
