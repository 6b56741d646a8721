import { announcePurchase } from '@/hooks/plus/announce-purchase';
import { recordEntitlementCheck } from '@/hooks/plus/refresh-entitlement';
import { useBillingSessionStore } from '@/store/billing-session-store';
import { entitlementStore } from '@/store/entitlement-store';
import type { Product, PurchaseResult } from '@/types/billing.types';
import type { Services } from '@/types/services.types';

export async function purchaseProduct(
  services: Services,
  { plan, trialDays }: Product,
): Promise<PurchaseResult['status']> {
  const earlierPendingPlan = useBillingSessionStore.getState().pendingPlan;
  const earlierTrialDays = entitlementStore.getValue()?.offeredTrialDays;
  // Cleared meanwhile, so that the sync does not announce this purchase as an approval.
  useBillingSessionStore.setState({ pendingPlan: null });
  // Stored first, because the purchase may complete after the app has been killed.
  await setOfferedTrialDays(trialDays);

  const result = await services.billing.purchase(plan);
  if (result.status === 'purchased') {
    await recordEntitlementCheck(services, { status: 'active', entitlement: result.entitlement });
    await announcePurchase(services);
    return result.status;
  }

  const isPending = result.status === 'pending';
  useBillingSessionStore.setState({ pendingPlan: isPending ? plan : earlierPendingPlan });
  if (!isPending) await setOfferedTrialDays(earlierTrialDays);
  return result.status;
}

function setOfferedTrialDays(offeredTrialDays: number | undefined): Promise<void> {
  return entitlementStore.updateValue((record) => record && { ...record, offeredTrialDays });
}
