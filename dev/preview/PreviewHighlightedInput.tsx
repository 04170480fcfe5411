import type { ReactElement } from 'react';
import { StyleSheet, Text, TextInput, View, type TextStyle } from 'react-native';

import type { HighlightedInputProps } from '../../src/types/highlightedInput';

/** Gives an empty last line its height. */
const ZERO_WIDTH_SPACE = '\u200b';

/** A browser's textarea has one color, so a transparent one lies over the colored text. */
export function PreviewHighlightedInput({
  spans,
  style,
  ...inputProps
}: HighlightedInputProps): ReactElement {
  const overlayStyle = {
    color: 'transparent',
    caretColor: inputProps.cursorColor,
    outlineWidth: 0,
    overflow: 'hidden',
  } as TextStyle;

  return (
    <View>
      <Text aria-hidden style={style}>
        {spans.map(({ text, color }, index) => (
          <Text key={index} style={{ color }}>
            {text}
          </Text>
        ))}
        {ZERO_WIDTH_SPACE}
      </Text>
      <TextInput
        {...inputProps}
        multiline
        value={spans.map(({ text }) => text).join('')}
        style={[style, StyleSheet.absoluteFill, overlayStyle]}
      />
    </View>
  );
}
