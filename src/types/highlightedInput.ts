import type { ComponentType, ReactNode, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export interface HighlightedInputProps extends Omit<TextInputProps, 'multiline'> {
  value: string;
  /** `value` as styled `Text` elements. Without them the input has one color. */
  children?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A multiline text input that colors its value and grows with it. */
export type HighlightedInput = ComponentType<HighlightedInputProps>;
