import type { ReactNode } from 'react';
import { Touchable } from '@/components/Button/Touchable';
import { Card } from '@/components/Card/Card';
import { ListRow } from '@/components/List/ListRow';
import { PaletteStrip } from '@/components/Paint/PaletteStrip';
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
  const hexes = listColorHexes(useCatalog(), palette.colorIds, MAX_BAND_COUNT);
  const subtitle = usePaletteSubtitle(palette);
  return (
    <Touchable onPress={() => openPaletteScreen(palette.id)}>
      <Card>
        {hexes.length > 0 && <PaletteStrip hexes={hexes} />}
        <ListRow
          title={palette.name}
          titleVariant="headline"
          subtitle={isProjectHidden ? formatPaletteSubtitle(palette) : subtitle}
          hasChevron
        />
      </Card>
    </Touchable>
  );
}
