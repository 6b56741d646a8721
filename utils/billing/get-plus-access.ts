import type { EntitlementRecord, PlusAccess } from '@/types/billing.types';

/**
 * Reads no clock: only a finished check deducts elapsed time from the allowance. A paying user
 * who returns after a month therefore sees no lock while the check is pending.
 */
export function getPlusAccess(
  record: EntitlementRecord | null,
  hasCheckedSinceLaunch: boolean,
): PlusAccess {
  if (record?.entitlement && record.allowanceMs > 0) return 'unlocked';
  const isKnownFree = record?.entitlement === null;
  return isKnownFree || hasCheckedSinceLaunch ? 'locked' : 'checking';
}
