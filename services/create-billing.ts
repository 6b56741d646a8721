import { getPlayBillingModule, getStoreKitModule } from '@/modules/store-billing';
import { createPlayClient } from '@/services/billing/create-play-client';
import { createStoreBilling } from '@/services/billing/create-store-billing';
import { createStoreKitClient } from '@/services/billing/create-store-kit-client';
import type { Billing } from '@/types/billing.types';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new Error('This build has no store-billing native module'));
}

/** For a build without the native module. It never grants Plus. */
const UNAVAILABLE_BILLING: Billing = {
  getProducts: rejectAsUnavailable,
  getEntitlement: async () => ({ status: 'unknown' }),
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => ({ status: 'unknown' }),
  manage: rejectAsUnavailable,
  addChangeListener: () => () => undefined,
  getUptimeMs: () => performance.now(),
};

export function createBilling(): Billing {
  const storeKit = getStoreKitModule();
  if (storeKit) return createStoreBilling(createStoreKitClient(storeKit));
  const play = getPlayBillingModule();
  return play ? createStoreBilling(createPlayClient(play)) : UNAVAILABLE_BILLING;
}
