import type { ComponentType, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export interface ColoredSpan {
  text: string;
  color: string;
}

export interface HighlightedInputProps extends Omit<TextInputProps, 'value' | 'children' | 'multiline'> {
  /** The input's value is the concatenation of the spans. */
  spans: ColoredSpan[];
  ref?: Ref<TextInput>;
}

/** A multiline text input that colors its value and grows with it. */
export type HighlightedInput = ComponentType<HighlightedInputProps>;
