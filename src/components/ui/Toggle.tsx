import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../theme/ThemeContext';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { playHaptic } from './haptics';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 48;
const THUMB_SIZE = 25;
const THUMB_MARGIN = 2;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_MARGIN;
const SLIDE_DURATION_MS = 160;

interface ToggleProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, value, onValueChange, disabled }: ToggleProps): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: SLIDE_DURATION_MS }) }],
  }));

  function handlePress(): void {
    playHaptic('selection');
    onValueChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={handlePress}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_MARGIN,
    borderRadius: THUMB_SIZE,
    backgroundColor: colors.toggleTrack,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.thumb,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.25)',
  },
}));
