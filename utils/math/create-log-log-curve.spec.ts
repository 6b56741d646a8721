import { createLogLogCurve } from '@/utils/math/create-log-log-curve';

describe('createLogLogCurve', () => {
  const applyCurve = createLogLogCurve([1, 4, 16], [1, 16, 32]);

  it.each([
    [2, 4],
    [4, 16],
    [9, 24],
  ])('interpolates %d to %d', (input, expected) => {
    expect(applyCurve(input)).toBeCloseTo(expected);
  });

  it.each([
    [0, 0],
    [0.5, 0.25],
    [64, 64],
  ])('extrapolates %d to %d', (input, expected) => {
    expect(applyCurve(input)).toBeCloseTo(expected);
  });
});
