import { SENSOR_SENSITIVITIES } from '@/constants/spectral-model';
import type { LinearRgb } from '@/types/color.types';
import type {
  LogRgb,
  ReflectanceSample,
  SensorResponse,
  SensorRgb,
} from '@/types/measurement.types';
import { applyLight } from '@/utils/color/spectrum-math';
import { estimateLightSpectrum } from '@/utils/measurement/estimate-light-spectrum';
import {
  convertLinearRgbToSensor,
  convertSensorToLog,
  createColorErrors,
  listLogErrors,
} from '@/utils/measurement/sensor-color';
import { addVectors, mapVector, subtractVectors } from '@/utils/measurement/vector-math';

interface Conditions {
  /** The light's color at the fixed white balance. */
  readonly lightRgb: SensorRgb;
  readonly cardReflectance: LinearRgb;
  /** Restores the chroma that the camera removed. */
  readonly chromaGain?: number;
  /** Standard errors, in log units, of whatever changed between the card and the surface. */
  readonly levelError: number;
  readonly colorError: number;
}

/** Divides `surface` by `card`, which cancels the light's level and most of its color. */
export function compareWithCard(
  surface: SensorResponse,
  card: SensorResponse,
  { lightRgb, cardReflectance, chromaGain = 1, levelError, colorError }: Conditions,
): ReflectanceSample {
  const scaleChroma = (logRgb: LogRgb): LogRgb =>
    mapVector(logRgb, (value) => logRgb[1] + chromaGain * (value - logRgb[1]));
  const logRatio = subtractVectors(convertSensorToLog(surface.rgb), convertSensorToLog(card.rgb));
  const logCard = convertSensorToLog(convertLinearRgbToSensor(cardReflectance));
  return {
    sensitivities: applyLight(SENSOR_SENSITIVITIES, estimateLightSpectrum(lightRgb)),
    logRgb: addVectors(logCard, scaleChroma(logRatio)),
    errors: [
      ...[surface, card].flatMap(listLogErrors).map(scaleChroma),
      [levelError, levelError, levelError],
      ...createColorErrors(colorError),
    ],
  };
}
