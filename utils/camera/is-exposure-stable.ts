import type { Exposure } from '@/types/camera.types';

const MAX_DRIFT_STOPS = 0.1;

/** True when auto exposure has converged between two consecutive pictures. */
export function isExposureStable(previous: Exposure, current: Exposure): boolean {
  const gainRatio = (current.exposureTimeS * current.iso) / (previous.exposureTimeS * previous.iso);
  return Math.abs(Math.log2(gainRatio)) <= MAX_DRIFT_STOPS;
}
