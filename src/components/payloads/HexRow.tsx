import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getOffsetDigitCount } from '../../services/payloads/layout/hexLayout';
import type { PayloadRow } from '../../services/payloads/layout/rowLayout';
import { getHexSpans, type RowMatches } from '../../services/payloads/layout/rowSpans';
import { SPACING } from '../theme/tokens';
import { HighlightedSpans } from './HighlightedSpans';
import { RowText } from './RowText';
import { useRowMetrics } from './useRowMetrics';

export const HEX_ROW_PADDING = SPACING.md;
const MAX_GAP_COLUMN_COUNT = 3;

interface HexRowProps {
  bytes: Uint8Array;
  row: PayloadRow;
  bytesPerRow: number;
  matches: RowMatches;
}

/** An offset, the bytes in hex, and the same bytes in ASCII. */
export function HexRow({ bytes, row, bytesPerRow, matches }: HexRowProps): ReactNode {
  const { characterWidth } = useRowMetrics();
  const { hexSpans, asciiSpans } = getHexSpans(bytes, row, matches);
  const gapStyle = { flex: 1, maxWidth: MAX_GAP_COLUMN_COUNT * characterWidth };
  return (
    <View accessible style={styles.row}>
      <RowText color="textSecondary">
        {row.start.toString(16).toUpperCase().padStart(getOffsetDigitCount(bytes.length), '0')}
      </RowText>
      <View style={gapStyle} />
      <RowText style={{ minWidth: (3 * bytesPerRow - 0.5) * characterWidth }}>
        <HighlightedSpans spans={hexSpans} />
      </RowText>
      <View style={gapStyle} />
      <RowText color="textSecondary" style={{ minWidth: (bytesPerRow + 0.5) * characterWidth }}>
        <HighlightedSpans spans={asciiSpans} />
      </RowText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: HEX_ROW_PADDING },
});
