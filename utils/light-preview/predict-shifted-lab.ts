import type { Lab } from '@/types/color.types';
import type { PreviewLight } from '@/types/light-preview.types';
import { transformVector } from '@/utils/color/transform-vector';

/** The color of a typical pigment mix with this `lab` under `light`, to a fully adapted eye. */
export function predictShiftedLab({ L, a, b }: Lab, light: PreviewLight): Lab {
  const [deltaL, deltaA, deltaB] = transformVector(light.shiftMatrix, [a, b, Math.hypot(a, b)]);
  return { L: L + deltaL, a: a + deltaA, b: b + deltaB };
}
