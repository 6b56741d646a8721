import { Fragment, type ReactNode } from 'react';
import { ScreenScrollView } from '@/components/Layout/ScreenScrollView';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { RowGroup } from '@/components/List/RowGroup';
import { PaintRow } from '@/components/Paint/PaintRow';
import { listScanBadges } from '@/components/Result/list-scan-badges';
import { useColorsOfYear } from '@/hooks/discover/useColorsOfYear';
import { useCatalog } from '@/hooks/useCatalog';
import { useRecords } from '@/hooks/useRecords';
import { useStoredValue } from '@/hooks/useStoredValue';
import { scanStore } from '@/store/scan-store';
import { tasteStore } from '@/store/taste-store';
import type { CatalogColor } from '@/types/catalog.types';
import { findColorById } from '@/utils/catalog/find-color-by-id';
import { findNearestColors } from '@/utils/catalog/find-nearest-colors';

const MAX_SCAN_COUNT = 3;
const MAX_SECTION_LENGTH = 8;

export interface PaintSelectionProps {
  /** In the picker a tap returns the paint and opens no screen, so rows have no chevron. */
  readonly isPicker: boolean;
  readonly onSelect: (color: CatalogColor) => void;
}

interface Suggestion {
  readonly color: CatalogColor;
  readonly note?: string;
}

export function SearchSuggestions({ isPicker, onSelect }: PaintSelectionProps): ReactNode {
  const catalog = useCatalog();
  const scans = useRecords(scanStore);
  const { likedColorIds } = useStoredValue(tasteStore);
  const colorsOfYear = useColorsOfYear();

  const recentMatches = scans.slice(0, MAX_SCAN_COUNT).map((scan) => ({
    color: findNearestColors(catalog, scan.lab, { limit: 1 })[0].color,
    note: listScanBadges(scan)
      .map(({ label }) => label)
      .join(' · '),
  }));
  const suggestionsByTitle: Record<string, readonly Suggestion[]> = {
    'Recent matches': recentMatches,
    'Recently saved': likedColorIds
      .filter((colorId) => recentMatches.every(({ color }) => color.id !== colorId))
      .slice(-MAX_SECTION_LENGTH)
      .reverse()
      .flatMap((colorId) => findColorById(catalog, colorId) ?? [])
      .map((color) => ({ color })),
    'Colors of the Year': colorsOfYear.slice(0, MAX_SECTION_LENGTH),
  };

  return (
    <ScreenScrollView keyboardDismissMode="on-drag">
      {Object.entries(suggestionsByTitle)
        .filter(([, suggestions]) => suggestions.length > 0)
        .map(([title, suggestions]) => (
          <Fragment key={title}>
            <SectionHeader title={title} />
            <RowGroup>
              {suggestions.map(({ color, note }, index) => (
                <PaintRow
                  key={index}
                  color={color}
                  note={note}
                  hasChevron={!isPicker}
                  onPress={() => onSelect(color)}
                />
              ))}
            </RowGroup>
          </Fragment>
        ))}
    </ScreenScrollView>
  );
}
