import { useSyncExternalStore } from 'react';
import { readPlusAccess } from '@/hooks/plus/read-plus-access';
import { useBillingSessionStore } from '@/store/billing-session-store';
import { entitlementStore } from '@/store/entitlement-store';
import type { PlusAccess } from '@/types/billing.types';

function subscribeToAccess(listener: () => void): () => void {
  const unsubscribeFromRecord = entitlementStore.subscribe(listener);
  const unsubscribeFromSession = useBillingSessionStore.subscribe(listener);
  return () => {
    unsubscribeFromRecord();
    unsubscribeFromSession();
  };
}

export function usePlusAccess(): PlusAccess {
  return useSyncExternalStore(subscribeToAccess, readPlusAccess);
}
