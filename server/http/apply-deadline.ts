import { errorCodes } from 'fastify';

/** Below the app's 15 s timeout, so the app always receives an answer. */
const DEADLINE_MS = 12_000;

/**
 * Rejects with a 503 error if `operation` is still pending at the deadline, without cancelling it.
 * Fastify 5.12's `handlerTimeout` is no substitute: its timer stops once a request body is read.
 */
export function applyDeadline<Result>(operation: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new errorCodes.FST_ERR_HANDLER_TIMEOUT()), DEADLINE_MS);
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
