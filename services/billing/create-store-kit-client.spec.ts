import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { PRODUCT_IDS } from '@/constants/billing';
import { getStoreKitModule } from '@/modules/store-billing';
import { createBilling } from '@/services/create-billing';
import { createTransaction } from '@/test/store-billing-factories';

jest.mock('expo-network');
jest.mock('@/modules/store-billing');
jest.useFakeTimers();

function setUpBilling() {
  const storeKit = {
    getProducts: jest.fn().mockResolvedValue([]),
    getCurrentEntitlements: jest.fn().mockResolvedValue([]),
    getUnfinishedTransactions: jest.fn().mockResolvedValue([]),
    finishTransaction: jest.fn(),
    purchaseProduct: jest.fn(),
    syncTransactions: jest.fn().mockResolvedValue(true),
    showManageSubscriptions: jest.fn(),
    getUptimeMs: jest.fn(),
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
  };
  jest.mocked(getStoreKitModule).mockReturnValue(storeKit);
  return { storeKit, billing: createBilling() };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isInternetReachable: true });
});

describe('getEntitlement', () => {
  it('is active for a current entitlement, without asking for a sign-in', async () => {
    const { storeKit, billing } = setUpBilling();
    storeKit.getCurrentEntitlements.mockResolvedValue([createTransaction()]);

    const actual = await billing.getEntitlement();

    expect(actual).toMatchObject({ status: 'active', entitlement: { plan: 'yearly' } });
    expect(storeKit.syncTransactions).not.toHaveBeenCalled();
  });

  it.each([
    ['inactive online, as after a refund', true, true, 'inactive'],
    ['unknown offline', false, false, 'unknown'],
    ['unknown if the connection drops during the query', true, false, 'unknown'],
  ])('treats an empty result as %s', async (_, isOnlineBefore, isOnlineAfter, status) => {
    const { billing } = setUpBilling();
    jest
      .mocked(getNetworkStateAsync)
      .mockResolvedValueOnce({ isInternetReachable: isOnlineBefore })
      .mockResolvedValueOnce({ isInternetReachable: isOnlineAfter });

    expect(await billing.getEntitlement()).toEqual({ status });
  });

  it('does not count a cached purchase as a successful check while offline', async () => {
    const { storeKit, billing } = setUpBilling();
    storeKit.getCurrentEntitlements.mockResolvedValue([createTransaction()]);
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isInternetReachable: false });

    expect(await billing.getEntitlement()).toEqual({ status: 'unknown' });
  });

  it('is unknown if the store does not respond in 15 s', async () => {
    const { storeKit, billing } = setUpBilling();
    storeKit.getCurrentEntitlements.mockReturnValue(new Promise(() => {}));

    const check = billing.getEntitlement();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await check).toEqual({ status: 'unknown' });
  });
});

describe('purchase', () => {
  it('grants a verified transaction and finishes only that one', async () => {
    const { storeKit, billing } = setUpBilling();
    const transaction = createTransaction({ id: '1' });
    storeKit.purchaseProduct.mockResolvedValue({ status: 'success', transaction });
    storeKit.getUnfinishedTransactions.mockResolvedValue([
      transaction,
      createTransaction({ id: '2', isVerified: false }),
    ]);

    const actual = await billing.purchase('yearly');
    await jest.runAllTimersAsync();

    expect(actual).toMatchObject({ status: 'purchased', entitlement: { plan: 'yearly' } });
    expect(storeKit.finishTransaction.mock.calls).toEqual([['1']]);
  });

  it('reports the running subscription beside a new lifetime purchase', async () => {
    const { storeKit, billing } = setUpBilling();
    const transaction = createTransaction({ productId: PRODUCT_IDS.lifetime });
    storeKit.getCurrentEntitlements.mockResolvedValue([createTransaction()]);
    storeKit.purchaseProduct.mockResolvedValue({ status: 'success', transaction });

    const actual = await billing.purchase('lifetime');

    expect(actual).toMatchObject({
      entitlement: { plan: 'lifetime', subscription: { plan: 'yearly' } },
    });
  });

  it('fails if StoreKit throws', async () => {
    const { storeKit, billing } = setUpBilling();
    storeKit.purchaseProduct.mockRejectedValue(new Error('purchaseNotAllowed'));

    expect(await billing.purchase('yearly')).toEqual({ status: 'failed' });
  });

  it('is unavailable offline', async () => {
    const { billing } = setUpBilling();
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isInternetReachable: false });

    expect(await billing.purchase('yearly')).toEqual({ status: 'unavailable' });
  });
});

it.each([
  [true, 'active'],
  [false, 'cancelled'],
])('ends a restore whose sync resolves to %s as %s', async (hasSynced, status) => {
  const { storeKit, billing } = setUpBilling();
  storeKit.syncTransactions.mockResolvedValue(hasSynced);
  storeKit.getCurrentEntitlements.mockResolvedValue([createTransaction()]);

  expect(await billing.restore()).toMatchObject({ status });
});

it('lists products in display order', async () => {
  const { storeKit, billing } = setUpBilling();
  storeKit.getProducts.mockResolvedValue([
    { id: PRODUCT_IDS.lifetime, displayPrice: '$69.99' },
    { id: PRODUCT_IDS.monthly, displayPrice: '$4.99' },
  ]);

  expect(await billing.getProducts()).toMatchObject([{ plan: 'monthly' }, { plan: 'lifetime' }]);
});

it('rejects an empty product list', async () => {
  await expect(setUpBilling().billing.getProducts()).rejects.toThrow('none of PRODUCT_IDS');
});

it('manages subscriptions in StoreKit’s sheet', async () => {
  const { storeKit, billing } = setUpBilling();

  await billing.manage();

  expect(storeKit.showManageSubscriptions).toHaveBeenCalledTimes(1);
});

it('subscribes a change listener to transaction updates', () => {
  const { storeKit, billing } = setUpBilling();
  const listener = jest.fn();

  billing.addChangeListener(listener);

  expect(storeKit.addListener).toHaveBeenCalledWith('onTransactionUpdated', listener);
});

it('reports one change for each reconnection', () => {
  const listener = jest.fn();
  setUpBilling().billing.addChangeListener(listener);
  const [emitNetworkState] = jest.mocked(addNetworkStateListener).mock.calls[0];

  for (const isInternetReachable of [false, true, true, false])
    emitNetworkState({ isInternetReachable });

  expect(listener).toHaveBeenCalledTimes(1);
});
