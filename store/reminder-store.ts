import { createRecordStore } from '@/store/create-record-store';
import type { Reminder } from '@/types/reminder.types';
import { reminderSchema } from '@/utils/reminders/reminder-schema';

export const reminderStore = createRecordStore<Reminder>('reminder', reminderSchema);
