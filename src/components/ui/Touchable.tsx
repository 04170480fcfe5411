import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/ThemeContext';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** `fade` suits buttons, and `highlight` suits rows. */
  feedback?: 'fade' | 'highlight';
  /** Marks the open item of a list. */
  'aria-current'?: boolean;
}

/** A `Pressable` with the button role that shows when it is pressed or disabled. */
export function Touchable({ style, feedback = 'fade', ...pressableProps }: TouchableProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      // React Native does not map `aria-current` to a native state.
      accessibilityState={{ selected: pressableProps['aria-current'] }}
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
