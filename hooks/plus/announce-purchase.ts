import { format } from 'date-fns/format';
import { manageSubscription } from '@/hooks/plus/manage-subscription';
import { syncTrialReminder } from '@/hooks/plus/sync-trial-reminder';
import { showToast } from '@/hooks/show-toast';
import { entitlementStore } from '@/store/entitlement-store';
import type { SubscriptionPlan } from '@/types/billing.types';
import type { Services } from '@/types/services.types';

/** Confirms the purchase just recorded, after any warning about an unexpected future charge. */
export async function announcePurchase(services: Services): Promise<void> {
  const { plan, subscription } = entitlementStore.getValue()?.entitlement ?? {};
  const trialEndsAt = plan === 'lifetime' ? undefined : subscription?.trialEndsAt;
  services.haptics.playFeedback('success');

  if (trialEndsAt) await requestTrialReminder(services, trialEndsAt);
  if (plan === 'lifetime' && subscription?.willRenew)
    await offerCancellation(services, subscription.plan);
  showToast('success', trialEndsAt ? 'Your free trial has started' : 'Plus is unlocked');
}

async function requestTrialReminder(services: Services, trialEndsAt: string): Promise<void> {
  const isPermitted = await services.notifications.requestPermission().catch(() => false);
  if (isPermitted) return syncTrialReminder(services);

  const choice = await services.dialogs.askChoice({
    title: 'We can’t send your trial reminder',
    message: `Notifications are off for Swatchlight. Turn them on, or note that your trial ends on ${format(trialEndsAt, 'MMMM d')}.`,
    choices: [{ value: 'settings', label: 'Open Settings' }],
    cancelLabel: 'Not now',
  });
  if (choice) void services.links.openSettings();
}

async function offerCancellation(services: Services, plan: SubscriptionPlan): Promise<void> {
  const choice = await services.dialogs.askChoice({
    title: `Now cancel your ${plan} plan`,
    message: 'Plus is yours for good, but the store keeps charging until you cancel.',
    choices: [{ value: 'manage', label: 'Manage subscription' }],
    cancelLabel: 'Later',
  });
  if (choice) await manageSubscription(services);
}
