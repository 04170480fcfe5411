import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BinaryControl, EnumControl, JsonValue } from '../../../types/zigbee2mqtt';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { formatOption } from '../formatValue';
import type { InputProps } from './inputProps';

const MOTION_ORDER: readonly (string | number)[] = ['OPEN', 'STOP', 'CLOSE'];

interface Command {
  label: string;
  value: JsonValue;
}

/** Offers commands without implying a current state. */
export function CommandButtons({
  control,
  label,
  binding,
}: InputProps<BinaryControl | EnumControl>): ReactNode {
  return (
    <View style={styles.buttons}>
      {listCommands(control).map((command) => (
        <Button
          key={command.label}
          label={command.label}
          aria-label={`${command.label}: ${label}`}
          variant={control.kind === 'enum' && command.value !== 'STOP' ? 'secondary' : 'neutral'}
          disabled={binding.isDisabled}
          onPress={() => binding.onChange(command.value)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

function listCommands(control: BinaryControl | EnumControl): Command[] {
  if (control.kind === 'enum') {
    return [...control.values]
      .sort((left, right) => MOTION_ORDER.indexOf(left) - MOTION_ORDER.indexOf(right))
      .map((value) => ({ label: formatOption(value), value }));
  }
  const isLock = control.role === 'lock';
  return [
    { label: isLock ? 'Lock' : 'Turn on', value: control.onValue },
    { label: isLock ? 'Unlock' : 'Turn off', value: control.offValue },
  ];
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  button: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.sm },
});
