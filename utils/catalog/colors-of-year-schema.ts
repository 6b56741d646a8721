import { z } from 'zod';
import type { ColorOfYearPick } from '@/types/catalog.types';
import { COLOR_ID_PATTERN } from '@/utils/catalog/catalog-format';

const MAX_PICK_COUNT = 2000;

export const colorsOfYearSchema: z.ZodType<ColorOfYearPick[]> = z
  .array(
    z.object({
      brand: z.string().min(1).max(60),
      year: z.int().min(1990).max(2200),
      colorId: z.string().regex(COLOR_ID_PATTERN),
    }),
  )
  .max(MAX_PICK_COUNT);
