import { z } from 'zod';
import { createValueStore } from '@/store/create-value-store';
import type { TasteProfile } from '@/types/palette.types';
import { idSchema } from '@/utils/records/field-schemas';

const tasteSchema = z.object({ likedColorIds: z.array(idSchema) });

/** Update it with `appendLikedColors`, which bounds its size. */
export const tasteStore = createValueStore<TasteProfile>('taste', tasteSchema, {
  initialValue: { likedColorIds: [] },
});
