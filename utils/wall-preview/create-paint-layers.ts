import { LIGHT_LAYER_GAIN } from '@/constants/wall-preview';
import type { PaintLayers, PhotoAnalysis, WallRegion } from '@/types/wall-preview.types';
import { processChunks } from '@/utils/time/run-in-slices';
import { createGlossLobe } from '@/utils/wall-preview/create-gloss-lobe';
import { findReferenceLuma } from '@/utils/wall-preview/find-reference-luma';

const LIGHT_ALPHA_PER_GAIN = 255 / (LIGHT_LAYER_GAIN - 1);

/**
 * Returns alpha masks of the photo's size. Drawn in order over the photo, tinted with the paint,
 * the brightened paint, black and white, they give each wall pixel the paint times its shading.
 */
export async function createPaintLayers(
  analysis: PhotoAnalysis,
  walls: readonly WallRegion[],
): Promise<PaintLayers<Uint8ClampedArray>> {
  const createMask = (): Uint8ClampedArray => new Uint8ClampedArray(analysis.luma.length);
  const layers = {
    paint: createMask(),
    light: createMask(),
    shade: createMask(),
    gloss: createMask(),
  };
  const coverages = createMask();
  for (const wall of walls) {
    await drawWall(analysis, wall, findReferenceLuma(wall, walls), layers, coverages);
  }
  return layers;
}

async function drawWall(
  analysis: PhotoAnalysis,
  wall: WallRegion,
  referenceLuma: number,
  { paint, light, shade, gloss }: PaintLayers<Uint8ClampedArray>,
  coverages: Uint8ClampedArray,
): Promise<void> {
  const {
    luma,
    image: { width },
  } = analysis;
  const { pixelIndices, edgePixels } = wall;
  const { columnWeights, rowWeights } = createGlossLobe(analysis, wall);

  await processChunks(pixelIndices.length, (start, end) => {
    for (let position = start; position < end; position++) {
      const index = pixelIndices[position];
      const shading = luma[index] / referenceLuma;
      coverages[index] = paint[index] = 255;
      light[index] = (shading - 1) * LIGHT_ALPHA_PER_GAIN;
      shade[index] = (1 - shading) * 255;
      gloss[index] =
        columnWeights[index % width] * rowWeights[(index / width) | 0] * (255 - shade[index]);
    }
  });

  await processChunks(edgePixels.length, (start, end) => {
    for (let position = start; position < end; position++) {
      const { index, wallIndex, coverage: ownCoverage } = edgePixels[position];
      if (coverages[index] === 255) continue;
      // A pixel on the edges of two walls is their corner, and is all wall.
      const isCorner = coverages[index] > 0 && coverages[index] / 255 + ownCoverage > 0.75;
      const coverage = isCorner ? 1 : ownCoverage;
      const wallLuma = luma[coverage === 1 ? index : wallIndex];
      const shading = wallLuma / referenceLuma;
      // Plain alpha blending would leave a halo of the old wall. These weights subtract the old
      // wall's share of the pixel's luma, and add the same share of paint.
      const photoWeight = Math.max(0, 1 - (coverage * wallLuma) / Math.max(1, luma[index]));
      const paintWeight = coverage * Math.min(1, shading);
      coverages[index] = coverage * 255;
      paint[index] = (paintWeight / (paintWeight + photoWeight)) * 255;
      light[index] = coverage * (shading - 1) * LIGHT_ALPHA_PER_GAIN;
      shade[index] = (1 - paintWeight - photoWeight) * 255;
      gloss[index] =
        columnWeights[index % width] * rowWeights[(index / width) | 0] * paintWeight * 255;
    }
  });
}
