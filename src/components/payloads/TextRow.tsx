import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { formatCount } from '../../services/formatting';
import { getJsonIndent } from '../../services/payloads/layout/jsonLayout';
import type { PayloadRow } from '../../services/payloads/layout/rowLayout';
import { getTextSpans, type RowMatches } from '../../services/payloads/layout/rowSpans';
import { createThemedStyles } from '../theme/ThemeContext';
import { Icon } from '../ui/Icon';
import { HighlightedSpans } from './HighlightedSpans';
import { RowText } from './RowText';
import { useRowMetrics } from './useRowMetrics';

export const CHEVRON_WIDTH = 16;
const COPY_ACTIONS = [{ name: 'copy', label: 'Copy value' }];

interface TextRowProps {
  text: string;
  row: PayloadRow;
  matches: RowMatches;
  columnCount: number;
  lineNumberWidth: number;
  isCollapsed: boolean;
  /** Of a collapsed object or array, once it is known. */
  childCount: number | undefined;
  onToggle: (containerPath: string) => void;
  onCopyValue: (valueStart: number) => void;
}

function describeCollapsedContent(openingBracket: string, childCount: number | undefined): string {
  const isObject = openingBracket === '{';
  const summary = childCount === undefined ? '…' : formatCount(childCount, isObject ? 'key' : 'item');
  return ` ${summary} ${isObject ? '}' : ']'}`;
}

/** One row of the text view or the JSON view. */
export function TextRow({
  text,
  row,
  matches,
  columnCount,
  lineNumberWidth,
  isCollapsed,
  childCount,
  onToggle,
  onCopyValue,
}: TextRowProps): ReactNode {
  const styles = useStyles();
  const { characterWidth } = useRowMetrics();
  const { jsonLine, containerPath, lineNumber } = row;
  const spans = getTextSpans(text, row, matches);
  const indent = jsonLine ? getJsonIndent(jsonLine.depth, lineNumber === undefined, columnCount) : 0;
  const content = (
    <>
      <RowText aria-hidden color="textSecondary" style={[styles.lineNumber, { width: lineNumberWidth }]}>
        {lineNumber}
      </RowText>
      <View style={styles.chevron}>
        {containerPath !== undefined && lineNumber !== undefined && (
          <Icon name={isCollapsed ? 'chevron-forward' : 'chevron-down'} size={12} />
        )}
      </View>
      {/* The layout has wrapped the line. The surplus width keeps the text from wrapping again. */}
      <RowText style={{ marginLeft: indent * characterWidth, minWidth: 3 * columnCount * characterWidth }}>
        <HighlightedSpans spans={spans} />
        {isCollapsed && row.end === jsonLine?.valueEnd && (
          <RowText color="textSecondary">
            {describeCollapsedContent(text[jsonLine.valueStart], childCount)}
          </RowText>
        )}
      </RowText>
    </>
  );

  if (!jsonLine || jsonLine.kind === 'close') {
    return <View style={styles.row}>{content}</View>;
  }
  const copyValue = (): void => onCopyValue(jsonLine.valueStart);
  return (
    <Pressable
      role={containerPath === undefined ? undefined : 'button'}
      aria-expanded={containerPath === undefined ? undefined : !isCollapsed}
      accessibilityActions={COPY_ACTIONS}
      onAccessibilityAction={copyValue}
      onPress={containerPath === undefined ? undefined : () => onToggle(containerPath)}
      onLongPress={copyValue}
      style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  pressedRow: { backgroundColor: colors.surfaceInset },
  lineNumber: { flexShrink: 0, textAlign: 'right' },
  chevron: { width: CHEVRON_WIDTH, alignItems: 'center', justifyContent: 'center' },
}));
