import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { PLANS } from '@/constants/billing';
import type {
  Billing,
  EntitlementCheck,
  Plan,
  PurchaseResult,
  RestoreResult,
} from '@/types/billing.types';
import type { StoreClient } from '@/types/store-billing.types';
import { selectEntitlement } from '@/utils/billing/select-entitlement';
import { rejectAfterTimeout } from '@/utils/time/reject-after-timeout';

/** Applies to queries only. A purchase or a sign-in waits for the user. */
const QUERY_TIMEOUT_MS = 15_000;

/** The rules that both app stores share. */
export function createStoreBilling(client: StoreClient): Billing {
  return {
    async getProducts() {
      const products = await rejectAfterTimeout(client.listProducts(), QUERY_TIMEOUT_MS);
      if (products.length === 0) throw new Error('The store lists none of PRODUCT_IDS');
      return PLANS.flatMap((plan) => products.filter((product) => product.plan === plan));
    },
    getEntitlement: () => checkEntitlement(client).catch(createErrorHandler('unknown')),
    purchase: (plan) => purchasePlan(client, plan).catch(createErrorHandler('failed')),
    restore: () => restorePurchases(client).catch(createErrorHandler('unknown')),
    manage: client.openSubscriptions,
    addChangeListener(listener) {
      const subscriptions = [client.addUpdateListener(listener), addReconnectListener(listener)];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
    getUptimeMs: client.getUptimeMs,
  };
}

/** Offline, a store responds from a cache that may lack a purchase or still hold a refunded one. */
async function checkEntitlement(client: StoreClient): Promise<EntitlementCheck> {
  if (!(await isOnline())) return { status: 'unknown' };
  const purchases = await rejectAfterTimeout(client.listPurchases(), QUERY_TIMEOUT_MS);
  startPurchaseCompletion(client);

  const entitlement = selectEntitlement(purchases);
  if (entitlement) return { status: 'active', entitlement };
  return { status: (await isOnline()) ? 'inactive' : 'unknown' };
}

async function purchasePlan(client: StoreClient, plan: Plan): Promise<PurchaseResult> {
  const ownedPurchases = await rejectAfterTimeout(client.listPurchases(), QUERY_TIMEOUT_MS).catch(
    () => null,
  );
  if (!ownedPurchases || !(await isOnline())) return { status: 'unavailable' };

  // Play would sell a second subscription beside the first, and either store one beside lifetime.
  const ownedEntitlement = selectEntitlement(ownedPurchases);
  const isUpgrade = plan === 'lifetime' && ownedEntitlement?.plan !== 'lifetime';
  if (ownedEntitlement && !isUpgrade) return { status: 'purchased', entitlement: ownedEntitlement };

  const result = await client.startPurchase(plan);
  if (result.status !== 'purchased') return result;
  startPurchaseCompletion(client);
  const entitlement = selectEntitlement([...result.purchases, ...ownedPurchases]);
  return entitlement ? { status: 'purchased', entitlement } : { status: 'failed' };
}

async function restorePurchases(client: StoreClient): Promise<RestoreResult> {
  return (await client.syncPurchases()) ? checkEntitlement(client) : { status: 'cancelled' };
}

/** Granting Plus does not wait for it. The next check retries a failure. */
function startPurchaseCompletion(client: StoreClient): void {
  client.completePurchases().catch((error) => console.warn('Purchase completion failed', error));
}

async function isOnline(): Promise<boolean> {
  return (await getNetworkStateAsync()).isInternetReachable === true;
}

/** Android repeats the network state on every capability change, so only a transition counts. */
function addReconnectListener(listener: () => void): { remove(): void } {
  let wasOnline = false;
  return addNetworkStateListener(({ isInternetReachable = false }) => {
    if (isInternetReachable && !wasOnline) listener();
    wasOnline = isInternetReachable;
  });
}

function createErrorHandler<Status extends string>(
  status: Status,
): (error: unknown) => { status: Status } {
  return (error) => {
    console.warn(`Store billing call rejected; reporting status "${status}"`, error);
    return { status };
  };
}
