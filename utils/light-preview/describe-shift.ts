import { METAMERISM_THRESHOLD_DELTA_E } from '@/constants/preview-lights';

/** The label for `shiftDeltaE`. None says that a paint is stable, since Lab cannot establish that. */
export function describeShift(shiftDeltaE: number): string {
  if (shiftDeltaE > 2 * METAMERISM_THRESHOLD_DELTA_E) return 'Likely to shift a lot';
  return shiftDeltaE > METAMERISM_THRESHOLD_DELTA_E
    ? 'Likely to shift visibly'
    : 'May shift a little';
}
