import type { Shade } from '@/types/mood.types';

/** The distance at which the similarity is 1/e. */
const DISTANCE_SCALE = 10;

/**
 * 1 for equal shades, falling toward 0. Unlike ΔE it discounts lightness, since a lighter sage
 * still has the character of sage, and it is cheap enough to compare every pair.
 */
export function calculateSimilarity(first: Shade, second: Shade): number {
  const chromaScale = 0.7 + 0.015 * (first.lch.C + second.lch.C);
  const deltaL = (first.lab.L - second.lab.L) / 1.5;
  const deltaA = (first.lab.a - second.lab.a) / chromaScale;
  const deltaB = (first.lab.b - second.lab.b) / chromaScale;
  return Math.exp(-Math.sqrt(deltaL * deltaL + deltaA * deltaA + deltaB * deltaB) / DISTANCE_SCALE);
}
