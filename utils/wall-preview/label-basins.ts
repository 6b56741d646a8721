import { processChunks } from '@/utils/time/run-in-slices';

/** A flat cell drains only within its tile, or a noiseless wall would be one basin with one saddle. */
const FLAT_STRENGTH = 0.01;
const TILE_SIDE_CELLS = 12;

export interface Basins {
  /** For each cell, a number below `basinCount`. */
  readonly basinLabels: Int32Array;
  readonly basinCount: number;
}

/** A watershed transform by steepest descent. Every outline in the photo runs between two basins. */
export async function labelBasins(edgeStrength: Float32Array, width: number): Promise<Basins> {
  const lowestNeighbors = new Int32Array(edgeStrength.length);
  const basinLabels = new Int32Array(edgeStrength.length).fill(-1);
  let basinCount = 0;

  await processChunks(edgeStrength.length, (start, end) => {
    for (let cell = start; cell < end; cell++) {
      const x = cell % width;
      const y = (cell - x) / width;
      const tileSide = edgeStrength[cell] < FLAT_STRENGTH ? TILE_SIDE_CELLS : edgeStrength.length;
      const left = x % tileSide > 0 ? -1 : 0;
      const right = x < width - 1 && (x + 1) % tileSide > 0 ? 1 : 0;
      const top = y % tileSide > 0 ? cell - width : cell;
      const bottom = (y + 1) % tileSide > 0 ? cell + width : cell;
      let lowest = cell;
      let lowestStrength = Infinity;
      // A tie goes to the lowest index, so a plateau drains without cycles.
      for (let middle = top; middle <= bottom; middle += width) {
        for (let neighbor = middle + left; neighbor <= middle + right; neighbor++) {
          if (edgeStrength[neighbor] < lowestStrength) {
            lowest = neighbor;
            lowestStrength = edgeStrength[neighbor];
          }
        }
      }
      lowestNeighbors[cell] = lowest;
      if (lowest === cell) basinLabels[cell] = basinCount++;
    }
  });

  await processChunks(edgeStrength.length, (start, end) => {
    for (let cell = start; cell < end; cell++) {
      let labeledCell = cell;
      while (basinLabels[labeledCell] < 0) labeledCell = lowestNeighbors[labeledCell];
      basinLabels[cell] = basinLabels[labeledCell];
    }
  });
  return { basinLabels, basinCount };
}
