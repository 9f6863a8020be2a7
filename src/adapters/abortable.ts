/** Starts `operation` unless `signal` is aborted, and stops waiting for it as soon as it is. */
export function runAbortable<Result>(
  operation: () => Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void => reject(new Error('The operation was aborted'));
    if (signal.aborted) return rejectAsAborted();
    signal.addEventListener('abort', rejectAsAborted);
    operation().then(resolve, reject);
  });
}
