import type { TopicReader } from '../../types/topics';
import type { Availability } from '../../types/zigbee2mqtt';
import { decodeText } from '../payloads/textEncoding';
import { parseJsonObject } from './jsonPayload';
import { createLatestMessageReader } from './latestMessage';

// Zigbee2MQTT 1.x may send the bare word instead of a JSON object.
const readState = createLatestMessageReader(
  ({ payload }) => parseJsonObject(payload)?.state ?? decodeText(payload),
);

/** Reads `bridge/state` or `NAME/availability`. Device availability is off by default, hence `unknown`. */
export function readAvailability(reader: TopicReader, topic: string): Availability {
  const state = readState(reader, topic);
  return state === 'online' || state === 'offline' ? state : 'unknown';
}
