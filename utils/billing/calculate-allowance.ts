import { millisecondsInMinute } from 'date-fns/constants';
import type { ClockReading, EntitlementRecord } from '@/types/billing.types';

/** Automatic time corrections are far smaller than this. */
const CLOCK_TOLERANCE_MS = 5 * millisecondsInMinute;

/**
 * Returns the milliseconds of offline allowance left at `now`. Elapsed time is the larger of the
 * wall clock's and the uptime's advance, so setting the clock back returns none of it.
 */
export function calculateAllowance(
  { allowanceMs, updatedAt }: EntitlementRecord,
  now: ClockReading,
): number {
  const hasRebooted = now.uptimeMs < updatedAt.uptimeMs;
  const uptimeElapsedMs = hasRebooted ? now.uptimeMs : now.uptimeMs - updatedAt.uptimeMs;
  const wallElapsedMs = now.epochMs - updatedAt.epochMs;
  const isClockSetBack = wallElapsedMs < uptimeElapsedMs - CLOCK_TOLERANCE_MS;

  // Neither clock covers the time before the reboot, so only a successful check restores Plus.
  if (hasRebooted && isClockSetBack) return 0;
  return Math.max(0, allowanceMs - Math.max(wallElapsedMs, uptimeElapsedMs));
}
