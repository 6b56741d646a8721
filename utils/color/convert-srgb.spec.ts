import { xyz65 } from 'culori';
import {
  convertLinearRgbToRgb,
  convertLinearRgbToXyz,
  convertRgbToLinearRgb,
  decodeSrgbChannel,
  encodeSrgbChannel,
  LINEAR_BY_SRGB_BYTE,
} from '@/utils/color/convert-srgb';

describe('sRGB conversions', () => {
  it.each([
    [0, 0],
    [10, 0.003035],
    [128, 0.215861],
    [255, 1],
  ])('decodes byte %d to linear %d', (byte, expected) => {
    expect(decodeSrgbChannel(byte)).toBeCloseTo(expected, 6);
  });

  it('round-trips every byte through the lookup table', () => {
    expect(Array.from(LINEAR_BY_SRGB_BYTE, encodeSrgbChannel)).toEqual([...Array(256).keys()]);
  });

  it('clips channels outside the gamut', () => {
    expect(convertLinearRgbToRgb([-0.2, 0.5, 1.4])).toEqual({ r: 0, g: 188, b: 255 });
  });

  it("agrees with culori's xyz65", () => {
    const { x, y, z } = xyz65('rgb(172, 107, 83)');

    const actual = convertLinearRgbToXyz(convertRgbToLinearRgb({ r: 172, g: 107, b: 83 }));

    expect(actual).toEqual([x, y, z].map((value) => expect.closeTo(value, 10)));
  });
});
