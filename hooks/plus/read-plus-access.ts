import { useBillingSessionStore } from '@/store/billing-session-store';
import { entitlementStore } from '@/store/entitlement-store';
import type { PlusAccess } from '@/types/billing.types';
import { getPlusAccess } from '@/utils/billing/get-plus-access';

/** For event handlers. An action that resumes after a purchase has closed over a stale `hasPlus`. */
export function readPlusAccess(): PlusAccess {
  const { hasCheckedSinceLaunch } = useBillingSessionStore.getState();
  return getPlusAccess(entitlementStore.getValue(), hasCheckedSinceLaunch);
}
