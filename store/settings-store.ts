import { z } from 'zod';
import { createValueStore } from '@/store/create-value-store';
import type { Settings } from '@/types/settings.types';
import { optionalNameSchema } from '@/utils/records/field-schemas';

const settingsSchema = z.object({
  hasFinishedWalkthrough: z.boolean(),
  unitSystem: z.enum(['metric', 'imperial']).nullable(),
  studioName: optionalNameSchema,
});

export const settingsStore = createValueStore<Settings>('settings', settingsSchema, {
  initialValue: { hasFinishedWalkthrough: false, unitSystem: null, studioName: '' },
});
