import type { Message, TopicReader } from '../../types/topics';
import type { DeviceDefinition, DeviceList, JsonObject, ZigbeeDevice } from '../../types/zigbee2mqtt';
import { isPayloadSkipped } from '../payloads/isPayloadSkipped';
import { decodeText } from '../payloads/textEncoding';
import { createSortKey } from '../topics/NameOrder';
import { getString, isJsonObject, parseJsonValue } from './jsonPayload';
import { createLatestMessageReader } from './latestMessage';

const DEVICE_LIST_SUFFIX = '/bridge/devices';
const NO_DEVICES: readonly ZigbeeDevice[] = [];

export function getDeviceListTopic(baseTopic: string): string {
  return `${baseTopic}${DEVICE_LIST_SUFFIX}`;
}

function getBaseTopic(deviceListTopic: string): string {
  return deviceListTopic.slice(0, -DEVICE_LIST_SUFFIX.length);
}

/** Returns the base topic of every bridge, sorted. Parses no payload. */
export function listBaseTopics(reader: TopicReader): string[] {
  // An empty retained message is how a bridge's topics are deleted.
  return reader
    .getTopicsEndingWith(DEVICE_LIST_SUFFIX)
    .filter((topic) => reader.getLatestMessage(topic)?.size !== 0)
    .map(getBaseTopic)
    .sort();
}

function parseInterviewState(entry: JsonObject): ZigbeeDevice['interviewState'] {
  if (entry.interview_state === 'FAILED') return 'failed';
  if (entry.interview_state === 'PENDING' || entry.interview_state === 'IN_PROGRESS') return 'inProgress';
  // Releases before `interview_state` have two flags.
  if (entry.interviewing === true) return 'inProgress';
  return entry.interview_completed === false ? 'failed' : 'successful';
}

function parseDefinition({ vendor, model, description, exposes }: JsonObject): DeviceDefinition {
  return {
    vendor: getString(vendor),
    model: getString(model),
    description: getString(description),
    exposes: Array.isArray(exposes) ? exposes : [],
  };
}

function parseDevice(entry: unknown, baseTopic: string): ZigbeeDevice | undefined {
  if (!isJsonObject(entry)) return undefined;
  const ieeeAddress = getString(entry.ieee_address);
  const name = getString(entry.friendly_name);
  if (!ieeeAddress || !name) return undefined;
  return {
    ieeeAddress,
    name,
    topic: `${baseTopic}/${name}`,
    isRouter: entry.type === 'Router',
    isSupported: entry.supported !== false,
    isDisabled: entry.disabled === true,
    powerSource: getString(entry.power_source),
    interviewState: parseInterviewState(entry),
    definition: isJsonObject(entry.definition) ? parseDefinition(entry.definition) : undefined,
  };
}

function sortByName(devices: ZigbeeDevice[]): ZigbeeDevice[] {
  return devices
    .map((device) => ({ device, sortKey: createSortKey(device.name) }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .map(({ device }) => device);
}

function parseDeviceList(message: Message): DeviceList {
  if (isPayloadSkipped(message)) return { status: 'tooLarge' };
  const content = parseJsonValue(decodeText(message.payload));
  if (!Array.isArray(content)) return { status: 'malformed' };

  const entries = content.filter((entry) => !isJsonObject(entry) || entry.type !== 'Coordinator');
  const devicesByAddress = new Map<string, ZigbeeDevice>();
  for (const entry of entries) {
    const device = parseDevice(entry, getBaseTopic(message.topic));
    if (device) devicesByAddress.set(device.ieeeAddress, device);
  }
  const devices = sortByName([...devicesByAddress.values()]);
  return { status: 'ready', devices, skippedCount: entries.length - devices.length };
}

const readLatestDeviceList = createLatestMessageReader(parseDeviceList);

/** Returns a bridge's devices by name, without its coordinator. */
export function readDeviceList(reader: TopicReader, baseTopic: string): DeviceList | undefined {
  return readLatestDeviceList(reader, getDeviceListTopic(baseTopic));
}

/** Returns no devices when the list is missing or unreadable. */
export function readDevices(reader: TopicReader, baseTopic: string): readonly ZigbeeDevice[] {
  const deviceList = readDeviceList(reader, baseTopic);
  return deviceList?.status === 'ready' ? deviceList.devices : NO_DEVICES;
}
