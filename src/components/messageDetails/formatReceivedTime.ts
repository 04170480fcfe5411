import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

const TIME_PATTERN = 'HH:mm:ss.SSS';

/** Formats to the millisecond: "Today 09:40:51.204", "3 Jan 2027 09:40:51.204". */
export function formatReceivedTime(timestamp: number): string {
  const time = format(timestamp, TIME_PATTERN);
  if (isToday(timestamp)) {
    return `Today ${time}`;
  }
  return `${isYesterday(timestamp) ? 'Yesterday' : format(timestamp, 'd MMM yyyy')} ${time}`;
}

/** Leaves out "Today", for a list. */
export function formatShortReceivedTime(timestamp: number): string {
  return isToday(timestamp) ? format(timestamp, TIME_PATTERN) : formatReceivedTime(timestamp);
}
