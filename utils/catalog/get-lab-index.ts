import type { LabColumns } from '@/types/catalog.types';
import { memoizeByIdentity } from '@/utils/catalog/memoize-by-identity';

/** The rows in one hue sector of one chroma ring. */
export interface LabCell {
  readonly minChroma: number;
  readonly maxChroma: number;
  /** In (−π, π). It is positive exactly if every row of the cell has b* ≥ 0. */
  readonly centerHueRadians: number;
  /** Ascending, and therefore sorted by L*. */
  readonly rowIndexes: number[];
}

/** A polar grid over the a*b* plane. It lists only cells that have rows. */
export interface LabIndex {
  readonly labs: LabColumns;
  readonly chromas: Float64Array;
  readonly cells: readonly LabCell[];
}

const SECTORS_PER_HALF_TURN = 9;
export const SECTOR_WIDTH_RADIANS = Math.PI / SECTORS_PER_HALF_TURN;

/** Ring n spans the chromas from n² to (n + 1)² times this, widening as ΔE's tolerance does. */
const FIRST_RING_CHROMA = 4;

export const getLabIndex = memoizeByIdentity((labs: LabColumns): LabIndex => {
  const { atan2, floor, min, sqrt } = Math;
  const rowCount = labs.L.length;
  const chromas = new Float64Array(rowCount);
  const cellByKey = new Map<number, LabCell>();

  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const a = labs.a[rowIndex];
    const b = labs.b[rowIndex];
    const chroma = sqrt(a * a + b * b);
    const ring = floor(sqrt(chroma / FIRST_RING_CHROMA));
    const sector = min(floor(atan2(b, a) / SECTOR_WIDTH_RADIANS), SECTORS_PER_HALF_TURN - 1);
    const key = 2 * SECTORS_PER_HALF_TURN * ring + sector;
    const cell = cellByKey.get(key);
    if (cell) cell.rowIndexes.push(rowIndex);
    else cellByKey.set(key, createCell(ring, sector, rowIndex));
    chromas[rowIndex] = chroma;
  }
  return { labs, chromas, cells: [...cellByKey.values()] };
});

function createCell(ring: number, sector: number, firstRowIndex: number): LabCell {
  return {
    minChroma: FIRST_RING_CHROMA * ring ** 2,
    maxChroma: FIRST_RING_CHROMA * (ring + 1) ** 2,
    centerHueRadians: (sector + 0.5) * SECTOR_WIDTH_RADIANS,
    rowIndexes: [firstRowIndex],
  };
}
