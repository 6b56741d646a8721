import type { ReactNode } from 'react';
import { RoomNameSheet } from '@/components/Rooms/RoomNameSheet';
import { openRoomScreen } from '@/hooks/rooms/open-room-screen';
import { saveNewRoom } from '@/hooks/rooms/room-writes';
import { useServices } from '@/hooks/useServices';

interface NewRoomSheetProps {
  readonly navigationMethod: 'navigate' | 'replace';
  readonly projectId?: string;
  readonly onClose: () => void;
}

/** Starts manual entry: names a room, then opens it on the form for its first wall. */
export function NewRoomSheet({
  navigationMethod,
  projectId,
  onClose,
}: NewRoomSheetProps): ReactNode {
  const { clock } = useServices();
  const createRoom = async (name: string): Promise<void> =>
    openRoomScreen(await saveNewRoom(clock, { name, projectId }), {
      isNew: true,
      method: navigationMethod,
    });
  return (
    <RoomNameSheet
      title="New room"
      submitLabel="Continue"
      onSubmit={createRoom}
      onClose={onClose}
    />
  );
}
