import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/ThemeContext';

interface ScreenProps {
  /** Shrinks the content, with its `BottomBar`, to the space above the keyboard. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

/** The root of every screen. `BottomBar` or `ScreenScrollView` keeps clear of the bottom inset. */
export function Screen({ avoidsKeyboard = false, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const content = (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      {children}
    </SafeAreaView>
  );

  // The keyboard covers the bottom inset, which the content has already padded.
  return avoidsKeyboard ? (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.screen}>
      {content}
    </KeyboardAvoidingView>
  ) : (
    content
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
