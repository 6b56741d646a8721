import type { ReactNode } from 'react';
import { Touchable } from '@/components/Button/Touchable';
import { Card } from '@/components/Card/Card';
import { PaletteStrip } from '@/components/Paint/PaletteStrip';
import { CardCaption } from '@/components/Palettes/CardCaption';

interface PaletteCardProps {
  readonly name: string;
  readonly subtitle: string;
  readonly hexes: readonly string[];
  readonly onPress: () => void;
}

export function PaletteCard({ name, subtitle, hexes, onPress }: PaletteCardProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()}>
      <Card>
        {hexes.length > 0 && <PaletteStrip hexes={hexes} />}
        <CardCaption name={name} subtitle={subtitle} />
      </Card>
    </Touchable>
  );
}
