import { differenceCiede2000 } from 'culori';
import { calculateDeltaE } from '@/utils/color/calculate-delta-e';
import { convertHexToLab } from '@/utils/color/convert-hex';
import { createRandom } from '@/utils/math/create-random';

// L1, a1, b1, L2, a2, b2 and ΔE, from Table I of Sharma, Wu and Dalal, "The CIEDE2000
// Color-Difference Formula", Color Research and Application 30(1), 2005.
const SHARMA_PAIRS = [
  [50, 2.6772, -79.7751, 50, 0, -82.7485, 2.0425],
  [50, 3.1571, -77.2803, 50, 0, -82.7485, 2.8615],
  [50, 2.8361, -74.02, 50, 0, -82.7485, 3.4412],
  [50, -1.3802, -84.2814, 50, 0, -82.7485, 1],
  [50, -1.1848, -84.8006, 50, 0, -82.7485, 1],
  [50, -0.9009, -85.5211, 50, 0, -82.7485, 1],
  [50, 0, 0, 50, -1, 2, 2.3669],
  [50, -1, 2, 50, 0, 0, 2.3669],
  [50, 2.49, -0.001, 50, -2.49, 0.0009, 7.1792],
  [50, 2.49, -0.001, 50, -2.49, 0.001, 7.1792],
  [50, 2.49, -0.001, 50, -2.49, 0.0011, 7.2195],
  [50, 2.49, -0.001, 50, -2.49, 0.0012, 7.2195],
  [50, -0.001, 2.49, 50, 0.0009, -2.49, 4.8045],
  [50, -0.001, 2.49, 50, 0.001, -2.49, 4.8045],
  [50, -0.001, 2.49, 50, 0.0011, -2.49, 4.7461],
  [50, 2.5, 0, 50, 0, -2.5, 4.3065],
  [50, 2.5, 0, 73, 25, -18, 27.1492],
  [50, 2.5, 0, 61, -5, 29, 22.8977],
  [50, 2.5, 0, 56, -27, -3, 31.903],
  [50, 2.5, 0, 58, 24, 15, 19.4535],
  [50, 2.5, 0, 50, 3.1736, 0.5854, 1],
  [50, 2.5, 0, 50, 3.2972, 0, 1],
  [50, 2.5, 0, 50, 1.8634, 0.5757, 1],
  [50, 2.5, 0, 50, 3.2592, 0.335, 1],
  [60.2574, -34.0099, 36.2677, 60.4626, -34.1751, 39.4387, 1.2644],
  [63.0109, -31.0961, -5.8663, 62.8187, -29.7946, -4.0864, 1.263],
  [61.2901, 3.7196, -5.3901, 61.4292, 2.248, -4.962, 1.8731],
  [35.0831, -44.1164, 3.7933, 35.0232, -40.0716, 1.5901, 1.8645],
  [22.7233, 20.0904, -46.694, 23.0331, 14.973, -42.5619, 2.0373],
  [36.4612, 47.858, 18.3852, 36.2715, 50.5065, 21.2231, 1.4146],
  [90.8027, -2.0831, 1.441, 91.1528, -1.6435, 0.0447, 1.4441],
  [90.9257, -0.5406, -0.9208, 88.6381, -0.8985, -0.7239, 1.5381],
  [6.7747, -0.2908, -2.4247, 5.8714, -0.0985, -2.2286, 0.6377],
  [2.0776, 0.0795, -1.135, 0.9033, -0.0636, -0.5514, 0.9082],
];

describe('calculateDeltaE', () => {
  it.each(SHARMA_PAIRS)(
    'gives (%d, %d, %d) and (%d, %d, %d) the published ΔE %d in both orders',
    (L1, a1, b1, L2, a2, b2, expected) => {
      const first = { L: L1, a: a1, b: b1 };
      const second = { L: L2, a: a2, b: b2 };

      expect(calculateDeltaE(first, second)).toBeCloseTo(expected, 4);
      expect(calculateDeltaE(second, first)).toBeCloseTo(expected, 4);
    },
  );

  it('gives #FF0000 and #0000FF a ΔE of 52.88', () => {
    const actual = calculateDeltaE(convertHexToLab('#FF0000'), convertHexToLab('#0000FF'));

    expect(actual).toBeCloseTo(52.88, 2);
  });

  it.each([
    { L: 0, a: 0, b: 0 },
    { L: 41.3, a: 12.7, b: -55.1 },
  ])('is exactly 0 between %j and itself', (lab) => {
    expect(calculateDeltaE(lab, lab)).toBe(0);
  });

  it('agrees with culori on 50,000 random pairs', () => {
    const getRandom = createRandom(1);
    const createLab = () => {
      const range = 300 * getRandom() ** 2;
      return {
        L: 100 * getRandom(),
        a: range * (getRandom() - 0.5),
        b: range * (getRandom() - 0.5),
      };
    };
    const calculateExpected = differenceCiede2000();
    const convertToCulori = ({ L, a, b }) => ({ mode: 'lab65', l: L, a, b });
    const pairs = Array.from({ length: 50_000 }, () => [createLab(), createLab()]);

    const errors = pairs.map((pair) =>
      Math.abs(calculateDeltaE(...pair) - calculateExpected(...pair.map(convertToCulori))),
    );

    expect(Math.max(...errors)).toBeLessThan(1e-8);
  });
});
