import { ROOM_MATERIALS } from '@/constants/room-illustration';

/** The unpainted materials of the room that is drawn in perspective. */
export const PERSPECTIVE_MATERIALS = {
  ...ROOM_MATERIALS,
  ceiling: '#EFEDE8',
  trim: '#FAF9F6',
  sky: '#D6E8F2',
  fabric: '#E9E2D5',
  fabricShade: '#D8CFBF',
} as const;
