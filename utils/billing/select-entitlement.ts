import type { Entitlement } from '@/types/billing.types';
import type { OwnedPurchase } from '@/types/store-billing.types';

/** Lifetime takes precedence. Of several subscriptions, one that will charge again is reported. */
export function selectEntitlement(purchases: readonly OwnedPurchase[]): Entitlement | null {
  const subscriptions = purchases.filter((purchase) => purchase.plan !== 'lifetime');
  const subscription = subscriptions.find(({ willRenew }) => willRenew) ?? subscriptions.at(0);
  if (purchases.some(({ plan }) => plan === 'lifetime')) return { plan: 'lifetime', subscription };
  return subscription ? { plan: subscription.plan, subscription } : null;
}
