import type { ColorOfYear } from '@/types/discover.types';

const COLUMN_COUNT = 2;

/** Splits `entries`, which are sorted by year, into grid rows that each hold one year. */
export function listGridRows(entries: readonly ColorOfYear[]): ColorOfYear[][] {
  const rows: ColorOfYear[][] = [];
  for (const entry of entries) {
    const lastRow = rows.at(-1);
    if (lastRow?.[0].year === entry.year && lastRow.length < COLUMN_COUNT) lastRow.push(entry);
    else rows.push([entry]);
  }
  return rows;
}
