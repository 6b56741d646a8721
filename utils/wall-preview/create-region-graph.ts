import { processChunks } from '@/utils/time/run-in-slices';
import type { Basins } from '@/utils/wall-preview/label-basins';

/** Keeps a short stretch along a dark object from dominating the mean of a boundary. */
const MAX_SADDLE_STRENGTH = 0.15;

interface Boundary {
  length: number;
  /** The length-weighted mean of the saddles, which are the weakest points between two basins. */
  strength: number;
}

export interface RegionNode {
  readonly label: number;
  cellCount: number;
  /** The area-weighted mean of the basins' minimum edge strengths. */
  roughness: number;
  /** Two neighbors share one `Boundary` object. */
  readonly boundaries: Map<RegionNode, Boundary>;
  /** The node that absorbed this one. */
  parent: RegionNode | null;
  isQueued: boolean;
}

/** Returns the region adjacency graph of `basins`, with one node for each basin label. */
export async function createRegionGraph(
  { basinLabels, basinCount }: Basins,
  edgeStrength: Float32Array,
  width: number,
): Promise<RegionNode[]> {
  const nodes: RegionNode[] = [];
  await processChunks(basinCount, (_, end) => {
    while (nodes.length < end) {
      nodes.push({
        label: nodes.length,
        cellCount: 0,
        roughness: Infinity,
        boundaries: new Map(),
        parent: null,
        isQueued: true,
      });
    }
  });

  const linkCells = (cell: number, neighbor: number): void => {
    const boundary = ensureBoundary(nodes[basinLabels[cell]], nodes[basinLabels[neighbor]]);
    const strength = Math.max(edgeStrength[cell], edgeStrength[neighbor]);
    boundary.length++;
    if (strength < boundary.strength) boundary.strength = strength;
  };
  await processChunks(basinLabels.length, (start, end) => {
    for (let cell = start; cell < end; cell++) {
      const label = basinLabels[cell];
      const node = nodes[label];
      node.cellCount++;
      if (edgeStrength[cell] < node.roughness) node.roughness = edgeStrength[cell];
      if (cell % width > 0 && basinLabels[cell - 1] !== label) linkCells(cell, cell - 1);
      if (cell >= width && basinLabels[cell - width] !== label) linkCells(cell, cell - width);
    }
  });
  return nodes;
}

/** The larger node absorbs the smaller one, and is returned. */
export function mergeNodes(first: RegionNode, second: RegionNode): RegionNode {
  const larger = first.cellCount > second.cellCount ? first : second;
  const smaller = larger === first ? second : first;
  smaller.parent = larger;
  larger.cellCount += smaller.cellCount;
  larger.roughness +=
    ((smaller.roughness - larger.roughness) * smaller.cellCount) / larger.cellCount;
  smaller.boundaries.forEach(({ length, strength }, neighbor) => {
    neighbor.boundaries.delete(smaller);
    if (neighbor === larger) return;
    const boundary = ensureBoundary(larger, neighbor);
    boundary.length += length;
    boundary.strength += ((strength - boundary.strength) * length) / boundary.length;
  });
  return larger;
}

function ensureBoundary(first: RegionNode, second: RegionNode): Boundary {
  const existingBoundary = first.boundaries.get(second);
  if (existingBoundary) return existingBoundary;
  const boundary = { length: 0, strength: MAX_SADDLE_STRENGTH };
  first.boundaries.set(second, boundary);
  second.boundaries.set(first, boundary);
  return boundary;
}
