import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { buildChart, type Chart, MAX_CHARTED_PAYLOAD_BYTE_COUNT } from '../../services/charts/chartSeries';
import { MAX_SERIES_COUNT } from '../../services/charts/chartValues';
import { orderSeries } from '../../services/charts/orderSeries';
import type { DecoderId } from '../../services/decoders/decoderTypes';
import { formatByteCount, formatCount } from '../../services/formatting';
import type { Message } from '../../types/topics';
import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { CardSegment } from '../ui/CardSegment';
import { EmptyState } from '../ui/EmptyState';
import { CollapsedSeries, ExpandedSeries } from './SeriesItem';

const INITIALLY_EXPANDED_COUNT = 2;

interface ChartTabProps {
  /** Oldest first. */
  history: readonly Message[];
  decoderId: DecoderId | undefined;
}

function describeCoverage({ omittedMessageCount, hasMoreSeries }: Chart, messageCount: number): string {
  const messages = formatCount(messageCount, 'message');
  const coverage =
    omittedMessageCount === 0
      ? `From ${messages}.`
      : `From ${messageCount - omittedMessageCount} of ${messages}, because the payloads are large.`;
  const limitNote = hasMoreSeries ? ` Only the first ${MAX_SERIES_COUNT} values are charted.` : '';
  return `${coverage}${limitNote} Touch a chart to read a value.`;
}

/** A live chart for each numeric value in a topic's history. Tapping one expands or collapses it. */
export function ChartTab({ history, decoderId }: ChartTabProps): ReactNode {
  const chart = useMemo(() => buildChart(history, decoderId), [history, decoderId]);
  const [orderedIds, setOrderedIds] = useState<string[]>([]);
  const series = useMemo(() => orderSeries(chart.series, orderedIds), [chart, orderedIds]);
  if (series.some(({ id }, index) => id !== orderedIds[index])) {
    setOrderedIds(series.map(({ id }) => id));
  }
  const [expandedIds, setExpandedIds] = useState(() =>
    series.slice(0, INITIALLY_EXPANDED_COUNT).map(({ id }) => id),
  );

  function toggleSeries(id: string): void {
    setExpandedIds(
      expandedIds.includes(id) ? expandedIds.filter((otherId) => otherId !== id) : [...expandedIds, id],
    );
  }

  function isCollapsedAt(index: number): boolean {
    return index in series && !expandedIds.includes(series[index].id);
  }

  if (series.length === 0) {
    return (
      <EmptyState
        icon="analytics-outline"
        tone="neutral"
        title="Nothing to chart"
        message={`Numbers, true/false and ON/OFF appear here, from payloads of up to ${formatByteCount(MAX_CHARTED_PAYLOAD_BYTE_COUNT)}.`}
      />
    );
  }
  return (
    <FlashList
      data={series}
      extraData={expandedIds}
      keyExtractor={({ id }) => id}
      getItemType={({ id }) => (expandedIds.includes(id) ? 'expanded' : 'collapsed')}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) =>
        isCollapsedAt(index) ? (
          <CardSegment isFirst={!isCollapsedAt(index - 1)} isLast={!isCollapsedAt(index + 1)}>
            <CollapsedSeries series={item} onToggle={() => toggleSeries(item.id)} />
          </CardSegment>
        ) : (
          <CardSegment isFirst isLast>
            <ExpandedSeries series={item} onToggle={() => toggleSeries(item.id)} />
          </CardSegment>
        )
      }
      ListFooterComponent={
        <AppText variant="secondary" isTabular style={styles.footer}>
          {describeCoverage(chart, history.length)}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { paddingHorizontal: SPACING.xs },
});
