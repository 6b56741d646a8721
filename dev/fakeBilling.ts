import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { PLANS } from '@/constants/billing';
import { createDevStore } from '@/dev/create-dev-store';
import { fakeClock } from '@/dev/fakeClock';
import { fakeDialogs } from '@/dev/fakeDialogs';
import type {
  Billing,
  Entitlement,
  EntitlementCheck,
  Plan,
  PurchaseResult,
  Subscription,
  SubscriptionPlan,
} from '@/types/billing.types';

const DISPLAY_PRICES = { monthly: '$4.99', yearly: '$29.99', lifetime: '$69.99' };
const PERIOD_MONTHS = { monthly: 1, yearly: 12 };

export interface BillingState {
  readonly plan: Plan | 'none';
  /** The subscription that still runs after a purchase of lifetime. */
  readonly earlierPlan: SubscriptionPlan | null;
  readonly purchasedAt: string;
  readonly trialEndsAt: string | null;
  readonly willRenew: boolean;
  /** The trial on offer; 0 once the account has used it. */
  readonly trialDays: number;
  readonly displayPrices: Readonly<Record<Plan, string>>;
  /** While `stalled`, every call waits for another value. */
  readonly connection: 'online' | 'offline' | 'stalled';
  readonly purchaseStatus: Exclude<PurchaseResult['status'], 'unavailable'>;
  readonly pendingPlan: Plan | null;
  /** Hides the plan until `restore` is called. */
  readonly isRestoreNeeded: boolean;
}

export const useBillingState = createDevStore<BillingState>('billing', {
  plan: 'none',
  earlierPlan: null,
  purchasedAt: new Date().toISOString(),
  trialEndsAt: null,
  willRenew: true,
  trialDays: 7,
  displayPrices: DISPLAY_PRICES,
  connection: 'online',
  purchaseStatus: 'purchased',
  pendingPlan: null,
  isRestoreNeeded: false,
});

const { getState, setState, subscribe } = useBillingState;

/** Replaces the account's purchases. `none` is what a refund or an expiry leaves. */
export function setFakePlan(plan: BillingState['plan']): void {
  const purchasedAt = fakeClock.getNow().toISOString();
  setState({ plan, purchasedAt, earlierPlan: null, trialEndsAt: null, willRenew: true });
}

/** Completes a purchase of `plan`, with a trial if the account is eligible. */
export function completeFakePurchase(plan: Plan): void {
  const completion = { plan, pendingPlan: null, isRestoreNeeded: false };
  if (plan === 'lifetime') {
    setState({ ...completion, earlierPlan: getSubscription()?.plan ?? null });
    return;
  }
  const now = fakeClock.getNow();
  const { trialDays } = getState();
  setState({
    ...completion,
    purchasedAt: now.toISOString(),
    trialEndsAt: trialDays > 0 ? addDays(now, trialDays).toISOString() : null,
    willRenew: true,
    trialDays: 0,
  });
}

/** At the end of its trial or period a subscription renews, or expires if it was cancelled. */
function getSubscription(): Subscription | undefined {
  const { plan: accountPlan, earlierPlan, purchasedAt, trialEndsAt, willRenew } = getState();
  const plan = accountPlan === 'lifetime' ? earlierPlan : accountPlan;
  if (!plan || plan === 'none') return undefined;

  const now = fakeClock.getNow();
  let periodEnd = trialEndsAt ? new Date(trialEndsAt) : addMonths(purchasedAt, PERIOD_MONTHS[plan]);
  if (trialEndsAt && now < periodEnd)
    return { plan, purchasedAt, willRenew, trialEndsAt, periodEndsAt: trialEndsAt };
  if (!willRenew && periodEnd <= now) return undefined;
  while (periodEnd <= now) periodEnd = addMonths(periodEnd, PERIOD_MONTHS[plan]);
  return { plan, purchasedAt, willRenew, periodEndsAt: periodEnd.toISOString() };
}

function getAccountEntitlement(): Entitlement | null {
  const { plan, isRestoreNeeded } = getState();
  const subscription = getSubscription();
  if (plan === 'none' || isRestoreNeeded) return null;
  return plan === 'lifetime' || subscription ? { plan, subscription } : null;
}

/** Resolves to true if the store is reachable. */
function connectToStore(): Promise<boolean> {
  return new Promise((resolve) => {
    const settleUnlessStalled = ({ connection }: BillingState): void => {
      if (connection === 'stalled') return;
      unsubscribe();
      resolve(connection === 'online');
    };
    const unsubscribe = subscribe(settleUnlessStalled);
    settleUnlessStalled(getState());
  });
}

async function getEntitlement(): Promise<EntitlementCheck> {
  if (!(await connectToStore())) return { status: 'unknown' };
  const entitlement = getAccountEntitlement();
  return entitlement ? { status: 'active', entitlement } : { status: 'inactive' };
}

export const fakeBilling: Billing = {
  getEntitlement,
  async getProducts() {
    if (!(await connectToStore())) throw new Error('fakeBilling connection is offline');
    const { displayPrices, trialDays } = getState();
    return PLANS.map((plan) => ({
      plan,
      displayPrice: displayPrices[plan],
      trialDays: plan !== 'lifetime' && trialDays > 0 ? trialDays : undefined,
    }));
  },
  async purchase(plan) {
    if (!(await connectToStore())) return { status: 'unavailable' };
    const status = getState().purchaseStatus;
    if (status === 'pending') setState({ pendingPlan: plan });
    if (status !== 'purchased') return { status };
    completeFakePurchase(plan);
    return { status, entitlement: { plan, subscription: getSubscription() } };
  },
  async restore() {
    if (await connectToStore()) setState({ isRestoreNeeded: false });
    return getEntitlement();
  },
  async manage() {
    if (!(await connectToStore())) throw new Error('fakeBilling connection is offline');
    const { willRenew } = getState();
    const choice = await fakeDialogs.askChoice({
      title: 'Store subscriptions (stand-in)',
      choices: [{ value: 'toggle', label: willRenew ? 'Cancel subscription' : 'Resubscribe' }],
      cancelLabel: 'Done',
    });
    if (choice) setState({ willRenew: !willRenew });
  },
  addChangeListener: (listener) => subscribe(() => listener()),
  // Real time, which the dev clock's offset does not move.
  getUptimeMs: () => Date.now(),
};
