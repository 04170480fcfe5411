import type { ReactNode } from 'react';
import { StyleSheet, Text, TextInput, View, type TextStyle } from 'react-native';

import type { HighlightedInputProps } from '../../src/types/highlightedInput';

/** Gives an empty last line its height. */
const ZERO_WIDTH_SPACE = '\u200b';

/** A browser's textarea has one color, so a transparent one lies over the colored text. */
export function PreviewHighlightedInput({
  children,
  style,
  ...inputProps
}: HighlightedInputProps): ReactNode {
  const overlayStyle = {
    color: 'transparent',
    caretColor: inputProps.cursorColor,
    outlineStyle: 'solid',
    outlineWidth: 0,
    overflow: 'hidden',
  } as TextStyle;

  return (
    <View>
      <Text aria-hidden style={style}>
        {children ?? inputProps.value}
        {ZERO_WIDTH_SPACE}
      </Text>
      <TextInput {...inputProps} multiline style={[style, StyleSheet.absoluteFill, overlayStyle]} />
    </View>
  );
}
