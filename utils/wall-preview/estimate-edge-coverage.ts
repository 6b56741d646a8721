import type { PixelImage } from '@/types/image.types';
import type { EdgePixel } from '@/types/wall-preview.types';
import { clampValue } from '@/utils/math/clamp-value';
import type { WallMask } from '@/utils/wall-preview/expand-to-outline';
import { growMask } from '@/utils/wall-preview/grow-mask';

/** Lens blur and a camera's sharpening halo spread an edge over about this distance. */
const EDGE_WIDTH_PX = 4;
const OBJECT_SAMPLE_DISTANCE_PX = 2;
const MIN_COVERAGE = 0.08;
/** Below this RGB distance unmixing returns noise, so coverage falls off with distance instead. */
const RELIABLE_CONTRAST = 40;

/** Alpha matting: estimates the wall's share of each pixel just outside `mask`. */
export async function estimateEdgeCoverage(
  image: PixelImage,
  { mask, border }: WallMask,
): Promise<EdgePixel[]> {
  const edgePixels = new Map<number, EdgePixel>();
  const distances = new Uint8Array(mask.length);
  await growMask(mask.slice(), image.width, border.slice(), (index, parentIndex) => {
    if (distances[parentIndex] === EDGE_WIDTH_PX) return false;
    const parent = edgePixels.get(parentIndex);
    const wallIndex = parent?.wallIndex ?? parentIndex;
    const distance = distances[parentIndex] + 1;
    const featherCoverage = (1 - distance / (EDGE_WIDTH_PX + 1)) ** 2;
    const coverage = Math.min(
      parent?.coverage ?? 1,
      unmixPixel(image, index, wallIndex, featherCoverage),
    );
    if (coverage < MIN_COVERAGE) return false;
    distances[index] = distance;
    edgePixels.set(index, { index, coverage, wallIndex });
    return true;
  });
  return Array.from(edgePixels.values());
}

/** Projects a pixel on the line from the object's color (0) to the wall's (1). */
function unmixPixel(
  { width, height, data }: PixelImage,
  index: number,
  wallIndex: number,
  featherCoverage: number,
): number {
  const wallRed = data[wallIndex * 4];
  const wallGreen = data[wallIndex * 4 + 1];
  const wallBlue = data[wallIndex * 4 + 2];
  const x = index % width;
  const y = (index - x) / width;
  // The object's color is the nearby sample that differs most from the wall.
  let maxSquaredDistance = 1;
  let dotProduct = 0;
  for (let row = -1; row <= 1; row++) {
    const rowStart = clampValue(y + row * OBJECT_SAMPLE_DISTANCE_PX, 0, height - 1) * width;
    for (let column = -1; column <= 1; column++) {
      const sampleX = x + column * OBJECT_SAMPLE_DISTANCE_PX;
      if (sampleX < 0 || sampleX >= width) continue;
      const offset = (rowStart + sampleX) * 4;
      const red = data[offset] - wallRed;
      const green = data[offset + 1] - wallGreen;
      const blue = data[offset + 2] - wallBlue;
      const squaredDistance = red * red + green * green + blue * blue;
      if (squaredDistance <= maxSquaredDistance) continue;
      maxSquaredDistance = squaredDistance;
      dotProduct =
        red * (data[index * 4] - wallRed) +
        green * (data[index * 4 + 1] - wallGreen) +
        blue * (data[index * 4 + 2] - wallBlue);
    }
  }
  const confidence = Math.min(1, maxSquaredDistance / RELIABLE_CONTRAST ** 2);
  return confidence * (1 - dotProduct / maxSquaredDistance) + (1 - confidence) * featherCoverage;
}
