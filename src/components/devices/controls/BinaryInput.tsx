import type { ReactNode } from 'react';

import type { BinaryControl } from '../../../types/zigbee2mqtt';
import { Button } from '../../ui/Button';
import { Toggle } from '../../ui/Toggle';
import { getBinaryWords } from '../formatValue';
import type { InputProps } from './inputProps';
import { OptionChips } from './OptionChips';

export function isBinaryValueKnown({ control, binding }: Omit<InputProps<BinaryControl>, 'label'>): boolean {
  return binding.value === control.onValue || binding.value === control.offValue;
}

/** A switch has no position for an unknown value, so both choices are then offered. */
export function BinaryInput({ control, label, binding }: InputProps<BinaryControl>): ReactNode {
  const { onValue, offValue } = control;
  const isOn = binding.value === onValue;
  const isLock = control.role === 'lock';

  if (!isBinaryValueKnown({ control, binding })) {
    const [onLabel, offLabel] = isLock ? ['Lock', 'Unlock'] : getBinaryWords(control);
    const options = [
      { label: onLabel, value: onValue },
      { label: offLabel, value: offValue },
    ];
    return <OptionChips label={label} options={options} binding={binding} />;
  }
  if (isLock) {
    // While a command is pending, the button still names that command.
    const isUnlockButton = binding.isPending ? !isOn : isOn;
    const action = isUnlockButton ? 'Unlock' : 'Lock';
    return (
      <Button
        label={action}
        aria-label={`${action}: ${label}`}
        variant="secondary"
        disabled={binding.isDisabled || binding.isPending}
        onPress={() => binding.onChange(isUnlockButton ? offValue : onValue)}
      />
    );
  }
  return (
    <Toggle
      label={label}
      value={isOn}
      disabled={binding.isDisabled}
      onValueChange={(shouldTurnOn) => binding.onChange(shouldTurnOn ? onValue : offValue)}
    />
  );
}
