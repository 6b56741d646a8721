import type { ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { ListRow, type ListRowProps } from '@/components/List/ListRow';
import { FilterableList } from '@/components/Palettes/FilterableList';
import { SavedPaletteCard } from '@/components/Palettes/SavedPaletteCard';
import { useRecords } from '@/hooks/useRecords';
import { paletteStore } from '@/store/palette-store';

/** With more palettes than fit a screen, Add from photo moves above them to stay in reach. */
const MAX_SHORT_LIST_LENGTH = 3;

interface PaletteListProps {
  readonly header: ReactNode;
  readonly photoItem: ListRowProps;
  readonly onCreate: () => void;
}

export function PaletteList({ header, photoItem, onCreate }: PaletteListProps): ReactNode {
  const palettes = useRecords(paletteStore);
  const isShort = palettes.length <= MAX_SHORT_LIST_LENGTH;
  const photoCard = (
    <Card>
      <ListRow {...photoItem} />
    </Card>
  );

  return (
    <FilterableList
      noun="palette"
      records={palettes}
      renderRecord={(palette) => <SavedPaletteCard palette={palette} />}
      header={
        <>
          {header}
          {!isShort && photoCard}
        </>
      }
      footer={isShort ? photoCard : undefined}
      emptyState={
        <EmptyState
          icon="color-palette-outline"
          title="No palettes yet"
          message="Save a match from a scan, or start a palette of paints you like."
        >
          <Button label="New palette" icon="add" onPress={onCreate} />
        </EmptyState>
      }
    />
  );
}
