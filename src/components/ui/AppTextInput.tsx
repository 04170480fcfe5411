import { type ReactNode, type Ref, useContext } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { ColorSchemeContext, useColors } from '../theme/ThemeContext';
import { FONT_FAMILIES, MIN_TOUCH_SIZE, TEXT_STYLES } from '../theme/tokens';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** The accessible name. */
  label: string;
  isMono?: boolean;
  isInvalid?: boolean;
}

/** An unframed text input. Autocorrect and capitalization are off, since most input is technical. */
export function AppTextInput({
  label,
  isMono,
  isInvalid,
  style,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      keyboardAppearance={useContext(ColorSchemeContext)}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      style={[styles.input, isMono && styles.mono, { color: isInvalid ? colors.error : colors.text }, style]}
      {...inputProps}
    />
  );
}

// No lineHeight: iOS misplaces the text of a single-line input that has one.
const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 0,
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  mono: { fontFamily: FONT_FAMILIES.mono },
});
