import { runInSlices } from '@/utils/time/run-in-slices';
import type { WallMask } from '@/utils/wall-preview/expand-to-outline';
import { listMaskBorder } from '@/utils/wall-preview/list-mask-border';

/** 48 px of an 800×600 photo: larger than noise or a nail hole, smaller than a light switch. */
const MAX_HOLE_AREA_FRACTION = 0.0001;
const BORDER_PIXELS_PER_STEP = 64;

/** Sets the small unset components of `mask` in place, and returns it with its new border. */
export async function fillSmallHoles({ mask, border }: WallMask, width: number): Promise<WallMask> {
  const maxArea = Math.ceil(mask.length * MAX_HOLE_AREA_FRACTION);
  const offsets = [-1, 1, -width, width];
  const searchIds = new Int32Array(mask.length);

  const fillHole = (startIndex: number): void => {
    const searchId = startIndex + 1;
    const hole = [startIndex];
    searchIds[startIndex] = searchId;
    for (const index of hole) {
      for (const offset of offsets) {
        const neighbor = index + offset;
        if (mask[neighbor] !== 0 || searchIds[neighbor] === searchId) continue;
        // An earlier search that left its pixels unset had exceeded `maxArea`.
        if (searchIds[neighbor] !== 0 || hole.length === maxArea) return;
        searchIds[neighbor] = searchId;
        hole.push(neighbor);
      }
    }
    for (const index of hole) mask[index] = 1;
  };

  let position = 0;
  await runInSlices(() => {
    for (const index of border.slice(position, position + BORDER_PIXELS_PER_STEP)) {
      for (const offset of offsets) {
        if (mask[index + offset] === 0 && searchIds[index + offset] === 0) fillHole(index + offset);
      }
    }
    position += BORDER_PIXELS_PER_STEP;
    return position < border.length;
  });
  return { mask, border: await listMaskBorder(mask, width, border) };
}
