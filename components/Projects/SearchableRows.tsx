import { useState, type ReactNode } from 'react';
import { Notice } from '@/components/Feedback/Notice';
import { SearchField } from '@/components/Form/SearchField';
import { PagedRows } from '@/components/Palettes/PagedRows';
import { filterByName, type NamedRecord } from '@/utils/palettes/filter-by-name';

const INITIAL_ROW_COUNT = 6;

interface SearchableRowsProps<Item> {
  /** A lower-case singular noun, such as "project". */
  readonly noun: string;
  readonly records: readonly Item[];
  readonly renderRow: (record: Item) => ReactNode;
}

/** A sheet's list of records. It gains a name filter when they do not all show at once. */
export function SearchableRows<Item extends NamedRecord>({
  noun,
  records,
  renderRow,
}: SearchableRowsProps<Item>): ReactNode {
  const [query, setQuery] = useState('');
  if (records.length === 0) return <Notice tone="accent" message={`You have no ${noun}s yet.`} />;

  const matches = filterByName(records, query);
  return (
    <>
      {records.length > INITIAL_ROW_COUNT && (
        <SearchField label={`Find a ${noun}`} value={query} onChangeText={setQuery} />
      )}
      {matches.length === 0 ? (
        <Notice message={`No ${noun} has that name. Try fewer letters.`} />
      ) : (
        <PagedRows items={matches} initialCount={INITIAL_ROW_COUNT} renderRow={renderRow} />
      )}
    </>
  );
}
