import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/ThemeContext';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** `fade` suits buttons, and `highlight` suits rows. */
  feedback?: 'fade' | 'highlight';
}

/** A `Pressable` with the button role that shows when it is pressed or disabled. */
export function Touchable({ style, feedback = 'fade', ...pressableProps }: TouchableProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && styles[feedback],
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  fade: { opacity: 0.6 },
  highlight: { backgroundColor: colors.surfaceInset },
  disabled: { opacity: 0.4 },
}));
