import { convertXyzToChromaticity } from '@/utils/color/convert-chromaticity';
import { convertKelvinToXyz } from '@/utils/color/convert-kelvin-to-xyz';

describe('convertKelvinToXyz', () => {
  it.each([
    ['A', 2856, 0.4476, 0.4074],
    ['D55', 5503, 0.3324, 0.3474],
    ['D65', 6504, 0.3127, 0.329],
    ['D75', 7504, 0.299, 0.3149],
  ])('gives CIE illuminant %s at %d K', (_, kelvin, x, y) => {
    const actual = convertXyzToChromaticity(convertKelvinToXyz(kelvin));

    expect(actual).toEqual({ x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) });
  });

  it('scales the white to Y = 1', () => {
    expect(convertKelvinToXyz(2700)[1]).toBe(1);
  });
});
