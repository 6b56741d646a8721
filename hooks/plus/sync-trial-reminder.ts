import { Mutex } from 'async-mutex';
import { entitlementStore } from '@/store/entitlement-store';
import type { Services } from '@/types/services.types';
import { createTrialReminder, TRIAL_REMINDER_ID } from '@/utils/billing/create-trial-reminder';

const syncMutex = new Mutex();

/** Schedules or cancels the trial's notification to match the stored entitlement. Idempotent. */
export async function syncTrialReminder({ clock, notifications }: Services): Promise<void> {
  await syncMutex
    .runExclusive(async () => {
      const subscription = entitlementStore.getValue()?.entitlement?.subscription;
      const reminder = createTrialReminder(subscription, clock.getNow());
      if (!reminder) await notifications.cancelNotification(TRIAL_REMINDER_ID);
      else if (await notifications.hasPermission())
        await notifications.scheduleNotification(reminder);
    })
    .catch((error: unknown) => console.warn('Trial reminder sync failed', error));
}
