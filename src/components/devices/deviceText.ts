import { formatAge } from '../../services/formatting';
import { formatIdentifier } from '../../services/zigbee2mqtt/parseExpose';
import type { Control, ControlSection } from '../../types/zigbee2mqtt';

/** Replaces labels that read as protocol terms, by the expose's name. */
const LABELS = new Map([
  ['color_temp', 'Color temperature'],
  ['color_temp_startup', 'Color temperature at power-on'],
  ['occupied_heating_setpoint', 'Target temperature'],
  ['occupied_cooling_setpoint', 'Cooling target'],
  ['current_heating_setpoint', 'Heating setpoint'],
  ['local_temperature', 'Room temperature'],
  ['linkquality', 'Signal'],
]);

const SECTION_TITLES: Record<ControlSection['kind'], string> = {
  light: 'Light',
  switch: 'Switch',
  cover: 'Cover',
  lock: 'Lock',
  fan: 'Fan',
  climate: 'Thermostat',
  readings: 'Readings',
  controls: 'Controls',
  config: 'Configuration',
  diagnostic: 'Diagnostics',
};

export function getControlLabel({ role, name, label }: Control): string {
  if (role === 'power') return 'Power';
  if (role === 'lock') return 'Lock';
  if (role === 'coverMotion') return 'Move';
  return LABELS.get(name) ?? label;
}

/** Adds the endpoint, which tells apart the controls of a device with several. */
export function getQualifiedLabel(control: Control): string {
  const label = getControlLabel(control);
  return control.endpoint ? `${label} (${control.endpoint})` : label;
}

export function getSectionTitle({ kind, endpoint }: ControlSection): string {
  return endpoint ? `${SECTION_TITLES[kind]} · ${formatIdentifier(endpoint)}` : SECTION_TITLES[kind];
}

export function formatTimeAgo(timestamp: number, nowMs: number): string {
  const age = formatAge(timestamp, nowMs);
  return age === 'now' ? 'just now' : `${age} ago`;
}
