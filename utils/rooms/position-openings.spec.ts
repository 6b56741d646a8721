import { positionOpenings } from '@/utils/rooms/position-openings';

const WALL = { widthM: 5, heightM: 2.5 };
const DOOR = { kind: 'door', widthM: 1, heightM: 2 } as const;
const WINDOW = { kind: 'window', widthM: 1, heightM: 1 } as const;

describe('positionOpenings', () => {
  it('spaces openings evenly, with doors on the floor and windows above it', () => {
    const [actual] = positionOpenings({ walls: [WALL], openings: [DOOR, WINDOW] });

    expect(actual.openings).toMatchObject([
      { leftM: 1, bottomM: 0 },
      { leftM: 3, bottomM: 1 },
    ]);
  });

  it('distributes openings over the walls', () => {
    const actual = positionOpenings({ walls: [WALL, WALL], openings: [DOOR, WINDOW] });

    expect(actual.map(({ openings }) => openings.length)).toEqual([1, 1]);
  });

  it('omits an opening that is taller or wider than every wall', () => {
    const [actual] = positionOpenings({
      walls: [WALL],
      openings: [
        { ...DOOR, heightM: 3 },
        { ...WINDOW, widthM: 6 },
      ],
    });

    expect(actual.openings).toEqual([]);
  });
});
