import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

interface ValueButtonProps {
  label: string;
  /** Omit it when the value is shown elsewhere. */
  text?: string;
  icon: IconName;
  isDisabled: boolean;
  onPress(): void;
}

/** Shows a value and opens the dialog that changes it. */
export function ValueButton({ label, text, icon, isDisabled, onPress }: ValueButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={text === undefined ? `Enter ${label}` : `${label}: ${text}`}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      {text !== undefined && (
        <AppText color="accent" numberOfLines={3} style={styles.text}>
          {text}
        </AppText>
      )}
      <Icon name={icon} size={16} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
  },
  text: { flexShrink: 1 },
});
