import type { FrameSet } from '@/types/camera.types';
import type { AmbientSignal } from '@/types/measurement.types';
import { analyzeUniformity } from '@/utils/measurement/analyze-uniformity';
import { convertFrameToRadiance } from '@/utils/measurement/convert-frame-to-radiance';
import { calculateMeanXyz } from '@/utils/measurement/grid-statistics';
import { replaceOutliers } from '@/utils/measurement/replace-outliers';
import { scaleVector } from '@/utils/measurement/vector-math';

export function readAmbientSignal(frames: FrameSet): AmbientSignal {
  const autoGrid = replaceOutliers(convertFrameToRadiance(frames.auto));
  const autoXyz = calculateMeanXyz(autoGrid);
  const daylightXyz = calculateMeanXyz(replaceOutliers(convertFrameToRadiance(frames.daylight)));
  // Each frame has its own exposure error, which the geometric mean reduces.
  const luminance = Math.sqrt(autoXyz[1] * daylightXyz[1]);
  return {
    xyz: scaleVector(daylightXyz, luminance / daylightXyz[1]),
    autoXyz: scaleVector(autoXyz, luminance / autoXyz[1]),
    ...analyzeUniformity(autoGrid),
  };
}
