import type { ReactNode } from 'react';
import { ListRow } from '@/components/List/ListRow';
import { OptionRow } from '@/components/List/OptionRow';
import { RowGroup } from '@/components/List/RowGroup';
import { Sheet } from '@/components/Sheet/Sheet';
import { SHEEN_OPTIONS } from '@/constants/sheens';
import { updateRoom } from '@/hooks/rooms/room-writes';
import { useAction } from '@/hooks/useAction';
import type { Room, Sheen } from '@/types/room.types';

interface SheenSheetProps {
  readonly room: Room;
  readonly onClose: () => void;
}

export function SheenSheet({ room, onClose }: SheenSheetProps): ReactNode {
  const { runAction } = useAction();
  const selectSheen = async (sheen: Sheen): Promise<void> => {
    if (await runAction(() => updateRoom(room.id, { sheen }))) onClose();
  };
  return (
    <Sheet title="Sheen" onClose={onClose}>
      <RowGroup>
        {SHEEN_OPTIONS.map(({ value, label, description }) => (
          <OptionRow
            key={value}
            role="radio"
            isChecked={value === room.sheen}
            onPress={() => selectSheen(value)}
          >
            <ListRow title={label} subtitle={description} />
          </OptionRow>
        ))}
      </RowGroup>
    </Sheet>
  );
}
