import type { Size } from '@/types/image.types';

/** Scales `size` down, keeping its aspect ratio, until neither side exceeds `maxSide`. */
export function limitSize({ width, height }: Size, maxSide: number): Size {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
