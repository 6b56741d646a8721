import { z } from 'zod';
import { createValueStore } from '@/store/create-value-store';
import type { StoredDailyPalette } from '@/types/discover.types';
import { idSchema } from '@/utils/records/field-schemas';

const dailyPaletteSchema = z.object({
  date: z.iso.date(),
  name: z.string(),
  colorIds: z.array(idSchema),
  isPersonalized: z.boolean(),
});

/** The last palette shown, so that a change of taste cannot replace it on the same day. */
export const dailyPaletteStore = createValueStore<StoredDailyPalette | null>(
  'daily-palette',
  dailyPaletteSchema.nullable(),
  { initialValue: null },
);
