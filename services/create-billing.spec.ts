import { createBilling } from '@/services/create-billing';

describe('in a build without the native module', () => {
  it('never grants Plus', async () => {
    const billing = createBilling();

    const results = await Promise.all([
      billing.getEntitlement(),
      billing.purchase('lifetime'),
      billing.restore(),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['unknown', 'unavailable', 'unknown']);
  });

  it('offers no products', async () => {
    await expect(createBilling().getProducts()).rejects.toThrow('no store-billing native module');
  });
});
