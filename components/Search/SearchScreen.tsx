import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SearchField } from '@/components/Form/SearchField';
import { DetailScreen } from '@/components/Layout/DetailScreen';
import { SearchResults } from '@/components/Search/SearchResults';
import { SearchSuggestions } from '@/components/Search/SearchSuggestions';
import { SPACING } from '@/constants/design';
import { openColorScreen } from '@/hooks/open-color-screen';
import { settleColorPick } from '@/hooks/pick-color';
import { useNavigateBack } from '@/hooks/useNavigateBack';
import type { CatalogColor } from '@/types/catalog.types';

export function SearchScreen({ isPicker }: { readonly isPicker: boolean }): ReactNode {
  const navigateBack = useNavigateBack();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  useEffect(() => (isPicker ? () => settleColorPick(null) : undefined), [isPicker]);

  const selectColor = (color: CatalogColor): void => {
    Keyboard.dismiss();
    if (!isPicker) return openColorScreen(color.id);
    navigateBack();
    settleColorPick(color);
  };

  return (
    <DetailScreen title={isPicker ? 'Choose a paint' : 'Search paints'}>
      <View style={styles.field}>
        <SearchField autoFocus label="Paint name or code" value={query} onChangeText={setQuery} />
      </View>
      {deferredQuery === '' ? (
        <SearchSuggestions isPicker={isPicker} onSelect={selectColor} />
      ) : (
        <SearchResults
          query={deferredQuery}
          isPicker={isPicker}
          onSelect={selectColor}
          onClear={() => setQuery('')}
        />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
