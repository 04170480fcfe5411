import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLowWindow } from '../navigation/useIsLowWindow';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';

/** Room under the focused field for its error message and a `BottomBar` above the keyboard. */
const FOCUSED_FIELD_CLEARANCE = 120;
/** Room for the bar alone. In a low window, more would push the field under the header. */
const MIN_FOCUSED_FIELD_CLEARANCE = 74;

/** A column of sections that is centered on a tablet and keeps the focused field above the keyboard. */
export function ScreenScrollView({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const isLowWindow = useIsLowWindow();
  return (
    <KeyboardAwareScrollView
      bottomOffset={isLowWindow ? MIN_FOCUSED_FIELD_CLEARANCE : FOCUSED_FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      style={styles.scrollView}
    >
      <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: 20,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
});
