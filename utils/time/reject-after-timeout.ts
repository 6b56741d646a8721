/** Settles as `operation` does, or rejects after `timeoutMs`. The operation is not cancelled. */
export function rejectAfterTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`Operation exceeded ${timeoutMs} ms`)),
      timeoutMs,
    );
    operation.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
