import { createRoom } from '@/test/create-room';
import { editGeometry } from '@/utils/rooms/edit-geometry';
import { listSurfaces } from '@/utils/rooms/list-surfaces';

const room = createRoom({
  openings: [
    { kind: 'window', widthM: 1.2, heightM: 1 },
    { kind: 'door', widthM: 0.9, heightM: 2 },
  ],
});
const findSurface = (label: string) =>
  listSurfaces(room).find((surface) => surface.label === label)!;

describe('editGeometry', () => {
  it('resizes only the chosen opening, although the list orders openings by kind', () => {
    const actual = editGeometry(room, {
      type: 'resize',
      surface: findSurface('Door'),
      size: { widthM: 0.8, heightM: 2 },
    });

    expect(actual).toEqual({
      ...room,
      openings: [room.openings[0], { kind: 'door', widthM: 0.8, heightM: 2 }],
    });
  });

  it('removes only the chosen wall', () => {
    const actual = editGeometry(room, { type: 'remove', surface: findSurface('Wall 1') });

    expect(actual).toEqual({ ...room, walls: [{ widthM: 3, heightM: 2.5 }] });
  });

  it('restores a removed wall at its index', () => {
    const surface = findSurface('Wall 1');
    const reducedRoom = editGeometry(room, { type: 'remove', surface });

    expect(editGeometry(reducedRoom, { type: 'restore', surface })).toEqual(room);
  });
});
