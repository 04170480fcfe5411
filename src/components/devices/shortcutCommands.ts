import { createColorValue, parseColor } from '../../services/zigbee2mqtt/color';
import { getControlModel, listPrimaryControls } from '../../services/zigbee2mqtt/controlModel';
import { getMember } from '../../services/zigbee2mqtt/jsonPayload';
import type { Control, DeviceSnapshot, JsonValue } from '../../types/zigbee2mqtt';
import { getQualifiedLabel } from './deviceText';
import { formatOption, formatValue } from './formatValue';

export interface ShortcutCommand {
  label: string;
  /** The payload for `NAME/set`. */
  payload: string;
}

type LabelledValue = [label: string, value: JsonValue | undefined];

function listValues(control: Control, currentValue: JsonValue | undefined): LabelledValue[] {
  const suffix = control.endpoint ? ` (${control.endpoint})` : '';
  // A shortcut runs without a question, so unlocking is not offered.
  if (control.kind === 'binary' && control.role === 'lock') return [[`Lock${suffix}`, control.onValue]];
  if (control.kind === 'binary' && control.role === 'power') {
    return [
      [`Turn on${suffix}`, control.onValue],
      [`Turn off${suffix}`, control.offValue],
      [`Toggle${suffix}`, control.toggleValue],
    ];
  }
  if (control.kind === 'enum' && control.role === 'coverMotion') {
    return control.values.map((motion) => [`${formatOption(motion)}${suffix}`, motion]);
  }
  const label = `${getQualifiedLabel(control)}: ${formatValue(control, currentValue)}`;
  if (control.kind === 'color') {
    const color = parseColor(control, currentValue);
    return [[label, color && createColorValue(control, color)]];
  }
  return control.kind === 'composite' || control.kind === 'raw' ? [] : [[label, currentValue]];
}

/** Returns the device's basic commands, and one that restores each of its current values. */
export function listShortcutCommands({ device, report }: DeviceSnapshot): ShortcutCommand[] {
  return listPrimaryControls(getControlModel(device.definition))
    .filter(({ isSettable }) => isSettable)
    .flatMap((control) =>
      listValues(control, getMember(report?.values, control.property))
        .filter(([, value]) => value !== undefined && value !== null)
        .map(([label, value]) => ({ label, payload: JSON.stringify({ [control.property]: value }) })),
    );
}
