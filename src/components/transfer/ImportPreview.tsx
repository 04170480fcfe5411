import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAddress, formatCount } from '../../services/formatting';
import type { BrokerEntry } from '../../services/transfer/brokerFile';
import { useAppStore } from '../app/useAppStore';
import { isUnverified } from '../brokers/SecurityBadge';
import { ConfirmContent } from '../dialogs/ConfirmContent';
import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge, BadgeRow } from '../ui/Badge';
import { Row, ROW_PADDING } from '../ui/Row';
import { Section } from '../ui/Section';
import { Toggle } from '../ui/Toggle';

function EntrySummary({ entry }: { entry: BrokerEntry }): ReactNode {
  const { settings, templates, favorites, hasPassword, hasPathQuery } = entry;
  const certificates = useAppStore('certificateStore', (state) => state.certificates);
  const certificateIds = [
    ...(settings.validation === 'selfSigned' ? settings.caCertIds : []),
    settings.clientIdentityId,
  ];
  const isCertificateMissing =
    settings.tls &&
    certificateIds.some((id) => id && !certificates.some((certificate) => certificate.id === id));

  return (
    <View style={styles.summary}>
      <View>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {settings.name || settings.host}
        </AppText>
        <AppText variant="mono" color="textSecondary">
          {formatAddress(settings)}
        </AppText>
      </View>
      <BadgeRow>
        <Badge label={formatCount(settings.subscriptions.length, 'subscription')} />
        {templates.length > 0 && <Badge label={formatCount(templates.length, 'shortcut')} />}
        {favorites.length > 0 && <Badge label={formatCount(favorites.length, 'favorite')} />}
        {hasPassword && <Badge label="Needs its password" tone="warning" icon="key" />}
        {hasPathQuery && <Badge label="Needs its full WebSocket path" tone="warning" icon="key" />}
        {isCertificateMissing && <Badge label="Needs its certificate" tone="warning" icon="ribbon" />}
      </BadgeRow>
    </View>
  );
}

interface ImportPreviewProps {
  entries: BrokerEntry[];
  /** Receives the entries that may stay `insecure`, or `undefined` when the user cancels. */
  onAnswer: (confirmedInsecureEntries: BrokerEntry[] | undefined) => void;
}

export function ImportPreview({ entries, onAnswer }: ImportPreviewProps): ReactNode {
  const [insecureEntries, setInsecureEntries] = useState<BrokerEntry[]>([]);

  return (
    <ConfirmContent
      message="They are added beside your brokers. Nothing is replaced or connected."
      confirmLabel="Import"
      onAnswer={(isConfirmed) => onAnswer(isConfirmed ? insecureEntries : undefined)}
    >
      {entries.map((entry, index) => (
        <Section key={index}>
          <EntrySummary entry={entry} />
          {isUnverified(entry.settings) && (
            <Row
              label="Skip certificate checks"
              labelColor="error"
              detail="The file asks for this. Anyone on the network could then pose as the broker."
            >
              <Toggle
                label={`Skip certificate checks for ${entry.settings.name}`}
                value={insecureEntries.includes(entry)}
                onValueChange={(isOn) =>
                  setInsecureEntries(
                    isOn ? [...insecureEntries, entry] : insecureEntries.filter((other) => other !== entry),
                  )
                }
              />
            </Row>
          )}
        </Section>
      ))}
    </ConfirmContent>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACING.sm, padding: ROW_PADDING } });
