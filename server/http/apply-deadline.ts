import { errorCodes } from 'fastify';
import { rejectAfterTimeout } from '@/utils/time/reject-after-timeout';

/** Below the app's 15 s timeout, so the app always receives a response. */
const DEADLINE_MS = 12_000;

/**
 * Rejects with a 503 error if `operation` is still pending at the deadline, without cancelling it.
 * Fastify 5.12's `handlerTimeout` is no substitute: its timer stops once a request body is read.
 */
export async function applyDeadline<Result>(operation: Promise<Result>): Promise<Result> {
  // `allSettled` never rejects, so only the timeout becomes a 503.
  await rejectAfterTimeout(Promise.allSettled([operation]), DEADLINE_MS).catch(() => {
    throw new errorCodes.FST_ERR_HANDLER_TIMEOUT();
  });
  return operation;
}
