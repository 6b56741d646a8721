import { millisecondsInDay } from 'date-fns/constants';
import type { BillingState } from '@/dev/fakeBilling';
import type { AppDriver, LaunchOptions } from '@/e2e/support/app-driver';

export function launchWithBilling(
  app: AppDriver,
  path: string,
  billing: Partial<BillingState> = {},
  options: LaunchOptions = {},
) {
  return app.launch({ ...options, path, dev: { ...options.dev, billing } });
}

/** Opens the paywall from Settings, as a free user. */
export async function launchPaywall(
  app: AppDriver,
  billing: Partial<BillingState> = {},
  options: LaunchOptions = {},
) {
  await launchWithBilling(app, '/settings', billing, options);
  await app.tapButton('See Plus plans');
}

/** The stored `entitlement` value of a lifetime purchase last confirmed `ageDays` ago. */
export function createLifetimeRecord(ageDays: number) {
  const epochMs = Date.now() - ageDays * millisecondsInDay;
  return {
    entitlement: { plan: 'lifetime' },
    allowanceMs: 7 * millisecondsInDay,
    updatedAt: { epochMs, uptimeMs: epochMs },
  };
}

/** The stand-in's state for a 7-day trial that starts now. */
export function createTrialState(): Partial<BillingState> {
  return {
    plan: 'yearly',
    trialEndsAt: new Date(Date.now() + 7 * millisecondsInDay).toISOString(),
  };
}

/** For each scheduled notification, the whole days until it is due. */
export async function listNotificationDays(app: AppDriver) {
  const scheduled: { date: string }[] = (await app.readDevState('notifications'))?.scheduled ?? [];
  return scheduled.map(({ date }) =>
    Math.round((Date.parse(date) - Date.now()) / millisecondsInDay),
  );
}
