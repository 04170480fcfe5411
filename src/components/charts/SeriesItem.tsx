import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatJsonPath } from '../../services/changes/formatJsonPath';
import { findExtremes } from '../../services/charts/chartGeometry';
import type { ChartSeries, SeriesPoint } from '../../services/charts/chartSeries';
import { formatCount } from '../../services/formatting';
import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ROW_MIN_HEIGHT, ROW_PADDING } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { useHasLargeText } from '../ui/useHasLargeText';
import { LineChart } from './LineChart';
import { Sparkline } from './Sparkline';

const SWITCH_CHART_HEIGHT = 52;

/** A longer value is set smaller, so that a 64-bit integer fits one line of a small phone. */
const MAX_LARGE_TEXT_LENGTH = 14;

interface SeriesItemProps {
  series: ChartSeries;
  onToggle: () => void;
}

function formatSeriesPoint({ unit }: ChartSeries, { text }: SeriesPoint): string {
  return unit === '' || unit === '%' ? text + unit : `${text} ${unit}`;
}

function describeRange({ points, isSwitch }: ChartSeries): string {
  if (points.length === 1) {
    return 'one value so far';
  }
  if (isSwitch) {
    const changes = points.filter((point, index) => index > 0 && point.value !== points[index - 1].value);
    return formatCount(changes.length, 'change');
  }
  const { minimum, maximum } = findExtremes(points);
  return `min ${minimum.text} · max ${maximum.text}`;
}

export function ExpandedSeries({ series, onToggle }: SeriesItemProps): ReactNode {
  const { points, isSwitch } = series;
  const label = formatJsonPath(series.path);
  const latestText = formatSeriesPoint(series, points[points.length - 1]);
  return (
    <>
      <Touchable aria-expanded onPress={onToggle} style={styles.header}>
        <View style={styles.titleLine}>
          <AppText variant="mono" color="jsonKey" numberOfLines={4} style={styles.title}>
            {label}
          </AppText>
          <AppText variant="secondary" isTabular numberOfLines={2} style={styles.title}>
            {describeRange(series)}
          </AppText>
        </View>
        <View style={styles.valueLine}>
          <AppText
            variant={latestText.length > MAX_LARGE_TEXT_LENGTH ? 'heading' : 'subtitle'}
            isTabular
            numberOfLines={2}
            style={styles.stretched}
          >
            {latestText}
          </AppText>
          <Icon name="chevron-up" size={16} />
        </View>
      </Touchable>
      <View style={styles.chart}>
        <LineChart
          // The list recycles this component for another series.
          key={series.id}
          points={points}
          label={`Chart of ${label}`}
          formatPoint={(point) => formatSeriesPoint(series, point)}
          height={isSwitch ? SWITCH_CHART_HEIGHT : undefined}
          isStepped={isSwitch}
          includesZero={isSwitch}
        />
      </View>
    </>
  );
}

export function CollapsedSeries({ series, onToggle }: SeriesItemProps): ReactNode {
  const { points, isSwitch } = series;
  const hasLargeText = useHasLargeText();
  return (
    <Touchable aria-expanded={false} feedback="highlight" onPress={onToggle} style={styles.row}>
      <AppText variant="mono" color="jsonKey" numberOfLines={2} style={styles.stretched}>
        {formatJsonPath(series.path)}
      </AppText>
      {!hasLargeText && <Sparkline points={points} isStepped={isSwitch} includesZero={isSwitch} />}
      <AppText variant="bodyStrong" isTabular numberOfLines={1} style={styles.rowValue}>
        {formatSeriesPoint(series, points[points.length - 1])}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingHorizontal: ROW_PADDING, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  title: { flexShrink: 1 },
  valueLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  chart: { paddingHorizontal: ROW_PADDING, paddingBottom: SPACING.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: ROW_MIN_HEIGHT,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: SPACING.xs,
  },
  stretched: { flex: 1, minWidth: 0 },
  rowValue: { minWidth: 56, maxWidth: '40%', textAlign: 'right' },
});
