/** Half a frame at 60 Hz, which leaves the other half for rendering. */
const SLICE_DURATION_MS = 8;

export interface SlicedTask {
  /** Starts running steps, unless they are running already. */
  start(): void;
  /** Runs no further step until `start` is called again. */
  stop(): void;
}

/**
 * Runs `runStep` until it returns false, and yields to the event loop between slices. A step must
 * take well under a slice. `onSliceEnd` receives whether the work is complete.
 */
export function createSlicedTask(
  runStep: () => boolean,
  onSliceEnd: (isComplete: boolean) => void,
): SlicedTask {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runSlice(): void {
    const deadline = performance.now() + SLICE_DURATION_MS;
    let hasMoreWork = runStep();
    while (hasMoreWork && performance.now() < deadline) {
      hasMoreWork = runStep();
    }
    timer = hasMoreWork ? setTimeout(runSlice, 0) : undefined;
    onSliceEnd(!hasMoreWork);
  }

  return {
    start() {
      timer ??= setTimeout(runSlice, 0);
    },
    stop() {
      clearTimeout(timer);
      timer = undefined;
    },
  };
}
