import type { ReactNode } from 'react';
import { View } from 'react-native';

import { findOverlappingRanges, type PayloadRow } from '../../services/payloads/layout/rowLayout';
import type { OffsetRange } from '../../services/payloads/searchQuery';
import { createThemedStyles } from '../theme/ThemeContext';
import { HexRow } from './HexRow';
import { RowList } from './RowList';
import { TextRow } from './TextRow';
import type { CollapsedRows } from './useCollapsedRows';
import type { RowSource } from './usePayloadLayout';
import type { PayloadSearch } from './usePayloadSearch';

interface PayloadRowsProps {
  source: RowSource;
  collapsedRows: CollapsedRows;
  search: PayloadSearch;
  /** What differs from the previous message, in the offsets of `source`. */
  changedRanges: readonly OffsetRange[];
  onCopyValue: (valueStart: number) => void;
}

/** The rows of a JSON, text or hex view, with their search matches and change marks. */
export function PayloadRows({
  source,
  collapsedRows,
  search,
  changedRanges,
  onCopyValue,
}: PayloadRowsProps): ReactNode {
  const styles = useStyles();
  const { visibleLayout, collapsedPaths, toggleContainer } = collapsedRows;

  function renderContent(row: PayloadRow): ReactNode {
    const matches = {
      ranges: findOverlappingRanges(search.matches ?? [], row),
      activeRange: search.matches?.[search.activeIndex],
    };
    if (source.kind === 'hex') {
      return <HexRow bytes={source.bytes} row={row} bytesPerRow={source.bytesPerRow} matches={matches} />;
    }
    const path = row.containerPath;
    const isCollapsed = path !== undefined && collapsedPaths.has(path);
    return (
      <TextRow
        {...source}
        row={row}
        matches={matches}
        isCollapsed={isCollapsed}
        childCount={isCollapsed ? visibleLayout.containers?.get(path)?.childCount : undefined}
        onToggle={toggleContainer}
        onCopyValue={onCopyValue}
      />
    );
  }

  function renderRow(row: PayloadRow): ReactNode {
    return (
      <>
        {findOverlappingRanges(changedRanges, row).length > 0 && (
          <View testID="changedRowMark" style={styles.changeMark} />
        )}
        {renderContent(row)}
      </>
    );
  }

  return <RowList layout={visibleLayout} revealRequest={search.revealRequest} renderRow={renderRow} />;
}

const useStyles = createThemedStyles((colors) => ({
  changeMark: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.accentBackground,
    borderLeftColor: colors.accent,
    borderLeftWidth: 2,
  },
}));
