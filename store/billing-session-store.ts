import { create } from 'zustand';
import type { Plan } from '@/types/billing.types';

interface BillingSession {
  readonly hasCheckedSinceLaunch: boolean;
  /** The plan whose purchase awaits approval or payment. */
  readonly pendingPlan: Plan | null;
}

export const useBillingSessionStore = create<BillingSession>(() => ({
  hasCheckedSinceLaunch: false,
  pendingPlan: null,
}));
