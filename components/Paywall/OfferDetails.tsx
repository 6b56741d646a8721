import type { ReactNode } from 'react';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { TrialTimeline } from '@/components/Paywall/TrialTimeline';
import type { Product } from '@/types/billing.types';

/** When the buyer pays for `product`. Only a plan with a trial has the timeline. */
export function OfferDetails({ product }: { readonly product: Product }): ReactNode {
  const { plan, displayPrice, trialDays } = product;
  if (trialDays) return <TrialTimeline trialDays={trialDays} displayPrice={displayPrice} />;
  return (
    <RowGroup>
      <ListRow
        icon="lock-open"
        title={`${displayPrice} today`}
        subtitle="Everything in Plus, right away"
      />
      {plan === 'lifetime' ? (
        <ListRow
          icon="infinite"
          title="Yours for good"
          subtitle="No subscription to keep track of"
        />
      ) : (
        <ListRow icon="repeat" title={`Renews ${plan}`} subtitle="Cancel any time in Settings" />
      )}
    </RowGroup>
  );
}
