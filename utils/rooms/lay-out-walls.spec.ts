import fc from 'fast-check';
import { layOutWalls } from '@/utils/rooms/lay-out-walls';

const FRAME = { widthPt: 256, maxHeightPt: 240, maxWallHeightPt: 140, gapPt: 6, labelHeightPt: 24 };

describe('layOutWalls', () => {
  it('limits a narrow wall by its height', () => {
    expect(layOutWalls([{ widthM: 1, heightM: 2.5 }], FRAME).pointsPerMeter).toBe(56);
  });

  it('limits a long wall by its width', () => {
    expect(layOutWalls([{ widthM: 64, heightM: 2.5 }], FRAME).pointsPerMeter).toBe(4);
  });

  it('keeps a short wall in the row of a very long one', () => {
    const walls = [
      { widthM: 42, heightM: 2.5 },
      { widthM: 1.5, heightM: 2.5 },
    ];

    expect(layOutWalls(walls, FRAME).rows).toEqual([walls]);
  });

  it('keeps every wall, in order and within the width of the frame', () => {
    const length = fc.double({ min: 0.01, max: 100, noNaN: true });
    const wallList = fc.array(fc.record({ widthM: length, heightM: length }), {
      minLength: 1,
      maxLength: 100,
      size: 'max',
    });
    fc.assert(
      fc.property(wallList, (walls) => {
        const { rows, pointsPerMeter } = layOutWalls(walls, FRAME);

        const rowWidthsPt = rows.map((row) =>
          row.reduce((sum, { widthM }) => sum + widthM * pointsPerMeter + 6, -6),
        );
        expect(rows.flat()).toEqual(walls);
        expect(Math.max(...rowWidthsPt)).toBeLessThan(256.001);
      }),
      { seed: 8 },
    );
  });
});
