import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { ROW_PADDING } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { useCopy } from '../ui/useCopy';
import { formatFingerprint } from './certificateText';

export function FingerprintRow({ sha256 }: { sha256: string }): ReactNode {
  const copyText = useCopy();
  const fingerprint = formatFingerprint(sha256);
  return (
    <Touchable
      feedback="highlight"
      accessibilityHint="Copies the fingerprint"
      onPress={() => copyText(fingerprint, 'Fingerprint')}
      style={styles.row}
    >
      <AppText>SHA-256 fingerprint</AppText>
      <AppText variant="mono" color="textSecondary">
        {fingerprint}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: ROW_PADDING, paddingVertical: SPACING.md },
});
