import type { ReactNode } from 'react';
import { Touchable } from '@/components/Button/Touchable';
import { Card } from '@/components/Card/Card';
import { ListRow } from '@/components/List/ListRow';
import { PaletteStrip } from '@/components/Paint/PaletteStrip';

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
        <ListRow title={name} titleVariant="headline" subtitle={subtitle} hasChevron />
      </Card>
    </Touchable>
  );
}
