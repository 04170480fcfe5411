import type { ReactNode } from 'react';

import type { EnumControl } from '../../../types/zigbee2mqtt';
import { useDialogs } from '../../dialogs/useDialogs';
import { Chip } from '../../ui/Chip';
import { formatOption, formatValue } from '../formatValue';
import type { InputProps } from './inputProps';
import { ValueButton } from './ValueButton';

export function EnumPicker({ control, label, binding }: InputProps<EnumControl>): ReactNode {
  const dialogs = useDialogs();
  const { values, isReported } = control;

  // A single value is a trigger, such as "identify".
  if (values.length === 1) {
    const action = formatOption(values[0]);
    return (
      <Chip
        isSelected
        label={action}
        aria-label={`${label}: ${action}`}
        disabled={binding.isDisabled}
        onPress={() => binding.onChange(values[0])}
      />
    );
  }

  function showOptions(): void {
    const items = values.map((value) => ({
      label: formatOption(value),
      isSelected: isReported ? value === binding.value : undefined,
      onPress: () => binding.onChange(value),
    }));
    dialogs.showMenu({ title: label, items });
  }

  return (
    <ValueButton
      label={label}
      text={isReported || binding.value !== undefined ? formatValue(control, binding.value) : 'Choose'}
      icon="chevron-expand"
      isDisabled={binding.isDisabled}
      onPress={showOptions}
    />
  );
}
