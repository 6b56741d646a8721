import type { PreviewLight } from '@/types/light-preview.types';

export const METAMERISM_THRESHOLD_DELTA_E = 2;

/** The matrices were fitted on the reflectance spectra of Munsell chips. */
export const PREVIEW_LIGHTS: readonly PreviewLight[] = [
  {
    id: 'warm-bulb',
    name: 'Warm bulb',
    kelvin: 2700,
    shiftMatrix: [
      [0.0683, 0.0282, -0.004],
      [0.0418, -0.066, 0.0341],
      [0.1515, 0.0619, -0.0215],
    ],
  },
  {
    id: 'daylight',
    name: 'Daylight',
    kelvin: 6500,
    shiftMatrix: [
      [0, 0, 0],
      [0, 0, 0],
      [0, 0, 0],
    ],
  },
  {
    id: 'cool-led',
    name: 'Cool LED',
    kelvin: 4000,
    shiftMatrix: [
      [0.033, 0.0307, -0.0093],
      [-0.0701, -0.0982, 0.0246],
      [0.0297, 0.0762, -0.0089],
    ],
  },
];
