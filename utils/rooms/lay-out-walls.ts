import type { SurfaceSize } from '@/types/room.types';

const SCALE_STEP_RATIO = 0.99;
/** The drawing shrinks by up to a fifth if that saves a row. */
const MIN_ROW_SAVING_RATIO = 0.8;
/** Ends the search for a frame that is too small for its gaps and labels at any scale. */
const MIN_POINTS_PER_METER = 0.01;

interface WallFrame {
  readonly widthPt: number;
  readonly maxHeightPt: number;
  readonly maxWallHeightPt: number;
  /** Between walls and between rows. */
  readonly gapPt: number;
  /** Below each row. */
  readonly labelHeightPt: number;
}

interface WallLayout<Wall> {
  readonly pointsPerMeter: number;
  readonly rows: readonly (readonly Wall[])[];
}

/** Wraps `walls`, which must not be empty, into rows that fit `frame` at one common scale. */
export function layOutWalls<Wall extends SurfaceSize>(
  walls: readonly Wall[],
  frame: WallFrame,
): WallLayout<Wall> {
  const createLayout = (pointsPerMeter: number): WallLayout<Wall> => ({
    pointsPerMeter,
    rows: wrapWalls(walls, pointsPerMeter, frame),
  });

  let largestLayout = createLayout(
    Math.min(
      frame.widthPt / findMaximum(walls, 'widthM'),
      frame.maxWallHeightPt / findMaximum(walls, 'heightM'),
    ),
  );
  while (
    measureHeight(largestLayout, frame) > frame.maxHeightPt &&
    largestLayout.pointsPerMeter > MIN_POINTS_PER_METER
  ) {
    largestLayout = createLayout(largestLayout.pointsPerMeter * SCALE_STEP_RATIO);
  }
  for (let ratio = SCALE_STEP_RATIO; ratio > MIN_ROW_SAVING_RATIO; ratio *= SCALE_STEP_RATIO) {
    const smallerLayout = createLayout(largestLayout.pointsPerMeter * ratio);
    if (smallerLayout.rows.length < largestLayout.rows.length) return smallerLayout;
  }
  return largestLayout;
}

function wrapWalls<Wall extends SurfaceSize>(
  walls: readonly Wall[],
  pointsPerMeter: number,
  { widthPt, gapPt }: WallFrame,
): Wall[][] {
  const rows: Wall[][] = [];
  let rowWidthPt = Infinity;
  for (const wall of walls) {
    const wallWidthPt = wall.widthM * pointsPerMeter;
    rowWidthPt += gapPt + wallWidthPt;
    if (rowWidthPt > widthPt) {
      rows.push([]);
      rowWidthPt = wallWidthPt;
    }
    rows[rows.length - 1].push(wall);
  }
  return rows;
}

function measureHeight(
  { rows, pointsPerMeter }: WallLayout<SurfaceSize>,
  { gapPt, labelHeightPt }: WallFrame,
): number {
  const wallHeightM = rows.reduce((sum, row) => sum + findMaximum(row, 'heightM'), 0);
  return wallHeightM * pointsPerMeter + rows.length * labelHeightPt + (rows.length - 1) * gapPt;
}

function findMaximum(walls: readonly SurfaceSize[], dimension: keyof SurfaceSize): number {
  return walls.reduce((maximum, wall) => Math.max(maximum, wall[dimension]), 0);
}
