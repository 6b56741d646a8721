import type { PaintColumns } from '@/types/catalog.types';
import { memoizeByIdentity } from '@/utils/catalog/memoize-by-identity';

export const getRowIndexById = memoizeByIdentity(
  ({ ids }: PaintColumns): ReadonlyMap<string, number> => {
    const rowIndexById = new Map<string, number>();
    for (let rowIndex = 0; rowIndex < ids.length; rowIndex++)
      rowIndexById.set(ids[rowIndex], rowIndex);
    return rowIndexById;
  },
);
