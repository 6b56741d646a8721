import type { Duration } from 'date-fns';
import type { Product, SubscriptionPlan } from '@/types/billing.types';
import type { PlayOffer, PlayProduct } from '@/types/store-billing.types';
import { countPeriodDays } from '@/utils/billing/count-period-days';
import { findPlan } from '@/utils/billing/find-plan';

const BILLING_PERIODS = { monthly: 'P1M', yearly: 'P1Y' } as const;

export function mapPlayProducts(products: readonly PlayProduct[], now: Date): Product[] {
  return products.flatMap(
    ({ productId, oneTimeFormattedPrice, subscriptionOffers }): Product | [] => {
      const plan = findPlan([productId]);
      if (!plan) return [];
      if (plan === 'lifetime')
        return oneTimeFormattedPrice ? { plan, displayPrice: oneTimeFormattedPrice } : [];

      const offer = selectPlayOffer(subscriptionOffers, plan);
      if (!offer) return [];
      const [firstPhase, secondPhase] = offer.pricingPhases;
      if (!isTrialOffer(offer)) return { plan, displayPrice: firstPhase.formattedPrice };
      const trialDays = countPeriodDays(parsePeriod(firstPhase.billingPeriod), now);
      return { plan, displayPrice: secondPhase.formattedPrice, trialDays };
    },
  );
}

/**
 * Picks the free trial, which Play lists only for an eligible buyer, or else the base plan. The
 * paywall could not state the terms of any other offer, or of another billing period.
 */
export function selectPlayOffer(
  offers: readonly PlayOffer[],
  plan: SubscriptionPlan,
): PlayOffer | undefined {
  const planOffers = offers.filter(
    ({ pricingPhases }) => pricingPhases.at(-1)?.billingPeriod === BILLING_PERIODS[plan],
  );
  return (
    planOffers.find(isTrialOffer) ??
    planOffers.find(({ pricingPhases }) => pricingPhases.length === 1)
  );
}

function isTrialOffer({ pricingPhases }: PlayOffer): boolean {
  return pricingPhases.length === 2 && pricingPhases[0].priceAmountMicros === 0;
}

function parsePeriod(isoPeriod: string): Duration {
  const readCount = (designator: string): number =>
    Number(new RegExp(`(\\d+)${designator}`).exec(isoPeriod)?.[1] ?? 0);
  return {
    years: readCount('Y'),
    months: readCount('M'),
    weeks: readCount('W'),
    days: readCount('D'),
  };
}
