import { PRODUCT_IDS } from '@/constants/billing';
import { createTransaction, createTrial, DAY_MS, START_MS } from '@/test/store-billing-factories';
import {
  mapStoreKitProducts,
  mapStoreKitPurchaseResult,
  mapStoreKitTransactions,
} from '@/utils/billing/map-store-kit-data';

describe('mapStoreKitTransactions', () => {
  it('maps a verified free trial', () => {
    const transaction = createTransaction({
      offerPaymentMode: 'FREE_TRIAL',
      expirationDateMs: START_MS + 7 * DAY_MS,
    });

    expect(mapStoreKitTransactions([transaction])).toEqual([createTrial()]);
  });

  it('maps a cancelled paid period', () => {
    const actual = mapStoreKitTransactions([createTransaction({ willAutoRenew: false })]);

    expect(actual).toMatchObject([
      { willRenew: false, periodEndsAt: '2028-01-07T12:00:00.000Z', trialEndsAt: undefined },
    ]);
  });

  it('keeps a subscription that is listed past its expiry, as in a grace period', () => {
    const transaction = createTransaction({ expirationDateMs: Date.parse('2020-01-01') });

    expect(mapStoreKitTransactions([transaction])).toMatchObject([{ plan: 'yearly' }]);
  });

  it.each([
    ['unverified', { isVerified: false }],
    ['refunded', { revocationDateMs: START_MS }],
    ['replaced by an upgrade', { isUpgraded: true }],
    ['for another product', { productId: 'other' }],
  ])('ignores a transaction that is %s', (_, overrides) => {
    expect(mapStoreKitTransactions([createTransaction(overrides)])).toEqual([]);
  });
});

describe('mapStoreKitProducts', () => {
  const introductoryOffer = { isFreeTrial: true, periodUnit: 'weeks', periodValue: 1 } as const;
  const product = {
    id: PRODUCT_IDS.monthly,
    displayPrice: '5,99 €',
    isEligibleForIntroOffer: true,
    introductoryOffer,
  };

  it.each([
    ['days', 3, 3],
    ['weeks', 1, 7],
    ['months', 1, 31],
  ] as const)(
    'keeps the store’s price and converts a trial in %s',
    (periodUnit, periodValue, trialDays) => {
      const offer = { ...introductoryOffer, periodUnit, periodValue };

      const actual = mapStoreKitProducts(
        [{ ...product, introductoryOffer: offer }],
        new Date(START_MS),
      );

      expect(actual).toEqual([{ plan: 'monthly', displayPrice: '5,99 €', trialDays }]);
    },
  );

  it.each([
    ['the buyer is not eligible', { isEligibleForIntroOffer: false }],
    ['no offer exists', { introductoryOffer: undefined }],
    ['the offer is paid', { introductoryOffer: { ...introductoryOffer, isFreeTrial: false } }],
  ])('has no trial if %s', (_, overrides) => {
    const actual = mapStoreKitProducts([{ ...product, ...overrides }], new Date(START_MS));

    expect(actual).toEqual([{ plan: 'monthly', displayPrice: '5,99 €' }]);
  });
});

describe('mapStoreKitPurchaseResult', () => {
  it.each([
    ['pending', 'pending'],
    ['userCancelled', 'cancelled'],
    ['networkError', 'unavailable'],
    ['unknown', 'failed'],
  ] as const)('maps %s to %s', (status, expected) => {
    expect(mapStoreKitPurchaseResult({ status })).toEqual({ status: expected });
  });

  it('fails a success whose transaction is unverified', () => {
    const transaction = createTransaction({ isVerified: false });

    expect(mapStoreKitPurchaseResult({ status: 'success', transaction })).toEqual({
      status: 'failed',
    });
  });
});
