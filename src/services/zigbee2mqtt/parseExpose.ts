import type { Control, JsonObject, NumericControl, NumericPreset } from '../../types/zigbee2mqtt';
import { getNumber, getString, isJsonObject } from './jsonPayload';

const ACCESS_PUBLISHED = 1;
const ACCESS_SET = 2;
const ACCESS_GET = 4;

/** Real definitions nest two deep. */
const MAX_COMPOSITE_DEPTH = 4;

const COLOR_SPACES = new Map<unknown, 'hs' | 'xy'>([
  ['color_hs', 'hs'],
  ['color_xy', 'xy'],
]);

/** Turns `power_on_behavior` into "Power on behavior". */
export function formatIdentifier(identifier: string): string {
  const words = identifier.replace(/_/g, ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function isScalar(value: unknown): value is string | number {
  return typeof value === 'string' || typeof value === 'number';
}

export function listObjects(value: unknown): JsonObject[] {
  return Array.isArray(value) ? value.filter(isJsonObject) : [];
}

/** Of several names for one value, the first is kept. */
function parsePresets(presets: unknown): NumericPreset[] {
  const presetsByValue = new Map<string | number, NumericPreset>();
  for (const { name, value } of listObjects(presets)) {
    if (typeof name === 'string' && isScalar(value) && !presetsByValue.has(value)) {
      presetsByValue.set(value, { name, value });
    }
  }
  return [...presetsByValue.values()];
}

function parseNumericFields(
  expose: JsonObject,
): Pick<NumericControl, 'min' | 'max' | 'step' | 'unit' | 'presets'> {
  const min = getNumber(expose.value_min);
  const max = getNumber(expose.value_max);
  const step = getNumber(expose.value_step) ?? 0;
  // A few published definitions have their limits reversed or equal.
  const hasValidLimits = min === undefined || max === undefined || min < max;
  return {
    ...(hasValidLimits && { min, max }),
    step: step > 0 ? step : 1,
    unit: getString(expose.unit),
    presets: parsePresets(expose.presets),
  };
}

/** Zigbee2MQTT 1.x omits the access of a composite, which then has that of its fields. */
function getAccess(expose: JsonObject): number {
  const fieldAccesses = listObjects(expose.features).map((feature) => getNumber(feature.access) ?? 0);
  return getNumber(expose.access) ?? fieldAccesses.reduce((union, access) => union | access, 0);
}

/** Returns the control of a generic expose, or `undefined` when it names no property. */
export function parseExpose(expose: JsonObject, depth = 0): Control | undefined {
  const property = getString(expose.property);
  if (!property) return undefined;
  const name = getString(expose.name) ?? property;
  const access = getAccess(expose) || ACCESS_PUBLISHED;
  const base = {
    name,
    property,
    label: getString(expose.label) ?? formatIdentifier(name),
    description: getString(expose.description),
    endpoint: getString(expose.endpoint),
    category: expose.category === 'config' || expose.category === 'diagnostic' ? expose.category : undefined,
    isReported: (access & ACCESS_PUBLISHED) !== 0,
    isSettable: (access & ACCESS_SET) !== 0,
    isGettable: (access & ACCESS_GET) !== 0,
  } as const;

  const { type, value_on: onValue, value_off: offValue, value_toggle: toggleValue, values } = expose;
  if (type === 'binary' && onValue !== undefined && offValue !== undefined) {
    return { ...base, kind: 'binary', onValue, offValue, toggleValue };
  }
  if (type === 'numeric') return { ...base, kind: 'numeric', ...parseNumericFields(expose) };
  if (type === 'enum' && Array.isArray(values)) {
    return { ...base, kind: 'enum', values: [...new Set(values.filter(isScalar))] };
  }
  if (type === 'text') return { ...base, kind: 'text' };

  const colorSpace = COLOR_SPACES.get(name);
  if (type === 'composite' && colorSpace) return { ...base, kind: 'color', label: 'Color', colorSpace };
  if (type === 'composite' && depth < MAX_COMPOSITE_DEPTH) {
    const fields = listObjects(expose.features).flatMap((feature) => parseExpose(feature, depth + 1) ?? []);
    if (fields.length > 0) return { ...base, kind: 'composite', fields };
  }
  return { ...base, kind: 'raw' };
}
