import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { settleDeferredAction } from '@/hooks/plus/open-paywall';
import { purchaseProduct } from '@/hooks/plus/purchase-product';
import { refreshEntitlement } from '@/hooks/plus/refresh-entitlement';
import { usePlusAccess } from '@/hooks/plus/usePlusAccess';
import { useAction } from '@/hooks/useAction';
import { useNavigateBack } from '@/hooks/useNavigateBack';
import { useServices } from '@/hooks/useServices';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useBillingSessionStore } from '@/store/billing-session-store';
import { entitlementStore } from '@/store/entitlement-store';
import type { Plan, Product, PurchaseResult } from '@/types/billing.types';

interface Paywall {
  /** The plan to present as owned. It does not change while a purchase closes the paywall. */
  readonly ownedPlan: Plan | null;
  readonly purchaseStatus: PurchaseResult['status'] | null;
  readonly isPurchasing: boolean;
  readonly buyProduct: (product: Product) => void;
}

/** Runs a purchase, and closes the paywall once a purchase, restore or approval unlocks Plus. */
export function usePaywall(): Paywall {
  const navigateBack = useNavigateBack();
  const services = useServices();
  const access = usePlusAccess();
  const isFocused = useIsFocused();
  const entitlement = useStoredValue(entitlementStore)?.entitlement;
  const hasPendingPurchase = useBillingSessionStore((session) => session.pendingPlan !== null);
  const { isRunning, runAction } = useAction();
  const [wasLocked] = useState(access === 'locked');
  const [planBeforePurchase, setPlanBeforePurchase] = useState<Plan | null>(null);
  const [purchaseStatus, setPurchaseStatus] = useState<Paywall['purchaseStatus']>(
    hasPendingPurchase ? 'pending' : null,
  );

  const isUnlocked = access === 'unlocked';
  const isComplete = !isRunning && (purchaseStatus === 'purchased' || (wasLocked && isUnlocked));
  const activePlan = isUnlocked && entitlement ? entitlement.plan : null;

  useEffect(() => {
    void refreshEntitlement(services);
    return settleDeferredAction;
  }, [services]);

  useEffect(() => {
    if (isComplete && isFocused) navigateBack();
  }, [isComplete, isFocused, navigateBack]);

  const buyProduct = (product: Product): void =>
    void runAction(async () => {
      setPlanBeforePurchase(activePlan);
      setPurchaseStatus(null);
      setPurchaseStatus(await purchaseProduct(services, product));
    });

  return {
    ownedPlan: isRunning || isComplete ? planBeforePurchase : activePlan,
    purchaseStatus: purchaseStatus === 'pending' && !hasPendingPurchase ? null : purchaseStatus,
    isPurchasing: isRunning,
    buyProduct,
  };
}
