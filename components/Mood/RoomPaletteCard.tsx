import type { ReactNode } from 'react';
import { Card } from '@/components/Card/Card';
import { CardCaption } from '@/components/Discover/CardCaption';
import { PaintBand } from '@/components/Mood/PaintBand';
import { RoomIllustration } from '@/components/Mood/RoomIllustration';
import { PALETTE_ROLES } from '@/constants/mood/palette-roles';
import type { RoomPalette } from '@/types/discover.types';

interface RoomPaletteCardProps {
  readonly palette: RoomPalette;
  readonly action?: ReactNode;
}

export function RoomPaletteCard({
  palette: { name, colors },
  action,
}: RoomPaletteCardProps): ReactNode {
  return (
    <Card>
      <RoomIllustration hexes={colors.map(({ hex }) => hex)} />
      <CardCaption title={name} subtitle={`All from ${colors[0].brand}`}>
        {action}
      </CardCaption>
      {colors.map((color, index) => (
        <PaintBand key={color.id} color={color} roleName={PALETTE_ROLES[index]} />
      ))}
    </Card>
  );
}
