import type { FeatureGrid, PhotoAnalysis, Segment } from '@/types/wall-preview.types';
import { processChunks, runInSlices } from '@/utils/time/run-in-slices';
import {
  createRegionGraph,
  mergeNodes,
  type RegionNode,
} from '@/utils/wall-preview/create-region-graph';
import { discountTexture } from '@/utils/wall-preview/discount-texture';
import type { Basins } from '@/utils/wall-preview/label-basins';

/** A boundary is an outline if its mean strength exceeds this plus a multiple of the roughness. */
const MIN_OUTLINE_STRENGTH = 0.016;
/** A watershed ridge through plain noise is about this much stronger than the basin minima. */
const RIDGE_PER_ROUGHNESS = 3.5;
const MAX_MERGED_STRENGTH = 0.12;
/** A smaller region has no reliable roughness, and joins the neighbor behind its weakest boundary. */
const MIN_REGION_CELLS = 16;
/** Small regions merge first, so that an object is whole before it is compared with the wall. */
const COST_PER_DOUBLING = 0.002;
const BUCKET_COUNT = 256;
const NODES_PER_STEP = 32;

/**
 * Merges basins, weakest boundary first, until only outlines remain. A boundary is judged by its
 * mean over its whole length, so an outline holds where a part of it fades, as on white trim.
 */
export async function mergeBasins(
  basins: Basins,
  edgeStrength: Float32Array,
  grid: FeatureGrid,
): Promise<Pick<PhotoAnalysis, 'labels' | 'segments'>> {
  const nodes = await createRegionGraph(basins, edgeStrength, grid.width);
  await discountTexture(nodes, basins, grid);
  // A bucket queue of nodes, keyed by the cost of each node's cheapest merge.
  const buckets: RegionNode[][] = Array.from({ length: BUCKET_COUNT }, () => []);
  buckets[0] = nodes.slice();
  let bucketIndex = 0;

  const enqueueNode = (node: RegionNode, targetBucketIndex: number): void => {
    if (!node.isQueued) buckets[targetBucketIndex].push(node);
    node.isQueued = true;
  };
  const processNode = (node: RegionNode): void => {
    node.isQueued = false;
    const candidate = node.parent ? null : findMergeCandidate(node);
    if (!candidate) return;
    const fraction = Math.min(1, Math.sqrt(candidate.cost / MAX_MERGED_STRENGTH));
    const targetBucketIndex = Math.floor(fraction * (BUCKET_COUNT - 1));
    if (targetBucketIndex > bucketIndex) enqueueNode(node, targetBucketIndex);
    else enqueueNode(mergeNodes(node, candidate.neighbor), bucketIndex);
  };
  let position = 0;
  await runInSlices(() => {
    const bucket = buckets[bucketIndex];
    const end = Math.min(bucket.length, position + NODES_PER_STEP);
    while (position < end) processNode(bucket[position++]);
    if (position < bucket.length) return true;
    position = 0;
    return ++bucketIndex < BUCKET_COUNT;
  });
  return labelSegments(nodes, basins.basinLabels);
}

function findMergeCandidate(node: RegionNode): { neighbor: RegionNode; cost: number } | null {
  let bestNeighbor: RegionNode | null = null;
  let bestCost = Infinity;
  // This lower bound rejects most neighbors without a logarithm.
  const minSizeCost = COST_PER_DOUBLING * Math.log2(node.cellCount);
  node.boundaries.forEach(({ strength }, neighbor) => {
    if (strength > MAX_MERGED_STRENGTH || strength + minSizeCost >= bestCost) return;
    const cost = strength + COST_PER_DOUBLING * Math.log2(node.cellCount + neighbor.cellCount);
    if (cost >= bestCost) return;
    const roughness = Math.sqrt(node.roughness * neighbor.roughness);
    const isOutline = strength > MIN_OUTLINE_STRENGTH + RIDGE_PER_ROUGHNESS * roughness;
    if (isOutline && node.cellCount >= MIN_REGION_CELLS) return;
    bestNeighbor = neighbor;
    bestCost = cost;
  });
  return bestNeighbor && { neighbor: bestNeighbor, cost: bestCost };
}

async function labelSegments(
  nodes: readonly RegionNode[],
  basinLabels: Int32Array,
): Promise<Pick<PhotoAnalysis, 'labels' | 'segments'>> {
  const segments: Segment[] = [];
  const labelByRoot = new Map<RegionNode, number>();
  const labelByBasin = new Int32Array(nodes.length);
  await processChunks(nodes.length, (start, end) => {
    for (let basin = start; basin < end; basin++) {
      let root = nodes[basin];
      while (root.parent) root = root.parent;
      if (!labelByRoot.has(root)) {
        labelByRoot.set(root, segments.length);
        segments.push({ cellCount: root.cellCount, roughness: root.roughness });
      }
      labelByBasin[basin] = labelByRoot.get(root)!;
    }
  });
  const labels = new Int32Array(basinLabels.length);
  await processChunks(labels.length, (start, end) => {
    for (let cell = start; cell < end; cell++) labels[cell] = labelByBasin[basinLabels[cell]];
  });
  return { labels, segments };
}
