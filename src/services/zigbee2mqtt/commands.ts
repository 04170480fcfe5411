import type { BridgeRequest, Control, JsonObject, JsonValue, ZigbeeDevice } from '../../types/zigbee2mqtt';
import { findPublishTopicProblem } from '../mqtt/topicValidation';
import { MAX_JOINING_SEC } from './bridgeStatus';
import { getMember, isJsonObject } from './jsonPayload';

export function getSetTopic(device: ZigbeeDevice): string {
  return `${device.topic}/set`;
}

export function getGetTopic(device: ZigbeeDevice): string {
  return `${device.topic}/get`;
}

/** Returns the payload of `NAME/get`, or `undefined` when none of `controls` can be read on request. */
export function createGetPayload(controls: readonly Control[]): JsonObject | undefined {
  const entries = controls.filter(({ isGettable }) => isGettable).map(({ property }) => [property, '']);
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

/** A cover's motion is a command without a matching state: nothing reports "STOP". */
export function isConfirmable(control: Control): boolean {
  return control.isReported && control.role !== 'coverMotion';
}

function containsValue(reportedValue: JsonValue | undefined, value: JsonValue | undefined): boolean {
  if (!isJsonObject(value)) return JSON.stringify(reportedValue) === JSON.stringify(value);
  return Object.entries(value).every(([key, member]) => containsValue(getMember(reportedValue, key), member));
}

/**
 * Decides whether a report answers a `set` command. A repeat of the previous value does not, since
 * devices report their whole state whenever any reading changes. A third value does: the device has
 * rounded or clamped the request, or is moving toward it.
 */
export function isCommandAnswered(values: {
  previousValue: JsonValue | undefined;
  requestedValue: JsonValue;
  reportedValue: JsonValue | undefined;
}): boolean {
  const { previousValue, requestedValue, reportedValue } = values;
  if (reportedValue === undefined) return false;
  const isChanged = JSON.stringify(reportedValue) !== JSON.stringify(previousValue);
  return isChanged || containsValue(reportedValue, requestedValue);
}

/** Zigbee2MQTT 1.x reads `value` and 2.x reads `time`, so the request carries both. */
export function createPermitJoinRequest(isAllowed: boolean): BridgeRequest {
  return { name: 'permit_join', data: { value: isAllowed, time: isAllowed ? MAX_JOINING_SEC : 0 } };
}

export function createRenameRequest(device: ZigbeeDevice, name: string): BridgeRequest {
  return { name: 'device/rename', data: { from: device.name, to: name } };
}

/** With `isForced`, the bridge forgets the device without asking it to leave the network. */
export function createRemoveRequest(
  device: ZigbeeDevice,
  { isForced }: { isForced: boolean },
): BridgeRequest {
  return { name: 'device/remove', data: { id: device.ieeeAddress, ...(isForced && { force: true }) } };
}

export type DeviceNameProblem = 'empty' | 'forbiddenCharacter' | 'outerSlash' | 'numericLastLevel';

/** Applies Zigbee2MQTT's rules for a friendly name. */
export function findDeviceNameProblem(name: string): DeviceNameProblem | undefined {
  if (name === '') return 'empty';
  if (findPublishTopicProblem(name)) return 'forbiddenCharacter';
  if (name.startsWith('/') || name.endsWith('/')) return 'outerSlash';
  // The bridge would read such a level as an endpoint number.
  return /\/\d+$/.test(name) ? 'numericLastLevel' : undefined;
}
