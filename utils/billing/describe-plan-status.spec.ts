import { createClockReading, createTrial, DAY_MS } from '@/test/store-billing-factories';
import { describePlanStatus } from '@/utils/billing/describe-plan-status';

const RECORD = { entitlement: null, allowanceMs: DAY_MS, updatedAt: createClockReading(0) };
const FUTURE = new Date(2027, 0, 14, 12).toISOString();
const PAST = new Date(2027, 0, 1, 12).toISOString();

it.each([
  [{ trialEndsAt: FUTURE }, 'trial', 'Free until Jan 14, 2027, then billed yearly'],
  [{ trialEndsAt: PAST }, 'active', 'Renews until you cancel'],
  [{ periodEndsAt: FUTURE }, 'active', 'Renews on Jan 14, 2027'],
  [{ periodEndsAt: PAST }, 'active', 'Renews until you cancel'],
  [
    { trialEndsAt: FUTURE, willRenew: false },
    'ending',
    'Ends on Jan 14, 2027. You won’t be charged.',
  ],
  [{ willRenew: false }, 'ending', 'Ends with the current period. You won’t be charged.'],
])('describes a subscription with %j', (overrides, state, detail) => {
  const subscription = createTrial({
    trialEndsAt: undefined,
    periodEndsAt: undefined,
    ...overrides,
  });

  expect(describePlanStatus({ plan: 'yearly', subscription }, RECORD)).toEqual({ state, detail });
});

it('describes a plan past its offline allowance as paused', () => {
  const actual = describePlanStatus({ plan: 'lifetime' }, { ...RECORD, allowanceMs: 0 });

  expect(actual.state).toBe('paused');
});
