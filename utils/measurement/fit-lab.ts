import { Matrix, solve } from 'ml-matrix';
import { D65_WHITE } from '@/constants/color-spaces';
import { BAND_WAVELENGTHS, COLORANT_LOGITS, D65_OBSERVER } from '@/constants/spectral-model';
import type { Lab, Spectrum } from '@/types/color.types';
import type { ReflectanceSample } from '@/types/measurement.types';
import { convertXyzToLab } from '@/utils/color/convert-lab';
import { integrateSpectrum } from '@/utils/color/spectrum-math';
import { calculateCovariance } from '@/utils/math/calculate-covariance';
import { calculateLogChroma, createColorErrors } from '@/utils/measurement/sensor-color';
import { averageVectors, multiplyVectors } from '@/utils/measurement/vector-math';

const ITERATION_COUNT = 4;
/** The whitest wall paints have an LRV of about 94. */
const MAX_LOG_REFLECTANCE = Math.log(0.94);
/** The real sensor and light differ from the assumed ones. This is the error per unit of chroma. */
const MODEL_ERROR = 0.035;
/** From about this chroma, a spectrum has the whole of `COLORANT_LOGITS`. A gray's is flat. */
const COLORANT_CHROMA = 0.4;

/** Standard deviations of the logit: of the whole spectrum's level, and of one band about it. */
const LEVEL_DEVIATION = 2;
const BAND_DEVIATION = 1.2;
const CORRELATION_LENGTH_NM = 50;
/** A Matérn 3/2 kernel, because real reflectances are smooth. */
const PRIOR_COVARIANCE = new Matrix(
  BAND_WAVELENGTHS.map((firstNm) =>
    BAND_WAVELENGTHS.map((secondNm) => {
      const distance = Math.abs(firstNm - secondNm) / CORRELATION_LENGTH_NM;
      return LEVEL_DEVIATION ** 2 + BAND_DEVIATION ** 2 * (1 + distance) * Math.exp(-distance);
    }),
  ),
);

/** The color under D65 of the surface that gave `samples`. */
export function fitLab(samples: readonly ReflectanceSample[]): Lab {
  const relativeXyz = integrateSpectrum(fitReflectance(samples), D65_OBSERVER);
  return convertXyzToLab(multiplyVectors(relativeXyz, D65_WHITE));
}

/**
 * The most probable spectrum given `samples`, by Gauss-Newton iteration. The unknowns are the
 * logits of the reflectance, which keeps it between 0 and 1.
 */
function fitReflectance(samples: readonly ReflectanceSample[]): Spectrum {
  const meanLogRgb = averageVectors(samples.map((sample) => sample.logRgb));
  const chroma = calculateLogChroma(meanLogRgb);
  const excessLevel = Math.max(0, meanLogRgb[1] - MAX_LOG_REFLECTANCE);
  const observed = Matrix.columnVector(samples.flatMap((sample) => sample.logRgb)).sub(excessLevel);
  const sensitivities = new Matrix(samples.flatMap((sample) => sample.sensitivities));
  const errorCovariance = createErrorCovariance(samples, chroma);
  const priorLogits = createPriorLogits(Math.exp(meanLogRgb[1] - excessLevel), chroma);

  let logits = priorLogits;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    const reflectance = convertLogitsToReflectance(logits);
    const predicted = sensitivities.mmul(Matrix.columnVector(reflectance));
    const jacobian = sensitivities
      .clone()
      .mulRowVector(reflectance.map((value) => value * (1 - value)))
      .divColumnVector(predicted);
    const residual = Matrix.sub(observed, Matrix.log(predicted)).add(
      jacobian.mmul(Matrix.sub(logits, priorLogits)),
    );
    const crossCovariance = PRIOR_COVARIANCE.mmul(jacobian.transpose());
    const residualCovariance = jacobian.mmul(crossCovariance).add(errorCovariance);
    logits = crossCovariance.mmul(solve(residualCovariance, residual)).add(priorLogits);
  }
  return convertLogitsToReflectance(logits);
}

function createPriorLogits(reflectance: number, chroma: number): Matrix {
  return Matrix.columnVector(COLORANT_LOGITS)
    .mul(Math.tanh(chroma / COLORANT_CHROMA))
    .add(Math.log(reflectance / (1 - reflectance)));
}

/** Block-diagonal: the samples are treated as independent. */
function createErrorCovariance(samples: readonly ReflectanceSample[], chroma: number): Matrix {
  const covariance = Matrix.zeros(3 * samples.length, 3 * samples.length);
  samples.forEach((sample, index) => {
    const errors = [...sample.errors, ...createColorErrors(MODEL_ERROR * chroma)];
    covariance.setSubMatrix(calculateCovariance(errors), 3 * index, 3 * index);
  });
  return covariance;
}

function convertLogitsToReflectance(logits: Matrix): number[] {
  return logits.to1DArray().map((logit) => 1 / (1 + Math.exp(-logit)));
}
