import { METERS_PER_INCH } from '@/constants/units';
import type { OpeningKind, SurfaceKind, SurfaceSize } from '@/types/room.types';
import type { UnitSystem } from '@/types/settings.types';

export const MIN_LENGTH_M = 0.01;
export const MAX_LENGTH_M = 100;
/** Applies to a room's walls, and separately to its openings. */
export const MAX_SURFACE_COUNT = 100;
export const MIN_COVERAGE_M2_PER_L = 1;
export const MAX_COVERAGE_M2_PER_L = 30;
export const COAT_COUNTS = [1, 2, 3, 4];

export const DEFAULT_FINISH = { sheen: 'eggshell', coats: 2, coverageM2PerL: 10 } as const;

export const SURFACE_LABELS: Readonly<Record<SurfaceKind, string>> = {
  wall: 'Wall',
  door: 'Door',
  window: 'Window',
  opening: 'Opening',
};

export const SURFACE_KINDS: readonly SurfaceKind[] = ['wall', 'door', 'window', 'opening'];

export interface SizePreset extends SurfaceSize {
  readonly label: string;
}

export const OPENING_PRESETS: Readonly<
  Record<UnitSystem, Record<OpeningKind, readonly SizePreset[]>>
> = {
  metric: {
    door: [
      { label: 'Standard', widthM: 0.9, heightM: 2 },
      { label: 'Narrow', widthM: 0.7, heightM: 2 },
      { label: 'Double', widthM: 1.5, heightM: 2 },
      { label: 'Patio', widthM: 1.8, heightM: 2.1 },
    ],
    window: [
      { label: 'Small', widthM: 0.6, heightM: 0.9 },
      { label: 'Medium', widthM: 1.2, heightM: 1.2 },
      { label: 'Large', widthM: 1.8, heightM: 1.5 },
    ],
    opening: [
      { label: 'Archway', widthM: 1.2, heightM: 2.1 },
      { label: 'Fireplace', widthM: 1.2, heightM: 1.1 },
      { label: 'Built-in', widthM: 1.8, heightM: 2 },
    ],
  },
  imperial: {
    door: [
      { label: 'Standard', widthM: 32 * METERS_PER_INCH, heightM: 80 * METERS_PER_INCH },
      { label: 'Entry', widthM: 36 * METERS_PER_INCH, heightM: 80 * METERS_PER_INCH },
      { label: 'Double', widthM: 60 * METERS_PER_INCH, heightM: 80 * METERS_PER_INCH },
      { label: 'Patio', widthM: 72 * METERS_PER_INCH, heightM: 80 * METERS_PER_INCH },
    ],
    window: [
      { label: 'Small', widthM: 24 * METERS_PER_INCH, heightM: 36 * METERS_PER_INCH },
      { label: 'Medium', widthM: 36 * METERS_PER_INCH, heightM: 48 * METERS_PER_INCH },
      { label: 'Large', widthM: 72 * METERS_PER_INCH, heightM: 60 * METERS_PER_INCH },
    ],
    opening: [
      { label: 'Archway', widthM: 48 * METERS_PER_INCH, heightM: 84 * METERS_PER_INCH },
      { label: 'Fireplace', widthM: 48 * METERS_PER_INCH, heightM: 42 * METERS_PER_INCH },
      { label: 'Built-in', widthM: 72 * METERS_PER_INCH, heightM: 80 * METERS_PER_INCH },
    ],
  },
};
