import fc from 'fast-check';
import { createRoom } from '@/test/create-room';
import { estimatePaint } from '@/utils/rooms/estimate-paint';

describe('estimatePaint', () => {
  it('gives 15.7 m² and 3.25 L for walls 4×2.5 and 3×2.5 with a door 0.9×2', () => {
    expect(estimatePaint(createRoom())).toEqual({ netAreaM2: 15.7, litres: 3.25, quarts: 4 });
  });

  it('gives 2.75 L for 13.7 m²', () => {
    const room = createRoom({ walls: [{ widthM: 5.48, heightM: 2.5 }], openings: [] });

    expect(estimatePaint(room)).toMatchObject({ netAreaM2: 13.7, litres: 2.75 });
  });

  it('does not round exactly 4.5 L up because of floating-point error', () => {
    const room = createRoom({
      walls: [
        { widthM: 3.5, heightM: 2.7 },
        { widthM: 5.5, heightM: 2.7 },
      ],
    });

    expect(estimatePaint(room).litres).toBe(4.5);
  });

  it('gives zero when the openings are larger than the walls', () => {
    const room = createRoom({ walls: [{ widthM: 0.5, heightM: 2 }] });

    expect(estimatePaint(room)).toEqual({ netAreaM2: 0, litres: 0, quarts: 0 });
  });

  const sizes = fc.array(
    fc.tuple(fc.integer({ min: 1, max: 80 }), fc.integer({ min: 1, max: 30 })),
    { maxLength: 6 },
  );
  const coatCount = fc.integer({ min: 1, max: 4 });
  const sumAreas = (pairs: number[][]) =>
    pairs.reduce((sum, [width, height]) => sum + width * height, 0);
  const convertSizes = (pairs: number[][], unitM: number) =>
    pairs.map(([width, height]) => ({ widthM: width * unitM, heightM: height * unitM }));

  it('rounds litres as integer arithmetic on decimeters does', () => {
    fc.assert(
      fc.property(
        sizes,
        sizes,
        coatCount,
        fc.integer({ min: 1, max: 30 }),
        (walls, openings, coats, coverageM2PerL) => {
          const areaDm2 = Math.max(0, sumAreas(walls) - sumAreas(openings));

          const actual = estimatePaint({
            walls: convertSizes(walls, 0.1),
            openings: convertSizes(openings, 0.1),
            coats,
            coverageM2PerL,
          });

          expect(actual.litres).toBe(Math.ceil((areaDm2 * coats) / (25 * coverageM2PerL)) / 4);
        },
      ),
      { seed: 7, numRuns: 5000 },
    );
  });

  it('rounds quarts as integer arithmetic on feet does', () => {
    fc.assert(
      fc.property(
        sizes,
        coatCount,
        fc.constantFrom(250, 300, 350, 400),
        (walls, coats, squareFeetPerGallon) => {
          const coverageM2PerL = (squareFeetPerGallon * 0.09290304) / 3.785411784;

          const actual = estimatePaint({
            walls: convertSizes(walls, 0.3048),
            openings: [],
            coats,
            coverageM2PerL,
          });

          expect(actual.quarts).toBe(
            Math.ceil((sumAreas(walls) * coats * 4) / squareFeetPerGallon),
          );
        },
      ),
      { seed: 7, numRuns: 5000 },
    );
  });
});
