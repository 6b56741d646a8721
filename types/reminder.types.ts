export interface Reminder {
  readonly id: string;
  readonly createdAt: string;
  readonly colorId: string;
  /** May name a room that has been deleted. */
  readonly roomId?: string;
  /** A calendar day as `YYYY-MM-DD`, without a time zone. */
  readonly dueDate: string;
  /** Valid only on the device that created the event. */
  readonly calendarEventId?: string;
}

/** How a reminder's event compares with the reminder. `unknown` means that it cannot be read. */
export type ReminderEventStatus = 'current' | 'missing' | 'outdated' | 'unknown';

export type CalendarOutcome = 'added' | 'denied' | 'no-calendar' | 'failed';
