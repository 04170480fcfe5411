import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { goBack } from '../navigation/goBack';
import { MAX_CHROME_FONT_SCALE, SPACING, type Tone } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { StatusDot } from './StatusDot';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Draws a `StatusDot` before the subtitle. */
  subtitleTone?: Tone;
  /** The leading button. `close` suits a screen that slides up. */
  leading?: 'back' | 'close' | 'none';
  onBack?: () => void;
  /** Trailing `IconButton`s, or a plain `Button`. */
  children?: ReactNode;
}

/** The bar of a `ScreenHeader`, for a screen that arranges its own header content. */
export function HeaderBar({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.bar}>{children}</View>;
}

export function BackButton({ onPress = goBack }: { onPress?: () => void }): ReactNode {
  return <IconButton icon="chevron-back" label="Back" onPress={onPress} />;
}

export function ScreenHeader({
  title,
  subtitle,
  subtitleTone,
  leading = 'back',
  onBack = goBack,
  children,
}: ScreenHeaderProps): ReactNode {
  return (
    <HeaderBar>
      {leading === 'back' && <BackButton onPress={onBack} />}
      {leading === 'close' && <IconButton icon="close" label="Close" onPress={onBack} />}
      <View style={[styles.titles, leading === 'none' && styles.leadingTitles]}>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <View style={styles.subtitleLine}>
            {subtitleTone && <StatusDot tone={subtitleTone} />}
            <AppText
              variant="secondary"
              isTabular
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              style={styles.subtitle}
            >
              {subtitle}
            </AppText>
          </View>
        )}
      </View>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: SPACING.xs },
  titles: { flex: 1, paddingLeft: SPACING.xs },
  leadingTitles: { paddingLeft: SPACING.md },
  subtitleLine: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  subtitle: { flexShrink: 1 },
});
