import { millisecondsInDay } from 'date-fns/constants';
import { OFFLINE_ALLOWANCE_DAYS } from '@/constants/billing';
import type { ClockReading, EntitlementCheck, EntitlementRecord } from '@/types/billing.types';
import { addEstimatedTrialEnd } from '@/utils/billing/add-estimated-trial-end';
import { calculateAllowance } from '@/utils/billing/calculate-allowance';

/** Returns the record after `check`. `record` is null before the first check of an install. */
export function applyEntitlementCheck(
  record: EntitlementRecord | null,
  check: EntitlementCheck,
  now: ClockReading,
): EntitlementRecord {
  if (check.status === 'active') {
    return {
      entitlement: addEstimatedTrialEnd(check.entitlement, record),
      allowanceMs: OFFLINE_ALLOWANCE_DAYS * millisecondsInDay,
      updatedAt: now,
    };
  }
  if (check.status === 'unknown' && record) {
    return { ...record, allowanceMs: calculateAllowance(record, now), updatedAt: now };
  }
  return { ...record, entitlement: null, allowanceMs: 0, updatedAt: now };
}
