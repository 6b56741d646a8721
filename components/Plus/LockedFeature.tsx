import type { ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { openPaywall } from '@/hooks/plus/open-paywall';
import { usePlusFeatures } from '@/hooks/plus/usePlusFeatures';
import { useRestorePurchases } from '@/hooks/plus/useRestorePurchases';
import { useStoredValue } from '@/hooks/useStoredValue';
import { entitlementStore } from '@/store/entitlement-store';
import type { PlusFeature } from '@/types/billing.types';
import { describePlanStatus } from '@/utils/billing/describe-plan-status';

/** Offers Plus to a free user, and a new check to a buyer whose offline allowance has run out. */
export function LockedFeature({ feature }: { readonly feature: PlusFeature }): ReactNode {
  const plusFeatures = usePlusFeatures();
  const record = useStoredValue(entitlementStore);
  const { isRestoring, restorePurchases } = useRestorePurchases();

  if (record?.entitlement) {
    const { detail } = describePlanStatus(record.entitlement, record);
    return (
      <EmptyState icon="cloud-offline" tone="warning" title="Plus is paused" message={detail}>
        <Button label="Restore Plus" isLoading={isRestoring} onPress={restorePurchases} />
      </EmptyState>
    );
  }

  const { reason, description } = plusFeatures[feature];
  return (
    <EmptyState icon="lock-closed" title={reason} message={description}>
      <Button label="See Plus plans" onPress={() => openPaywall(feature)} />
    </EmptyState>
  );
}
