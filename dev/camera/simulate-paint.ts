import { SENSOR_SENSITIVITIES } from '@/constants/spectral-model';
import type { Lab } from '@/types/color.types';
import type { LogRgb, SensorRgb } from '@/types/measurement.types';
import { convertLabToXyz } from '@/utils/color/convert-lab';
import { convertXyzToLinearRgb } from '@/utils/color/convert-srgb';
import { applyLight } from '@/utils/color/spectrum-math';
import { estimateLightSpectrum } from '@/utils/measurement/estimate-light-spectrum';
import { fitLab } from '@/utils/measurement/fit-lab';
import { convertLinearRgbToSensor, convertSensorToLog } from '@/utils/measurement/sensor-color';
import { addVectors, mapVector, subtractVectors } from '@/utils/measurement/vector-math';

const INVERSION_ITERATION_COUNT = 3;
/** The live meter renders the same paint several times a second. */
const reflectanceCache = new Map<string, SensorRgb>();

/**
 * The reflectance that the sensor sees in paint of color `lab` under `lightRgb`. It inverts the
 * app's own spectral model by iteration, so these scenes cannot test that model's accuracy.
 */
export function simulatePaint(lab: Lab, lightRgb: SensorRgb): SensorRgb {
  const key = JSON.stringify([lab, lightRgb]);
  const reflectance = reflectanceCache.get(key) ?? invertSpectralFit(lab, lightRgb);
  reflectanceCache.set(key, reflectance);
  return reflectance;
}

function invertSpectralFit(lab: Lab, lightRgb: SensorRgb): SensorRgb {
  const sensitivities = applyLight(SENSOR_SENSITIVITIES, estimateLightSpectrum(lightRgb));
  const expectedLogRgb = convertLabToLogRgb(lab);
  let logRgb = expectedLogRgb;
  for (let iteration = 0; iteration < INVERSION_ITERATION_COUNT; iteration += 1) {
    const actualLogRgb = convertLabToLogRgb(fitLab([{ sensitivities, logRgb, errors: [] }]));
    logRgb = addVectors(logRgb, subtractVectors(expectedLogRgb, actualLogRgb));
  }
  return mapVector(logRgb, Math.exp);
}

function convertLabToLogRgb(lab: Lab): LogRgb {
  return convertSensorToLog(convertLinearRgbToSensor(convertXyzToLinearRgb(convertLabToXyz(lab))));
}
