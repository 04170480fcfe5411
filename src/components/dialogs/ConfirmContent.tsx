import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Content between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmContent({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy,
  children,
  onAnswer,
}: Omit<ConfirmOptions, 'title'> & { onAnswer: (isConfirmed: boolean) => void }): ReactNode {
  return (
    <>
      {message !== undefined && (
        <AppText color="textSecondary" style={styles.message}>
          {message}
        </AppText>
      )}
      {children}
      <View style={styles.buttons}>
        <Button label={cancelLabel} variant="neutral" onPress={() => onAnswer(false)} style={styles.button} />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isBusy={isBusy}
          onPress={() => onAnswer(true)}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 10 },
  button: { flexGrow: 1, minWidth: '40%' },
});
