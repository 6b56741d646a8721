import { fakeCalendar, useCalendarState } from '@/dev/fakeCalendar';
import { syncReminderEvent } from '@/hooks/reminders/sync-reminder-event';
import { reminderStore } from '@/store/reminder-store';
import { createMemoryStorage } from '@/test/create-memory-storage';
import { createReminder } from '@/test/create-reminder';

const reminder = createReminder();
let storage: ReturnType<typeof createMemoryStorage>;

beforeEach(async () => {
  useCalendarState.setState(useCalendarState.getInitialState());
  storage = createMemoryStorage();
  await reminderStore.hydrate(storage);
  await reminderStore.saveRecord(reminder);
});

describe('syncReminderEvent', () => {
  it('creates one event for two concurrent calls', async () => {
    await Promise.all([
      syncReminderEvent(fakeCalendar, reminder.id),
      syncReminderEvent(fakeCalendar, reminder.id),
    ]);

    expect(useCalendarState.getState().events).toMatchObject([
      { id: reminderStore.getRecord(reminder.id)?.calendarEventId, title: 'Reorder Upward' },
    ]);
  });

  it('deletes the event if its id cannot be stored', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('Disk full'));

    const actual = await syncReminderEvent(fakeCalendar, reminder.id);

    expect(actual).toBe('failed');
    expect(useCalendarState.getState().events).toEqual([]);
  });
});
