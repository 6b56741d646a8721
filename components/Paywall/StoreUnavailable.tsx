import type { ReactNode } from 'react';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { PlusPlanCard } from '@/components/Plus/PlusPlanCard';
import { useStoredValue } from '@/hooks/useStoredValue';
import { entitlementStore } from '@/store/entitlement-store';

/** A buyer whose offline allowance has expired sees their paused plan instead of the store error. */
export function StoreUnavailable(): ReactNode {
  if (useStoredValue(entitlementStore)?.entitlement) return <PlusPlanCard />;
  return (
    <EmptyState
      icon="cloud-offline"
      tone="neutral"
      title="The store isn’t available"
      message="Check that you’re online and signed in to your phone’s app store."
    />
  );
}
