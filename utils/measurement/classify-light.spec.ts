import { classifyLight } from '@/utils/measurement/classify-light';

it.each([
  [3500, 45, 0.25, 'good'],
  [3499, 45, 0.25, 'warm'],
  [3500, 44.9, 0.25, 'dim'],
  [3500, 45, 0.251, 'shadow'],
  [2700, 300, 0.5, 'shadow'],
  [2700, 10, 0.5, 'dim'],
])(
  'classifies %d K, %d lux and a spread of %d as %s',
  (cctKelvin, illuminanceLux, spread, expected) => {
    expect(classifyLight({ cctKelvin, illuminanceLux, spread })).toBe(expected);
  },
);
