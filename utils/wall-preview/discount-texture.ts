import type { FeatureGrid } from '@/types/wall-preview.types';
import { clampValue } from '@/utils/math/clamp-value';
import { processChunks } from '@/utils/time/run-in-slices';
import type { RegionNode } from '@/utils/wall-preview/create-region-graph';
import { getChromaWeight } from '@/utils/wall-preview/get-chroma-weight';
import type { Basins } from '@/utils/wall-preview/label-basins';

/** Above zero, so that the shadow line between a white door and a white wall still divides them. */
const MIN_TEXTURE_WEIGHT = 0.3;

/** Weakens the boundary of two basins of one mean color, which only noise or texture divides. */
export async function discountTexture(
  nodes: readonly RegionNode[],
  { basinLabels }: Basins,
  { logLuma, redChroma, blueChroma }: FeatureGrid,
): Promise<void> {
  const meanColors = new Float32Array(nodes.length * 3);
  await processChunks(basinLabels.length, (start, end) => {
    for (let cell = start; cell < end; cell++) {
      const { label, cellCount } = nodes[basinLabels[cell]];
      meanColors[label * 3] += logLuma[cell] / cellCount;
      meanColors[label * 3 + 1] += redChroma[cell] / cellCount;
      meanColors[label * 3 + 2] += blueChroma[cell] / cellCount;
    }
  });
  await processChunks(nodes.length, (start, end) => {
    for (const { label, boundaries } of nodes.slice(start, end)) {
      const chromaWeight = getChromaWeight(meanColors[label * 3 + 1], meanColors[label * 3 + 2]);
      boundaries.forEach((boundary, neighbor) => {
        if (neighbor.label < label) return;
        const contrast = Math.hypot(
          meanColors[label * 3] - meanColors[neighbor.label * 3],
          (meanColors[label * 3 + 1] - meanColors[neighbor.label * 3 + 1]) * chromaWeight,
          (meanColors[label * 3 + 2] - meanColors[neighbor.label * 3 + 2]) * chromaWeight,
        );
        boundary.strength = clampValue(
          contrast,
          MIN_TEXTURE_WEIGHT * boundary.strength,
          boundary.strength,
        );
      });
    }
  });
}
