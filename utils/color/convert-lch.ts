import type { Lab, Lch } from '@/types/color.types';

const RADIANS_PER_DEGREE = Math.PI / 180;

export function convertLabToLch({ L, a, b }: Lab): Lch {
  return { L, C: Math.hypot(a, b), h: (Math.atan2(b, a) / RADIANS_PER_DEGREE + 360) % 360 };
}

export function convertLchToLab({ L, C, h }: Lch): Lab {
  const hueRadians = h * RADIANS_PER_DEGREE;
  return { L, a: C * Math.cos(hueRadians), b: C * Math.sin(hueRadians) };
}
