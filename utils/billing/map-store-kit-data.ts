import type { Product } from '@/types/billing.types';
import type {
  OwnedPurchase,
  PurchaseFlowResult,
  StoreKitProduct,
  StoreKitPurchaseResult,
  StoreKitTransaction,
} from '@/types/store-billing.types';
import { countPeriodDays } from '@/utils/billing/count-period-days';
import { findPlan } from '@/utils/billing/find-plan';

const FLOW_STATUSES = {
  pending: 'pending',
  userCancelled: 'cancelled',
  networkError: 'unavailable',
  unknown: 'failed',
} as const;

export function mapStoreKitProducts(products: readonly StoreKitProduct[], now: Date): Product[] {
  return products.flatMap((product) => {
    const plan = findPlan([product.id]);
    if (!plan) return [];
    return { plan, displayPrice: product.displayPrice, trialDays: countTrialDays(product, now) };
  });
}

/** The expiry date filters nothing: a subscription in its grace period is listed past it. */
export function mapStoreKitTransactions(
  transactions: readonly StoreKitTransaction[],
): OwnedPurchase[] {
  return transactions.flatMap((transaction): OwnedPurchase | [] => {
    const { productId, isVerified, isUpgraded, revocationDateMs, expirationDateMs } = transaction;
    const plan = findPlan([productId]);
    if (!plan || !isVerified || isUpgraded || revocationDateMs) return [];
    if (plan === 'lifetime') return { plan };

    const periodEndsAt = expirationDateMs ? new Date(expirationDateMs).toISOString() : undefined;
    return {
      plan,
      purchasedAt: new Date(transaction.purchaseDateMs).toISOString(),
      // Without renewal data, assume a charge: that keeps the trial reminder.
      willRenew: transaction.willAutoRenew ?? true,
      periodEndsAt,
      trialEndsAt: transaction.offerPaymentMode === 'FREE_TRIAL' ? periodEndsAt : undefined,
    };
  });
}

export function mapStoreKitPurchaseResult(result: StoreKitPurchaseResult): PurchaseFlowResult {
  if (result.status !== 'success') return { status: FLOW_STATUSES[result.status] };
  const purchases = mapStoreKitTransactions([result.transaction]);
  return purchases.length > 0 ? { status: 'purchased', purchases } : { status: 'failed' };
}

function countTrialDays(product: StoreKitProduct, now: Date): number | undefined {
  const { introductoryOffer: offer, isEligibleForIntroOffer } = product;
  if (!isEligibleForIntroOffer || !offer?.isFreeTrial || offer.periodUnit === 'unknown')
    return undefined;
  return countPeriodDays({ [offer.periodUnit]: offer.periodValue }, now);
}
