import type { ReactNode } from 'react';
import { Notice } from '@/components/Feedback/Notice';
import { RowGroup } from '@/components/List/RowGroup';
import { ManageSubscriptionRow } from '@/components/Plus/ManageSubscriptionRow';
import { PlusPlanCard } from '@/components/Plus/PlusPlanCard';
import { useStoredValue } from '@/hooks/useStoredValue';
import { entitlementStore } from '@/store/entitlement-store';

/** The paywall's body for a user who has Plus. */
export function OwnedPlan(): ReactNode {
  const { plan, subscription } = useStoredValue(entitlementStore)?.entitlement ?? {};
  return (
    <>
      {plan !== 'lifetime' && subscription?.willRenew && (
        <Notice
          tone="accent"
          title="Switching to lifetime?"
          message={`Buying it doesn’t cancel your ${subscription.plan} plan. We’ll help you cancel it afterward.`}
        />
      )}
      <PlusPlanCard />
      {subscription && (
        <RowGroup>
          <ManageSubscriptionRow />
        </RowGroup>
      )}
    </>
  );
}
