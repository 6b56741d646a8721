import { MIN_TORCH_GAIN } from '@/constants/measurement';
import type { FrameSet } from '@/types/camera.types';
import type { TorchSignal } from '@/types/measurement.types';
import { isFrameUnderexposed } from '@/utils/measurement/check-frame-levels';
import { convertFrameToRadiance } from '@/utils/measurement/convert-frame-to-radiance';
import { estimateMaxSensorNoise } from '@/utils/measurement/estimate-noise';
import { calculateMeanXyz } from '@/utils/measurement/grid-statistics';
import { hasHuePattern } from '@/utils/measurement/has-hue-pattern';
import { hasReflectanceEdge } from '@/utils/measurement/has-reflectance-edge';
import { hasRepeatingEdges } from '@/utils/measurement/has-repeating-edges';
import { readSensorResponse, subtractResponses } from '@/utils/measurement/read-sensor-response';
import { findInliers, replaceOutliers } from '@/utils/measurement/replace-outliers';
import { subtractVectors } from '@/utils/measurement/vector-math';

/** Subtracts the `daylight` frame from the `torch` frame in radiance, which removes any shadow. */
export function readTorchSignal({ torch, daylight }: FrameSet): TorchSignal | null {
  if (!torch) return null;

  const torchGrid = convertFrameToRadiance(torch);
  const ambientGrid = convertFrameToRadiance(daylight);
  const differenceGrid = torchGrid.map((pixel, index) =>
    subtractVectors(pixel, ambientGrid[index]),
  );
  // A scuff shifts between the frames, and under a shadow it stands out only in their difference.
  const [torchMask, ambientMask, differenceMask] = [torchGrid, ambientGrid, differenceGrid].map(
    findInliers,
  );
  const inlierMask = differenceMask.map(
    (isInlier, index) => isInlier && torchMask[index] && ambientMask[index],
  );
  const torchOnlyGrid = replaceOutliers(differenceGrid, inlierMask);
  const xyz = calculateMeanXyz(torchOnlyGrid);
  const response = subtractResponses(
    readSensorResponse(torch, replaceOutliers(torchGrid, inlierMask)),
    readSensorResponse(daylight, replaceOutliers(ambientGrid, inlierMask)),
  );
  const ambientLuminance = calculateMeanXyz(replaceOutliers(ambientGrid, ambientMask))[1];
  const gain = isFrameUnderexposed(torch) ? 0 : xyz[1] / ambientLuminance;

  const isUneven =
    gain >= MIN_TORCH_GAIN &&
    (hasReflectanceEdge(torchOnlyGrid, gain) ||
      hasRepeatingEdges(torchGrid) ||
      hasHuePattern(torchOnlyGrid, estimateMaxSensorNoise(torch) * (1 + 1 / gain)));
  return { xyz, response, gain, isUneven };
}
