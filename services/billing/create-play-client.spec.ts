import { openURL } from 'expo-linking';
import { PRODUCT_IDS } from '@/constants/billing';
import { getPlayBillingModule } from '@/modules/store-billing';
import { createBilling } from '@/services/create-billing';
import { createPlayProduct, createPlayPurchase } from '@/test/store-billing-factories';
import type { PlayPurchase, PlayPurchasesUpdate } from '@/types/store-billing.types';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isInternetReachable: true }),
}));
jest.mock('@/modules/store-billing');
jest.useFakeTimers();
jest.spyOn(console, 'warn').mockImplementation();

const LIFETIME_PURCHASE = createPlayPurchase({ products: [PRODUCT_IDS.lifetime] });

/** A launched billing flow emits `updates` in order. */
function setUpBilling({
  subs = [] as PlayPurchase[],
  inapp = [] as PlayPurchase[],
  updates = [] as PlayPurchasesUpdate[],
} = {}) {
  const listeners = new Set<(update: PlayPurchasesUpdate) => void>();
  const play = {
    queryProducts: jest.fn(async (type: string) => (type === 'subs' ? [createPlayProduct()] : [])),
    queryPurchases: jest.fn(async (type: string) => (type === 'subs' ? subs : inapp)),
    launchBillingFlow: jest.fn(async () => {
      for (const update of updates) listeners.forEach((listener) => listener(update));
      return 0;
    }),
    acknowledgePurchase: jest.fn(),
    getUptimeMs: jest.fn(),
    addListener(_: string, listener: (update: PlayPurchasesUpdate) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  jest.mocked(getPlayBillingModule).mockReturnValue(play);
  return { play, listeners, billing: createBilling() };
}

it('combines subscriptions and one-time products', async () => {
  const { billing } = setUpBilling({ subs: [createPlayPurchase()], inapp: [LIFETIME_PURCHASE] });

  expect(await billing.getEntitlement()).toMatchObject({
    entitlement: { plan: 'lifetime', subscription: { plan: 'yearly' } },
  });
});

it('is inactive once a refunded purchase is no longer listed', async () => {
  expect(await setUpBilling().billing.getEntitlement()).toEqual({ status: 'inactive' });
});

it('is unknown if one of the two purchase queries fails', async () => {
  const { play, billing } = setUpBilling();
  play.queryPurchases.mockRejectedValueOnce(new Error('Response code 2'));

  expect(await billing.getEntitlement()).toEqual({ status: 'unknown' });
});

it('grants Plus despite a failed acknowledgement, and retries it on the next check', async () => {
  const { play, billing } = setUpBilling({
    inapp: [{ ...LIFETIME_PURCHASE, isAcknowledged: false }],
  });
  play.acknowledgePurchase.mockRejectedValueOnce(new Error('Response code 6'));

  const firstCheck = await billing.getEntitlement();
  await billing.getEntitlement();
  await jest.runAllTimersAsync();

  expect(firstCheck.status).toBe('active');
  expect(play.acknowledgePurchase.mock.calls).toEqual([['purchase-token'], ['purchase-token']]);
});

it('acknowledges a new purchase without waiting for the next check', async () => {
  const purchase = { ...LIFETIME_PURCHASE, isAcknowledged: false };
  const { play, billing } = setUpBilling({
    inapp: [purchase],
    updates: [{ responseCode: 0, purchases: [purchase] }],
  });
  // The two queries before the billing flow.
  play.queryPurchases.mockResolvedValueOnce([]).mockResolvedValueOnce([]);

  await billing.purchase('lifetime');
  await jest.runAllTimersAsync();

  expect(play.acknowledgePurchase.mock.calls).toEqual([['purchase-token']]);
});

it('lists the price and trial of a subscription', async () => {
  expect(await setUpBilling().billing.getProducts()).toEqual([
    { plan: 'yearly', displayPrice: '$29.99', trialDays: 7 },
  ]);
});

it.each([
  ['yearly', createPlayPurchase(), 'subs', 'intro-token'],
  ['lifetime', LIFETIME_PURCHASE, 'inapp', null],
] as const)(
  'buys %s with its product type and offer token',
  async (plan, purchase, type, token) => {
    const { play, billing } = setUpBilling({
      updates: [{ responseCode: 0, purchases: [purchase] }],
    });

    const actual = await billing.purchase(plan);

    expect(actual).toMatchObject({ status: 'purchased', entitlement: { plan } });
    expect(play.launchBillingFlow).toHaveBeenCalledWith(type, PRODUCT_IDS[plan], token);
  },
);

it.each([
  ['a new purchase', 0],
  ['a repeated purchase, which Play calls already owned', 7],
])('is pending for %s that awaits payment', async (_, responseCode) => {
  const inapp = [{ ...LIFETIME_PURCHASE, purchaseState: 2 }];
  const { billing } = setUpBilling({
    inapp,
    updates: [{ responseCode, purchases: responseCode === 0 ? inapp : [] }],
  });

  expect(await billing.purchase('lifetime')).toEqual({ status: 'pending' });
});

it('does not take another plan’s update for the outcome of the open flow', async () => {
  const { billing } = setUpBilling({
    updates: [
      { responseCode: 0, purchases: [LIFETIME_PURCHASE] },
      { responseCode: 1, purchases: [] },
    ],
  });

  expect(await billing.purchase('yearly')).toEqual({ status: 'cancelled' });
});

it('ends and unsubscribes if the flow cannot launch', async () => {
  const { play, listeners, billing } = setUpBilling();
  play.launchBillingFlow.mockResolvedValue(-1);

  expect(await billing.purchase('yearly')).toEqual({ status: 'unavailable' });
  expect(listeners.size).toBe(0);
});

it('does not sell a second subscription to a subscriber', async () => {
  const { play, billing } = setUpBilling({ subs: [createPlayPurchase()] });

  const actual = await billing.purchase('monthly');

  expect(actual).toMatchObject({ status: 'purchased', entitlement: { plan: 'yearly' } });
  expect(play.launchBillingFlow).not.toHaveBeenCalled();
});

it('restores by querying again', async () => {
  const { billing } = setUpBilling({ inapp: [LIFETIME_PURCHASE] });

  expect(await billing.restore()).toEqual({ status: 'active', entitlement: { plan: 'lifetime' } });
});

it('manages subscriptions on Google Play’s page', async () => {
  await setUpBilling().billing.manage();

  expect(openURL).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
});
