import { D65_WHITE } from '@/constants/color-spaces';
import { CARD_REFLECTANCE } from '@/constants/measurement';
import { convertLinearRgbToXyz } from '@/utils/color/convert-srgb';
import { estimateCardResponse } from '@/utils/measurement/estimate-card-response';

describe('estimateCardResponse', () => {
  it.each([
    ['neutral', 0.8, [3000, 3000, 3000]],
    ['red', 0.126, [3000, 300, 300]],
  ])('limits a sunlit %s surface to a reflectance of %d', (_, expected, radiance) => {
    const surfaceXyz = convertLinearRgbToXyz(radiance);

    const card = estimateCardResponse(surfaceXyz, D65_WHITE, 250);

    expect((CARD_REFLECTANCE * surfaceXyz[1]) / card.rgb[1]).toBeCloseTo(expected, 2);
  });
});
