import { convertHexToLab } from '@/utils/color/convert-hex';
import { convertLabToLch } from '@/utils/color/convert-lch';
import { createLightPreview } from '@/utils/light-preview/create-light-preview';

// Sherwin-Williams's screen values.
const PURE_WHITE = convertHexToLab('#EDECE6');
const AGREEABLE_GRAY = convertHexToLab('#D1CBC1');
const REPOSE_GRAY = convertHexToLab('#CCC9C0');
const CAVERN_CLAY = convertHexToLab('#AC6B53');
const WINDY_BLUE = convertHexToLab('#AABAC6');
const CELESTIAL = convertHexToLab('#97B3D0');

describe('createLightPreview', () => {
  it('covers 2700 K, 6500 K and 4000 K', () => {
    const { appearances } = createLightPreview(PURE_WHITE);

    expect(appearances.map(({ light }) => light.kelvin)).toEqual([2700, 6500, 4000]);
  });

  it('leaves the paint and the scan unchanged in daylight', () => {
    const { appearances } = createLightPreview(WINDY_BLUE, CELESTIAL);

    expect(appearances[1]).toMatchObject({ paintHex: '#AABAC6', scan: { hex: '#97B3D0' } });
  });

  it('renders a white under the warm bulb as cream: a yellow hue of low chroma', () => {
    const [warmBulb] = createLightPreview(PURE_WHITE).appearances;

    const actual = convertLabToLch(convertHexToLab(warmBulb.paintHex));

    expect(actual).toEqual({
      L: expect.closeTo(93, -1),
      C: expect.closeTo(12, -1),
      h: expect.closeTo(88, -1),
    });
  });

  it('warns that the match of Windy Blue to a Celestial wall varies with the light', () => {
    expect(createLightPreview(WINDY_BLUE, CELESTIAL)).toMatchObject({
      hasMatchWarning: true,
      hasShiftWarning: false,
    });
  });

  it('does not warn for Agreeable Gray against a Repose Gray wall', () => {
    expect(createLightPreview(AGREEABLE_GRAY, REPOSE_GRAY)).toMatchObject({
      hasMatchWarning: false,
      hasShiftWarning: false,
    });
  });

  it('warns that Cavern Clay shifts, even against an identical scan', () => {
    expect(createLightPreview(CAVERN_CLAY, CAVERN_CLAY)).toMatchObject({
      hasMatchWarning: false,
      hasShiftWarning: true,
    });
  });
});
