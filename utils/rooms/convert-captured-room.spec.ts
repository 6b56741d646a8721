import { convertCapturedRoom } from '@/utils/rooms/convert-captured-room';

const WALL = { widthM: 4.0038, heightM: 2.4971 };
const ONE_WALL_ROOM = { walls: [WALL], doors: [], windows: [], openings: [] };

describe('convertCapturedRoom', () => {
  it('rounds to centimeters and lists doors, windows and openings as openings', () => {
    const capturedRoom = {
      walls: [WALL],
      doors: [{ widthM: 0.9012, heightM: 1.9987 }],
      windows: [{ widthM: 1.234, heightM: 1 }],
      openings: [{ widthM: 1, heightM: 2.1 }],
    };

    expect(convertCapturedRoom(capturedRoom, 'metric')).toEqual({
      status: 'measured',
      geometry: {
        walls: [{ widthM: 4, heightM: 2.5 }],
        openings: [
          { kind: 'door', widthM: 0.9, heightM: 2 },
          { kind: 'window', widthM: 1.23, heightM: 1 },
          { kind: 'opening', widthM: 1, heightM: 2.1 },
        ],
      },
    });
  });

  it('rounds to half inches in imperial units', () => {
    const capturedRoom = { ...ONE_WALL_ROOM, walls: [{ widthM: 3.8131, heightM: 2.4391 }] };

    expect(convertCapturedRoom(capturedRoom, 'imperial')).toMatchObject({
      geometry: { walls: [{ widthM: 3.81, heightM: 2.4384 }] },
    });
  });

  it.each([0, 0.004, -1, NaN])('drops a wall with a width of %d m', (widthM) => {
    const capturedRoom = { ...ONE_WALL_ROOM, walls: [WALL, { widthM, heightM: 2.5 }] };

    expect(convertCapturedRoom(capturedRoom, 'metric')).toMatchObject({
      geometry: { walls: [{ widthM: 4 }] },
    });
  });

  it.each([
    ['no walls', [], 'no-walls'],
    ['101 walls', Array(101).fill(WALL), 'too-large'],
    ['a wall of 101 m', [{ widthM: 101, heightM: 2.5 }], 'too-large'],
  ])('fails for %s', (_, walls, reason) => {
    expect(convertCapturedRoom({ ...ONE_WALL_ROOM, walls }, 'metric')).toEqual({
      status: 'failed',
      reason,
    });
  });
});
