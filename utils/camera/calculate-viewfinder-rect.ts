import type { Rect, Size } from '@/types/image.types';

/**
 * Returns the smallest rectangle that covers `preview` and is centered on `reticle`. Drawing the
 * camera there puts the reticle on the optical axis, so it is the picture's center in every
 * orientation. EXIF cannot give the orientation: some Android cameras rotate the pixels instead.
 */
export function calculateViewfinderRect(preview: Size, reticle: Rect): Rect {
  const centerX = reticle.x + reticle.width / 2;
  const centerY = reticle.y + reticle.height / 2;
  const halfWidth = Math.max(centerX, preview.width - centerX);
  const halfHeight = Math.max(centerY, preview.height - centerY);
  return {
    x: centerX - halfWidth,
    y: centerY - halfHeight,
    width: 2 * halfWidth,
    height: 2 * halfHeight,
  };
}
