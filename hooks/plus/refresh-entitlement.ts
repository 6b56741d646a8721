import { readClocks } from '@/hooks/plus/read-clocks';
import { useBillingSessionStore } from '@/store/billing-session-store';
import { entitlementStore } from '@/store/entitlement-store';
import type { EntitlementCheck } from '@/types/billing.types';
import type { Services } from '@/types/services.types';
import { applyEntitlementCheck } from '@/utils/billing/apply-entitlement-check';

let lastSequenceNumber = 0;
let lastSuccessfulSequenceNumber = 0;

/** Queries the store for the entitlement and records the result. */
export async function refreshEntitlement(services: Services): Promise<void> {
  const sequenceNumber = ++lastSequenceNumber;
  await recordEntitlementCheck(services, await services.billing.getEntitlement(), sequenceNumber);
}

/** Ignores a check that began before the latest successful one, so that it cannot undo a purchase. */
export async function recordEntitlementCheck(
  services: Services,
  check: EntitlementCheck,
  sequenceNumber = ++lastSequenceNumber,
): Promise<void> {
  if (sequenceNumber < lastSuccessfulSequenceNumber) return;
  if (check.status !== 'unknown') lastSuccessfulSequenceNumber = sequenceNumber;
  await entitlementStore.updateValue((record) =>
    applyEntitlementCheck(record, check, readClocks(services)),
  );
  useBillingSessionStore.setState({ hasCheckedSinceLaunch: true });
}
