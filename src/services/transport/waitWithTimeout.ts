import { SocketError } from './SocketError';

/**
 * Settles as `operation` does, or rejects with `timeout` or `aborted`. It does not cancel
 * `operation`: the caller closes its socket.
 */
export function waitWithTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
  signal: AbortSignal | undefined,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => fail(new SocketError('timeout', `No response within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );

    function removeListeners(): void {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
    function fail(error: unknown): void {
      removeListeners();
      reject(error);
    }
    function abort(): void {
      fail(new SocketError('aborted', 'The connection attempt was aborted'));
    }

    signal?.addEventListener('abort', abort);
    if (signal?.aborted) abort();
    operation.then((result) => {
      removeListeners();
      resolve(result);
    }, fail);
  });
}
