import type { ReactNode } from 'react';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { PlusPlanCard } from '@/components/Plus/PlusPlanCard';
import { useStoredValue } from '@/hooks/useStoredValue';
import { entitlementStore } from '@/store/entitlement-store';

/** A buyer whose offline allowance has run out sees their paused plan, not a sales failure. */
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
