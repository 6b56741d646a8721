import { act, renderHook, waitFor } from '@testing-library/react-native';
import { refreshEntitlement } from '@/hooks/plus/refresh-entitlement';
import { useTrialReminderPermission } from '@/hooks/settings/useTrialReminderPermission';
import { useServices } from '@/hooks/useServices';
import { createBillingServices } from '@/test/create-billing-services';
import { createTrial } from '@/test/store-billing-factories';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('@/hooks/reminders/sync-notifications');
jest.mock('@/hooks/useIsForeground', () => ({ useIsForeground: () => true }));
jest.mock('@/hooks/useServices');

it('schedules a blocked trial reminder once notifications are turned on', async () => {
  const { services, billing, notifications } = await createBillingServices();
  jest.mocked(useServices).mockReturnValue(services);
  const entitlement = { plan: 'yearly', subscription: createTrial() };
  billing.getEntitlement.mockResolvedValue({ status: 'active', entitlement });
  await refreshEntitlement(services);
  notifications.hasPermission.mockResolvedValue(false);
  const { result } = renderHook(useTrialReminderPermission);
  await waitFor(() => expect(result.current.isReminderBlocked).toBe(true));
  notifications.hasPermission.mockResolvedValue(true);

  await act(async () => result.current.enableReminder());

  expect(notifications.scheduleNotification.mock.calls).toMatchObject([[{ id: 'trial-ending' }]]);
});
