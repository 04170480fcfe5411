import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useColors } from '../theme/ThemeContext';

const INITIAL_OPACITY = 0.7;
const FADE_DURATION_MS = 900;

function FadingTint({ messageId }: { messageId: number | undefined }): ReactNode {
  const backgroundColor = useColors().accentBackground;
  const opacity = useSharedValue(0);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(INITIAL_OPACITY);
    // With reduced motion, `withTiming` ends at once and no tint shows.
    opacity.set(withTiming(0, { duration: FADE_DURATION_MS }));
  }, [messageId, opacity]);

  return <Animated.View testID="change-tint" style={[styles.tint, { backgroundColor }, fade]} />;
}

/** Tints its parent briefly each time `messageId` changes. Key it by what the parent shows. */
export function ChangeTint({ messageId }: { messageId: number | undefined }): ReactNode {
  const [initialMessageId] = useState(messageId);
  return messageId === initialMessageId ? null : <FadingTint messageId={messageId} />;
}

const styles = StyleSheet.create({ tint: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
