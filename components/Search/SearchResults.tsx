import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button/Button';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { ScreenList } from '@/components/Layout/ScreenList';
import { Divider } from '@/components/List/Divider';
import { PaintRow } from '@/components/Paint/PaintRow';
import type { PaintSelectionProps } from '@/components/Search/SearchSuggestions';
import { COLORS, RADII } from '@/constants/design';
import { useCatalog } from '@/hooks/useCatalog';
import { searchColors } from '@/utils/catalog/search-colors';

interface SearchResultsProps extends PaintSelectionProps {
  readonly query: string;
  readonly onClear: () => void;
}

export function SearchResults({
  query,
  isPicker,
  onSelect,
  onClear,
}: SearchResultsProps): ReactNode {
  const colors = searchColors(useCatalog(), query);
  // As the header, the empty state renders at the top of the list, above the keyboard.
  const emptyState = (
    <EmptyState
      icon="search"
      title="No paint found"
      message="Try the code from the can or chip, such as SW 7029 or HC-172."
    >
      <Button label="Start over" variant="secondary" onPress={onClear} />
    </EmptyState>
  );
  return (
    <ScreenList
      data={colors}
      contentContainerStyle={styles.list}
      ListHeaderComponent={colors.length === 0 ? emptyState : null}
      ItemSeparatorComponent={Divider}
      renderItem={({ item: color, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.first,
            index === colors.length - 1 && styles.last,
          ]}
        >
          <PaintRow color={color} hasChevron={!isPicker} onPress={() => onSelect(color)} />
        </View>
      )}
    />
  );
}

// The virtualized rows together draw one card.
const styles = StyleSheet.create({
  list: { gap: 0 },
  row: { backgroundColor: COLORS.card },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
