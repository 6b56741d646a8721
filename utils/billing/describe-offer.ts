import { PLAN_LABELS } from '@/constants/billing';
import type { Product } from '@/types/billing.types';
import { formatCount } from '@/utils/text/format-count';

interface OfferText {
  readonly caption: string;
  readonly buttonLabel: string;
  readonly terms: string;
}

export function describeOffer({ plan, displayPrice, trialDays }: Product): OfferText {
  const { caption, period } = PLAN_LABELS[plan];
  const price = `${displayPrice} ${period}`;
  if (plan === 'lifetime')
    return { caption, buttonLabel: 'Buy lifetime', terms: `${price}. Nothing renews.` };

  const terms = `${price}. Renews until you cancel.`;
  if (!trialDays) return { caption, buttonLabel: 'Subscribe', terms };
  return {
    caption: `${formatCount(trialDays, 'day')} free`,
    buttonLabel: 'Start free trial',
    terms: `Then ${terms}`,
  };
}
