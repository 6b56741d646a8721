import { createValueStore } from '@/store/create-value-store';
import type { ColorOfYearPick } from '@/types/catalog.types';
import { colorsOfYearSchema } from '@/utils/catalog/colors-of-year-schema';

/** The last usable response of `GET /colors-of-year`; empty before the first. */
export const colorsOfYearStore = createValueStore<ColorOfYearPick[]>(
  'colors-of-year',
  colorsOfYearSchema,
  { initialValue: [] },
);
