import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldMessage, type FieldMessages } from './FieldMessage';
import { ROW_MIN_HEIGHT, ROW_PADDING } from './Row';
import { useHasLargeText } from './useHasLargeText';

export interface TextFieldRowProps extends AppTextInputProps, FieldMessages {
  /** Puts the label above the input, for long values. Large text and Android always do. */
  isStacked?: boolean;
  /** A control after the input, such as an `IconButton`. */
  accessory?: ReactNode;
}

/** A labelled text input as one line of a `Section`, with its error beside it. */
export function TextFieldRow({
  label,
  error,
  warning,
  hint,
  isStacked = false,
  accessory,
  style,
  ...inputProps
}: TextFieldRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  // On Android a right-aligned input counts as scrollable, and keeps a drag on it from scrolling the form.
  const hasLabelAbove = isStacked || hasLargeText || Platform.OS === 'android';

  return (
    <View style={styles.row}>
      {hasLabelAbove && (
        <AppText variant="secondary" style={styles.labelAbove} aria-hidden>
          {label}
        </AppText>
      )}
      <View style={styles.line}>
        {!hasLabelAbove && (
          <AppText style={styles.labelBeside} aria-hidden>
            {label}
          </AppText>
        )}
        <AppTextInput
          label={label}
          isInvalid={Boolean(error)}
          style={[styles.input, !hasLabelAbove && styles.trailingInput, style]}
          {...inputProps}
        />
        {accessory !== undefined && <View style={styles.accessory}>{accessory}</View>}
      </View>
      <FieldMessage error={error} warning={warning} hint={hint} style={styles.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: ROW_MIN_HEIGHT, justifyContent: 'center', paddingHorizontal: ROW_PADDING },
  line: { flexDirection: 'row', alignItems: 'center' },
  labelAbove: { marginTop: SPACING.md, marginBottom: -SPACING.sm },
  labelBeside: { marginRight: SPACING.md },
  input: { flex: 1 },
  trailingInput: { textAlign: 'right' },
  accessory: { marginRight: -SPACING.md },
  message: { marginTop: -SPACING.xs, marginBottom: SPACING.md },
});
