import { PREVIEW_LIGHTS } from '@/constants/preview-lights';
import { predictShiftedLab } from '@/utils/light-preview/predict-shifted-lab';

describe('predictShiftedLab', () => {
  it.each([
    [2700, 52.977, 30.319, 45.946],
    [4000, 51.753, 25.199, 43.494],
  ])('shifts Lab(50, 30, 40) under %i K', (kelvin, L, a, b) => {
    const light = PREVIEW_LIGHTS.find((other) => other.kelvin === kelvin)!;

    const actual = predictShiftedLab({ L: 50, a: 30, b: 40 }, light);

    expect(actual).toEqual({ L: expect.closeTo(L), a: expect.closeTo(a), b: expect.closeTo(b) });
  });
});
