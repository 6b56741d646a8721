import { useEffect } from 'react';
import { announcePurchase } from '@/hooks/plus/announce-purchase';
import { readClocks } from '@/hooks/plus/read-clocks';
import { refreshEntitlement } from '@/hooks/plus/refresh-entitlement';
import { syncTrialReminder } from '@/hooks/plus/sync-trial-reminder';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useServices } from '@/hooks/useServices';
import { useBillingSessionStore } from '@/store/billing-session-store';
import { entitlementStore } from '@/store/entitlement-store';
import type { Services } from '@/types/services.types';
import { isCheckDue } from '@/utils/billing/is-check-due';

/** A poll only reads the clocks. One long timer would miss a change of the date. */
const EXPIRY_POLL_INTERVAL_MS = 10_000;

function announceApprovedPurchase(services: Services): void {
  const { pendingPlan } = useBillingSessionStore.getState();
  if (pendingPlan !== entitlementStore.getValue()?.entitlement?.plan) return;
  useBillingSessionStore.setState({ pendingPlan: null });
  void announcePurchase(services);
}

/** Checks the entitlement on launch, on foreground, on a store event and when it expires. */
export function useEntitlementSync(): void {
  const services = useServices();
  const isForeground = useIsForeground();

  useEffect(
    () =>
      entitlementStore.subscribe(() => {
        void syncTrialReminder(services);
        announceApprovedPurchase(services);
      }),
    [services],
  );

  useEffect(
    () => services.billing.addChangeListener(() => void refreshEntitlement(services)),
    [services],
  );

  useEffect(() => {
    if (!isForeground) return;
    void refreshEntitlement(services);
    const intervalId = setInterval(() => {
      if (isCheckDue(entitlementStore.getValue(), readClocks(services)))
        void refreshEntitlement(services);
    }, EXPIRY_POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isForeground, services]);
}
