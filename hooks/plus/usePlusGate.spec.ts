import { act, renderHook } from '@testing-library/react-native';
import { router } from 'expo-router';
import { settleDeferredAction } from '@/hooks/plus/open-paywall';
import { refreshEntitlement } from '@/hooks/plus/refresh-entitlement';
import { usePlusGate } from '@/hooks/plus/usePlusGate';
import { useServices } from '@/hooks/useServices';
import { createBillingServices } from '@/test/create-billing-services';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('@/hooks/useServices');
jest.useFakeTimers();

async function setUpGate() {
  jest.clearAllMocks();
  const { services, billing } = await createBillingServices();
  jest.mocked(useServices).mockReturnValue(services);
  const { result } = renderHook(usePlusGate);
  const action = jest.fn();
  const runWithTimerFlush = (operation: () => unknown) =>
    act(async () => {
      operation();
      await jest.runAllTimersAsync();
    });
  return {
    action,
    setLifetimeOwned: () =>
      billing.getEntitlement.mockResolvedValue({
        status: 'active',
        entitlement: { plan: 'lifetime' },
      }),
    runCheck: () => runWithTimerFlush(() => refreshEntitlement(services)),
    tapFeature: () => runWithTimerFlush(() => result.current.runWithPlus('mood', action)),
    closePaywall: () => runWithTimerFlush(settleDeferredAction),
  };
}

it('waits for the first check, so that a buyer sees no paywall', async () => {
  const gate = await setUpGate();
  gate.setLifetimeOwned();

  await gate.tapFeature();

  expect(gate.action).toHaveBeenCalledTimes(1);
  expect(router.navigate).not.toHaveBeenCalled();
});

it('opens the paywall for the feature in place of the action', async () => {
  const gate = await setUpGate();

  await gate.tapFeature();

  expect(router.navigate).toHaveBeenCalledWith({
    pathname: '/paywall',
    params: { feature: 'mood' },
  });
  expect(gate.action).not.toHaveBeenCalled();
});

it('runs the action once when the paywall closes after a purchase', async () => {
  const gate = await setUpGate();
  await gate.tapFeature();
  gate.setLifetimeOwned();
  await gate.runCheck();

  await gate.closePaywall();
  await gate.closePaywall();

  expect(gate.action).toHaveBeenCalledTimes(1);
});

it('discards the action when the paywall closes without a purchase', async () => {
  const gate = await setUpGate();
  await gate.tapFeature();
  await gate.closePaywall();

  gate.setLifetimeOwned();
  await gate.runCheck();
  await gate.closePaywall();

  expect(gate.action).not.toHaveBeenCalled();
});
