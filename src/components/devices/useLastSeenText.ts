import type { DeviceReport } from '../../types/zigbee2mqtt';
import { useClock } from '../ui/useClock';
import { formatTimeAgo } from './deviceText';

/** Returns the live age of `report`, such as "3 h ago", or "" without one. */
export function useLastSeenText(report: DeviceReport | undefined): string {
  return useClock(
    (nowMs) => (report ? formatTimeAgo(report.lastSeenAt ?? report.receivedAt, nowMs) : ''),
    report !== undefined,
  );
}

/** Returns the words before that age. A retained state may be much older than its arrival. */
export function getLastSeenPrefix(report: DeviceReport): string {
  return report.lastSeenAt === undefined ? 'State received' : 'Last seen';
}
