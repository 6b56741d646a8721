import { calculateCct } from '@/utils/color/calculate-cct';
import { convertChromaticityToXyz } from '@/utils/color/convert-chromaticity';

describe('calculateCct', () => {
  it.each([
    ['A', 0.44757, 0.40745, 2856, 0],
    ['FL2', 0.3721, 0.3751, 4230, 0.0018],
    ['D50', 0.34567, 0.3585, 5003, 0.0032],
    ['D65', 0.31271, 0.32902, 6504, 0.0032],
  ])('agrees with CIE illuminant %s', (_, x, y, expectedKelvin, expectedDuv) => {
    const actual = calculateCct(convertChromaticityToXyz({ x, y }));

    expect(actual.kelvin / expectedKelvin).toBeCloseTo(1, 2);
    expect(actual.duv).toBeCloseTo(expectedDuv, 3);
  });

  it.each([
    [1000, 0.7, 0.3],
    [15000, 0.15, 0.06],
  ])('stops at %d K for the saturated color (%d, %d)', (expected, x, y) => {
    expect(calculateCct(convertChromaticityToXyz({ x, y })).kelvin).toBe(expected);
  });

  it('gives a negative Duv for pink', () => {
    expect(calculateCct(convertChromaticityToXyz({ x: 0.35, y: 0.3 })).duv).toBeLessThan(-0.02);
  });
});
