import type { ReactNode } from 'react';
import { IconCircle } from '@/components/Icon/IconCircle';
import { ListRow } from '@/components/List/ListRow';
import { Swatch } from '@/components/Paint/Swatch';
import { openRoomScreen } from '@/hooks/rooms/open-room-screen';
import { usePaint } from '@/hooks/rooms/usePaint';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import type { Room } from '@/types/room.types';
import { describeRoom } from '@/utils/rooms/describe-room';

export function RoomRow({ room }: { readonly room: Room }): ReactNode {
  const paint = usePaint(room.colorId);
  const unitSystem = useUnitSystem();
  return (
    <ListRow
      leading={
        paint ? <Swatch hex={paint.hex} size={44} /> : <IconCircle icon="cube-outline" size={44} />
      }
      title={room.name}
      subtitle={describeRoom(room, paint, unitSystem)}
      onPress={() => openRoomScreen(room.id)}
    />
  );
}
