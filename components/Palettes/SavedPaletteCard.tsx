import type { ReactNode } from 'react';
import { PaletteCard } from '@/components/Palettes/PaletteCard';
import { openPaletteScreen } from '@/hooks/palettes/open-palette-screen';
import { usePaletteSubtitle } from '@/hooks/palettes/usePaletteSubtitle';
import { useCatalog } from '@/hooks/useCatalog';
import type { Palette } from '@/types/palette.types';
import { formatPaletteSubtitle } from '@/utils/palettes/format-palette-subtitle';
import { listColorHexes } from '@/utils/palettes/list-color-hexes';

const MAX_BAND_COUNT = 12;

interface SavedPaletteCardProps {
  readonly palette: Palette;
  readonly isProjectHidden?: boolean;
}

export function SavedPaletteCard({
  palette,
  isProjectHidden = false,
}: SavedPaletteCardProps): ReactNode {
  const catalog = useCatalog();
  const subtitle = usePaletteSubtitle(palette);
  return (
    <PaletteCard
      name={palette.name}
      subtitle={isProjectHidden ? formatPaletteSubtitle(palette) : subtitle}
      hexes={listColorHexes(catalog, palette.colorIds, MAX_BAND_COUNT)}
      onPress={() => openPaletteScreen(palette.id)}
    />
  );
}
