import { correctLightSpectrum } from '@/utils/measurement/correct-light-spectrum';

const YELLOW = { L: 80, a: 0, b: 50 };

describe('correctLightSpectrum', () => {
  it('leaves gray unchanged', () => {
    const actual = correctLightSpectrum({ L: 50, a: 0, b: 0 }, { kelvin: 2700, duv: 0.02 });

    expect(actual).toEqual({ L: 50, a: 0, b: 0 });
  });

  it.each([
    ['a warm lamp', { kelvin: 3000, duv: 0 }],
    ['a cool LED', { kelvin: 6500, duv: 0.018 }],
  ])('makes a yellow read under %s redder and less saturated', (_, lightColor) => {
    const actual = correctLightSpectrum(YELLOW, lightColor);

    expect(actual.a).toBeGreaterThan(5);
    expect(actual.b).toBeLessThan(43);
  });

  it('does not extrapolate past the range of real lamps', () => {
    const expected = correctLightSpectrum(YELLOW, { kelvin: 2600, duv: 0.02 });

    expect(correctLightSpectrum(YELLOW, { kelvin: 1000, duv: 0.1 })).toEqual(expected);
  });
});
