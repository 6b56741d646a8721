import { z } from 'zod';
import { createValueStore } from '@/store/create-value-store';
import type { Settings } from '@/types/settings.types';

const settingsSchema = z.object({
  hasFinishedWalkthrough: z.boolean(),
  unitSystem: z.enum(['metric', 'imperial']).nullable(),
  studioName: z.string(),
});

export const settingsStore = createValueStore<Settings>('settings', settingsSchema, {
  initialValue: { hasFinishedWalkthrough: false, unitSystem: null, studioName: '' },
});
