import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/ThemeContext';
import {
  MAX_CHROME_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  type Tone,
  TONE_COLORS,
} from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};

interface BannerProps {
  tone: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Text, which may hold nested `AppText`. */
  children: ReactNode;
}

export function Banner({ tone, icon = TONE_ICONS[tone], action, children }: BannerProps): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  const backgroundColor = useColors()[background];
  const hasLargeText = useHasLargeText();

  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} size={18} color={foreground} />
      <View style={[styles.content, !hasLargeText && styles.inlineContent]}>
        <AppText
          variant="secondary"
          color={foreground}
          style={[styles.message, !hasLargeText && styles.inlineMessage]}
        >
          {children}
        </AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="label" color={foreground} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.tile,
  },
  content: { flex: 1 },
  inlineContent: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  message: { paddingVertical: SPACING.sm },
  inlineMessage: { flex: 1 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
