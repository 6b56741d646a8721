import type { Lab } from '@/types/color.types';
import { convertRgbToLab } from '@/utils/color/convert-lab';

/** Bounds the cost of clustering. It must be at least 8³, the number of bins at 3 bits a channel. */
const MAX_BIN_COUNT = 512;

export interface WeightedLab extends Lab {
  /** The number of pixels that this color stands for. */
  readonly weight: number;
}

interface ChannelSums {
  r: number;
  g: number;
  b: number;
  count: number;
}

/**
 * Reduces `pixels` (`0xRRGGBB`) to the mean colors of at most `MAX_BIN_COUNT` RGB bins. It uses the
 * finest bins that fit, so that a photo of near-whites keeps their differences.
 */
export function createLabHistogram(pixels: readonly number[]): WeightedLab[] {
  let bins: ChannelSums[] | null = null;
  for (let droppedBitCount = 2; !bins; droppedBitCount++) bins = sumBins(pixels, droppedBitCount);

  return bins.map(({ r, g, b, count }) => {
    const lab = convertRgbToLab({ r: r / count, g: g / count, b: b / count });
    return { L: lab.L, a: lab.a, b: lab.b, weight: count };
  });
}

/** Returns null as soon as `pixels` need more than `MAX_BIN_COUNT` bins. */
function sumBins(pixels: readonly number[], droppedBitCount: number): ChannelSums[] | null {
  const keyMask = ((0xff << droppedBitCount) & 0xff) * 0x010101;
  const binByKey = new Map<number, ChannelSums>();
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index];
    let bin = binByKey.get(pixel & keyMask);
    if (!bin) {
      if (binByKey.size === MAX_BIN_COUNT) return null;
      bin = { r: 0, g: 0, b: 0, count: 0 };
      binByKey.set(pixel & keyMask, bin);
    }
    bin.r += pixel >> 16;
    bin.g += (pixel >> 8) & 0xff;
    bin.b += pixel & 0xff;
    bin.count++;
  }
  return [...binByKey.values()];
}
