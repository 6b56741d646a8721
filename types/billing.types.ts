export type SubscriptionPlan = 'monthly' | 'yearly';
export type Plan = SubscriptionPlan | 'lifetime';

export type PlusFeature =
  | 'scans'
  | 'flash'
  | 'photo'
  | 'wall-preview'
  | 'light-preview'
  | 'daily'
  | 'mood'
  | 'harmony'
  | 'spec'
  | 'clients';

export interface Product {
  readonly plan: Plan;
  /** Formatted by the store, in the buyer's currency. */
  readonly displayPrice: string;
  /** Absent if the plan has no free trial or the buyer is not eligible for it. */
  readonly trialDays?: number;
}

/** Times are ISO 8601. */
export interface Subscription {
  readonly plan: SubscriptionPlan;
  readonly purchasedAt: string;
  readonly willRenew: boolean;
  /** Absent on Android, where a purchase carries no expiry. */
  readonly periodEndsAt?: string;
  readonly trialEndsAt?: string;
}

export interface Entitlement {
  readonly plan: Plan;
  /** Can accompany `lifetime`, because buying that does not cancel a subscription. */
  readonly subscription?: Subscription;
}

/** `unknown` is a failed check: it neither grants Plus nor takes it away. */
export type EntitlementCheck =
  | { readonly status: 'active'; readonly entitlement: Entitlement }
  | { readonly status: 'inactive' | 'unknown' };

export type PurchaseResult =
  | { readonly status: 'purchased'; readonly entitlement: Entitlement }
  | { readonly status: 'pending' | 'cancelled' | 'failed' | 'unavailable' };

export type RestoreResult = EntitlementCheck | { readonly status: 'cancelled' };

export interface Billing {
  /** Rejects if the store is unavailable or offers no plan. */
  getProducts(): Promise<readonly Product[]>;
  getEntitlement(): Promise<EntitlementCheck>;
  purchase(plan: Plan): Promise<PurchaseResult>;
  /** May show the store's sign-in prompt, so call it only on a tap. */
  restore(): Promise<RestoreResult>;
  /** Opens the store's subscription page. Rejects on failure. */
  manage(): Promise<void>;
  /** Reports that `getEntitlement` may have a new result. Returns the unsubscribe function. */
  addChangeListener(listener: () => void): () => void;
  /** Time since boot, sleep included. It times the offline allowance, since users cannot set it. */
  getUptimeMs(): number;
}

export interface ClockReading {
  readonly epochMs: number;
  readonly uptimeMs: number;
}

export interface EntitlementRecord {
  /** The result of the last successful check. */
  readonly entitlement: Entitlement | null;
  /** How much longer `entitlement` holds without a successful check, as of `updatedAt`. */
  readonly allowanceMs: number;
  readonly updatedAt: ClockReading;
  /** The trial offered for the purchase in progress, for a store that reports no trial end. */
  readonly offeredTrialDays?: number;
}

/** `checking` lasts until the first check of a launch, and only if storage cannot determine it. */
export type PlusAccess = 'unlocked' | 'locked' | 'checking';
