import { MIN_RADIANCE } from '@/constants/measurement';
import { LINEAR_RGB_TO_SENSOR } from '@/constants/spectral-model';
import type { LinearRgb } from '@/types/color.types';
import type {
  LogRgb,
  SensorChromaticity,
  SensorResponse,
  SensorRgb,
} from '@/types/measurement.types';
import { transformVector } from '@/utils/color/transform-vector';
import { calculateMean } from '@/utils/measurement/grid-statistics';
import { divideVectors, mapVector, scaleVector } from '@/utils/measurement/vector-math';

/** Each adds 1 to one field of `SensorChromaticity`, and changes neither the other nor the level. */
export const UNIT_WARMTH: LogRgb = [1 / 2, 0, -1 / 2];
export const UNIT_TINT: LogRgb = [-1 / 3, 2 / 3, -1 / 3];

/** The color filters overlap, so no surface gives a channel a smaller share of the strongest one. */
const MIN_CHANNEL_SHARE = 0.03;

export function convertLinearRgbToSensor(rgb: LinearRgb): SensorRgb {
  return transformVector(LINEAR_RGB_TO_SENSOR, rgb);
}

/** Finite for any `rgb`, although noise or a subtraction can make a channel negative. */
export function convertSensorToLog(rgb: SensorRgb): LogRgb {
  const floor = Math.max(MIN_RADIANCE, MIN_CHANNEL_SHARE * Math.max(...rgb));
  return mapVector(rgb, (value) => Math.log(Math.max(floor, value)));
}

export function calculateSensorChromaticity(rgb: SensorRgb): SensorChromaticity {
  const [red, green, blue] = convertSensorToLog(rgb);
  return { warmth: red - blue, tint: green - (red + blue) / 2 };
}

/** The distance from gray: about 0.25 for a sage, and over 1 for a vivid red. */
export function calculateLogChroma(logRgb: LogRgb): number {
  return Math.hypot(...removeLevel(logRgb));
}

/** Keeps the color, and sets the mean of the channels to 0. */
export function removeLevel(logRgb: LogRgb): LogRgb {
  const level = calculateMean(logRgb);
  return mapVector(logRgb, (value) => value - level);
}

/** The errors of `convertSensorToLog(rgb)`, to first order. */
export function listLogErrors({ rgb, errors }: SensorResponse): LogRgb[] {
  const positiveRgb = mapVector(convertSensorToLog(rgb), Math.exp);
  return errors.map((error) => divideVectors(error, positiveRgb));
}

/** Two errors of length `size`, in warmth and in tint, that leave the level unchanged. */
export function createColorErrors(size: number): LogRgb[] {
  return [UNIT_WARMTH, UNIT_TINT].map((axis) => scaleVector(axis, size / Math.hypot(...axis)));
}
