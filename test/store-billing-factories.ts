import { PRODUCT_IDS } from '@/constants/billing';
import type { Subscription } from '@/types/billing.types';
import type {
  PlayOffer,
  PlayProduct,
  PlayPurchase,
  StoreKitTransaction,
} from '@/types/store-billing.types';

export const START_MS = Date.parse('2027-01-07T12:00:00.000Z');
export const DAY_MS = 86_400_000;

/** A reading `days` after START_MS, on a phone that booted one day before it. */
export function createClockReading(days: number, uptimeDays = days + 1) {
  return { epochMs: START_MS + days * DAY_MS, uptimeMs: uptimeDays * DAY_MS };
}

export function createTrial(overrides: Partial<Subscription> = {}): Subscription {
  return {
    plan: 'yearly',
    purchasedAt: '2027-01-07T12:00:00.000Z',
    willRenew: true,
    periodEndsAt: '2027-01-14T12:00:00.000Z',
    trialEndsAt: '2027-01-14T12:00:00.000Z',
    ...overrides,
  };
}

export function createTransaction(
  overrides: Partial<StoreKitTransaction> = {},
): StoreKitTransaction {
  return {
    id: '2000000001',
    productId: PRODUCT_IDS.yearly,
    isVerified: true,
    isUpgraded: false,
    purchaseDateMs: START_MS,
    expirationDateMs: START_MS + 365 * DAY_MS,
    willAutoRenew: true,
    ...overrides,
  };
}

export function createPlayPurchase(overrides: Partial<PlayPurchase> = {}): PlayPurchase {
  return {
    products: [PRODUCT_IDS.yearly],
    purchaseToken: 'purchase-token',
    purchaseState: 1,
    purchaseTimeMs: START_MS,
    isAcknowledged: true,
    isAutoRenewing: true,
    isSuspended: false,
    ...overrides,
  };
}

export const PLAY_BASE_OFFER: PlayOffer = {
  offerToken: 'base-token',
  pricingPhases: [
    { formattedPrice: '$29.99', priceAmountMicros: 29_990_000, billingPeriod: 'P1Y' },
  ],
};

export function createPlayIntroOffer(billingPeriod = 'P1W', priceAmountMicros = 0): PlayOffer {
  const introPhase = { formattedPrice: 'Free', priceAmountMicros, billingPeriod };
  return {
    offerToken: 'intro-token',
    pricingPhases: [introPhase, ...PLAY_BASE_OFFER.pricingPhases],
  };
}

export function createPlayProduct(overrides: Partial<PlayProduct> = {}): PlayProduct {
  return {
    productId: PRODUCT_IDS.yearly,
    oneTimeFormattedPrice: null,
    subscriptionOffers: [PLAY_BASE_OFFER, createPlayIntroOffer()],
    ...overrides,
  };
}
