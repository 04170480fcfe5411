import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/ThemeContext';
import { RADIUS, SPACING, type Tone, TONE_COLORS } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <AppText variant="badge" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** Lays out badges in wrapping lines. */
export function BadgeRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
