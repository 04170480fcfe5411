import { type JsonLine, readJsonLines } from '../jsonLines';
import { MAX_JSON_DEPTH, skipWhitespace } from '../jsonScanner';
import { type JsonContainer, layOutSlice, type PayloadRow, type RowLayout } from './rowLayout';
import { layOutText } from './textLayout';
import { findRowEnd } from './wrapText';

const COLUMNS_PER_LEVEL = 2;

interface OpenContainer {
  readonly path: string;
  readonly firstChildRowIndex: number;
  childCount: number;
}

/** Returns a row's indent in columns. Deep levels stop at half the width, to leave room for the text. */
export function getJsonIndent(depth: number, isContinuation: boolean, columnCount: number): number {
  return Math.min((depth + (isContinuation ? 1 : 0)) * COLUMNS_PER_LEVEL, Math.floor(columnCount / 2));
}

/** Returns a path that names the same node in the topic's other messages, so that it stays collapsed. */
function createContainerPath(text: string, line: JsonLine, parent: OpenContainer | undefined): string {
  return parent ? `${parent.path}/${text.slice(line.start, line.keyEnd) || parent.childCount}` : '$';
}

function findJsonRowEnd(
  text: string,
  line: JsonLine,
  start: number,
  lineEnd: number,
  columnCount: number,
): number {
  // One column is reserved for the space that is added after a colon.
  const rowColumnCount = columnCount - getJsonIndent(line.depth, start > line.start, columnCount) - 1;
  const end = findRowEnd(text, start, lineEnd, rowColumnCount);
  if (end === lineEnd || start >= line.valueStart || end <= line.valueStart) {
    return end;
  }
  // The start of the value is a better break than the middle of a short value or of a word.
  const valueFitsNextRow = findJsonRowEnd(text, line, line.valueStart, lineEnd, columnCount) === lineEnd;
  const splitsWord = text[end - 1] !== ' ' && line.valueStart - start > rowColumnCount / 2;
  return valueFitsNextRow || splitsWord ? line.valueStart : end;
}

function exceedsDepthLimit(text: string, line: JsonLine): boolean {
  return line.depth >= MAX_JSON_DEPTH && '{['.includes(text[line.valueStart]);
}

function markTooDeep(layout: RowLayout): RowLayout {
  const { layOutNextSlice } = layout;
  return {
    ...layout,
    isTooDeep: true,
    layOutNextSlice: layOutNextSlice && (() => markTooDeep(layOutNextSlice())),
  };
}

function* generateJsonRows(
  text: string,
  columnCount: number,
  containers: Map<string, JsonContainer>,
): Generator<PayloadRow, RowLayout | void> {
  const openContainers: OpenContainer[] = [];
  let rowIndex = 0;
  let lineNumber = 0;
  for (const jsonLine of readJsonLines(text)) {
    if (exceedsDepthLimit(text, jsonLine)) {
      return markTooDeep(layOutText(text, columnCount));
    }
    const { kind, depth } = jsonLine;
    const parent = openContainers[openContainers.length - 1];
    let containerPath = kind === 'open' ? createContainerPath(text, jsonLine, parent) : undefined;
    if (containerPath !== undefined && containers.has(containerPath)) {
      containerPath += `#${parent.childCount}`; // A repeated key.
    }

    lineNumber += 1;
    const lineEnd = jsonLine.hasComma ? skipWhitespace(text, jsonLine.valueEnd) + 1 : jsonLine.valueEnd;
    let start = jsonLine.start;
    do {
      const isContinuation = start > jsonLine.start;
      const end = findJsonRowEnd(text, jsonLine, start, lineEnd, columnCount);
      yield { start, end, lineNumber: isContinuation ? undefined : lineNumber, jsonLine, containerPath };
      rowIndex += 1;
      start = end;
    } while (start < lineEnd);

    if (kind === 'close') {
      const { path, firstChildRowIndex, childCount } = parent;
      containers.set(path, { depth, firstChildRowIndex, closingRowIndex: rowIndex - 1, childCount });
      openContainers.pop();
    } else if (parent) {
      parent.childCount += 1;
    }
    if (containerPath !== undefined) {
      containers.set(containerPath, { depth, firstChildRowIndex: rowIndex });
      openContainers.push({ path: containerPath, firstChildRowIndex: rowIndex, childCount: 0 });
    }
  }
}

/** Pretty-prints valid JSON, or a prefix of it, into rows of `columnCount` columns. */
export function layOutJson(text: string, columnCount: number): RowLayout {
  const containers = new Map<string, JsonContainer>();
  return layOutSlice(generateJsonRows(text, columnCount, containers), text.length, [], containers);
}
