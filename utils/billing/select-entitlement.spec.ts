import { createTrial } from '@/test/store-billing-factories';
import { selectEntitlement } from '@/utils/billing/select-entitlement';

it('reports lifetime together with a subscription that still runs', () => {
  const subscription = createTrial();

  const actual = selectEntitlement([subscription, { plan: 'lifetime' }]);

  expect(actual).toEqual({ plan: 'lifetime', subscription });
});

it('prefers the subscription that will charge again', () => {
  const actual = selectEntitlement([
    createTrial({ willRenew: false }),
    createTrial({ plan: 'monthly' }),
  ]);

  expect(actual?.plan).toBe('monthly');
});
