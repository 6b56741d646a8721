import type { FrameSet } from '@/types/camera.types';
import type { AmbientSignal, TorchSignal } from '@/types/measurement.types';
import { SHADOW_THRESHOLD_SPREAD } from '@/constants/measurement';
import { isFrameUnderexposed } from '@/utils/measurement/check-frame-levels';
import { convertFrameToRadiance } from '@/utils/measurement/convert-frame-to-radiance';
import { estimateMaxSensorNoise } from '@/utils/measurement/estimate-noise';
import { averageCells, calculateMeanXyz } from '@/utils/measurement/grid-statistics';
import { hasHuePattern } from '@/utils/measurement/has-hue-pattern';
import { hasReflectanceEdge } from '@/utils/measurement/has-reflectance-edge';
import { hasRepeatingEdges } from '@/utils/measurement/has-repeating-edges';
import { replaceOutliers } from '@/utils/measurement/replace-outliers';
import { subtractVectors } from '@/utils/measurement/vector-math';

/**
 * Subtracts the `daylight` frame from the `torch` frame in radiance. `ambient` is the signal of the
 * same `frames`. Returns null without a torch frame.
 */
export function readTorchSignal(
  { torch, daylight }: FrameSet,
  ambient: AmbientSignal,
): TorchSignal | null {
  if (!torch) return null;

  const torchGrid = convertFrameToRadiance(torch);
  const ambientGrid = convertFrameToRadiance(daylight);
  const torchOnlyGrid = replaceOutliers(
    torchGrid.map((pixel, index) => subtractVectors(pixel, ambientGrid[index])),
  );
  const xyz = calculateMeanXyz(torchOnlyGrid);
  const gain = isFrameUnderexposed(torch)
    ? 0
    : xyz[1] / calculateMeanXyz(replaceOutliers(ambientGrid))[1];

  // Subtraction removes a shadow, so what remains of the unevenness is on the surface.
  const isAmbientInconclusive = ambient.isUnderexposed || ambient.spread > SHADOW_THRESHOLD_SPREAD;
  const isPatterned =
    isAmbientInconclusive &&
    (hasReflectanceEdge(averageCells(torchOnlyGrid), gain) ||
      hasRepeatingEdges(torchGrid) ||
      hasHuePattern(torchOnlyGrid, estimateMaxSensorNoise(torch) * (1 + 1 / gain)));
  return { xyz, gain, isPatterned };
}
