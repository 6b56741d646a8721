import type { Rect, Size } from '@/types/image.types';

const WIDTH_SHARE = 0.36;
/** Leaves room for the controls on a short phone. */
const MAX_HEIGHT_SHARE = 0.18;

/** A square at the preview's center, where lens shading is least and the torch is most even. */
export function calculateReticle({ width, height }: Size): Rect {
  const side = Math.round(Math.min(WIDTH_SHARE * width, MAX_HEIGHT_SHARE * height));
  return { x: (width - side) / 2, y: (height - side) / 2, width: side, height: side };
}
