/** Android leaves a picture's promise pending forever if the camera is not bound. */
const OPERATION_TIMEOUT_MS = 5000;

/** Settles as `operation` does, or rejects as soon as `signal` aborts or the timeout passes. */
export function waitForOperation<Result>(
  operation: Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new Error('Camera operation aborted'));
    const timeoutId = setTimeout(
      () => reject(new Error(`Camera operation exceeded ${OPERATION_TIMEOUT_MS} ms`)),
      OPERATION_TIMEOUT_MS,
    );
    if (signal?.aborted) handleAbort();
    signal?.addEventListener('abort', handleAbort);
    operation.then(resolve, reject).finally(() => {
      clearTimeout(timeoutId);
      signal?.removeEventListener('abort', handleAbort);
    });
  });
}
