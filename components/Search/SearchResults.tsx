import type { ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { ScreenList } from '@/components/Layout/ScreenList';
import { PaintRow } from '@/components/Paint/PaintRow';
import { SPACING } from '@/constants/design';
import { useCatalog } from '@/hooks/useCatalog';
import type { CatalogColor } from '@/types/catalog.types';
import { searchColors } from '@/utils/catalog/search-colors';

interface SearchResultsProps {
  readonly query: string;
  readonly onSelect: (color: CatalogColor) => void;
  readonly onClear: () => void;
}

export function SearchResults({ query, onSelect, onClear }: SearchResultsProps): ReactNode {
  const colors = searchColors(useCatalog(), query);
  // As the header, the empty state keeps to the top of the list, clear of the keyboard.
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
      contentContainerStyle={{ gap: SPACING.sm }}
      ListHeaderComponent={colors.length === 0 ? emptyState : null}
      renderItem={({ item: color }) => (
        <Card>
          <PaintRow color={color} onPress={() => onSelect(color)} />
        </Card>
      )}
    />
  );
}
