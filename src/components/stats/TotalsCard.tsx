import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatByteCount, formatNumber } from '../../services/formatting';
import { SPACING } from '../theme/tokens';
import { useTopicReader } from '../topics/useTopicReader';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ROW_PADDING } from '../ui/Row';
import { usePingTime } from './usePingTime';

function Total({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible testID={`total-${label}`} style={styles.total}>
      <AppText variant="secondary">{label}</AppText>
      <AppText variant="heading" isTabular>
        {value}
      </AppText>
    </View>
  );
}

export function TotalsCard({ brokerId }: { brokerId: string }): ReactNode {
  const { topicCount, receivedMessageCount, receivedByteCount } = useTopicReader(brokerId);
  const pingMs = usePingTime(brokerId);

  return (
    <Card style={styles.card}>
      <Total label="Topics" value={formatNumber(topicCount)} />
      <Total label="Ping" value={pingMs === undefined ? '–' : `${formatNumber(Math.round(pingMs))} ms`} />
      <Total label="Messages received" value={formatNumber(receivedMessageCount)} />
      <Total label="Payloads received" value={formatByteCount(receivedByteCount)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, padding: ROW_PADDING },
  total: { width: '50%', gap: 2, paddingRight: SPACING.xs },
});
