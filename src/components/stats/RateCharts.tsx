import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatByteCount } from '../../services/formatting';
import {
  getRateSeries,
  TRAFFIC_HISTORY_SEC,
  type TrafficMetric,
} from '../../services/statistics/trafficRates';
import { LineChart } from '../charts/LineChart';
import { SPACING } from '../theme/tokens';
import { useIsPaused } from '../topics/useTopicReader';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ROW_PADDING } from '../ui/Row';
import { formatRate, type Traffic, useTraffic } from './useTraffic';

const MIN_DURATION_SEC = 30;
const MAX_POINT_COUNT = 60;
const CHART_HEIGHT = 84;

interface RateChartProps {
  title: string;
  traffic: Traffic;
  metric: TrafficMetric;
  formatValue: (ratePerSec: number) => string;
}

function RateChart({ title, traffic: { samples, nowSec }, metric, formatValue }: RateChartProps): ReactNode {
  const recordedSec = nowSec - (samples[0]?.epochSec ?? nowSec);
  const durationSec = Math.min(Math.max(recordedSec, MIN_DURATION_SEC), TRAFFIC_HISTORY_SEC);
  const points = getRateSeries(samples, metric, {
    nowSec,
    durationSec,
    stepSec: Math.ceil(durationSec / MAX_POINT_COUNT),
  });

  return (
    <Card style={styles.card}>
      <View style={styles.titleLine}>
        <AppText variant="label" color="textSecondary">
          {title}
        </AppText>
        <AppText variant="secondary" isTabular>
          peak {formatValue(Math.max(...points.map(({ value }) => value)))}
        </AppText>
      </View>
      <AppText variant="subtitle" isTabular style={styles.value}>
        {formatValue(points[points.length - 1].value)}
      </AppText>
      <LineChart
        points={points}
        label={`Chart of ${title}`}
        formatPoint={({ value }) => formatValue(value)}
        height={CHART_HEIGHT}
        includesZero
      />
    </Card>
  );
}

/** The rates are still measured while the broker is paused, so resuming leaves no gap in the charts. */
function usePausableTraffic(brokerId: string): Traffic {
  const traffic = useTraffic(brokerId);
  const isPaused = useIsPaused(brokerId);
  const [frozenTraffic, setFrozenTraffic] = useState<Traffic>();
  if (isPaused !== (frozenTraffic !== undefined)) setFrozenTraffic(isPaused ? traffic : undefined);
  return frozenTraffic ?? traffic;
}

export function RateCharts({ brokerId }: { brokerId: string }): ReactNode {
  const traffic = usePausableTraffic(brokerId);
  return (
    <>
      <RateChart
        title="Messages"
        traffic={traffic}
        metric="messageCount"
        formatValue={(rate) => `${formatRate(rate)}/s`}
      />
      <RateChart
        title="Data"
        traffic={traffic}
        metric="byteCount"
        formatValue={(rate) => `${formatByteCount(rate)}/s`}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: ROW_PADDING, paddingVertical: SPACING.md },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  value: { marginTop: 2, marginBottom: SPACING.sm },
});
