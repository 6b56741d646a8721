import { z } from 'zod';
import { MAX_PALETTE_COLOR_COUNT } from '@/constants/palettes';
import { idSchema, nameSchema, timestampSchema } from '@/utils/records/field-schemas';

export const paletteSchema = z.object({
  id: idSchema,
  name: nameSchema,
  colorIds: z
    .array(idSchema)
    .overwrite((colorIds) => [...new Set(colorIds)])
    .max(MAX_PALETTE_COLOR_COUNT),
  projectId: idSchema.optional(),
  source: z.enum(['manual', 'photo', 'mood', 'daily']),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const paletteFormSchema = paletteSchema.pick({ name: true });
