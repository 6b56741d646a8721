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
  const opaqueIndices = sampleStratifiedIndices(pixelCount).filter(
    (index) => data[index * 4 + 3] >= MIN_OPAQUE_ALPHA,
  );
  const indices =
    opaqueIndices.length >= SAMPLE_COUNT / 8 ? opaqueIndices : sampleVisibleIndices(data);
  return indices.map(
    (index) => (data[index * 4] << 16) | (data[index * 4 + 1] << 8) | data[index * 4 + 2],
  );
}

/** One random index from each of equal strata. A fixed stride would alias on stripes. */
function sampleStratifiedIndices(length: number): number[] {
  const count = Math.min(length, SAMPLE_COUNT);
  const stratumLength = length / count;
  const getRandom = createRandom(RANDOM_SEED);
  const indices: number[] = [];
  for (let stratum = 0; stratum < count; stratum++) {
    indices.push(((stratum + getRandom()) * stratumLength) | 0);
  }
  return indices;
}

/** Reads every alpha, because sampling can miss a small subject on a transparent background. */
function sampleVisibleIndices(data: PixelImage['data']): number[] {
  const { length } = data;
  const coveredIndices: number[] = [];
  let maxAlpha = 0;
  for (let offset = 3; offset < length; offset += 4) {
    const alpha = data[offset];
    if (alpha === 0) continue;
    if (alpha > maxAlpha) maxAlpha = alpha;
    coveredIndices.push(offset >> 2);
  }
  const visibleIndices = coveredIndices.filter((index) => data[index * 4 + 3] * 2 >= maxAlpha);
  return sampleStratifiedIndices(visibleIndices.length).map((position) => visibleIndices[position]);
}
