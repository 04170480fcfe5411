import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/ThemeContext';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';

const BAR_PADDING = 10;

interface BottomBarProps {
  /** Content above the row of actions. */
  header?: ReactNode;
  /** The actions, laid out in a row. Give one of them `flex: 1`. */
  children: ReactNode;
}

export function BottomBar({ header, children }: BottomBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + BAR_PADDING }]}>
      <View style={styles.content}>
        {header}
        <View style={[styles.actions, header === undefined && styles.actionsWithoutHeader]}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.background, borderTopColor: colors.border, borderTopWidth: 1 },
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: SPACING.lg },
  actions: { flexDirection: 'row', alignItems: 'center', gap: BAR_PADDING },
  actionsWithoutHeader: { paddingTop: BAR_PADDING },
}));
