import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getNumber } from '../../../services/zigbee2mqtt/jsonPayload';
import { snapToStep } from '../../../services/zigbee2mqtt/numericRange';
import type { NumericControl } from '../../../types/zigbee2mqtt';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { formatValue } from '../formatValue';
import type { InputProps } from './inputProps';

export function SetpointStepper({
  control,
  label,
  binding,
  caption,
}: InputProps<NumericControl> & { caption?: string }): ReactNode {
  const value = getNumber(binding.value);

  function renderStepButton(direction: 1 | -1): ReactNode {
    const nextValue = value === undefined ? undefined : snapToStep(control, value + direction * control.step);
    return (
      <Button
        isIconOnly
        icon={direction === 1 ? 'add' : 'remove'}
        label={`${direction === 1 ? 'Raise' : 'Lower'}: ${label}`}
        variant="secondary"
        disabled={binding.isDisabled || nextValue === value}
        onPress={() => nextValue !== undefined && binding.onChange(nextValue)}
        style={styles.button}
      />
    );
  }

  return (
    <View style={styles.stepper}>
      {renderStepButton(-1)}
      <View style={styles.value}>
        <AppText variant={caption === undefined ? 'subtitle' : 'heading'} isTabular aria-live="polite">
          {formatValue(control, value)}
        </AppText>
        {caption !== undefined && <AppText variant="secondary">{caption}</AppText>}
      </View>
      {renderStepButton(1)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  button: { minHeight: MIN_TOUCH_SIZE },
  value: { flex: 1, alignItems: 'center' },
});
