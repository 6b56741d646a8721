import { renderHook, waitFor } from '@testing-library/react-native';
import { ServicesContext } from '@/context/services-context';
import { fakeClock } from '@/dev/fakeClock';
import { fakeNotifications, useNotificationState } from '@/dev/fakeNotifications';
import { useReminderSync } from '@/hooks/reminders/useReminderSync';
import { reminderStore } from '@/store/reminder-store';
import { createMemoryStorage } from '@/test/create-memory-storage';
import { createReminder } from '@/test/create-reminder';
import type { Services } from '@/types/services.types';
import { TRIAL_REMINDER_ID } from '@/utils/billing/create-trial-reminder';

const services = { clock: fakeClock, notifications: fakeNotifications } as Services;

describe('useReminderSync', () => {
  it('schedules 60 of 70 imported reminders beside the trial notification', async () => {
    const trialNotification = {
      id: TRIAL_REMINDER_ID,
      title: 'Trial',
      body: '',
      date: '2999-01-01T00:00:00.000Z',
      path: '/settings',
    };
    useNotificationState.setState({ permission: 'granted', scheduled: [trialNotification] });
    await reminderStore.hydrate(createMemoryStorage());
    renderHook(useReminderSync, {
      wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
    });

    await reminderStore.saveRecords(
      Array.from({ length: 70 }, (_, index) =>
        createReminder({ id: `can-${index}`, dueDate: '2999-03-14' }),
      ),
    );

    await waitFor(() => expect(useNotificationState.getState().scheduled).toHaveLength(61), {
      timeout: 20_000,
    });
    expect(useNotificationState.getState().scheduled[0]).toEqual(trialNotification);
  });
});
