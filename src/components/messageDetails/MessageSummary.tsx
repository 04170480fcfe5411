import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatByteCount } from '../../services/formatting';
import { previewPayload } from '../../services/payloads/previewPayload';
import { formatTopic } from '../../services/topics/formatTopic';
import type { Message } from '../../types/topics';
import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge, BadgeRow } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ROW_PADDING } from '../ui/Row';
import { useCopy } from '../ui/useCopy';

/** The card with a message's topic, QoS, retain flag, size and content type. */
export function MessageSummary({ message }: { message: Message }): ReactNode {
  const copy = useCopy();
  const isBinary = previewPayload(message.payload).kind === 'binary';
  const typeLabel = message.properties?.contentType || (isBinary ? 'Binary' : undefined);
  return (
    <Card style={styles.card}>
      <View style={styles.topicLine}>
        <AppText variant="mono" numberOfLines={3} style={styles.topic}>
          {formatTopic(message.topic)}
        </AppText>
        <IconButton
          icon="copy-outline"
          label="Copy topic"
          size={20}
          onPress={() => copy(message.topic, 'Topic')}
        />
      </View>
      <View style={styles.badges}>
        <BadgeRow>
          <Badge label={`QoS ${message.qos}`} />
          {message.retain && <Badge label="Retained" tone="accent" />}
          <Badge label={formatByteCount(message.size)} />
          {typeLabel !== undefined && <Badge label={typeLabel} />}
        </BadgeRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: ROW_PADDING, paddingRight: 2 },
  topicLine: { flexDirection: 'row', alignItems: 'flex-start' },
  topic: { flex: 1, marginTop: SPACING.md, marginBottom: SPACING.sm },
  badges: { paddingRight: SPACING.md, paddingBottom: SPACING.md },
});
