import type { PixelImage } from '@/types/image.types';
import { createRandom } from '@/utils/math/create-random';

/** A color that covers 1% of the image gets about 40 samples. */
const SAMPLE_COUNT = 4096;
const MIN_OPAQUE_ALPHA = 128;
const RANDOM_SEED = 1;

/**
 * Returns up to `SAMPLE_COUNT` visible pixels as `0xRRGGBB`, and none for a fully transparent
 * image. A pixel is visible if its alpha is at least half of the largest in the image.
 */
export function samplePixels({ width, height, data }: PixelImage): number[] {
  const pixelCount = width * height;
  if (data.length !== pixelCount * 4) {
    throw new RangeError(
      `data has ${data.length} bytes, but a ${width}×${height} image needs ${pixelCount * 4}`,
    );
  }
  const opaqueIndexes = sampleIndexes(pixelCount).filter(
    (index) => data[index * 4 + 3] >= MIN_OPAQUE_ALPHA,
  );
  const indexes =
    opaqueIndexes.length >= SAMPLE_COUNT / 8 ? opaqueIndexes : sampleVisibleIndexes(data);
  return indexes.map(
    (index) => (data[index * 4] << 16) | (data[index * 4 + 1] << 8) | data[index * 4 + 2],
  );
}

/** One random index from each of equal strata. A fixed stride would alias on stripes. */
function sampleIndexes(length: number): number[] {
  const count = Math.min(length, SAMPLE_COUNT);
  const stratumLength = length / count;
  const getRandom = createRandom(RANDOM_SEED);
  const indexes: number[] = [];
  for (let stratum = 0; stratum < count; stratum++) {
    indexes.push(((stratum + getRandom()) * stratumLength) | 0);
  }
  return indexes;
}

/** Reads every alpha, because sampling can miss a small subject on a transparent background. */
function sampleVisibleIndexes(data: PixelImage['data']): number[] {
  const { length } = data;
  const coveredIndexes: number[] = [];
  let maxAlpha = 0;
  for (let offset = 3; offset < length; offset += 4) {
    const alpha = data[offset];
    if (alpha === 0) continue;
    if (alpha > maxAlpha) maxAlpha = alpha;
    coveredIndexes.push(offset >> 2);
  }
  const visibleIndexes = coveredIndexes.filter((index) => data[index * 4 + 3] * 2 >= maxAlpha);
  return sampleIndexes(visibleIndexes.length).map((position) => visibleIndexes[position]);
}
