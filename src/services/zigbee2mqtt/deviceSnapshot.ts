import type { TopicReader } from '../../types/topics';
import type {
  Availability,
  DeviceProblem,
  DeviceReport,
  DeviceSnapshot,
  JsonObject,
  ZigbeeDevice,
} from '../../types/zigbee2mqtt';
import { readAvailability } from './availability';
import { getControlModel, listMainValues } from './controlModel';
import { getNumber, getObject, parseJsonObject } from './jsonPayload';
import { createLatestMessageReader } from './latestMessage';

const LOW_BATTERY_PERCENT = 20;
/** On Zigbee's link quality scale of 0 to 255. */
const WEAK_LINK_QUALITY = 30;

const PROBLEMS_BY_SEVERITY: readonly DeviceProblem[] = [
  'offline',
  'interviewFailed',
  'lowBattery',
  'weakSignal',
  'updateAvailable',
];

/** `last_seen` is off by default. Otherwise it is ISO 8601 or epoch milliseconds. */
function parseLastSeen({ last_seen: lastSeen }: JsonObject): number | undefined {
  return getNumber(typeof lastSeen === 'string' ? Date.parse(lastSeen) : lastSeen);
}

export const readDeviceReport = createLatestMessageReader(
  ({ payload, receivedAt }): DeviceReport | undefined => {
    const values = parseJsonObject(payload);
    if (!values) return undefined;
    const lastSeenAt = parseLastSeen(values);
    // The bridge's clock may run ahead of the phone's.
    return { values, receivedAt, lastSeenAt: lastSeenAt && Math.min(lastSeenAt, receivedAt) };
  },
);

function listProblems(device: ZigbeeDevice, availability: Availability, values: JsonObject): DeviceProblem[] {
  if (device.isDisabled) return [];
  const isPresent: Record<DeviceProblem, boolean> = {
    offline: availability === 'offline',
    interviewFailed: device.interviewState === 'failed',
    lowBattery: values.battery_low === true || (getNumber(values.battery) ?? Infinity) <= LOW_BATTERY_PERCENT,
    weakSignal: (getNumber(values.linkquality) ?? Infinity) < WEAK_LINK_QUALITY,
    updateAvailable: getObject(values.update).state === 'available' || values.update_available === true,
  };
  return PROBLEMS_BY_SEVERITY.filter((problem) => isPresent[problem]);
}

/** An unchanged device keeps its snapshot, so that its row does not render again. */
const snapshotsByDevice = new WeakMap<ZigbeeDevice, DeviceSnapshot>();

/** `connectedAt` is the start of the current connection, or `undefined` without one. */
export function readDeviceSnapshot(
  reader: TopicReader,
  device: ZigbeeDevice,
  connectedAt: number | undefined,
): DeviceSnapshot {
  const report = readDeviceReport(reader, device.topic);
  const availability = readAvailability(reader, `${device.topic}/availability`);
  const isStale = report !== undefined && (connectedAt === undefined || report.receivedAt < connectedAt);

  const previous = snapshotsByDevice.get(device);
  if (previous?.availability === availability && previous.report === report && previous.isStale === isStale) {
    return previous;
  }
  const problems = listProblems(device, availability, report?.values ?? {});
  const snapshot = { device, report, isStale, availability, problems };
  snapshotsByDevice.set(device, snapshot);
  return snapshot;
}

/** Returns the devices that have a problem, the most severe first and otherwise in their given order. */
export function listDevicesWithProblems(snapshots: readonly DeviceSnapshot[]): DeviceSnapshot[] {
  const affectedSnapshots = snapshots.filter(({ problems }) => problems.length > 0);
  return PROBLEMS_BY_SEVERITY.flatMap((problem) =>
    affectedSnapshots.filter(({ problems }) => problems[0] === problem),
  );
}

/** Returns the routers whose state is stale or unknown. Battery devices sleep and would not answer. */
export function listRefreshableDevices(snapshots: readonly DeviceSnapshot[]): DeviceSnapshot[] {
  return snapshots.filter(({ device, report, isStale, availability }) => {
    const isListening = device.isRouter && !device.isDisabled && availability !== 'offline';
    return (
      isListening &&
      (!report || isStale) &&
      listMainValues(getControlModel(device.definition)).some(({ isGettable }) => isGettable)
    );
  });
}
