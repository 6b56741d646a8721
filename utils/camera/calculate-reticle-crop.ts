import type { Rect, Size } from '@/types/image.types';

export interface ReticleGeometry {
  /** In points. The camera's picture is scaled to fill it, and the reticle is at its center. */
  readonly viewfinder: Size;
  readonly reticleSidePt: number;
}

/** Returns the pixels of `picture` that are under the reticle, whichever way the picture is turned. */
export function calculateReticleCrop(
  picture: Size,
  { viewfinder, reticleSidePt }: ReticleGeometry,
): Rect {
  const pixelsPerPoint = Math.min(
    Math.min(picture.width, picture.height) / Math.min(viewfinder.width, viewfinder.height),
    Math.max(picture.width, picture.height) / Math.max(viewfinder.width, viewfinder.height),
  );
  const side = Math.floor(reticleSidePt * pixelsPerPoint);
  return {
    x: Math.floor((picture.width - side) / 2),
    y: Math.floor((picture.height - side) / 2),
    width: side,
    height: side,
  };
}
