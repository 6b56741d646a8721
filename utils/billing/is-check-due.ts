import type { ClockReading, EntitlementRecord } from '@/types/billing.types';
import { calculateAllowance } from '@/utils/billing/calculate-allowance';

/** True if the offline allowance, the trial or the paid period has ended since the last check. */
export function isCheckDue(record: EntitlementRecord | null, now: ClockReading): boolean {
  if (!record?.entitlement || record.allowanceMs === 0) return false;
  if (calculateAllowance(record, now) === 0) return true;

  const { subscription } = record.entitlement;
  const endsAt = subscription?.periodEndsAt ?? subscription?.trialEndsAt;
  if (!endsAt) return false;
  const endMs = Date.parse(endsAt);
  return record.updatedAt.epochMs < endMs && endMs <= now.epochMs;
}
