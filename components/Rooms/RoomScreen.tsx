import type { ReactNode } from 'react';
import { DetailScreen } from '@/components/Layout/DetailScreen';
import { MissingScreen } from '@/components/Layout/MissingScreen';
import { ScreenScrollView } from '@/components/Layout/ScreenScrollView';
import { RoomActions } from '@/components/Rooms/RoomActions';
import { RoomEditor } from '@/components/Rooms/RoomEditor';
import { RoomLinks } from '@/components/Rooms/RoomLinks';
import { RoomMenu } from '@/components/Rooms/RoomMenu';
import { RoomPaintCard } from '@/components/Rooms/RoomPaintCard';
import { usePaint } from '@/hooks/rooms/usePaint';
import { useAction } from '@/hooks/useAction';
import { useNavigateBack } from '@/hooks/useNavigateBack';
import { useRetainedRecord } from '@/hooks/useRetainedRecord';
import { roomStore } from '@/store/room-store';
import { editGeometry } from '@/utils/rooms/edit-geometry';

interface RoomScreenProps {
  readonly roomId: string;
  readonly isNew: boolean;
}

export function RoomScreen({ roomId, isNew }: RoomScreenProps): ReactNode {
  const navigateBack = useNavigateBack();
  const { runAction } = useAction();
  const [room, retainRoom] = useRetainedRecord(roomStore, roomId);
  const paint = usePaint(room?.colorId);
  if (!room) return <MissingScreen subject="room" />;

  const deleteRoom = async (): Promise<void> => {
    retainRoom();
    const isDeleted = await runAction(() => roomStore.deleteRecords([roomId]), {
      successMessage: 'Room deleted',
      failureMessage: 'We couldn’t delete this room. Try again.',
    });
    if (isDeleted) navigateBack();
  };

  return (
    <DetailScreen
      title={room.name}
      action={<RoomMenu room={room} onDelete={deleteRoom} />}
      footer={<RoomActions room={room} />}
    >
      <ScreenScrollView>
        <RoomEditor
          room={room}
          hex={paint?.hex}
          isInitiallyAdding={isNew && room.walls.length === 0}
          onEdit={(edit) =>
            roomStore.updateRecord(roomId, (current) => editGeometry(current, edit))
          }
        >
          <RoomPaintCard room={room} />
        </RoomEditor>
        <RoomLinks room={room} />
      </ScreenScrollView>
    </DetailScreen>
  );
}
