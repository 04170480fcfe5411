import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getChangedRanges } from '../../services/changes/comparePayloads';
import type { DecoderId } from '../../services/decoders/decoderTypes';
import { formatByteCount } from '../../services/formatting';
import {
  inspectPayload,
  type PayloadFormat,
  TRUNCATED_BYTE_COUNT,
} from '../../services/payloads/inspectPayload';
import { MAX_JSON_DEPTH } from '../../services/payloads/jsonScanner';
import type { Message } from '../../types/topics';
import { SPACING } from '../theme/tokens';
import { Banner } from '../ui/Banner';
import { Card, Divider } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { PayloadRows } from './PayloadRows';
import { PayloadSearchBar } from './PayloadSearchBar';
import { PayloadToolbar } from './PayloadToolbar';
import type { ViewOptions } from './payloadViews';
import { useCollapsedRows } from './useCollapsedRows';
import { useCopyPayload } from './useCopyPayload';
import { usePayloadLayout } from './usePayloadLayout';
import { usePayloadSearch } from './usePayloadSearch';

interface PayloadViewerProps {
  /** The received message, or the result of `decoderId`. */
  message: Message;
  /** The message before it, decoded in the same way. */
  previousMessage: Message | undefined;
  decoderId: DecoderId | undefined;
  offeredDecoderIds: readonly DecoderId[];
  options: ViewOptions;
  onChangeOptions: (changes: Partial<ViewOptions>) => void;
}

/** A card that shows a payload as JSON, text or hex, and searches and copies it. */
export function PayloadViewer({
  message,
  previousMessage,
  decoderId,
  offeredDecoderIds,
  options,
  onChangeOptions,
}: PayloadViewerProps): ReactNode {
  const { view, isFullyLoaded, searchInput } = options;
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * SPACING.lg);
  const payload = useMemo(() => inspectPayload(message.payload, isFullyLoaded), [message, isFullyLoaded]);
  const format = view === 'text' || view === 'hex' ? view : payload.format;
  const encoding = format === 'text' ? options.encoding : 'utf8';
  const { source, layout } = usePayloadLayout(payload, format, encoding, width);
  const search = usePayloadSearch(payload.bytes, format, encoding, searchInput);
  const collapsedRows = useCollapsedRows(layout, search.revealRequest);
  const { copyPayload, copyJsonValue } = useCopyPayload(payload.bytes, format, encoding);

  const shownLength = source.kind === 'hex' ? source.bytes.length : source.text.length;
  const isMatchTruncated =
    payload.isTruncated && (search.matches?.[search.activeIndex]?.end ?? 0) > shownLength;
  useEffect(() => {
    if (isMatchTruncated) {
      onChangeOptions({ isFullyLoaded: true });
    }
  }, [isMatchTruncated, onChangeOptions]);

  const changedRanges = useMemo(() => {
    const changes = previousMessage && getChangedRanges(previousMessage, message);
    const unit = format === 'hex' || encoding === 'latin1' ? 'byte' : 'character';
    return changes?.unit === unit ? changes.ranges : [];
  }, [previousMessage, message, format, encoding]);

  const formats: PayloadFormat[] =
    payload.format === 'json' && !decoderId ? ['json', 'text', 'hex'] : ['text', 'hex'];
  const isLocatingMatch =
    search.revealRequest !== undefined && layout.findRowIndex(search.revealRequest.offset) === undefined;
  const hasCollapsedRows = collapsedRows.visibleLayout.rowCount < layout.rowCount;
  const hasNestedNodes = (layout.containers?.size ?? 0) > 1;

  return (
    <Card style={styles.card} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <PayloadToolbar
        views={[...offeredDecoderIds, ...formats]}
        selectedView={decoderId ?? format}
        encoding={format === 'text' && !decoderId ? encoding : undefined}
        onChangeOptions={onChangeOptions}
      >
        {hasNestedNodes && (
          <IconButton
            icon={hasCollapsedRows ? 'chevron-expand-outline' : 'chevron-collapse-outline'}
            label={hasCollapsedRows ? 'Expand all' : 'Collapse all'}
            size={21}
            onPress={hasCollapsedRows ? collapsedRows.expandAll : collapsedRows.collapseAll}
          />
        )}
        <IconButton
          icon="search"
          label={searchInput ? 'Close search' : 'Search payload'}
          size={21}
          onPress={() =>
            onChangeOptions({ searchInput: searchInput ? undefined : { text: '', matchCase: false } })
          }
        />
        <IconButton icon="copy-outline" label="Copy payload" size={20} onPress={copyPayload} />
      </PayloadToolbar>
      <Divider />
      {searchInput && (
        <>
          <PayloadSearchBar
            input={searchInput}
            search={search}
            isLocating={isLocatingMatch}
            isHexView={format === 'hex'}
            onChange={(input) => onChangeOptions({ searchInput: input })}
          />
          <Divider />
        </>
      )}
      <PayloadRows
        key={decoderId ?? format}
        source={source}
        collapsedRows={collapsedRows}
        search={search}
        changedRanges={changedRanges}
        onCopyValue={copyJsonValue}
      />
      {layout.isTooDeep && (
        <View style={styles.notice}>
          <Banner tone="neutral">
            This JSON has more than {MAX_JSON_DEPTH} levels, so it is shown as text.
          </Banner>
        </View>
      )}
      {payload.isTruncated && (
        <View style={styles.notice}>
          <Banner
            tone="accent"
            action={{ label: 'Load full', onPress: () => onChangeOptions({ isFullyLoaded: true }) }}
          >
            First {formatByteCount(TRUNCATED_BYTE_COUNT)} of {formatByteCount(message.size)}
          </Banner>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  notice: { padding: SPACING.sm },
});
