import type { Room } from '@/types/room.types';

/** By default 15.7 m² of wall, which needs 3.25 L. */
export function createRoom(overrides: Partial<Room> = {}): Room {
  return {
    id: 'bedroom',
    createdAt: '2026-01-05T10:00:00.000Z',
    name: 'Bedroom',
    walls: [
      { widthM: 4, heightM: 2.5 },
      { widthM: 3, heightM: 2.5 },
    ],
    openings: [{ kind: 'door', widthM: 0.9, heightM: 2 }],
    colorId: 'sherwin-williams-sw-6239',
    sheen: 'eggshell',
    coats: 2,
    coverageM2PerL: 10,
    ...overrides,
  };
}
