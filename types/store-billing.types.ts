import type { Plan, Product, PurchaseResult, Subscription } from '@/types/billing.types';

/** StoreKit's `Transaction`, with its verification result and renewal preference. */
export interface StoreKitTransaction {
  readonly id: string;
  readonly productId: string;
  readonly isVerified: boolean;
  readonly isUpgraded: boolean;
  readonly purchaseDateMs: number;
  readonly expirationDateMs?: number;
  readonly revocationDateMs?: number;
  /** `FREE_TRIAL` during a free trial. */
  readonly offerPaymentMode?: string;
  readonly willAutoRenew?: boolean;
}

export interface StoreKitProduct {
  readonly id: string;
  readonly displayPrice: string;
  readonly isEligibleForIntroOffer?: boolean;
  readonly introductoryOffer?: {
    readonly isFreeTrial: boolean;
    readonly periodUnit: 'days' | 'weeks' | 'months' | 'years' | 'unknown';
    readonly periodValue: number;
  };
}

export type StoreKitPurchaseResult =
  | { readonly status: 'success'; readonly transaction: StoreKitTransaction }
  | { readonly status: 'pending' | 'userCancelled' | 'networkError' | 'unknown' };

export interface PlayPurchase {
  readonly products: readonly string[];
  readonly purchaseToken: string;
  readonly purchaseState: number;
  readonly purchaseTimeMs: number;
  readonly isAcknowledged: boolean;
  readonly isAutoRenewing: boolean;
  readonly isSuspended: boolean;
}

export interface PlayOffer {
  readonly offerToken: string;
  readonly pricingPhases: readonly {
    readonly formattedPrice: string;
    readonly priceAmountMicros: number;
    /** ISO 8601, such as `P1W`. */
    readonly billingPeriod: string;
  }[];
}

export interface PlayProduct {
  readonly productId: string;
  readonly oneTimeFormattedPrice: string | null;
  readonly subscriptionOffers: readonly PlayOffer[];
}

export interface PlayPurchasesUpdate {
  readonly responseCode: number;
  readonly purchases: readonly PlayPurchase[];
}

/** A purchase that grants Plus now, from either store. */
export type OwnedPurchase = Subscription | { readonly plan: 'lifetime' };

export type PurchaseFlowResult =
  | { readonly status: 'purchased'; readonly purchases: readonly OwnedPurchase[] }
  | Exclude<PurchaseResult, { status: 'purchased' }>;

/** One app store, in the app's terms. Every method rejects on a store error. */
export interface StoreClient {
  listProducts(): Promise<Product[]>;
  listPurchases(): Promise<OwnedPurchase[]>;
  startPurchase(plan: Plan): Promise<PurchaseFlowResult>;
  /** Finishes or acknowledges every delivered purchase that still needs it. */
  completePurchases(): Promise<void>;
  /** Resolves to false if the user cancels the store's sign-in. */
  syncPurchases(): Promise<boolean>;
  openSubscriptions(): Promise<void>;
  addUpdateListener(listener: () => void): { remove(): void };
  getUptimeMs(): number;
}
