import { MAX_LENGTH_M, MAX_SURFACE_COUNT, MIN_LENGTH_M } from '@/constants/rooms';
import { METERS_PER_INCH } from '@/constants/units';
import type { CapturedRoom } from '@/types/depth-scanner.types';
import type { Opening, OpeningKind, RoomGeometry, SurfaceSize } from '@/types/room.types';
import type { UnitSystem } from '@/types/settings.types';
import { roundToDecimals } from '@/utils/rooms/round-to-decimals';

/** Finer steps would suggest an accuracy that the sensor lacks. */
const ROUNDING_STEPS_M = { metric: 0.01, imperial: METERS_PER_INCH / 2 };
const STEP_DECIMAL_COUNT = 4;

export type RoomConversion =
  | { readonly status: 'measured'; readonly geometry: RoomGeometry }
  | { readonly status: 'failed'; readonly reason: 'no-walls' | 'too-large' };

/** Rounds the sensor's sizes and drops degenerate surfaces, so that the result can be stored. */
export function convertCapturedRoom(
  capturedRoom: CapturedRoom,
  unitSystem: UnitSystem,
): RoomConversion {
  const stepM = ROUNDING_STEPS_M[unitSystem];
  const convertOpenings = (sizes: readonly SurfaceSize[], kind: OpeningKind): Opening[] =>
    roundSizes(sizes, stepM).map((size) => ({ kind, ...size }));

  const walls = roundSizes(capturedRoom.walls, stepM);
  const openings = [
    ...convertOpenings(capturedRoom.doors, 'door'),
    ...convertOpenings(capturedRoom.windows, 'window'),
    ...convertOpenings(capturedRoom.openings, 'opening'),
  ];
  if (walls.length === 0) return { status: 'failed', reason: 'no-walls' };
  if (exceedsLimits(walls) || exceedsLimits(openings))
    return { status: 'failed', reason: 'too-large' };
  return { status: 'measured', geometry: { walls, openings } };
}

function roundSizes(sizes: readonly SurfaceSize[], stepM: number): SurfaceSize[] {
  const roundLength = (lengthM: number): number =>
    roundToDecimals(Math.round(lengthM / stepM) * stepM, STEP_DECIMAL_COUNT);
  return sizes
    .map(({ widthM, heightM }) => ({ widthM: roundLength(widthM), heightM: roundLength(heightM) }))
    .filter(({ widthM, heightM }) => Math.min(widthM, heightM) >= MIN_LENGTH_M);
}

function exceedsLimits(sizes: readonly SurfaceSize[]): boolean {
  return (
    sizes.length > MAX_SURFACE_COUNT ||
    sizes.some(({ widthM, heightM }) => Math.max(widthM, heightM) > MAX_LENGTH_M)
  );
}
