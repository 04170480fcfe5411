import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, MIN_TOUCH_SIZE } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  color = 'accent',
  size = 23,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
