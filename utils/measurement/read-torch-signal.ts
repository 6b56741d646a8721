import type { CameraFrame } from '@/types/camera.types';
import type { RadianceGrid, TorchSignal } from '@/types/measurement.types';
import { convertFrameToRadiance } from '@/utils/measurement/convert-frame-to-radiance';
import { averageCells, calculateMeanXyz } from '@/utils/measurement/grid-statistics';
import { replaceOutliers } from '@/utils/measurement/replace-outliers';
import { subtractVectors } from '@/utils/measurement/vector-math';

/** Subtracts `daylightFrame` from `torchFrame`, which share a white balance, in radiance. */
export function readTorchSignal(
  torchFrame: CameraFrame,
  daylightFrame: CameraFrame,
): TorchSignal & { readonly cells: RadianceGrid } {
  const ambientGrid = convertFrameToRadiance(daylightFrame);
  const torchOnlyGrid = replaceOutliers(
    convertFrameToRadiance(torchFrame).map((pixel, index) =>
      subtractVectors(pixel, ambientGrid[index]),
    ),
  );
  const xyz = calculateMeanXyz(torchOnlyGrid);
  return {
    xyz,
    gain: xyz[1] / calculateMeanXyz(replaceOutliers(ambientGrid))[1],
    cells: averageCells(torchOnlyGrid),
  };
}
