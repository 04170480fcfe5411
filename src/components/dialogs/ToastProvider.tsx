import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/ThemeContext';
import { RADIUS, SPACING, TONE_COLORS } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { TONE_ICONS } from '../ui/Banner';
import { Button } from '../ui/Button';
import { playHaptic } from '../ui/haptics';
import { Icon } from '../ui/Icon';
import { TRANSITION_DURATION_MS, usePresenceProgress } from './usePresenceProgress';
import { type Toast, ToastContext } from './useToast';

const BASE_DURATION_MS = 2_000;
const BASE_DURATION_WITH_ACTION_MS = 8_000;
const DURATION_PER_CHARACTER_MS = 50;

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast>();
  const hideToast = useCallback(() => setToast(undefined), []);

  const showToast = useCallback((newToast: Toast) => {
    if (newToast.tone === 'success' || newToast.tone === 'error') {
      playHaptic(newToast.tone);
    }
    AccessibilityInfo.announceForAccessibility(newToast.message);
    setToast({ ...newToast });
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <ToastView toast={toast} onHidden={hideToast} />}
    </ToastContext>
  );
}

/** Sits at the top, where the keyboard cannot cover it, and without an action lets touches through. */
function ToastView({ toast, onHidden }: { toast: Toast; onHidden: () => void }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [expiredToast, setExpiredToast] = useState<Toast>();
  const progress = usePresenceProgress(expiredToast !== toast);
  const transition = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * SPACING.lg }],
  }));

  useEffect(() => {
    const baseDurationMs = toast.action ? BASE_DURATION_WITH_ACTION_MS : BASE_DURATION_MS;
    const durationMs = baseDurationMs + toast.message.length * DURATION_PER_CHARACTER_MS;
    const timers = [
      setTimeout(() => setExpiredToast(toast), durationMs),
      setTimeout(onHidden, durationMs + TRANSITION_DURATION_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [toast, onHidden]);

  return (
    <View
      style={[styles.container, toast.action && styles.touchableContainer, { top: insets.top + SPACING.xs }]}
    >
      <Animated.View role="status" style={[styles.toast, transition]}>
        <Icon name={TONE_ICONS[toast.tone]} color={TONE_COLORS[toast.tone].foreground} />
        <AppText variant="bodyStrong" style={styles.message}>
          {toast.message}
        </AppText>
        {toast.action && <Button variant="plain" {...toast.action} style={styles.action} />}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  touchableContainer: { pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.22)',
  },
  message: { flexShrink: 1, maxWidth: 480 },
  action: { marginVertical: -SPACING.md, marginRight: -SPACING.md },
}));
