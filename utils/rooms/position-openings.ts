import type { Opening, RoomGeometry, SurfaceSize } from '@/types/room.types';

const WINDOW_SILL_HEIGHT_M = 1;
/** The share of a low wall's spare height that lies below a window. */
const SILL_HEIGHT_RATIO = 0.7;

interface PositionedOpening extends Opening {
  readonly leftM: number;
  readonly bottomM: number;
}

export interface WallElevation extends SurfaceSize {
  readonly openings: readonly PositionedOpening[];
}

/**
 * Distributes the openings over the walls for drawing, since a room does not store their
 * positions: widest first, each on the wall with the most free width. One that fits nowhere is omitted.
 */
export function positionOpenings({ walls, openings }: RoomGeometry): WallElevation[] {
  const bins = walls.map((wall) => ({ wall, freeWidthM: wall.widthM, assigned: [] as Opening[] }));
  for (const opening of [...openings].sort((first, second) => second.widthM - first.widthM)) {
    const [bin] = bins
      .filter(
        ({ wall, freeWidthM }) => wall.heightM >= opening.heightM && freeWidthM >= opening.widthM,
      )
      .sort((first, second) => second.freeWidthM - first.freeWidthM);
    if (!bin) continue;
    bin.assigned.push(opening);
    bin.freeWidthM -= opening.widthM;
  }

  return bins.map(({ wall, freeWidthM, assigned }) => {
    const gapM = freeWidthM / (assigned.length + 1);
    let rightM = 0;
    const positionedOpenings = assigned.map((opening) => {
      const leftM = rightM + gapM;
      rightM = leftM + opening.widthM;
      return { ...opening, leftM, bottomM: calculateSillHeight(opening, wall) };
    });
    return { ...wall, openings: positionedOpenings };
  });
}

function calculateSillHeight(opening: Opening, wall: SurfaceSize): number {
  if (opening.kind !== 'window') return 0;
  return Math.min(WINDOW_SILL_HEIGHT_M, (wall.heightM - opening.heightM) * SILL_HEIGHT_RATIO);
}
