import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../services/formatting';
import { getRateSeries } from '../../services/statistics/trafficRates';
import { Sparkline } from '../charts/Sparkline';
import { formatMessageRate, useTraffic } from '../stats/useTraffic';
import { SPACING } from '../theme/tokens';
import { useTopicReader } from '../topics/useTopicReader';
import { AppText } from '../ui/AppText';

const SPARKLINE_RANGE = { durationSec: 30, stepSec: 1 };

function TopicCount({ brokerId }: { brokerId: string }): ReactNode {
  return formatCount(useTopicReader(brokerId).topicCount, 'topic');
}

export function BrokerActivity({ brokerId }: { brokerId: string }): ReactNode {
  const traffic = useTraffic(brokerId);
  const points = getRateSeries(traffic.samples, 'messageCount', {
    nowSec: traffic.nowSec,
    ...SPARKLINE_RANGE,
  });

  return (
    <View style={styles.line}>
      <AppText variant="secondary" isTabular style={styles.text}>
        <TopicCount brokerId={brokerId} /> · {formatMessageRate(traffic)}
      </AppText>
      {points.some(({ value }) => value > 0) && <Sparkline points={points} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 34, paddingBottom: 10 },
  text: { flex: 1 },
});
