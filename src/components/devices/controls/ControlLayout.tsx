import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { ROW_MIN_HEIGHT, ROW_PADDING } from '../../ui/Row';

export const PENDING_TEXT = 'Waiting for the device…';

interface ControlLayoutProps {
  label: string;
  detail?: string;
  isPending: boolean;
  /** A value or a small input. It wraps under the label when there is no room. */
  trailing?: ReactNode;
  /** Inputs that need the row's width. */
  children?: ReactNode;
}

export function ControlLayout({
  label,
  detail,
  isPending,
  trailing,
  children,
}: ControlLayoutProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <View style={styles.labelLine}>
          <AppText style={styles.label}>{label}</AppText>
          {isPending && <ActivityIndicator color={colors.accent} aria-label={PENDING_TEXT} />}
        </View>
        {trailing}
      </View>
      {detail !== undefined && (
        <AppText variant="secondary" style={styles.detail}>
          {detail}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_MIN_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: ROW_PADDING,
    paddingVertical: SPACING.xs,
  },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  labelLine: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 130,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 10,
  },
  label: { flexShrink: 1 },
  detail: { marginTop: -SPACING.sm, paddingBottom: SPACING.sm },
});
