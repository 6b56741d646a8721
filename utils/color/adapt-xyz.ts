import type { Matrix3, Xyz } from '@/types/color.types';
import { transformVector } from '@/utils/color/transform-vector';

const XYZ_TO_CONE: Matrix3 = [
  [0.8951, 0.2664, -0.1614],
  [-0.7502, 1.7135, 0.0367],
  [0.0389, -0.0685, 1.0296],
];

const CONE_TO_XYZ: Matrix3 = [
  [0.9869929055, -0.1470542564, 0.1599626517],
  [0.4323052697, 0.5183602715, 0.0492912282],
  [-0.0085286646, 0.0400428217, 0.9684866958],
];

/**
 * Linear Bradford chromatic adaptation (Lam, 1985). It maps `sourceWhite` onto `targetWhite`,
 * luminance included.
 */
export function adaptXyz(xyz: Xyz, sourceWhite: Xyz, targetWhite: Xyz): Xyz {
  const cone = transformVector(XYZ_TO_CONE, xyz);
  const sourceCone = transformVector(XYZ_TO_CONE, sourceWhite);
  const targetCone = transformVector(XYZ_TO_CONE, targetWhite);
  return transformVector(CONE_TO_XYZ, [
    (cone[0] * targetCone[0]) / sourceCone[0],
    (cone[1] * targetCone[1]) / sourceCone[1],
    (cone[2] * targetCone[2]) / sourceCone[2],
  ]);
}
