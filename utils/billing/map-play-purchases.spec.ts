import { createPlayPurchase } from '@/test/store-billing-factories';
import {
  listUnacknowledgedTokens,
  mapPlayPurchases,
  mapPlayPurchasesUpdate,
} from '@/utils/billing/map-play-purchases';

it('grants a PURCHASED subscription, which includes one in its grace period', () => {
  expect(mapPlayPurchases([createPlayPurchase()])).toEqual([
    { plan: 'yearly', purchasedAt: '2027-01-07T12:00:00.000Z', willRenew: true },
  ]);
});

it('grants a cancelled subscription while Play lists it', () => {
  const actual = mapPlayPurchases([createPlayPurchase({ isAutoRenewing: false })]);

  expect(actual).toMatchObject([{ plan: 'yearly', willRenew: false }]);
});

it.each([
  ['pending', { purchaseState: 2 }],
  ['in an unspecified state', { purchaseState: 0 }],
  ['suspended, as on account hold', { isSuspended: true }],
  ['for another product', { products: ['other'] }],
])('neither grants nor acknowledges a purchase that is %s', (_, overrides) => {
  const purchases = [createPlayPurchase({ isAcknowledged: false, ...overrides })];

  expect(mapPlayPurchases(purchases)).toEqual([]);
  expect(listUnacknowledgedTokens(purchases)).toEqual([]);
});

it('lists only the tokens that are not yet acknowledged', () => {
  const purchases = [
    createPlayPurchase(),
    createPlayPurchase({ purchaseToken: 'new-token', isAcknowledged: false }),
  ];

  expect(listUnacknowledgedTokens(purchases)).toEqual(['new-token']);
});

it.each([
  [1, 'cancelled'],
  [-1, 'unavailable'],
  [2, 'unavailable'],
  [12, 'unavailable'],
  [3, 'failed'],
  [6, 'failed'],
  [0, 'failed'],
])('maps response code %d without a purchase to %s', (responseCode, status) => {
  expect(mapPlayPurchasesUpdate({ responseCode, purchases: [] }, 'yearly')).toEqual({ status });
});
