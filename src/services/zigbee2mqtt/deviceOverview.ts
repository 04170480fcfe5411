import type { Control, ControlSection, DeviceKind } from '../../types/zigbee2mqtt';

const MAX_MAIN_SWITCH_COUNT = 4;

const PLUG_DESCRIPTION_PATTERN = /plug|outlet|socket/i;

/** The first exposed name decides the kind of a device that has no light, switch or other group. */
const SENSOR_KINDS: readonly [name: string, kind: DeviceKind][] = [
  ['water_leak', 'leak'],
  ['smoke', 'alarm'],
  ['gas', 'alarm'],
  ['carbon_monoxide', 'alarm'],
  ['contact', 'contact'],
  ['occupancy', 'motion'],
  ['presence', 'motion'],
  ['vibration', 'motion'],
  ['co2', 'air'],
  ['pm25', 'air'],
  ['soil_moisture', 'leak'],
  ['temperature', 'thermometer'],
  ['power', 'plug'],
  ['action', 'remote'],
];

const MAIN_READING_NAMES: readonly string[] = [
  'lock_state',
  'local_temperature',
  'running_state',
  'position',
  'color_temp',
  'water_leak',
  'smoke',
  'gas',
  'carbon_monoxide',
  'contact',
  'occupancy',
  'presence',
  'vibration',
  'co2',
  'pm25',
  'soil_moisture',
  'power',
  'energy',
  'temperature',
  'humidity',
  'illuminance_lux',
  'illuminance',
  'action',
];

export function getDeviceKind(sections: readonly ControlSection[], description: string): DeviceKind {
  const groupKind = sections[0]?.kind;
  switch (groupKind) {
    case 'switch':
      return PLUG_DESCRIPTION_PATTERN.test(description) ? 'plug' : 'switch';
    case 'lock':
    case 'climate':
    case 'cover':
    case 'fan':
    case 'light':
      return groupKind;
    default: {
      const names = new Set(sections.flatMap(({ controls }) => controls.map(({ name }) => name)));
      return SENSOR_KINDS.find(([name]) => names.has(name))?.[1] ?? 'other';
    }
  }
}

/** Returns a switch for each gang, a light's switch and brightness, or the one control of any other group. */
export function listMainControls(sections: readonly ControlSection[]): Control[] {
  const controls = sections
    .filter(({ kind }) => kind === sections[0].kind)
    .flatMap((section) => section.controls)
    .filter(({ role, isSettable }) => isSettable && role !== undefined);
  const switches = controls.filter(({ role }) => role === 'power');
  if (switches.length === 0) return controls.slice(0, 1);
  if (switches.length > 1) return switches.slice(0, MAX_MAIN_SWITCH_COUNT);
  return [...switches, ...controls.filter(({ role }) => role === 'brightness').slice(0, 1)];
}

/** Returns the well-known readings, then the other ones, then the battery level and the link quality. */
export function listMainReadings(sections: readonly ControlSection[]): Control[] {
  const reportedControls = sections
    .flatMap(({ controls }) => controls)
    .filter(({ isReported }) => isReported);
  const findControls = (names: readonly string[]): Control[] =>
    names.flatMap((name) => reportedControls.find((control) => control.name === name) ?? []);

  const knownReadings = findControls(MAIN_READING_NAMES);
  const otherReadings = sections
    .flatMap(({ kind, controls }) => (kind === 'readings' ? controls : []))
    .filter(({ kind }) => kind === 'numeric' || kind === 'binary' || kind === 'enum');
  return [
    ...(knownReadings.length > 0 ? knownReadings : otherReadings),
    ...findControls(['battery', 'linkquality']),
  ];
}
