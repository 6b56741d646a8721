import { createReminder } from '@/test/create-reminder';
import { getNotificationId, planNotifications } from '@/utils/reminders/plan-notifications';

const NOW = new Date('2027-01-07T12:00');
const EMPTY_PLAN = { staleIds: [], unscheduledReminders: [] };

function createYearlyReminders(count: number) {
  return Array.from({ length: count }, (_, index) =>
    createReminder({ id: `can-${index}`, dueDate: `${2028 + index}-03-14` }),
  );
}

describe('planNotifications', () => {
  it('schedules only the nearest 60 of 100 reminders', () => {
    const reminders = createYearlyReminders(100);

    const actual = planNotifications([...reminders].reverse(), [], NOW);

    expect(actual.unscheduledReminders).toEqual(reminders.slice(0, 60));
  });

  it('replaces the farthest of 60 notifications with a nearer one', () => {
    const reminders = createYearlyReminders(60);
    const scheduledIds = reminders.map(getNotificationId);

    const actual = planNotifications([...reminders, createReminder()], scheduledIds, NOW);

    expect(actual).toEqual({
      staleIds: [scheduledIds[59]],
      unscheduledReminders: [createReminder()],
    });
  });

  it('replaces the notification of a reminder whose date changed', () => {
    const previousId = getNotificationId(createReminder());
    const reminder = createReminder({ dueDate: '2027-04-01' });

    expect(planNotifications([reminder], [previousId], NOW)).toEqual({
      staleIds: [previousId],
      unscheduledReminders: [reminder],
    });
  });

  it('ignores the trial notification', () => {
    expect(planNotifications([], ['trial-reminder'], NOW)).toEqual(EMPTY_PLAN);
  });

  it.each(['2026-12-31', '2027-01-07'])(
    'does not schedule a reminder that was due on %s',
    (dueDate) => {
      expect(planNotifications([createReminder({ dueDate })], [], NOW)).toEqual(EMPTY_PLAN);
    },
  );

  it('keeps a notification from this morning that is still pending', () => {
    const reminder = createReminder({ dueDate: '2027-01-07' });

    expect(planNotifications([reminder], [getNotificationId(reminder)], NOW)).toEqual(EMPTY_PLAN);
  });
});
