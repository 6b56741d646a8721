import { Matrix, solve } from 'ml-matrix';
import { AUTO_CHROMA_GAIN, FIXED_WHITE_BALANCE_KELVIN } from '@/constants/measurement';
import type { AmbientSignal, LogRgb } from '@/types/measurement.types';
import { calculateCovariance } from '@/utils/math/calculate-covariance';
import { clampValue } from '@/utils/math/clamp-value';
import {
  UNIT_TINT,
  UNIT_WARMTH,
  convertSensorToLog,
  listLogErrors,
  removeLevel,
} from '@/utils/measurement/sensor-color';
import { scaleVector, subtractVectors } from '@/utils/measurement/vector-math';

const UNIT_LEVEL: LogRgb = [1, 1, 1];

/** The prior: about 4000 K, with daylight and a warm bulb one standard deviation away. */
const TYPICAL_WARMTH = 0.4;
const WARMTH_DEVIATION = 0.5;
const TINT_DEVIATION = 0.2;
const CHROMA_GAIN_DEVIATION = 0.4;
/** Without a card, nothing else bounds how far a channel is clipped. */
const CLIPPING_ERROR_FACTOR = 4;

/** Along the Planckian locus. */
const MIRED_PER_WARMTH = 174;
/** The share of a warm light's color that auto white balance removes. */
const AUTO_ADAPTATION = 0.87;
const MIN_MIRED = 1e6 / 15000;
const MAX_MIRED = 1e6 / 1000;

/**
 * `daylight` shows the color of the light and the paint together, and `auto` that of the paint. The
 * warmth of their difference is a weighted least-squares estimate, which disregards a clipped
 * channel and tends toward `TYPICAL_WARMTH` when vivid paint hides the light.
 */
export function estimateKelvinWithoutCard({ auto, daylight }: AmbientSignal): number {
  const autoColor = removeLevel(convertSensorToLog(auto.rgb));
  const lightColor = subtractVectors(
    removeLevel(convertSensorToLog(daylight.rgb)),
    scaleVector(autoColor, AUTO_CHROMA_GAIN),
  );
  const covariance = calculateCovariance([
    UNIT_LEVEL,
    scaleVector(UNIT_WARMTH, WARMTH_DEVIATION),
    scaleVector(UNIT_TINT, TINT_DEVIATION),
    scaleVector(autoColor, CHROMA_GAIN_DEVIATION),
    ...[auto, daylight]
      .flatMap(listLogErrors)
      .map((error) => scaleVector(error, CLIPPING_ERROR_FACTOR)),
  ]);
  const weights = solve(covariance, Matrix.columnVector(UNIT_WARMTH)).mul(WARMTH_DEVIATION ** 2);
  const residual = subtractVectors(lightColor, scaleVector(UNIT_WARMTH, TYPICAL_WARMTH));
  const warmth = TYPICAL_WARMTH + weights.dot(Matrix.columnVector(residual));
  const mired = 1e6 / FIXED_WHITE_BALANCE_KELVIN + (MIRED_PER_WARMTH * warmth) / AUTO_ADAPTATION;
  return Math.round(1e6 / clampValue(mired, MIN_MIRED, MAX_MIRED));
}
