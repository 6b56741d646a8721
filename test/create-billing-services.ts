import { useBillingSessionStore } from '@/store/billing-session-store';
import { entitlementStore } from '@/store/entitlement-store';
import { createMemoryStorage } from '@/test/create-memory-storage';
import { createClockReading } from '@/test/store-billing-factories';
import type { Services } from '@/types/services.types';

/** Resets the billing stores to a fresh install, and returns mocks with an injected clock. */
export async function createBillingServices() {
  let reading = createClockReading(0);
  const storage = createMemoryStorage();
  const relaunchApp = async () => {
    useBillingSessionStore.setState(useBillingSessionStore.getInitialState());
    await entitlementStore.hydrate(storage);
  };
  await relaunchApp();

  const mocks = {
    storage,
    clock: { getNow: () => new Date(reading.epochMs) },
    billing: {
      getEntitlement: jest.fn().mockResolvedValue({ status: 'inactive' }),
      purchase: jest.fn(),
      manage: jest.fn().mockResolvedValue(undefined),
      addChangeListener: jest.fn((_listener: () => void) => jest.fn()),
      getUptimeMs: () => reading.uptimeMs,
    },
    notifications: {
      hasPermission: jest.fn().mockResolvedValue(true),
      requestPermission: jest.fn().mockResolvedValue(true),
      scheduleNotification: jest.fn().mockResolvedValue(undefined),
      cancelNotification: jest.fn().mockResolvedValue(undefined),
    },
    dialogs: { askChoice: jest.fn().mockResolvedValue(null) },
    haptics: { playFeedback: jest.fn() },
  };
  const setElapsedDays = (days: number) => {
    reading = createClockReading(days);
  };
  return { ...mocks, services: mocks as unknown as Services, relaunchApp, setElapsedDays };
}
