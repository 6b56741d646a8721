import { z } from 'zod';
import { idSchema, timestampSchema } from '@/utils/records/field-schemas';

const MAX_EVENT_ID_LENGTH = 500;

export const reminderSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  colorId: idSchema,
  roomId: idSchema.optional(),
  dueDate: z.iso.date('Choose a date.'),
  calendarEventId: z.string().min(1).max(MAX_EVENT_ID_LENGTH).optional(),
});
