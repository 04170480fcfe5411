import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

export const TRANSITION_DURATION_MS = 200;

/** Animates from 0 to 1 on mount and back once `isVisible` is false. Reduced motion skips the animation. */
export function usePresenceProgress(isVisible: boolean): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(isVisible ? 1 : 0, { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [isVisible, progress]);
  return progress;
}
