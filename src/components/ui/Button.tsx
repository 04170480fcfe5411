import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '../theme/ThemeContext';
import { type ColorName, MAX_CHROME_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'destructive' | 'plain';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'textOnAccent', background: 'accent' },
  secondary: { foreground: 'accent', background: 'accentBackground' },
  neutral: { foreground: 'text', background: 'surfaceInset' },
  destructive: { foreground: 'error', background: 'errorBackground' },
  plain: { foreground: 'accent' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Draws a square with the icon. `label` remains the accessible name. */
  isIconOnly?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isIconOnly = false,
  isBusy = false,
  style,
  onPress,
  ...touchableProps
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = VARIANT_COLORS[variant];
  const shapeStyle = background ? [styles.filled, { backgroundColor: colors[background] }] : styles.plain;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, shapeStyle, isIconOnly && styles.square, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} color={foreground} />}
      {!isIconOnly && (
        <AppText
          variant="bodyStrong"
          color={foreground}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const FILLED_HEIGHT = 48;

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  filled: {
    minHeight: FILLED_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  plain: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
  square: { width: 52, paddingHorizontal: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
});
