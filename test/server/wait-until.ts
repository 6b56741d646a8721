import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 45_000;

/** Polls `getValue` and returns its first truthy result. */
export async function waitUntil(getValue) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await sleep(10);
  }
  throw new Error(`Condition still false after ${TIMEOUT_MS} ms: ${getValue}`);
}
