import { memoizeByIdentity } from '@/utils/catalog/memoize-by-identity';
import { normalizeName } from '@/utils/palettes/normalize-name';

export interface NamedRecord {
  readonly name: string;
}

const getSearchFields = memoizeByIdentity(({ name }: NamedRecord) => ({
  nameKey: normalizeName(name),
}));

/** The records whose name contains every word of `query`: exact matches first, then in order. */
export function filterByName<Item extends NamedRecord>(
  records: readonly Item[],
  query: string,
): readonly Item[] {
  const queryKey = normalizeName(query);
  if (queryKey === '') return records;

  const words = queryKey.split(' ');
  const exactMatches: Item[] = [];
  const partialMatches: Item[] = [];
  for (const record of records) {
    const { nameKey } = getSearchFields(record);
    if (nameKey === queryKey) exactMatches.push(record);
    else if (words.every((word) => nameKey.includes(word))) partialMatches.push(record);
  }
  return exactMatches.concat(partialMatches);
}
