import type { ReactNode } from 'react';

import { parseJsonValue } from '../../../services/zigbee2mqtt/jsonPayload';
import { getSliderRange, parseNumericInput } from '../../../services/zigbee2mqtt/numericRange';
import type { JsonValue, NumericControl, RawControl, TextControl } from '../../../types/zigbee2mqtt';
import { useDialogs } from '../../dialogs/useDialogs';
import { formatValue } from '../formatValue';
import type { InputProps } from './inputProps';
import { ValueButton } from './ValueButton';

type TypedControl = NumericControl | TextControl | RawControl;

function parseInput(control: TypedControl, text: string): JsonValue | undefined {
  if (control.kind === 'numeric') return parseNumericInput(control, text);
  // A phone's keyboard types curly quotes.
  return control.kind === 'raw' ? parseJsonValue(text.replace(/[“”]/g, '"')) : text;
}

function describeValidInput(control: TypedControl): string | undefined {
  if (control.kind !== 'numeric') return control.kind === 'raw' ? 'Enter the value as JSON.' : undefined;
  const { min, max, unit } = control;
  const limits = [
    min !== undefined && `from ${min}`,
    max !== undefined && `up to ${max}`,
    unit && `(${unit})`,
  ];
  return `${['Enter a number', ...limits.filter(Boolean)].join(' ')}.`;
}

/** Opens a prompt in which the value is typed. */
export function TypedInput({ control, label, binding }: InputProps<TypedControl>): ReactNode {
  const dialogs = useDialogs();
  const { value } = binding;
  const isShownBySlider = control.kind === 'numeric' && getSliderRange(control) !== undefined;
  const text = control.isReported || value !== undefined ? formatValue(control, value) : 'Enter';

  async function promptForValue(): Promise<void> {
    const input = await dialogs.prompt({
      title: label,
      message: describeValidInput(control) ?? control.description,
      label: 'Value',
      initialValue: typeof value === 'string' && control.kind !== 'raw' ? value : JSON.stringify(value),
      confirmLabel: 'Set',
      // The decimal pad has no minus sign on iOS.
      keyboardType: control.kind === 'numeric' && (control.min ?? -1) >= 0 ? 'decimal-pad' : 'default',
      findError: (typedText) =>
        parseInput(control, typedText) === undefined ? 'The device does not accept this value.' : undefined,
    });
    const newValue = input === undefined ? undefined : parseInput(control, input);
    if (newValue !== undefined) binding.onChange(newValue);
  }

  return (
    <ValueButton
      label={label}
      text={isShownBySlider ? undefined : text}
      icon="create-outline"
      isDisabled={binding.isDisabled}
      onPress={promptForValue}
    />
  );
}
