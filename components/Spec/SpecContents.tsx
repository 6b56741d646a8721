import type { ReactNode } from 'react';
import { Notice } from '@/components/Feedback/Notice';
import { ListRow } from '@/components/List/ListRow';
import { PagedRows } from '@/components/Palettes/PagedRows';
import { PaletteThumbnail } from '@/components/Palettes/PaletteThumbnail';
import { RoomRow } from '@/components/Rooms/RoomRow';
import { openPaletteScreen } from '@/hooks/palettes/open-palette-screen';
import type { SpecContent } from '@/types/spec.types';
import { formatCount } from '@/utils/text/format-count';

const INITIAL_ROW_COUNT = 6;

export function SpecContents({ content }: { readonly content: SpecContent }): ReactNode {
  const { palettes, rooms } = content;
  return (
    <>
      {palettes.length > 0 && (
        <>
          <PagedRows
            items={palettes}
            initialCount={INITIAL_ROW_COUNT}
            renderRow={({ id, name, colorIds }) => (
              <ListRow
                key={id}
                leading={<PaletteThumbnail colorIds={colorIds} />}
                title={name}
                subtitle={formatCount(colorIds.length, 'color')}
                onPress={() => openPaletteScreen(id)}
              />
            )}
          />
          <Notice message="Each color has its brand, code, estimated LRV (light it reflects) and nearest Pantone, RAL and NCS." />
        </>
      )}
      {rooms.length > 0 && (
        <PagedRows
          items={rooms}
          initialCount={INITIAL_ROW_COUNT}
          renderRow={(room) => <RoomRow key={room.id} room={room} />}
        />
      )}
      <Notice
        icon="cube-outline"
        message={
          rooms.length > 0
            ? 'The painter’s schedule lists each room’s paint, sheen, coats and quantity.'
            : 'Add rooms to the project to include a schedule for the painter.'
        }
      />
    </>
  );
}
