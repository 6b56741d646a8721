import { convertLinearRgbToXyz } from '@/utils/color/convert-srgb';
import { estimateReflectance } from '@/utils/measurement/calculate-reflectance';

describe('estimateReflectance', () => {
  it.each([
    ['neutral', 0.8, [3000, 3000, 3000]],
    ['red', 0.126, [3000, 300, 300]],
  ])('limits a sunlit %s surface to a reflectance of %d', (_, expected, radiance) => {
    const [, actual] = estimateReflectance(convertLinearRgbToXyz(radiance), 250);

    expect(actual).toBeCloseTo(expected, 2);
  });
});
