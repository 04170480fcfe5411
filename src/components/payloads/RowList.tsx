import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, VirtualizedList } from 'react-native';

import { formatNumber } from '../../services/formatting';
import type { PayloadRow, RowLayout } from '../../services/payloads/layout/rowLayout';
import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Divider } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import type { RevealRequest } from './usePayloadSearch';
import { useRowMetrics } from './useRowMetrics';

/** Android measures a view in 24 bits, so a scroll view's content must stay under 16.7 million pixels. */
const ROWS_PER_PART = 65_536;
const LIST_PADDING = SPACING.sm;

interface RowListProps {
  layout: RowLayout;
  revealRequest: RevealRequest | undefined;
  renderRow: (row: PayloadRow) => ReactNode;
}

/**
 * Draws the visible rows of `layout`. It is a `VirtualizedList` because that reads rows by index,
 * where `FlashList` would need an array and a layout object for each of a million rows.
 */
export function RowList({ layout, revealRequest, renderRow }: RowListProps): ReactNode {
  const { rowHeight } = useRowMetrics();
  const windowHeight = useWindowDimensions().height;
  const listRef = useRef<VirtualizedList<number>>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [partChoice, setPartChoice] = useState<{ index: number; requestKey?: string }>({ index: 0 });

  const revealedRowIndex = revealRequest && layout.findRowIndex(revealRequest.offset);
  const isRevealing = revealedRowIndex !== undefined && revealRequest?.key !== partChoice.requestKey;
  const partCount = Math.max(1, Math.ceil(layout.rowCount / ROWS_PER_PART));
  const partIndex = Math.min(
    partCount - 1,
    isRevealing ? Math.floor(revealedRowIndex / ROWS_PER_PART) : partChoice.index,
  );
  const firstRowIndex = partIndex * ROWS_PER_PART;
  const rowCount = Math.min(ROWS_PER_PART, layout.rowCount - firstRowIndex);

  const scrollToRevealedRow = useEffectEvent(() => {
    if (isRevealing) {
      const rowCenter = LIST_PADDING + (revealedRowIndex - firstRowIndex + 0.5) * rowHeight;
      listRef.current?.scrollToOffset({
        offset: Math.max(0, rowCenter - viewportHeight / 2),
        animated: false,
      });
    }
  });
  useEffect(() => {
    const frameId = requestAnimationFrame(() => scrollToRevealedRow());
    return () => cancelAnimationFrame(frameId);
  }, [revealRequest?.key, isRevealing, viewportHeight]);

  const showPart = (index: number): void => setPartChoice({ index, requestKey: revealRequest?.key });

  return (
    <>
      <VirtualizedList<number>
        key={partIndex}
        ref={listRef}
        role="group"
        aria-label="Payload content"
        tabIndex={0}
        data={layout}
        getItemCount={() => rowCount}
        getItem={(_layout, index) => firstRowIndex + index}
        getItemLayout={(_layout, index) => ({
          index,
          length: rowHeight,
          offset: LIST_PADDING + index * rowHeight,
        })}
        keyExtractor={String}
        renderItem={({ item: rowIndex }) => {
          const row = layout.getRow(rowIndex);
          return <View style={[styles.row, { height: rowHeight }]}>{row && renderRow(row)}</View>;
        }}
        initialNumToRender={Math.ceil(windowHeight / rowHeight)}
        maxToRenderPerBatch={30}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        style={[styles.list, { height: Math.min(windowHeight, rowCount * rowHeight + 2 * LIST_PADDING) }]}
        contentContainerStyle={styles.content}
      />
      {partCount > 1 && (
        <>
          <Divider />
          <View style={styles.partBar}>
            <IconButton
              icon="chevron-back"
              label="Previous part"
              disabled={partIndex === 0}
              onPress={() => showPart(partIndex - 1)}
            />
            <AppText variant="secondary" isTabular>
              Part {formatNumber(partIndex + 1)} of {formatNumber(partCount)}
            </AppText>
            <IconButton
              icon="chevron-forward"
              label="Next part"
              disabled={partIndex === partCount - 1}
              onPress={() => showPart(partIndex + 1)}
            />
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 1 },
  content: { paddingVertical: LIST_PADDING },
  row: { overflow: 'hidden' },
  partBar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
