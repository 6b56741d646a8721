import { useEffect, useState } from 'react';
import { readEventStatus } from '@/hooks/reminders/read-event-status';
import { reportReminderProblem } from '@/hooks/reminders/report-reminder-problem';
import { syncReminderEvent } from '@/hooks/reminders/sync-reminder-event';
import { showToast } from '@/hooks/show-toast';
import { useAction } from '@/hooks/useAction';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useServices } from '@/hooks/useServices';
import type { Reminder, ReminderEventStatus } from '@/types/reminder.types';

interface EventStatusControls {
  /** Null until the calendar has answered. */
  readonly status: ReminderEventStatus | null;
  readonly addEvent: () => void;
}

/** Reads the event again on each foreground, since the user can change it in the calendar app. */
export function useEventStatus(reminder: Reminder): EventStatusControls {
  const services = useServices();
  const isForeground = useIsForeground();
  const { runAction } = useAction();
  const [status, setStatus] = useState<ReminderEventStatus | null>(null);

  useEffect(() => {
    if (!isForeground) return;
    let isCurrent = true;
    void readEventStatus(services.calendar, reminder).then((result) => {
      if (isCurrent) setStatus(result);
    });
    return () => {
      isCurrent = false;
    };
  }, [services, reminder, isForeground]);

  const addEvent = async (): Promise<void> => {
    const calendarOutcome = await syncReminderEvent(services.calendar, reminder.id);
    if (calendarOutcome !== 'added') {
      await reportReminderProblem(services, { title: 'The event wasn’t added', calendarOutcome });
      return;
    }
    setStatus('current');
    showToast('success', 'Added to your calendar');
  };

  return { status, addEvent: () => void runAction(addEvent) };
}
