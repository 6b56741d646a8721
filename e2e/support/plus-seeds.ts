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
  const epochMs = Date.now() - ageDays * 86_400_000;
  return {
    entitlement: { plan: 'lifetime' },
    allowanceMs: 7 * 86_400_000,
    updatedAt: { epochMs, uptimeMs: epochMs },
  };
}
