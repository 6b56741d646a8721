import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import { TRIAL_REMINDER_LEAD_DAYS } from '@/constants/billing';
import type { Subscription } from '@/types/billing.types';
import type { LocalNotification } from '@/types/device.types';

export const TRIAL_REMINDER_ID = 'trial-ending';

/** Returns null if no charge follows a trial, or if the reminder's time has passed. */
export function createTrialReminder(
  subscription: Subscription | undefined,
  now: Date,
): LocalNotification | null {
  if (!subscription?.trialEndsAt || !subscription.willRenew) return null;
  const date = subDays(subscription.trialEndsAt, TRIAL_REMINDER_LEAD_DAYS);
  if (date <= now) return null;
  return {
    id: TRIAL_REMINDER_ID,
    title: `Your free trial ends in ${TRIAL_REMINDER_LEAD_DAYS} days`,
    body: `Your ${subscription.plan} plan starts on ${format(subscription.trialEndsAt, 'MMMM d')}. If you don’t want it, cancel today.`,
    date,
    path: '/settings',
  };
}
