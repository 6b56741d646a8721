import { act, renderHook } from '@testing-library/react-native';
import { ServicesContext } from '@/context/services-context';
import { purchaseProduct } from '@/hooks/plus/purchase-product';
import { refreshEntitlement } from '@/hooks/plus/refresh-entitlement';
import { useEntitlementSync } from '@/hooks/plus/useEntitlementSync';
import { usePlusAccess } from '@/hooks/plus/usePlusAccess';
import { showToast } from '@/hooks/show-toast';
import { useIsForeground } from '@/hooks/useIsForeground';
import { createBillingServices } from '@/test/create-billing-services';
import { createTrial } from '@/test/store-billing-factories';
import type { Services } from '@/types/services.types';

jest.mock('@/hooks/show-toast', () => ({ showToast: jest.fn() }));
jest.mock('@/hooks/useIsForeground');
jest.useFakeTimers();

const LIFETIME_CHECK = { status: 'active', entitlement: { plan: 'lifetime' } };
const TRIAL = { plan: 'yearly', subscription: createTrial() };
const YEARLY_PRODUCT = { plan: 'yearly', displayPrice: '$29.99', trialDays: 7 } as const;

const advanceTimers = (durationMs = 0) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderSync(services: Services) {
  const renderedValues = new Set<string>();
  const hook = renderHook(
    () => {
      useEntitlementSync();
      const access = usePlusAccess();
      renderedValues.add(access);
      return access;
    },
    { wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext> },
  );
  await advanceTimers();
  const emitStoreChange = () => {
    jest.mocked(services.billing.addChangeListener).mock.calls[0][0]();
    return advanceTimers();
  };
  return { ...hook, renderedValues, emitStoreChange };
}

/** The context of a launch after an earlier one that confirmed lifetime on day 0. */
async function createReturningBuyer() {
  const context = await createBillingServices();
  context.billing.getEntitlement.mockResolvedValue(LIFETIME_CHECK);
  await refreshEntitlement(context.services);
  await context.relaunchApp();
  return context;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(useIsForeground).mockReturnValue(true);
});

it('renders no lock for a buyer who returns online after 30 days', async () => {
  const { services, setElapsedDays } = await createReturningBuyer();
  setElapsedDays(30);

  const { renderedValues } = await renderSync(services);

  expect([...renderedValues]).toEqual(['unlocked']);
});

it('renders no lock for a buyer on a fresh install', async () => {
  const { services, billing } = await createBillingServices();
  billing.getEntitlement.mockResolvedValue(LIFETIME_CHECK);

  const { renderedValues } = await renderSync(services);

  expect([...renderedValues]).toEqual(['checking', 'unlocked']);
});

it.each([
  [6.99, 'unlocked'],
  [7, 'locked'],
])('after %d days offline with the app left open, is %s', async (days, expected) => {
  const { services, billing, setElapsedDays } = await createReturningBuyer();
  billing.getEntitlement.mockResolvedValue({ status: 'unknown' });
  const { result } = await renderSync(services);

  setElapsedDays(days);
  await advanceTimers(10_000);

  expect(result.current).toBe(expected);
});

it('locks on the first foreground after a refund', async () => {
  const { services, billing } = await createReturningBuyer();
  const { result, rerender } = await renderSync(services);
  jest.mocked(useIsForeground).mockReturnValue(false);
  rerender({});

  billing.getEntitlement.mockResolvedValue({ status: 'inactive' });
  jest.mocked(useIsForeground).mockReturnValue(true);
  rerender({});
  await advanceTimers();

  expect(result.current).toBe('locked');
});

it('locks when a trial expires while the app is open', async () => {
  const { services, billing, setElapsedDays } = await createBillingServices();
  setElapsedDays(6);
  billing.getEntitlement.mockResolvedValueOnce({ status: 'active', entitlement: TRIAL });
  const { renderedValues } = await renderSync(services);

  setElapsedDays(7);
  await advanceTimers(10_000);

  expect([...renderedValues]).toEqual(['checking', 'unlocked', 'locked']);
});

it('does not poll the store while nothing has expired', async () => {
  const { services, billing } = await createBillingServices();
  billing.getEntitlement.mockResolvedValue({ status: 'active', entitlement: TRIAL });
  await renderSync(services);

  await advanceTimers(600_000);

  expect(billing.getEntitlement).toHaveBeenCalledTimes(1);
});

it('cancels the reminder when the trial is cancelled', async () => {
  const { services, billing, notifications } = await createBillingServices();
  const subscription = createTrial({ willRenew: false });
  billing.getEntitlement
    .mockResolvedValueOnce({ status: 'active', entitlement: TRIAL })
    .mockResolvedValue({ status: 'active', entitlement: { ...TRIAL, subscription } });
  const { emitStoreChange } = await renderSync(services);

  await emitStoreChange();

  expect(notifications.cancelNotification.mock.calls).toEqual([['trial-ending']]);
});

it('announces an approved Play trial once, and schedules its reminder for day 5', async () => {
  const { services, billing, notifications } = await createBillingServices();
  const { emitStoreChange } = await renderSync(services);
  billing.purchase.mockResolvedValue({ status: 'pending' });
  await act(() => purchaseProduct(services, YEARLY_PRODUCT));
  const subscription = createTrial({ periodEndsAt: undefined, trialEndsAt: undefined });
  billing.getEntitlement.mockResolvedValue({
    status: 'active',
    entitlement: { ...TRIAL, subscription },
  });

  await emitStoreChange();
  await emitStoreChange();

  expect(jest.mocked(showToast).mock.calls).toEqual([['success', 'Your free trial has started']]);
  expect(notifications.scheduleNotification).toHaveBeenLastCalledWith(
    expect.objectContaining({ date: new Date('2027-01-12T12:00:00.000Z') }),
  );
});
