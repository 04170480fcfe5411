import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { Badge } from './Badge';
import type { IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  /** `checkbox` and `radio` also announce `isSelected`. */
  role?: 'button' | 'checkbox' | 'radio';
}

/** A pressable badge inside a full-size touch target. */
export function Chip({
  label,
  icon,
  isSelected = false,
  role = 'button',
  style,
  ...touchableProps
}: ChipProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <Badge label={label} icon={icon} tone={isSelected ? 'accent' : 'neutral'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
