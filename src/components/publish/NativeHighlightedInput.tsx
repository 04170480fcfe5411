import type { ReactNode } from 'react';
import { Text, TextInput } from 'react-native';

import type { HighlightedInputProps } from '../../types/highlightedInput';

/** On iOS and Android, the `Text` children of a `TextInput` are its editable value, in place of `value`. */
export function NativeHighlightedInput({ value, children, ...inputProps }: HighlightedInputProps): ReactNode {
  return (
    <TextInput
      {...inputProps}
      value={children ? undefined : value}
      multiline
      scrollEnabled={false}
      textAlignVertical="top"
    >
      {children && <Text>{children}</Text>}
    </TextInput>
  );
}
