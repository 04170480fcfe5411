export type JsonValue = string | number | boolean | null | JsonValue[] | JsonObject;

export interface JsonObject {
  [key: string]: JsonValue | undefined;
}

export type Availability = 'online' | 'offline' | 'unknown';

/** One bridge on one broker. */
export interface BridgeReference {
  brokerId: string;
  baseTopic: string;
}

export interface BridgeStatus {
  readonly availability: Availability;
  readonly version?: string;
  readonly channel?: number;
  readonly isRestartRequired: boolean;
  readonly isJoiningAllowed: boolean;
  /** Epoch milliseconds. Absent when joining has no time limit. */
  readonly joiningEndsAt?: number;
}

export interface JoinEvent {
  readonly ieeeAddress: string;
  readonly name: string;
  readonly stage: 'joined' | 'interviewing' | 'ready' | 'unsupported' | 'failed' | 'left';
  /** The vendor and description, once the interview has identified the device. */
  readonly product?: string;
  readonly receivedAt: number;
}

export interface DeviceDefinition {
  readonly vendor?: string;
  readonly model?: string;
  readonly description?: string;
  /** Unvalidated: `getControlModel` parses them on first use. */
  readonly exposes: readonly unknown[];
}

/** An entry of `bridge/devices`. */
export interface ZigbeeDevice {
  readonly ieeeAddress: string;
  readonly name: string;
  /** The state topic: the base topic and the name. */
  readonly topic: string;
  readonly isRouter: boolean;
  readonly isSupported: boolean;
  readonly isDisabled: boolean;
  readonly powerSource?: string;
  readonly interviewState: 'inProgress' | 'successful' | 'failed';
  readonly definition?: DeviceDefinition;
}

export type DeviceList =
  | { readonly status: 'ready'; readonly devices: readonly ZigbeeDevice[]; readonly skippedCount: number }
  | { readonly status: 'malformed' | 'tooLarge' };

export type DeviceProblem = 'offline' | 'interviewFailed' | 'lowBattery' | 'weakSignal' | 'updateAvailable';

export interface DeviceReport {
  readonly values: JsonObject;
  readonly receivedAt: number;
  /** The payload's `last_seen`. Without it, the true age of a retained state is unknown. */
  readonly lastSeenAt: number | undefined;
}

/** A device with what it last reported. Its identity changes only when its content does. */
export interface DeviceSnapshot {
  readonly device: ZigbeeDevice;
  readonly report: DeviceReport | undefined;
  /** True when `report` arrived before the current connection, or there is no connection. */
  readonly isStale: boolean;
  readonly availability: Availability;
  /** The most severe first. */
  readonly problems: readonly DeviceProblem[];
}

/** What a control means within its light, switch, cover, lock, fan or thermostat. */
export type ControlRole = 'power' | 'brightness' | 'colorTemperature' | 'lock' | 'coverMotion' | 'setpoint';

interface ControlBase {
  /** The expose's name, which has no endpoint suffix. */
  readonly name: string;
  /** The key in state and command payloads. */
  readonly property: string;
  readonly label: string;
  readonly description?: string;
  readonly endpoint?: string;
  readonly category?: 'config' | 'diagnostic';
  readonly role?: ControlRole;
  readonly isReported: boolean;
  readonly isSettable: boolean;
  readonly isGettable: boolean;
}

export interface BinaryControl extends ControlBase {
  readonly kind: 'binary';
  readonly onValue: JsonValue;
  readonly offValue: JsonValue;
  readonly toggleValue?: JsonValue;
}

export interface NumericPreset {
  readonly name: string;
  readonly value: number | string;
}

export interface NumericControl extends ControlBase {
  readonly kind: 'numeric';
  readonly min?: number;
  readonly max?: number;
  readonly step: number;
  readonly unit?: string;
  readonly presets: readonly NumericPreset[];
}

export interface EnumControl extends ControlBase {
  readonly kind: 'enum';
  readonly values: readonly (string | number)[];
}

export interface TextControl extends ControlBase {
  readonly kind: 'text';
}

export interface ColorControl extends ControlBase {
  readonly kind: 'color';
  readonly colorSpace: 'hs' | 'xy';
}

/** Its fields nest under its property and are sent together. */
export interface CompositeControl extends ControlBase {
  readonly kind: 'composite';
  readonly fields: readonly Control[];
}

/** A list, or a type that the app does not know. It is shown and edited as JSON. */
export interface RawControl extends ControlBase {
  readonly kind: 'raw';
}

export type Control =
  BinaryControl | NumericControl | EnumControl | TextControl | ColorControl | CompositeControl | RawControl;

export type ControlGroupKind = 'light' | 'switch' | 'cover' | 'lock' | 'fan' | 'climate';

export interface ControlSection {
  readonly kind: ControlGroupKind | 'readings' | 'controls' | 'config' | 'diagnostic';
  readonly endpoint?: string;
  readonly controls: readonly Control[];
}

export type DeviceKind =
  | ControlGroupKind
  | 'plug'
  | 'leak'
  | 'alarm'
  | 'contact'
  | 'motion'
  | 'air'
  | 'thermometer'
  | 'remote'
  | 'other';

export interface ControlModel {
  readonly deviceKind: DeviceKind;
  readonly sections: readonly ControlSection[];
  /** The controls that the device list offers. */
  readonly mainControls: readonly Control[];
  /** The values that the device list shows, the most telling first. */
  readonly mainReadings: readonly Control[];
}

export interface BridgeRequest {
  readonly name: 'permit_join' | 'device/rename' | 'device/remove';
  readonly data: JsonObject;
}
