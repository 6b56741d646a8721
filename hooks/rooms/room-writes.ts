import { v4 as createUuid } from 'uuid';
import { DEFAULT_FINISH } from '@/constants/rooms';
import { roomStore } from '@/store/room-store';
import type { Clock } from '@/types/device.types';
import type { Room, RoomGeometry } from '@/types/room.types';

/** Resolves to the new room's id. */
export async function saveNewRoom(
  clock: Clock,
  fields: Pick<Room, 'name' | 'projectId'> & Partial<RoomGeometry>,
): Promise<string> {
  const room = {
    id: createUuid(),
    createdAt: clock.getNow().toISOString(),
    walls: [],
    openings: [],
    ...DEFAULT_FINISH,
    ...fields,
  };
  await roomStore.saveRecord(room);
  return room.id;
}

export function updateRoom(roomId: string, changes: Partial<Omit<Room, 'id'>>): Promise<void> {
  return roomStore.updateRecord(roomId, (room) => ({ ...room, ...changes }));
}
