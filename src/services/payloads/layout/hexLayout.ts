import type { RowLayout } from './rowLayout';

const BYTES_PER_ROW_OPTIONS = [32, 16, 8, 4, 2];
const MIN_OFFSET_DIGIT_COUNT = 4;
/** Two hex digits, a space and one ASCII character. */
const COLUMNS_PER_BYTE = 4;

export function getOffsetDigitCount(byteCount: number): number {
  return Math.max(MIN_OFFSET_DIGIT_COUNT, (byteCount - 1).toString(16).length);
}

/** Returns the largest power of two for which offset, hex and ASCII columns fit in `columnCount`. */
export function getBytesPerRow(byteCount: number, columnCount: number): number {
  const availableColumnCount = columnCount - getOffsetDigitCount(byteCount) - 1;
  return BYTES_PER_ROW_OPTIONS.find((option) => option * COLUMNS_PER_BYTE <= availableColumnCount) ?? 1;
}

export function layOutHex(byteCount: number, bytesPerRow: number): RowLayout {
  return {
    rowCount: Math.ceil(byteCount / bytesPerRow),
    getRow: (rowIndex) => ({
      start: rowIndex * bytesPerRow,
      end: Math.min(byteCount, (rowIndex + 1) * bytesPerRow),
    }),
    findRowIndex: (offset) => (offset < byteCount ? Math.floor(offset / bytesPerRow) : undefined),
  };
}
