import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { AppText } from './AppText';
import { useLiveAnnouncement } from './useLiveAnnouncement';

export interface FieldMessages {
  error?: string;
  warning?: string;
  hint?: string;
}

/** Shows the most severe of a field's messages, or nothing. */
export function FieldMessage({
  error,
  warning,
  hint,
  style,
}: FieldMessages & { style?: StyleProp<TextStyle> }): ReactNode {
  useLiveAnnouncement(error);

  if (error) {
    return (
      <AppText role="alert" aria-live="polite" variant="secondary" color="error" style={style}>
        {error}
      </AppText>
    );
  }
  if (!warning && !hint) {
    return null;
  }
  return (
    <AppText variant="secondary" color={warning ? 'warning' : 'textSecondary'} style={style}>
      {warning || hint}
    </AppText>
  );
}
