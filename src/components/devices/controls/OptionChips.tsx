import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { JsonValue } from '../../../types/zigbee2mqtt';
import { SPACING } from '../../theme/tokens';
import { Chip } from '../../ui/Chip';
import type { ControlBinding } from '../useControlBinding';

interface OptionChipsProps {
  label: string;
  options: readonly { label: string; value: JsonValue }[];
  binding: ControlBinding;
}

export function OptionChips({ label, options, binding }: OptionChipsProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option, index) => (
        <Chip
          key={index}
          role="radio"
          label={option.label}
          icon={option.value === binding.value ? 'checkmark' : undefined}
          isSelected={option.value === binding.value}
          disabled={binding.isDisabled}
          onPress={() => binding.onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: SPACING.sm },
});
