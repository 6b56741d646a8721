import type { Plan } from '@/types/billing.types';

/** In display order. */
export const PLANS: readonly Plan[] = ['monthly', 'yearly', 'lifetime'];

/** The same in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Readonly<Record<Plan, string>> = {
  monthly: 'com.swatchlight.app.plus.monthly',
  yearly: 'com.swatchlight.app.plus.yearly',
  lifetime: 'com.swatchlight.app.plus.lifetime',
};

export const PLAN_LABELS = {
  monthly: { name: 'Monthly', period: 'a month', caption: 'Per month' },
  yearly: { name: 'Yearly', period: 'a year', caption: 'Per year' },
  lifetime: { name: 'Lifetime', period: 'once', caption: 'Pay once' },
} as const satisfies Record<Plan, object>;

export const OFFLINE_ALLOWANCE_DAYS = 7;

/** Day 5 of a 7-day trial. Apple needs a cancellation 24 hours before the trial ends. */
export const TRIAL_REMINDER_LEAD_DAYS = 2;
