import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Chip/Badge';
import { Icon } from '@/components/Icon/Icon';
import { ListRow } from '@/components/List/ListRow';
import { PagedRows } from '@/components/Palettes/PagedRows';
import { PaletteThumbnail } from '@/components/Palettes/PaletteThumbnail';
import { AppText } from '@/components/Text/AppText';
import { COLORS, SPACING } from '@/constants/design';
import { usePaletteSubtitle } from '@/hooks/palettes/usePaletteSubtitle';
import { useRecentPalettes } from '@/hooks/palettes/useRecentPalettes';
import type { Palette } from '@/types/palette.types';
import { filterByName } from '@/utils/palettes/filter-by-name';

const RECENT_PALETTE_COUNT = 4;

interface SelectionProps {
  /** The colors that are being saved. */
  readonly colorIds: readonly string[];
  readonly onSelect: (palette: Palette) => void;
}

interface PaletteSuggestionsProps extends SelectionProps {
  readonly query: string;
}

/** The recently used palettes, or those that match `query`. */
export function PaletteSuggestions({
  query,
  ...selectionProps
}: PaletteSuggestionsProps): ReactNode {
  const palettes = filterByName(useRecentPalettes(), query);
  if (palettes.length === 0) return null;

  return (
    <View style={styles.section}>
      <AppText variant="captionStrong" color={COLORS.textSecondary}>
        {query === '' ? 'Or add to a recent palette' : 'Or add to a matching palette'}
      </AppText>
      <PagedRows
        items={palettes}
        initialCount={RECENT_PALETTE_COUNT}
        renderRow={(palette) => (
          <SuggestionRow key={palette.id} palette={palette} {...selectionProps} />
        )}
      />
    </View>
  );
}

function SuggestionRow({
  palette,
  colorIds,
  onSelect,
}: SelectionProps & { readonly palette: Palette }): ReactNode {
  const subtitle = usePaletteSubtitle(palette);
  const isSaved = colorIds.every((colorId) => palette.colorIds.includes(colorId));
  return (
    <ListRow
      leading={<PaletteThumbnail colorIds={palette.colorIds} />}
      title={palette.name}
      subtitle={subtitle}
      trailing={
        isSaved ? (
          <Badge label="Saved" icon="checkmark" />
        ) : (
          <Icon name="add-circle-outline" size={26} color={COLORS.accent} />
        )
      }
      onPress={() => onSelect(palette)}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs, marginTop: SPACING.xs },
});
