import { METAMERISM_THRESHOLD_DELTA_E } from '@/constants/preview-lights';

/** Plain words for a paint's predicted shift. None of them promises that the paint holds. */
export function describeShift(shiftDeltaE: number): string {
  if (shiftDeltaE > 2 * METAMERISM_THRESHOLD_DELTA_E) return 'Likely to shift a lot';
  return shiftDeltaE > METAMERISM_THRESHOLD_DELTA_E
    ? 'Likely to shift visibly'
    : 'May shift a little';
}
