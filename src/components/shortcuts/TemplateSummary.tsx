import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTopic } from '../../services/topics/formatTopic';
import type { PublishTemplate } from '../../types/templates';
import { useBroker } from '../app/useBroker';
import { UnverifiedBadge } from '../brokers/SecurityBadge';
import { DraftBadges, DraftPreview } from '../publish/DraftPreview';
import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge, BadgeRow } from '../ui/Badge';

interface TemplateSummaryProps {
  template: PublishTemplate;
  /** The limit for the topic, and for the payload. */
  lineCount: number;
  /** More badges. */
  children?: ReactNode;
}

/** What a shortcut sends, and where. */
export function TemplateSummary({ template, lineCount, children }: TemplateSummaryProps): ReactNode {
  const broker = useBroker(template.brokerId);
  return (
    <View style={styles.summary}>
      <View>
        <AppText variant="mono" numberOfLines={lineCount} ellipsizeMode={lineCount === 1 ? 'head' : 'tail'}>
          {formatTopic(template.topic)}
        </AppText>
        <DraftPreview draft={template} lineCount={lineCount} />
      </View>
      <BadgeRow>
        {broker && <Badge label={broker.name} icon="server-outline" />}
        {broker && <UnverifiedBadge broker={broker} />}
        <DraftBadges draft={template} />
        {children}
      </BadgeRow>
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACING.sm } });
