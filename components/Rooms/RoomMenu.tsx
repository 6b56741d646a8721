import { useState, type ReactNode } from 'react';
import { CircleButton } from '@/components/Button/CircleButton';
import { RoomNameSheet } from '@/components/Rooms/RoomNameSheet';
import { MenuSheet } from '@/components/Sheet/MenuSheet';
import { updateRoom } from '@/hooks/rooms/room-writes';
import { useServices } from '@/hooks/useServices';
import type { Room } from '@/types/room.types';

interface RoomMenuProps {
  readonly room: Room;
  /** Called after the user has confirmed. */
  readonly onDelete: () => void;
}

export function RoomMenu({ room, onDelete }: RoomMenuProps): ReactNode {
  const { dialogs } = useServices();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const confirmDelete = async (): Promise<void> => {
    const choice = await dialogs.askChoice({
      title: `Delete “${room.name}”?`,
      message: 'Its measurements will be deleted. Its reminders stay.',
      choices: [{ value: 'delete', label: 'Delete', isDestructive: true }],
    });
    if (choice) onDelete();
  };

  return (
    <>
      <CircleButton
        icon="ellipsis-horizontal"
        label="Room options"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={room.name}
          items={[
            { icon: 'create-outline', title: 'Rename', onPress: () => setOpenSheet('rename') },
            {
              icon: 'trash-outline',
              title: 'Delete room',
              isDestructive: true,
              onPress: confirmDelete,
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'rename' && (
        <RoomNameSheet
          title="Rename room"
          submitLabel="Save"
          name={room.name}
          onSubmit={(name) => updateRoom(room.id, { name })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
