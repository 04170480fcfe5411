import { countItemsBefore, type JsonContainer, type RowLayout } from './rowLayout';

/** A run of hidden rows, from `start` up to `end` in the row indexes of the expanded layout. */
interface HiddenRun {
  readonly start: number;
  readonly end: number;
  /** The index, in the collapsed layout, of the first row after the run. */
  readonly visibleIndex: number;
}

function getHiddenRowEnd(container: JsonContainer, layout: RowLayout): number {
  return container.closingRowIndex === undefined ? layout.rowCount : container.closingRowIndex + 1;
}

function listHiddenRuns(layout: RowLayout, collapsedPaths: ReadonlySet<string>): HiddenRun[] {
  const containers = [...collapsedPaths]
    .flatMap((path) => layout.containers?.get(path) ?? [])
    .sort((first, second) => first.firstChildRowIndex - second.firstChildRowIndex);
  const runs: HiddenRun[] = [];
  let previousRun: HiddenRun = { start: 0, end: 0, visibleIndex: 0 };
  for (const container of containers) {
    const start = container.firstChildRowIndex;
    if (start > previousRun.end) {
      const visibleIndex = previousRun.visibleIndex + start - previousRun.end;
      previousRun = { start, end: getHiddenRowEnd(container, layout), visibleIndex };
      runs.push(previousRun);
    }
  }
  return runs;
}

/** Returns `layout` without the children and the closing row of each collapsed container. */
export function collapseLayout(layout: RowLayout, collapsedPaths: ReadonlySet<string>): RowLayout {
  const runs = listHiddenRuns(layout, collapsedPaths);
  if (runs.length === 0) {
    return layout;
  }

  /** A hidden row maps to the row that opens its container. */
  function getVisibleIndex(rowIndex: number): number {
    const run = runs[countItemsBefore(runs, ({ start }) => start <= rowIndex) - 1];
    return run ? run.visibleIndex + Math.max(-1, rowIndex - run.end) : rowIndex;
  }

  return {
    ...layout,
    rowCount: getVisibleIndex(layout.rowCount),
    getRow(visibleIndex) {
      const run = runs[countItemsBefore(runs, (candidate) => candidate.visibleIndex <= visibleIndex) - 1];
      return layout.getRow(run ? run.end + visibleIndex - run.visibleIndex : visibleIndex);
    },
    findRowIndex(offset) {
      const rowIndex = layout.findRowIndex(offset);
      return rowIndex === undefined ? undefined : getVisibleIndex(rowIndex);
    },
  };
}

/** Returns `collapsedPaths` without the containers that hide `offset`. */
export function expandToOffset(
  layout: RowLayout,
  collapsedPaths: ReadonlySet<string>,
  offset: number,
): ReadonlySet<string> {
  const rowIndex = layout.findRowIndex(offset) ?? -1;
  return new Set(
    [...collapsedPaths].filter((path) => {
      const container = layout.containers?.get(path);
      return (
        !container ||
        rowIndex < container.firstChildRowIndex ||
        rowIndex >= getHiddenRowEnd(container, layout)
      );
    }),
  );
}

/** Returns the paths of the containers directly below the root. */
export function listTopLevelPaths(layout: RowLayout): string[] {
  return [...(layout.containers ?? [])].filter(([, { depth }]) => depth === 1).map(([path]) => path);
}
