import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EnumControl } from '../../../types/zigbee2mqtt';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { formatOption } from '../formatValue';
import type { InputProps } from './inputProps';

const MOTION_ORDER: readonly (string | number)[] = ['OPEN', 'STOP', 'CLOSE'];

export function CoverButtons({ control, label, binding }: InputProps<EnumControl>): ReactNode {
  const motions = [...control.values].sort(
    (left, right) => MOTION_ORDER.indexOf(left) - MOTION_ORDER.indexOf(right),
  );
  return (
    <View style={styles.buttons}>
      {motions.map((motion) => (
        <Button
          key={motion}
          label={formatOption(motion)}
          aria-label={`${formatOption(motion)}: ${label}`}
          variant={motion === 'STOP' ? 'neutral' : 'secondary'}
          disabled={binding.isDisabled}
          onPress={() => binding.onChange(motion)}
          style={styles.button}
        />
      ))}
    </View>
  );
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
