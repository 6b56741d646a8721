import type { PixelImage } from '@/types/image.types';
import type { FeatureGrid, PhotoAnalysis } from '@/types/wall-preview.types';
import { processChunks } from '@/utils/time/run-in-slices';
import { calculateEdgeStrength } from '@/utils/wall-preview/calculate-edge-strength';
import { labelBasins } from '@/utils/wall-preview/label-basins';
import { BLACK_OFFSET } from '@/utils/wall-preview/log-luma';
import { mergeBasins } from '@/utils/wall-preview/merge-basins';

/** Computes what every tap on `image` needs, in time slices. */
export async function analyzePhoto(image: PixelImage): Promise<PhotoAnalysis> {
  const { width, height, data } = image;
  if (width < 2 || height < 2)
    throw new RangeError(`image must be at least 2×2 px, got ${width}×${height}`);
  const luma = new Uint8Array(width * height);
  await processChunks(luma.length, (start, end) => {
    for (let index = start, offset = start * 4; index < end; index++, offset += 4) {
      // The ITU-R BT.601 weights, in 256ths.
      luma[index] = (77 * data[offset] + 150 * data[offset + 1] + 29 * data[offset + 2] + 128) >> 8;
    }
  });
  const grid = await createFeatureGrid(image, luma);
  const edgeStrength = await calculateEdgeStrength(grid);
  const basins = await labelBasins(edgeStrength, grid.width);
  return { image, luma, grid, edgeStrength, ...(await mergeBasins(basins, edgeStrength, grid)) };
}

async function createFeatureGrid(image: PixelImage, luma: Uint8Array): Promise<FeatureGrid> {
  const { data, width: imageWidth } = image;
  const width = imageWidth >> 1;
  const height = image.height >> 1;
  const logLuma = new Float32Array(width * height);
  const redChroma = new Float32Array(width * height);
  const blueChroma = new Float32Array(width * height);

  const rowLength = imageWidth * 4;
  const sumBlock = (offset: number): number =>
    data[offset] + data[offset + 4] + data[offset + rowLength] + data[offset + rowLength + 4];
  await processChunks(logLuma.length, (start, end) => {
    for (let cell = start; cell < end; cell++) {
      const top = 2 * (((cell / width) | 0) * imageWidth + (cell % width));
      const bottom = top + imageWidth;
      const lumaSum =
        luma[top] + luma[top + 1] + luma[bottom] + luma[bottom + 1] + 4 * BLACK_OFFSET;
      const greenSum = sumBlock(top * 4 + 1);
      logLuma[cell] = Math.log(lumaSum / 4);
      redChroma[cell] = (sumBlock(top * 4) - greenSum) / lumaSum;
      blueChroma[cell] = (sumBlock(top * 4 + 2) - greenSum) / lumaSum;
    }
  });
  return { width, height, logLuma, redChroma, blueChroma };
}
