import { lab65 } from 'culori';
import fc from 'fast-check';
import { D65_WHITE } from '@/constants/color-spaces';
import { convertLabToRgb, convertRgbToLab, convertXyzToLab } from '@/utils/color/convert-lab';

const rgbArbitrary = fc.record({ r: fc.nat(255), g: fc.nat(255), b: fc.nat(255) });
const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

describe('Lab conversions', () => {
  it('maps the D65 white to L* 100 without chroma', () => {
    expect(convertXyzToLab(D65_WHITE)).toEqual({ L: 100, a: 0, b: 0 });
  });

  it("agrees with culori's lab65", () => {
    const property = fc.property(rgbArbitrary, ({ r, g, b }) => {
      const expected = lab65(`rgb(${r}, ${g}, ${b})`);

      const actual = convertRgbToLab({ r, g, b });

      expect(actual).toEqual({
        L: expect.closeTo(expected.l, 8),
        a: expect.closeTo(expected.a, 8),
        b: expect.closeTo(expected.b, 8),
      });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('round-trips sRGB bytes', () => {
    const property = fc.property(rgbArbitrary, (rgb) => {
      expect(convertLabToRgb(convertRgbToLab(rgb))).toEqual(rgb);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
