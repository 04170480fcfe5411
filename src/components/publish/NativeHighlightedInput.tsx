import type { ReactElement } from 'react';
import { Text, TextInput } from 'react-native';

import type { HighlightedInputProps } from '../../types/highlightedInput';

/** On iOS and Android, the `Text` children of a `TextInput` are its editable, styled value. */
export function NativeHighlightedInput({ spans, ...inputProps }: HighlightedInputProps): ReactElement {
  return (
    <TextInput {...inputProps} multiline scrollEnabled={false} textAlignVertical="top">
      <Text>
        {spans.map(({ text, color }, index) => (
          <Text key={index} style={{ color }}>
            {text}
          </Text>
        ))}
      </Text>
    </TextInput>
  );
}
