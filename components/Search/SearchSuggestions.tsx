import type { ReactNode } from 'react';
import { ScreenScrollView } from '@/components/Layout/ScreenScrollView';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { RowGroup } from '@/components/List/RowGroup';
import { PaintRow } from '@/components/Paint/PaintRow';
import { useCatalog } from '@/hooks/useCatalog';
import { useStoredValue } from '@/hooks/useStoredValue';
import { tasteStore } from '@/store/taste-store';
import type { CatalogColor } from '@/types/catalog.types';
import { findColorById } from '@/utils/catalog/find-color-by-id';
import { loadBundledColorsOfYear } from '@/utils/catalog/load-bundled-colors-of-year';

const MAX_SECTION_LENGTH = 8;

interface SearchSuggestionsProps {
  readonly onSelect: (color: CatalogColor) => void;
}

interface SuggestionSectionProps extends SearchSuggestionsProps {
  readonly title: string;
  readonly colorIds: readonly string[];
}

function SuggestionSection({ title, colorIds, onSelect }: SuggestionSectionProps): ReactNode {
  const catalog = useCatalog();
  const colors = colorIds
    .slice(0, MAX_SECTION_LENGTH)
    .flatMap((colorId) => findColorById(catalog, colorId) ?? []);
  if (colors.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {colors.map((color) => (
          <PaintRow key={color.id} color={color} onPress={() => onSelect(color)} />
        ))}
      </RowGroup>
    </>
  );
}

export function SearchSuggestions({ onSelect }: SearchSuggestionsProps): ReactNode {
  const { likedColorIds } = useStoredValue(tasteStore);
  const pickColorIds = loadBundledColorsOfYear().map((pick) => pick.colorId);
  return (
    <ScreenScrollView keyboardDismissMode="on-drag">
      <SuggestionSection
        title="Recently saved"
        colorIds={[...likedColorIds].reverse()}
        onSelect={onSelect}
      />
      <SuggestionSection title="Colors of the Year" colorIds={pickColorIds} onSelect={onSelect} />
    </ScreenScrollView>
  );
}
