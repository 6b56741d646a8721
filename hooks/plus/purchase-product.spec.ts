import { purchaseProduct } from '@/hooks/plus/purchase-product';
import { readPlusAccess } from '@/hooks/plus/read-plus-access';
import { refreshEntitlement } from '@/hooks/plus/refresh-entitlement';
import { entitlementStore } from '@/store/entitlement-store';
import { createBillingServices } from '@/test/create-billing-services';
import { createTrial } from '@/test/store-billing-factories';

jest.mock('@/hooks/show-toast', () => ({ showToast: jest.fn() }));

const LIFETIME_PRODUCT = { plan: 'lifetime', displayPrice: '$69.99' } as const;
const LIFETIME_RESULT = { status: 'purchased', entitlement: { plan: 'lifetime' } };

it.each(['pending', 'cancelled', 'failed', 'unavailable'])(
  'grants nothing for status %s',
  async (status) => {
    const { services, billing } = await createBillingServices();
    await refreshEntitlement(services);
    billing.purchase.mockResolvedValue({ status });

    await purchaseProduct(services, LIFETIME_PRODUCT);

    expect(readPlusAccess()).toBe('locked');
  },
);

it('is not undone by a slow check that began before it', async () => {
  const { services, billing } = await createBillingServices();
  let resolveCheck = (_check: object) => {};
  billing.getEntitlement.mockReturnValue(new Promise((resolve) => (resolveCheck = resolve)));
  billing.purchase.mockResolvedValue(LIFETIME_RESULT);
  const slowRefresh = refreshEntitlement(services);

  await purchaseProduct(services, LIFETIME_PRODUCT);
  resolveCheck({ status: 'inactive' });
  await slowRefresh;

  expect(readPlusAccess()).toBe('unlocked');
});

it('grants Plus although the storage is full', async () => {
  const { services, billing, storage } = await createBillingServices();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('ENOSPC'));
  billing.purchase.mockResolvedValue(LIFETIME_RESULT);

  await purchaseProduct(services, LIFETIME_PRODUCT);

  expect(readPlusAccess()).toBe('unlocked');
});

it('keeps the trial end of a pending Play purchase when another purchase is cancelled', async () => {
  const { services, billing } = await createBillingServices();
  await refreshEntitlement(services);
  billing.purchase.mockResolvedValueOnce({ status: 'pending' });
  await purchaseProduct(services, { plan: 'yearly', displayPrice: '$29.99', trialDays: 7 });
  billing.purchase.mockResolvedValueOnce({ status: 'cancelled' });
  const subscription = createTrial({ periodEndsAt: undefined, trialEndsAt: undefined });
  billing.getEntitlement.mockResolvedValue({
    status: 'active',
    entitlement: { plan: 'yearly', subscription },
  });

  await purchaseProduct(services, LIFETIME_PRODUCT);
  await refreshEntitlement(services);

  expect(entitlementStore.getValue()?.entitlement?.subscription?.trialEndsAt).toBe(
    '2027-01-14T12:00:00.000Z',
  );
});
