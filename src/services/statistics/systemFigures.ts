import type { TopicReader } from '../../types/topics';
import { formatByteCount, formatNumber } from '../formatting';
import { decodeText, getUtf8Prefix } from '../payloads/textEncoding';

export const SYSTEM_FILTER = '$SYS/#';

const MAX_VALUE_BYTE_COUNT = 80;

/** Mosquitto's names, which most brokers follow. These come first, in this order. */
const LEADING_NAMES = [
  'version',
  'uptime',
  'clients/connected',
  'subscriptions/count',
  'retained messages/count',
];

export interface SystemFigure {
  topic: string;
  label: string;
  value: string;
}

function formatValue(name: string, text: string): string {
  if (!/^\d{1,15}$/.test(text)) return text;
  return /^(bytes|heap)\//.test(name) ? formatByteCount(Number(text)) : formatNumber(Number(text));
}

/** Returns the latest message of each `$SYS` topic as a label and a value. */
export function readSystemFigures(reader: TopicReader): SystemFigure[] {
  // Beside `$SYS/broker`, some brokers also publish client events under `$SYS`.
  const branchPath = reader.getTopic('$SYS/broker') ? '$SYS/broker' : '$SYS';
  const topicsByName = new Map(
    reader.getBranchTopics(branchPath).map((topic) => [topic.slice(branchPath.length + 1), topic]),
  );
  const names = new Set([...LEADING_NAMES, ...[...topicsByName.keys()].sort()]);

  return [...names].flatMap((name) => {
    const topic = topicsByName.get(name);
    const message = topic === undefined ? undefined : reader.getLatestMessage(topic);
    if (!message) return [];
    const label = name.charAt(0).toUpperCase() + name.slice(1).replaceAll('/', ' ');
    const text = decodeText(getUtf8Prefix(message.payload, MAX_VALUE_BYTE_COUNT));
    return [{ topic: message.topic, label, value: formatValue(name, text) }];
  });
}
