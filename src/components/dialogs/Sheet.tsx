import { type ReactNode, useEffect, useRef } from 'react';
import { BackHandler, Pressable, ScrollView, StyleSheet, type Text, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDependencies } from '../app/useAppStore';
import { useIsTablet } from '../navigation/useIsTablet';
import { createThemedStyles } from '../theme/ThemeContext';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { TRANSITION_DURATION_MS, usePresenceProgress } from './usePresenceProgress';

const SLIDE_DISTANCE = 120;

interface SheetProps {
  title: string;
  /** False while the sheet animates out. */
  isOpen: boolean;
  /** True for the sheet that takes input. */
  isTopmost: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

/** A panel over the screen: at the bottom on a phone, and centered on a tablet. */
export function Sheet({ title, isOpen, isTopmost, onDismiss, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const { systemUi } = useDependencies();
  const titleRef = useRef<Text>(null);
  const progress = usePresenceProgress(isOpen);
  const fade = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  useEffect(() => {
    if (!isTopmost) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isTopmost, onDismiss]);

  // A view takes no screen reader focus by appearing, and none while it is transparent.
  useEffect(() => {
    if (!isTopmost) {
      return undefined;
    }
    const timer = setTimeout(
      () => titleRef.current && systemUi.setAccessibilityFocus(titleRef.current),
      TRANSITION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isTopmost, systemUi]);

  return (
    <Animated.View aria-hidden={!isTopmost} style={[styles.overlay, !isOpen && styles.closingOverlay, fade]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.container,
          isTablet && styles.tabletContainer,
          { paddingTop: insets.top + SPACING.xl },
        ]}
      >
        <Animated.View
          role="dialog"
          aria-modal={isTopmost}
          aria-label={title}
          onAccessibilityEscape={onDismiss}
          style={[styles.panel, isTablet ? styles.tabletPanel : { paddingBottom: insets.bottom }, slide]}
        >
          <View style={styles.header}>
            <AppText
              ref={titleRef}
              accessible
              role="heading"
              variant="heading"
              numberOfLines={3}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton icon="close" label="Dismiss" color="textSecondary" onPress={onDismiss} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  closingOverlay: { pointerEvents: 'none' },
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  tabletContainer: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  tabletPanel: { borderRadius: RADIUS.sheet, borderBottomWidth: 1, marginBottom: SPACING.xl },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm, paddingBottom: SPACING.xs },
  title: { flex: 1, paddingLeft: SPACING.md, paddingVertical: SPACING.xs },
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: 0 },
}));
