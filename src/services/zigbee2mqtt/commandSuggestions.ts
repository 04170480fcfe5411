import type { TopicReader } from '../../types/topics';
import type { Control, JsonValue, ZigbeeDevice } from '../../types/zigbee2mqtt';
import { getGetTopic, getSetTopic } from './commands';
import { getControlModel } from './controlModel';
import { listBaseTopics, readDevices } from './deviceList';
import { snapToStep } from './numericRange';

export interface CommandKey {
  /** The keys from the payload's root to a leaf. */
  path: string[];
  /** Valid values as JSON source. Empty for free text. */
  values: string[];
}

const COLOR_FIELD_VALUES = {
  hs: { hue: [0, 120, 240], saturation: [100, 50, 0] },
  xy: { x: [0.7, 0.17, 0.14], y: [0.3, 0.75, 0.05] },
};

function listAllDevices(reader: TopicReader): ZigbeeDevice[] {
  return listBaseTopics(reader).flatMap((baseTopic) => readDevices(reader, baseTopic));
}

function listValidValues(control: Control): readonly (JsonValue | undefined)[] {
  if (control.kind === 'binary') return [control.onValue, control.offValue, control.toggleValue];
  if (control.kind === 'enum') return control.values;
  if (control.kind !== 'numeric') return [];
  const { min, max, presets } = control;
  const midpoint = min === undefined || max === undefined ? undefined : snapToStep(control, (min + max) / 2);
  return [...presets.map(({ value }) => value), min, midpoint, max];
}

function createKey(path: string[], values: readonly (JsonValue | undefined)[]): CommandKey {
  const sources = values.filter((value) => value !== undefined).map((value) => JSON.stringify(value));
  return { path, values: [...new Set(sources)] };
}

function listSettableKeys(control: Control, parentPath: string[]): CommandKey[] {
  const path = [...parentPath, control.property];
  if (!control.isSettable) return [];
  if (control.kind === 'composite') return control.fields.flatMap((field) => listSettableKeys(field, path));
  if (control.kind === 'color') {
    const fields = Object.entries(COLOR_FIELD_VALUES[control.colorSpace]);
    return fields.map(([key, values]) => createKey([...path, key], values));
  }
  return [createKey(path, listValidValues(control))];
}

/** Returns the keys that a device accepts on `topic`, if that is its `set` or `get` topic. */
export function getCommandKeys(reader: TopicReader, topic: string): CommandKey[] {
  const [, deviceTopic, commandName] = /^(.+)\/(set|get)$/.exec(topic) ?? [];
  if (!commandName) return [];
  const device = listAllDevices(reader).find((candidate) => candidate.topic === deviceTopic);
  const controls = getControlModel(device?.definition).sections.flatMap((section) => section.controls);
  if (commandName === 'set') return controls.flatMap((control) => listSettableKeys(control, []));
  return controls.filter(({ isGettable }) => isGettable).map(({ property }) => createKey([property], ['']));
}

/** Returns the `set` and `get` topics of every device that has a definition. */
export function getCommandTopics(reader: TopicReader): string[] {
  return listAllDevices(reader).flatMap((device) =>
    device.definition ? [getSetTopic(device), getGetTopic(device)] : [],
  );
}
