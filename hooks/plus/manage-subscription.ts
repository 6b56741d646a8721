import { refreshEntitlement } from '@/hooks/plus/refresh-entitlement';
import { showToast } from '@/hooks/show-toast';
import type { Services } from '@/types/services.types';

export async function manageSubscription(services: Services): Promise<void> {
  try {
    await services.billing.manage();
  } catch {
    showToast('error', 'We couldn’t open your subscriptions. Find them in your phone’s app store.');
    return;
  }
  // The iOS sheet keeps the app in the foreground, and a cancellation creates no transaction.
  await refreshEntitlement(services);
}
