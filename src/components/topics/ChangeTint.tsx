import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { useColors } from '../theme/ThemeContext';

const FADE_DURATION_MS = 900;

const fadeOut = css.keyframes({ from: { opacity: 0.7 }, to: { opacity: 0 } });

/** Tints its parent briefly each time `messageId` changes. Key it by what the parent shows. */
export function ChangeTint({ messageId }: { messageId: number | undefined }): ReactNode {
  const [initialMessageId] = useState(messageId);
  const backgroundColor = useColors().accentBackground;
  const isReducedMotion = useReducedMotion();
  if (isReducedMotion || messageId === initialMessageId) return null;

  return (
    <Animated.View
      key={messageId}
      testID="change-tint"
      style={[styles.tint, { backgroundColor, animationName: fadeOut, animationDuration: FADE_DURATION_MS }]}
    />
  );
}

const styles = StyleSheet.create({ tint: { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none' } });
