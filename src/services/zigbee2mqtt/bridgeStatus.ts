import type { Message, TopicReader } from '../../types/topics';
import type { BridgeStatus, JoinEvent, JsonObject } from '../../types/zigbee2mqtt';
import { readAvailability } from './availability';
import { getNumber, getObject, getString, parseJsonObject } from './jsonPayload';
import { createLatestMessageReader } from './latestMessage';

/** The longest period that Zigbee's permit-join command can express. */
export const MAX_JOINING_SEC = 254;

function getJoiningEndsAt(info: JsonObject, receivedAt: number): number | undefined {
  const endsAt = getNumber(info.permit_join_end);
  // The end is on the bridge's clock, which may run ahead of the phone's.
  if (endsAt !== undefined) return Math.min(endsAt, receivedAt + MAX_JOINING_SEC * 1_000);
  const remainingSec = getNumber(info.permit_join_timeout);
  return remainingSec ? receivedAt + remainingSec * 1_000 : undefined;
}

const readInfo = createLatestMessageReader(({ payload, receivedAt }) => {
  const info = getObject(parseJsonObject(payload));
  const isJoiningAllowed = info.permit_join === true;
  return {
    version: getString(info.version),
    channel: getNumber(getObject(info.network).channel),
    isRestartRequired: info.restart_required === true,
    isJoiningAllowed,
    joiningEndsAt: isJoiningAllowed ? getJoiningEndsAt(info, receivedAt) : undefined,
  };
});

export function readBridgeStatus(reader: TopicReader, baseTopic: string): BridgeStatus {
  return {
    availability: readAvailability(reader, `${baseTopic}/bridge/state`),
    isRestartRequired: false,
    isJoiningAllowed: false,
    ...readInfo(reader, `${baseTopic}/bridge/info`),
  };
}

function getJoinStage(type: unknown, { status, supported }: JsonObject): JoinEvent['stage'] | undefined {
  if (type === 'device_joined') return 'joined';
  if (type === 'device_leave') return 'left';
  if (type !== 'device_interview') return undefined;
  if (status === 'successful') return supported === false ? 'unsupported' : 'ready';
  return status === 'failed' ? 'failed' : 'interviewing';
}

function parseJoinEvent({ payload, receivedAt }: Message): JoinEvent | undefined {
  const event = getObject(parseJsonObject(payload));
  const data = getObject(event.data);
  const stage = getJoinStage(event.type, data);
  const ieeeAddress = getString(data.ieee_address);
  if (!stage || !ieeeAddress) return undefined;
  const { vendor, description } = getObject(data.definition);
  return {
    ieeeAddress,
    name: getString(data.friendly_name) ?? ieeeAddress,
    stage,
    product: getString([getString(vendor), getString(description)].filter(Boolean).join(' ')),
    receivedAt,
  };
}

export function getBridgeEventTopic(baseTopic: string): string {
  return `${baseTopic}/bridge/event`;
}

/** Returns each device's latest event in `history` from the time `since` on, newest first. */
export function listJoinEvents(history: readonly Message[], since: number): JoinEvent[] {
  const eventsByAddress = new Map<string, JoinEvent>();
  for (const message of [...history].reverse()) {
    const event = message.receivedAt >= since ? parseJoinEvent(message) : undefined;
    if (event && !eventsByAddress.has(event.ieeeAddress)) eventsByAddress.set(event.ieeeAddress, event);
  }
  return [...eventsByAddress.values()];
}
