import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { useColors } from '../theme/ThemeContext';
import { SPACING, type Tone } from '../theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shows a spinner. */
  isLoading?: boolean;
  /** A picture in place of an icon. */
  illustration?: ReactNode;
  /** Buttons. */
  children?: ReactNode;
}

/** Fills a screen or pane that has no content to show. It scrolls, so do not nest it in a list. */
export function EmptyState({
  title,
  message,
  icon,
  tone = 'accent',
  isLoading = false,
  illustration,
  children,
}: EmptyStateProps): ReactNode {
  const colors = useColors();
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      <View style={styles.picture}>
        {isLoading && <ActivityIndicator size="large" color={colors.accent} aria-label={title} />}
        {icon && <IconTile icon={icon} tone={tone} size={64} />}
        {illustration}
      </View>
      <AppText role="heading" variant={illustration ? 'subtitle' : 'heading'} style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      )}
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const MAX_TEXT_WIDTH = 310;

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
    paddingBottom: 2 * SPACING.xxl,
  },
  picture: { marginBottom: SPACING.md },
  text: { maxWidth: MAX_TEXT_WIDTH, textAlign: 'center' },
  actions: { width: '100%', maxWidth: MAX_TEXT_WIDTH, gap: 10, marginTop: SPACING.lg },
});
