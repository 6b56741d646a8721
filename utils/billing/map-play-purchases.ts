import { PLAY_PURCHASE_STATES, PLAY_RESPONSE_CODES } from '@/constants/play-billing';
import type { Plan } from '@/types/billing.types';
import type {
  OwnedPurchase,
  PlayPurchase,
  PlayPurchasesUpdate,
  PurchaseFlowResult,
} from '@/types/store-billing.types';
import { findPlan } from '@/utils/billing/find-plan';

/** `BILLING_UNAVAILABLE` is not among them, because Play also uses it for a declined payment. */
const UNREACHABLE_CODES: readonly number[] = [
  PLAY_RESPONSE_CODES.serviceDisconnected,
  PLAY_RESPONSE_CODES.serviceUnavailable,
  PLAY_RESPONSE_CODES.networkError,
];

export function mapPlayPurchases(purchases: readonly PlayPurchase[]): OwnedPurchase[] {
  return purchases.flatMap((purchase): OwnedPurchase | [] => {
    const plan = findGrantedPlan(purchase);
    if (!plan) return [];
    if (plan === 'lifetime') return { plan };
    const purchasedAt = new Date(purchase.purchaseTimeMs).toISOString();
    return { plan, purchasedAt, willRenew: purchase.isAutoRenewing };
  });
}

export function listUnacknowledgedTokens(purchases: readonly PlayPurchase[]): string[] {
  return purchases
    .filter((purchase) => findGrantedPlan(purchase) && !purchase.isAcknowledged)
    .map(({ purchaseToken }) => purchaseToken);
}

export function mapPlayPurchasesUpdate(
  { responseCode, purchases }: PlayPurchasesUpdate,
  plan: Plan,
): PurchaseFlowResult {
  if (responseCode === PLAY_RESPONSE_CODES.userCanceled) return { status: 'cancelled' };
  if (UNREACHABLE_CODES.includes(responseCode)) return { status: 'unavailable' };
  if (responseCode !== PLAY_RESPONSE_CODES.ok) return { status: 'failed' };

  const planPurchases = purchases.filter(({ products }) => findPlan(products) === plan);
  const ownedPurchases = mapPlayPurchases(planPurchases);
  if (ownedPurchases.length > 0) return { status: 'purchased', purchases: ownedPurchases };
  const isPending = planPurchases.some(
    ({ purchaseState }) => purchaseState === PLAY_PURCHASE_STATES.pending,
  );
  return { status: isPending ? 'pending' : 'failed' };
}

function findGrantedPlan({ products, purchaseState, isSuspended }: PlayPurchase): Plan | undefined {
  const isGranted = purchaseState === PLAY_PURCHASE_STATES.purchased && !isSuspended;
  return isGranted ? findPlan(products) : undefined;
}
