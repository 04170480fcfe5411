import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/ThemeContext';
import { type Tone, TONE_COLORS } from '../theme/tokens';

/** Always sits beside text that names the state. */
export function StatusDot({ tone }: { tone: Tone }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: useColors()[TONE_COLORS[tone].foreground] }]} />;
}

const styles = StyleSheet.create({ dot: { width: 8, height: 8, borderRadius: 4 } });
