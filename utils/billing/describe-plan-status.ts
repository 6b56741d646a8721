import { format } from 'date-fns/format';
import { OFFLINE_ALLOWANCE_DAYS } from '@/constants/billing';
import type { Entitlement, EntitlementRecord, Subscription } from '@/types/billing.types';

export interface PlanStatus {
  readonly state: 'active' | 'trial' | 'ending' | 'paused';
  readonly detail: string;
}

/** Describes `entitlement` as of the last check in `record`. */
export function describePlanStatus(
  { plan, subscription }: Entitlement,
  { allowanceMs, updatedAt }: EntitlementRecord,
): PlanStatus {
  if (allowanceMs === 0) {
    return {
      state: 'paused',
      detail: `Plus works offline for up to ${OFFLINE_ALLOWANCE_DAYS} days. Go online so we can confirm your plan.`,
    };
  }
  if (plan === 'lifetime' || !subscription) return { state: 'active', detail: 'Yours for good' };
  return describeSubscription(subscription, updatedAt.epochMs);
}

function describeSubscription(subscription: Subscription, nowMs: number): PlanStatus {
  const trialEndDay = formatFutureDay(subscription.trialEndsAt, nowMs);
  const endDay = trialEndDay ?? formatFutureDay(subscription.periodEndsAt, nowMs);

  if (!subscription.willRenew) {
    const ending = endDay ? `Ends on ${endDay}` : 'Ends with the current period';
    return { state: 'ending', detail: `${ending}. You won’t be charged.` };
  }
  if (trialEndDay)
    return {
      state: 'trial',
      detail: `Free until ${trialEndDay}, then billed ${subscription.plan}`,
    };
  return { state: 'active', detail: endDay ? `Renews on ${endDay}` : 'Renews until you cancel' };
}

/** A past end date, as in a grace period, is not shown. */
function formatFutureDay(timestamp: string | undefined, nowMs: number): string | null {
  return timestamp && Date.parse(timestamp) > nowMs ? format(timestamp, 'MMM d, yyyy') : null;
}
