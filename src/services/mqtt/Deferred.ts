/** A promise that is settled from outside. Settling it clears its timeout, and only the first call counts. */
export class Deferred<Value> {
  readonly promise: Promise<Value>;
  private resolvePromise!: (value: Value) => void;
  private rejectPromise!: (error: unknown) => void;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor() {
    this.promise = new Promise((resolve, reject) => {
      this.resolvePromise = resolve;
      this.rejectPromise = reject;
    });
  }

  /** Calls `onTimeout` unless the promise is settled within `timeoutMs`. Replaces an earlier timeout. */
  startTimeout(timeoutMs: number, onTimeout: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(onTimeout, timeoutMs);
  }

  resolve(value: Value): void {
    clearTimeout(this.timer);
    this.resolvePromise(value);
  }

  reject(error: unknown): void {
    clearTimeout(this.timer);
    this.rejectPromise(error);
  }
}
