import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatIdentifier } from '../../services/zigbee2mqtt/parseExpose';
import type { Control } from '../../types/zigbee2mqtt';
import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { BinaryInput } from './controls/BinaryInput';
import { CommandButtons } from './controls/CommandButtons';
import type { InputProps } from './controls/inputProps';
import { NumericSlider } from './controls/NumericSlider';
import { SetpointStepper } from './controls/SetpointStepper';

/** A main control that takes a line of its own in the device list. `isGang` marks one of several switches. */
export function MainInput({
  control,
  label,
  binding,
  isGang,
}: InputProps<Control> & { isGang: boolean }): ReactNode {
  if (control.kind === 'binary' && isGang) {
    const name = formatIdentifier(control.endpoint ?? control.label);
    return (
      <View style={styles.gang}>
        <AppText color="textSecondary">{name}</AppText>
        <BinaryInput control={control} label={`${label}, ${name}`} binding={binding} />
      </View>
    );
  }
  if (control.kind === 'binary' || control.kind === 'enum') {
    return <CommandButtons control={control} label={label} binding={binding} />;
  }
  if (control.kind !== 'numeric') return null;
  return control.role === 'setpoint' ? (
    <SetpointStepper control={control} label={label} binding={binding} caption="Target" />
  ) : (
    <NumericSlider control={control} label={`${label} brightness`} binding={binding} />
  );
}

const styles = StyleSheet.create({
  gang: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
