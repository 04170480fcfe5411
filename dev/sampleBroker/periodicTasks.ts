export interface PeriodicTask {
  intervalMs: number;
  run(runIndex: number): unknown;
}

/** Runs each task at once and then at its interval. Returns the function that stops them. */
export function startPeriodicTasks(tasks: PeriodicTask[]): () => void {
  const timers = tasks.map(({ intervalMs, run }) => {
    let runIndex = 0;
    run(runIndex);
    return setInterval(() => run((runIndex += 1)), intervalMs);
  });
  return () => timers.forEach(clearInterval);
}

/** Returns a deterministic reading that drifts around `mean` by up to `amplitude`. */
export function createReading(runIndex: number, mean: number, amplitude: number, decimalCount = 1): number {
  const offset = 0.8 * Math.sin(runIndex / 9) + 0.2 * Math.sin(runIndex * 1.3);
  return Number((mean + amplitude * offset).toFixed(decimalCount));
}
