import type { PhotoAnalysis, WallRegion } from '@/types/wall-preview.types';
import { calculateMedian, calculatePercentile } from '@/utils/math/calculate-percentile';
import { sampleIndices } from '@/utils/wall-preview/sample-indices';

const BRIGHT_PERCENTILE = 0.8;
/** Standard deviations, as fractions of the photo. A window's reflection is taller than wide. */
const LOBE_WIDTH_FRACTION = 0.1;
const LOBE_HEIGHT_FRACTION = 0.24;

/** A separable Gaussian: its value at a pixel is the product of both weights, in 0–1. */
interface GlossLobe {
  readonly columnWeights: Float32Array;
  readonly rowWeights: Float32Array;
}

/** A photo of matte paint holds no reflection, so one is synthesized where the wall is brightest. */
export function createGlossLobe(
  { image, luma }: PhotoAnalysis,
  { pixelIndices }: WallRegion,
): GlossLobe {
  const { width, height } = image;
  const samples = sampleIndices(pixelIndices);
  const brightLuma = calculatePercentile(
    samples.map((index) => luma[index]),
    BRIGHT_PERCENTILE,
  );
  const brightSamples = samples.filter((index) => luma[index] >= brightLuma);
  const centerX = calculateMedian(brightSamples.map((index) => index % width));
  const centerY = calculateMedian(brightSamples.map((index) => index / width));
  return {
    columnWeights: createGaussian(width, centerX, width * LOBE_WIDTH_FRACTION),
    rowWeights: createGaussian(height, centerY, height * LOBE_HEIGHT_FRACTION),
  };
}

function createGaussian(length: number, center: number, deviation: number): Float32Array {
  return Float32Array.from({ length }, (_, position) =>
    Math.exp(-0.5 * ((position - center) / deviation) ** 2),
  );
}
