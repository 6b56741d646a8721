import { SHADOW_THRESHOLD_SPREAD } from '@/constants/measurement';
import type { FrameSet } from '@/types/camera.types';
import type { AmbientSignal } from '@/types/measurement.types';
import { calculatePercentile } from '@/utils/math/calculate-percentile';
import { isFrameOutOfGamut, isFrameUnderexposed } from '@/utils/measurement/check-frame-levels';
import { convertFrameToRadiance } from '@/utils/measurement/convert-frame-to-radiance';
import { estimateMaxSensorNoise, estimateTemporalNoise } from '@/utils/measurement/estimate-noise';
import {
  averageCells,
  calculateLuminance,
  calculateMean,
  calculateMeanXyz,
  calculateSpread,
} from '@/utils/measurement/grid-statistics';
import { hasHuePattern } from '@/utils/measurement/has-hue-pattern';
import { hasMotion } from '@/utils/measurement/has-motion';
import { hasRepeatingEdges } from '@/utils/measurement/has-repeating-edges';
import { readSensorResponse } from '@/utils/measurement/read-sensor-response';
import { replaceOutliers } from '@/utils/measurement/replace-outliers';
import { addVectors, scaleVector } from '@/utils/measurement/vector-math';

/** The second brightest of 16 cells, since the brightest may hold a glint. */
const PEAK_PERCENTILE = 14 / 15;

/** Summarizes the `auto` and `daylight` frames. */
export function readAmbientSignal({ auto, daylight }: FrameSet): AmbientSignal {
  const autoGrid = replaceOutliers(convertFrameToRadiance(auto));
  const daylightGrid = replaceOutliers(convertFrameToRadiance(daylight));
  const autoCells = averageCells(autoGrid);
  const daylightCells = averageCells(daylightGrid);
  const autoXyz = calculateMeanXyz(autoCells);
  const daylightXyz = calculateMeanXyz(daylightCells);
  // Each frame has its own exposure error, which the geometric mean reduces.
  const luminance = Math.sqrt(autoXyz[1] * daylightXyz[1]);

  const cellLuminances = autoCells.map((cell, index) =>
    calculateLuminance(addVectors(cell, daylightCells[index])),
  );
  const spread = calculateSpread(cellLuminances);
  const isEven = spread <= SHADOW_THRESHOLD_SPREAD;
  const noise = estimateTemporalNoise(autoGrid, daylightGrid);
  const cellNoise = noise * Math.sqrt(autoCells.length / autoGrid.length);
  const isOutOfGamut = isFrameOutOfGamut(daylight);
  const isUnderexposed = isFrameUnderexposed(auto);
  // Other sources light a shadow, so it can differ in hue. Only the torch tells it from a pattern.
  const hasSeveralHues =
    isEven && hasHuePattern(autoGrid, Math.min(noise, estimateMaxSensorNoise(auto)));
  const isPatterned = !isUnderexposed && (hasSeveralHues || hasRepeatingEdges(autoGrid));

  return {
    xyz: scaleVector(daylightXyz, luminance / daylightXyz[1]),
    autoXyz: scaleVector(autoXyz, luminance / autoXyz[1]),
    auto: readSensorResponse(auto, autoCells),
    daylight: readSensorResponse(daylight, daylightCells),
    peakRatio: isEven
      ? 1
      : calculatePercentile(cellLuminances, PEAK_PERCENTILE) / calculateMean(cellLuminances),
    spread: isPatterned || isUnderexposed ? 0 : spread,
    isPatterned,
    isOutOfGamut,
    isUnderexposed,
    hasMotion: !isUnderexposed && hasMotion(autoCells, daylightCells, cellNoise, isOutOfGamut),
  };
}
