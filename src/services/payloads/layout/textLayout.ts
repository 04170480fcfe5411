import { layOutSlice, type PayloadRow, type RowLayout } from './rowLayout';
import { findRowEnd } from './wrapText';

function* generateTextRows(text: string, columnCount: number): Generator<PayloadRow, void> {
  let start = 0;
  for (let lineNumber = 1; start < text.length; lineNumber += 1) {
    const lineFeedOffset = text.indexOf('\n', start);
    const nextLineStart = lineFeedOffset === -1 ? text.length : lineFeedOffset + 1;
    const lineBreakLength = lineFeedOffset === -1 ? 0 : text[lineFeedOffset - 1] === '\r' ? 2 : 1;
    const lineEnd = nextLineStart - lineBreakLength;
    const lineStart = start;
    do {
      const end = findRowEnd(text, start, lineEnd, columnCount);
      yield { start, end, lineNumber: start === lineStart ? lineNumber : undefined };
      start = end;
    } while (start < lineEnd);
    start = nextLineStart;
  }
}

/** Splits `text` at line breaks and wraps each line at `columnCount` columns. */
export function layOutText(text: string, columnCount: number): RowLayout {
  return layOutSlice(generateTextRows(text, columnCount), text.length, []);
}
