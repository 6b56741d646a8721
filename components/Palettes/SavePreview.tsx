import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Swatch } from '@/components/Paint/Swatch';
import { PaletteThumbnail } from '@/components/Palettes/PaletteThumbnail';
import { AppText } from '@/components/Text/AppText';
import { useCatalog } from '@/hooks/useCatalog';
import { findColorById } from '@/utils/catalog/find-color-by-id';
import { formatColorSubtitle } from '@/utils/catalog/format-color-subtitle';
import { chooseTextColor } from '@/utils/color/choose-text-color';

/** The colors that are about to be saved. A single one carries its name. */
export function SavePreview({ colorIds }: { readonly colorIds: readonly string[] }): ReactNode {
  const catalog = useCatalog();
  const color = colorIds.length === 1 ? findColorById(catalog, colorIds[0]) : null;
  if (!color) return <PaletteThumbnail colorIds={colorIds} style={styles.preview} />;

  const textColor = chooseTextColor(color.hex);
  return (
    <Swatch hex={color.hex} style={[styles.preview, styles.labeled]}>
      <AppText variant="title" color={textColor} numberOfLines={1}>
        {color.name}
      </AppText>
      <AppText variant="caption" color={textColor} numberOfLines={1}>
        {formatColorSubtitle(color)}
      </AppText>
    </Swatch>
  );
}

const styles = StyleSheet.create({
  preview: { minHeight: 56 },
  labeled: { paddingVertical: 10, paddingHorizontal: 14 },
});
