import { rejectAfterTimeout } from '@/utils/time/reject-after-timeout';

/** Android leaves a picture's promise pending forever if the camera is not bound. */
const OPERATION_TIMEOUT_MS = 5000;

/** Settles as `operation` does, or rejects as soon as `signal` aborts or the timeout passes. */
export function waitForOperation<Result>(
  operation: Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new Error('Camera operation aborted'));
    if (signal?.aborted) handleAbort();
    signal?.addEventListener('abort', handleAbort);
    rejectAfterTimeout(operation, OPERATION_TIMEOUT_MS)
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', handleAbort));
  });
}
