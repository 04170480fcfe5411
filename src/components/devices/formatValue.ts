import { convertMiredToKelvin, parseColor } from '../../services/zigbee2mqtt/color';
import { formatIdentifier } from '../../services/zigbee2mqtt/parseExpose';
import type { BinaryControl, Control, JsonValue, NumericControl } from '../../types/zigbee2mqtt';

export const UNKNOWN_VALUE_TEXT = 'Unknown';

const MAX_DECIMAL_COUNT = 3;
const MAX_BRIGHTNESS = 254;

/** The words for `value_on` and `value_off`, by the expose's name. */
const BINARY_WORDS = new Map<string, [on: string, off: string]>([
  ['contact', ['Open', 'Closed']],
  ['water_leak', ['Leak', 'Dry']],
  ['occupancy', ['Detected', 'Clear']],
  ['presence', ['Detected', 'Clear']],
  ['vibration', ['Detected', 'Clear']],
  ['smoke', ['Smoke', 'Clear']],
  ['gas', ['Gas', 'Clear']],
  ['carbon_monoxide', ['Alarm', 'Clear']],
]);

const RUNNING_STATE_WORDS = new Map<JsonValue, string>([
  ['heat', 'Heating'],
  ['cool', 'Cooling'],
]);

/** Turns `low_volume` or `OPEN` into "Low volume" or "Open". */
export function formatOption(option: string | number): string {
  const text = String(option);
  return formatIdentifier(/^[A-Z_]+$/.test(text) ? text.toLowerCase() : text);
}

export function getBinaryWords(control: BinaryControl): [on: string, off: string] {
  if (control.role === 'lock') return ['Locked', 'Unlocked'];
  const { name, onValue, offValue, isSettable } = control;
  if (typeof onValue === 'string' && typeof offValue === 'string') {
    return [formatOption(onValue), formatOption(offValue)];
  }
  return BINARY_WORDS.get(name) ?? (isSettable ? ['On', 'Off'] : ['Yes', 'No']);
}

export function formatNumericValue(control: NumericControl, value: number): string {
  const { role, unit, max, presets } = control;
  // A preset above the range is a code, such as 65535 for "previous".
  const code = max !== undefined && value > max && presets.find((preset) => preset.value === value);
  if (code) return formatOption(code.name);
  if (role === 'brightness') {
    const percent = Math.round((value / (max ?? MAX_BRIGHTNESS)) * 100);
    // The dimmest level is still lit.
    return `${value > 0 ? Math.max(percent, 1) : 0}%`;
  }
  if (unit === 'mired') return `${convertMiredToKelvin(value)} K`;
  const digits = String(Number(value.toFixed(MAX_DECIMAL_COUNT)));
  if (unit === undefined || unit === 'lqi') return digits;
  return unit === '%' ? `${digits}%` : `${digits} ${unit}`;
}

/** Puts a value in the user's words. A value that does not fit its control is shown as JSON. */
export function formatValue(control: Control, value: JsonValue | undefined): string {
  if (value === undefined || value === null || value === '') {
    return control.name === 'action' ? 'No recent action' : UNKNOWN_VALUE_TEXT;
  }
  if (control.kind === 'binary' && (value === control.onValue || value === control.offValue)) {
    return getBinaryWords(control)[value === control.onValue ? 0 : 1];
  }
  if (control.kind === 'numeric' && typeof value === 'number') return formatNumericValue(control, value);
  if (control.kind === 'color') {
    const color = parseColor(control, value);
    if (color) return `${Math.round(color.hue)}° · ${Math.round(color.saturation)}%`;
  }
  if (control.kind === 'raw' || typeof value !== 'string') return JSON.stringify(value);
  if (control.kind === 'text') return value;
  return (control.name === 'running_state' && RUNNING_STATE_WORDS.get(value)) || formatOption(value);
}
