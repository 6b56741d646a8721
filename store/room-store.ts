import { createRecordStore } from '@/store/create-record-store';
import type { Room } from '@/types/room.types';
import { roomSchema } from '@/utils/rooms/room-schema';

export const roomStore = createRecordStore<Room>('room', roomSchema);
