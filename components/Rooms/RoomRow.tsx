import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconCircle } from '@/components/Icon/IconCircle';
import { ListRow } from '@/components/List/ListRow';
import { Swatch } from '@/components/Paint/Swatch';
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
      onPress={() => router.push({ pathname: '/room/[roomId]', params: { roomId: room.id } })}
    />
  );
}
