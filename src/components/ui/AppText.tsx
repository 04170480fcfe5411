import type { ReactNode, Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useColors } from '../theme/ThemeContext';
import { type ColorName, TEXT_STYLES, type TextVariant } from '../theme/tokens';

export interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: TextVariant;
  /** Defaults to `textSecondary` for the `secondary` variant and to `text` otherwise. */
  color?: ColorName;
  /** Gives digits equal widths, so that a changing counter does not jitter. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  const colorName = color ?? (variant === 'secondary' ? 'textSecondary' : 'text');
  return (
    <Text
      style={[variantStyles[variant], { color: colors[colorName] }, isTabular && styles.tabular, style]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(TEXT_STYLES);

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
