import { useEffect, useMemo, useState } from 'react';

import type { InspectedPayload, PayloadFormat } from '../../services/payloads/inspectPayload';
import { completeLayout } from '../../services/payloads/layout/completeLayout';
import { getBytesPerRow, layOutHex } from '../../services/payloads/layout/hexLayout';
import { layOutJson } from '../../services/payloads/layout/jsonLayout';
import type { RowLayout } from '../../services/payloads/layout/rowLayout';
import { layOutText } from '../../services/payloads/layout/textLayout';
import { decodeText, type TextEncoding } from '../../services/payloads/textEncoding';
import { SPACING } from '../theme/tokens';
import { HEX_ROW_PADDING } from './HexRow';
import { CHEVRON_WIDTH } from './TextRow';
import { useRowMetrics } from './useRowMetrics';

const MIN_LINE_NUMBER_DIGIT_COUNT = 3;
const MIN_COLUMN_COUNT = 6;

/** What the rows of one view are drawn from. */
export type RowSource =
  | { kind: 'text'; text: string; columnCount: number; lineNumberWidth: number }
  | { kind: 'hex'; bytes: Uint8Array; bytesPerRow: number };

function createTextSource(text: string, width: number, characterWidth: number): RowSource {
  // The line count depends on the wrapping, so the gutter is sized for lines of two characters.
  const digitCount = Math.max(MIN_LINE_NUMBER_DIGIT_COUNT, String(Math.ceil(text.length / 2)).length);
  const lineNumberWidth = SPACING.xs + digitCount * characterWidth;
  const textWidth = width - lineNumberWidth - CHEVRON_WIDTH - SPACING.xs;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(textWidth / characterWidth));
  return { kind: 'text', text, columnCount, lineNumberWidth };
}

function createHexSource(bytes: Uint8Array, width: number, characterWidth: number): RowSource {
  const columnCount = Math.floor((width - 2 * HEX_ROW_PADDING) / characterWidth);
  return { kind: 'hex', bytes, bytesPerRow: getBytesPerRow(bytes.length, columnCount) };
}

function layOutFirstSlice(source: RowSource, format: PayloadFormat): RowLayout {
  if (source.kind === 'hex') {
    return layOutHex(source.bytes.length, source.bytesPerRow);
  }
  return (format === 'json' ? layOutJson : layOutText)(source.text, source.columnCount);
}

/** Lays out the first rows at once, and the others in slices between frames. */
export function usePayloadLayout(
  payload: InspectedPayload,
  format: PayloadFormat,
  encoding: TextEncoding,
  width: number,
): { source: RowSource; layout: RowLayout } {
  const { characterWidth } = useRowMetrics();
  const source = useMemo(() => {
    if (format === 'hex') {
      return createHexSource(payload.shownBytes, width, characterWidth);
    }
    const text = (encoding === 'utf8' ? payload.text : undefined) ?? decodeText(payload.shownBytes, encoding);
    return createTextSource(text, width, characterWidth);
  }, [payload, format, encoding, width, characterWidth]);

  const firstLayout = useMemo(() => layOutFirstSlice(source, format), [source, format]);
  const [progress, setProgress] = useState({ firstLayout, layout: firstLayout });
  const layout = progress.firstLayout === firstLayout ? progress.layout : firstLayout;

  useEffect(
    () => completeLayout(firstLayout, (nextLayout) => setProgress({ firstLayout, layout: nextLayout })),
    [firstLayout],
  );

  return { source, layout };
}
