import type { Reminder } from '@/types/reminder.types';

export function createReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: 'upward-can',
    createdAt: '2026-01-05T10:00:00.000Z',
    colorId: 'sherwin-williams-sw-6239',
    dueDate: '2027-03-14',
    ...overrides,
  };
}
