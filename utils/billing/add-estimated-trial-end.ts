import { millisecondsInDay } from 'date-fns/constants';
import type { Entitlement, EntitlementRecord, Subscription } from '@/types/billing.types';

/** Google Play reports no trial end, so it is estimated once from the offer and then carried over. */
export function addEstimatedTrialEnd(
  entitlement: Entitlement,
  record: EntitlementRecord | null,
): Entitlement {
  const { subscription } = entitlement;
  if (!record || !subscription || subscription.periodEndsAt) return entitlement;
  const trialEndsAt = estimateTrialEnd(subscription, record);
  return { ...entitlement, subscription: { ...subscription, trialEndsAt } };
}

function estimateTrialEnd(
  { purchasedAt }: Subscription,
  { entitlement, offeredTrialDays }: EntitlementRecord,
): string | undefined {
  const storedSubscription = entitlement?.subscription;
  if (storedSubscription?.purchasedAt === purchasedAt) return storedSubscription.trialEndsAt;
  if (!offeredTrialDays) return undefined;
  return new Date(Date.parse(purchasedAt) + offeredTrialDays * millisecondsInDay).toISOString();
}
