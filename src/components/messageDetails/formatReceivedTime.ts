import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

/** Formats to the millisecond: "Today 09:40:51.204", "3 Jan 2027 09:40:51.204". */
export function formatReceivedTime(timestamp: number): string {
  const day = isToday(timestamp)
    ? 'Today'
    : isYesterday(timestamp)
      ? 'Yesterday'
      : format(timestamp, 'd MMM yyyy');
  return `${day} ${format(timestamp, 'HH:mm:ss.SSS')}`;
}
