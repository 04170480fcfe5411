import type { JsonLine } from '../jsonLines';
import type { OffsetRange } from '../searchQuery';

/** About 5 ms of work on Hermes. */
export const ROWS_PER_SLICE = 500;

/** One fixed-height row of a payload view. It covers characters in text, and bytes in hex. */
export interface PayloadRow extends OffsetRange {
  /** One-based. `undefined` in hex, and on a row that continues a wrapped line. */
  readonly lineNumber?: number;
  readonly jsonLine?: JsonLine;
  /** Set on the rows of a line that opens an object or an array. */
  readonly containerPath?: string;
}

/** A snapshot of a payload's rows. A large payload is laid out in slices, so it opens at once. */
export interface RowLayout {
  /** An estimate while `layOutNextSlice` is set. */
  readonly rowCount: number;
  /** Returns `undefined` for a row that is not laid out yet. */
  getRow(rowIndex: number): PayloadRow | undefined;
  /** Returns the row that shows `offset`, or `undefined` if it is not laid out yet. */
  findRowIndex(offset: number): number | undefined;
  /** `undefined` once the layout is complete. */
  readonly layOutNextSlice?: () => RowLayout;
  /** The objects and arrays of a JSON layout by path, in source order. */
  readonly containers?: ReadonlyMap<string, JsonContainer>;
  /** Set when JSON exceeds `MAX_JSON_DEPTH`. The rows are then those of the plain text. */
  readonly isTooDeep?: boolean;
}

export interface JsonContainer {
  readonly depth: number;
  /** The row after the opening line. */
  readonly firstChildRowIndex: number;
  /** Both are `undefined` until the closing bracket is laid out. */
  readonly closingRowIndex?: number;
  readonly childCount?: number;
}

/** Returns how many leading items satisfy `isBefore`, by binary search. */
export function countItemsBefore<Item>(items: readonly Item[], isBefore: (item: Item) => boolean): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (isBefore(items[middleIndex])) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/** Returns the ranges that overlap `row`. `ranges` must be in order and without overlap. */
export function findOverlappingRanges(ranges: readonly OffsetRange[], row: OffsetRange): OffsetRange[] {
  return ranges.slice(
    countItemsBefore(ranges, (range) => range.end <= row.start),
    countItemsBefore(ranges, (range) => range.start < row.end),
  );
}

/**
 * Appends one slice from `rowIterator` to `rows` and returns the snapshot. An iterator that returns
 * a layout replaces this one with it.
 */
export function layOutSlice(
  rowIterator: Iterator<PayloadRow, RowLayout | void>,
  textLength: number,
  rows: PayloadRow[],
  containers?: RowLayout['containers'],
): RowLayout {
  let isComplete = false;
  for (let index = 0; index < ROWS_PER_SLICE && !isComplete; index += 1) {
    const result = rowIterator.next();
    if (!result.done) {
      rows.push(result.value);
    } else if (result.value) {
      return result.value;
    } else {
      isComplete = true;
    }
  }
  const readyRowCount = rows.length;
  const readyLength = isComplete ? textLength : rows[readyRowCount - 1].end;
  let nextLayout: RowLayout | undefined;
  return {
    rowCount: isComplete ? readyRowCount : Math.ceil((readyRowCount * textLength) / Math.max(1, readyLength)),
    containers,
    getRow: (rowIndex) => (rowIndex < readyRowCount ? rows[rowIndex] : undefined),
    findRowIndex: (offset) =>
      offset < readyLength
        ? Math.max(0, countItemsBefore(rows, (row) => row.start <= offset) - 1)
        : undefined,
    layOutNextSlice: isComplete
      ? undefined
      : () => (nextLayout ??= layOutSlice(rowIterator, textLength, rows, containers)),
  };
}
