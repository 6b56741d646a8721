import type { Shade, ToneVector } from '@/types/mood.types';
import { clampValue } from '@/utils/math/clamp-value';
import { createShade } from '@/utils/mood/shade-table';

const LIGHTNESS_STEP = 13;
const CHROMA_STEP_RATIO = 1.3;
const WARMTH_STEP = 2.5;
/** The range of L* in which wall paints are sold, leaving room for a lighter trim. */
const MIN_LIGHTNESS = 19;
const MAX_LIGHTNESS = 94;

/** Moves `shade` in `direction`, less so on an axis where it already lies that way. */
export function adjustShade(shade: Shade, direction: ToneVector): Shade {
  const getStepCount = (axis: keyof ToneVector): number => {
    const amount = clampValue(direction[axis], -2, 2);
    return amount * Math.min(1, 1 - Math.sign(amount) * shade.tone[axis]);
  };
  const chromaRatio = CHROMA_STEP_RATIO ** getStepCount('chroma');
  const warmthOffset = WARMTH_STEP * getStepCount('warmth');
  return createShade(shade.name, {
    L: clampValue(
      shade.lab.L + LIGHTNESS_STEP * getStepCount('lightness'),
      MIN_LIGHTNESS,
      MAX_LIGHTNESS,
    ),
    a: shade.lab.a * chromaRatio + warmthOffset / 5,
    b: shade.lab.b * chromaRatio + warmthOffset,
  });
}
