import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/ThemeContext';
import { type Tone, TONE_COLORS } from '../theme/tokens';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'neutral', size = 40 }: IconTileProps): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
