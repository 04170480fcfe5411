import { type ReactNode, useState } from 'react';
import type { KeyboardTypeOptions } from 'react-native';

import { useIsLowWindow } from '../navigation/useIsLowWindow';
import { TextField } from '../ui/TextField';
import { useHasLargeText } from '../ui/useHasLargeText';
import { ConfirmContent } from './ConfirmContent';

export interface PromptOptions {
  title: string;
  message?: string;
  /** The field's accessible name and placeholder. */
  label: string;
  initialValue?: string;
  confirmLabel: string;
  isSecure?: boolean;
  keyboardType?: KeyboardTypeOptions;
  /** Runs on submit. A returned message is shown beside the field, and the prompt stays open. */
  findError?: (value: string) => string | undefined | Promise<string | undefined>;
}

export function PromptContent({
  message,
  label,
  initialValue = '',
  isSecure = false,
  keyboardType,
  findError,
  onAnswer,
  ...confirmOptions
}: PromptOptions & { onAnswer: (value: string | undefined) => void }): ReactNode {
  const [value, setValue] = useState(initialValue);
  const [error, setError] = useState<string>();
  const [isChecking, setIsChecking] = useState(false);
  const isLowWindow = useIsLowWindow();
  const hasLargeText = useHasLargeText();
  // Above the field, the message would fill all the space that the keyboard leaves.
  const isMessageBelowField = isLowWindow || hasLargeText;

  async function submitValue(): Promise<void> {
    if (isChecking) {
      return;
    }
    setIsChecking(true);
    const foundError = await findError?.(value);
    setIsChecking(false);
    setError(foundError);
    if (foundError === undefined) {
      onAnswer(value);
    }
  }

  return (
    <ConfirmContent
      {...confirmOptions}
      message={isMessageBelowField ? undefined : message}
      isBusy={isChecking}
      onAnswer={(isConfirmed) => (isConfirmed ? submitValue() : onAnswer(undefined))}
    >
      <TextField
        label={label}
        placeholder={label}
        value={value}
        onChangeText={setValue}
        error={error}
        hint={isMessageBelowField ? message : undefined}
        secureTextEntry={isSecure}
        keyboardType={keyboardType}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitValue}
      />
    </ConfirmContent>
  );
}
