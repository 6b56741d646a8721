import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button/Button';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { SearchField } from '@/components/Form/SearchField';
import { ScreenList } from '@/components/Layout/ScreenList';
import { SPACING } from '@/constants/design';
import type { StoredRecord } from '@/store/create-record-store';
import { filterByName, type NamedRecord } from '@/utils/palettes/filter-by-name';

const MIN_FILTERABLE_COUNT = 8;

interface FilterableListProps<Item> {
  /** A lower-case singular noun, such as "palette". */
  readonly noun: string;
  readonly records: readonly Item[];
  readonly renderRecord: (record: Item) => ReactElement;
  readonly header: ReactNode;
  readonly footer?: ReactElement;
  readonly emptyState: ReactElement;
}

/** A tab's virtualized list of records. It gains a name filter when it grows long. */
export function FilterableList<Item extends NamedRecord & StoredRecord>({
  noun,
  records,
  renderRecord,
  header,
  footer,
  emptyState,
}: FilterableListProps<Item>): ReactNode {
  const [query, setQuery] = useState('');
  const isFilterable = records.length >= MIN_FILTERABLE_COUNT;
  const matches = isFilterable ? filterByName(records, query) : records;

  const noMatchState = (
    <EmptyState
      icon="search"
      title={`No ${noun} has that name`}
      message="Check the spelling or try fewer letters."
    >
      <Button label={`Show all ${noun}s`} variant="secondary" onPress={() => setQuery('')} />
    </EmptyState>
  );

  return (
    <ScreenList
      data={matches}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderRecord(item)}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {isFilterable && (
            <SearchField label={`Find a ${noun}`} value={query} onChangeText={setQuery} />
          )}
        </View>
      }
      ListFooterComponent={footer}
      ListEmptyComponent={isFilterable ? noMatchState : emptyState}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
