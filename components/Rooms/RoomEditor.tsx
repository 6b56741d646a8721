import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { TextButton } from '@/components/Button/TextButton';
import { Card } from '@/components/Card/Card';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { AddSurfaceSheet } from '@/components/Rooms/AddSurfaceSheet';
import { EditSurfaceSheet } from '@/components/Rooms/EditSurfaceSheet';
import { EstimateCard } from '@/components/Rooms/EstimateCard';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import type { ListedSurface, Room } from '@/types/room.types';
import type { GeometryEdit } from '@/utils/rooms/edit-geometry';
import { formatSize } from '@/utils/rooms/format-length';
import { listSurfaces } from '@/utils/rooms/list-surfaces';

interface RoomEditorProps extends PropsWithChildren {
  readonly room: Pick<Room, 'walls' | 'openings' | 'coats' | 'coverageM2PerL'>;
  readonly hex?: string;
  readonly isInitiallyAdding?: boolean;
  readonly onEdit: (edit: GeometryEdit) => Promise<void>;
}

/** The estimate, then `children`, then the editable list of walls and openings. */
export function RoomEditor({
  room,
  hex,
  isInitiallyAdding = false,
  onEdit,
  children,
}: RoomEditorProps): ReactNode {
  const unitSystem = useUnitSystem();
  const [isAdding, setIsAdding] = useState(isInitiallyAdding);
  const [editedSurface, setEditedSurface] = useState<ListedSurface | null>(null);
  const surfaces = listSurfaces(room);
  return (
    <>
      {room.walls.length > 0 ? (
        <EstimateCard room={room} hex={hex} />
      ) : (
        <Card>
          <EmptyState
            icon="resize-outline"
            title="No walls yet"
            message="Add each wall you’ll paint to see how much to buy."
          >
            <Button
              label="Add a wall"
              icon="add"
              variant="secondary"
              onPress={() => setIsAdding(true)}
            />
          </EmptyState>
        </Card>
      )}
      {children}
      {surfaces.length > 0 && (
        <>
          <SectionHeader title="Walls and openings">
            <TextButton
              label="Add"
              accessibilityLabel="Add a wall or opening"
              onPress={() => setIsAdding(true)}
            />
          </SectionHeader>
          <RowGroup>
            {surfaces.map((surface) => (
              <ListRow
                key={surface.label}
                title={surface.label}
                value={formatSize(surface, unitSystem)}
                onPress={() => setEditedSurface(surface)}
              />
            ))}
          </RowGroup>
        </>
      )}
      {isAdding && (
        <AddSurfaceSheet
          geometry={room}
          onAdd={(surface) => onEdit({ type: 'add', surface })}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedSurface && (
        <EditSurfaceSheet
          surface={editedSurface}
          onEdit={onEdit}
          onClose={() => setEditedSurface(null)}
        />
      )}
    </>
  );
}
