import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../services/formatting';
import type { Certificate } from '../../types/certificates';
import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ROW_PADDING } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { formatDate, formatFingerprint } from './certificateText';
import { useExpiryWarning } from './useExpiryWarning';

interface CertificateRowProps {
  certificate: Certificate;
  onPress: () => void;
}

export function CertificateRow({ certificate, onPress }: CertificateRowProps): ReactNode {
  const { kind, label, subject, notAfter, sha256, certificateCount } = certificate;
  const warning = useExpiryWarning(notAfter);
  const isBundle = kind === 'ca' && certificateCount > 1;

  return (
    <Touchable feedback="highlight" onPress={onPress} style={styles.row}>
      <IconTile icon={kind === 'ca' ? 'ribbon-outline' : 'key-outline'} tone={warning?.tone ?? 'accent'} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {label}
        </AppText>
        <AppText variant="secondary" numberOfLines={2}>
          {isBundle ? `${subject} and ${formatCount(certificateCount - 1, 'other')}` : subject}
        </AppText>
        <AppText variant="mono" color="textSecondary" numberOfLines={1} aria-hidden>
          {formatFingerprint(sha256)}
        </AppText>
        <AppText variant={warning ? 'label' : 'secondary'} color={warning?.tone}>
          {warning?.label ?? `Expires on ${formatDate(notAfter)}`}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={17} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: ROW_PADDING },
  texts: { flex: 1, gap: SPACING.xs },
});
