import type { OpeningKind, SurfaceKind } from '@/types/room.types';
import type { UnitSystem } from '@/types/settings.types';

export const MIN_LENGTH_M = 0.01;
export const MAX_LENGTH_M = 100;
/** Applies to a room's walls, and separately to its openings. */
export const MAX_SURFACE_COUNT = 100;
export const MIN_COVERAGE_M2_PER_L = 1;
export const MAX_COVERAGE_M2_PER_L = 30;
export const COAT_COUNTS = [1, 2, 3, 4];

export const SURFACE_LABELS: Readonly<Record<SurfaceKind, string>> = {
  wall: 'Wall',
  door: 'Door',
  window: 'Window',
  opening: 'Opening',
};

export const SURFACE_KINDS: readonly SurfaceKind[] = ['wall', 'door', 'window', 'opening'];

/** `width` and `height` are the text that the preset enters in the form. */
export interface SizePreset {
  readonly label: string;
  readonly width: string;
  readonly height: string;
}

export const OPENING_PRESETS: Readonly<
  Record<UnitSystem, Record<OpeningKind, readonly SizePreset[]>>
> = {
  metric: {
    door: [
      { label: 'Standard', width: '0.9 m', height: '2 m' },
      { label: 'Narrow', width: '0.7 m', height: '2 m' },
      { label: 'Double', width: '1.5 m', height: '2 m' },
      { label: 'Patio', width: '1.8 m', height: '2.1 m' },
    ],
    window: [
      { label: 'Small', width: '0.6 m', height: '0.9 m' },
      { label: 'Medium', width: '1.2 m', height: '1.2 m' },
      { label: 'Large', width: '1.8 m', height: '1.5 m' },
    ],
    opening: [
      { label: 'Archway', width: '1.2 m', height: '2.1 m' },
      { label: 'Fireplace', width: '1.2 m', height: '1.1 m' },
      { label: 'Built-in', width: '1.8 m', height: '2 m' },
    ],
  },
  imperial: {
    door: [
      { label: 'Standard', width: '32″', height: '80″' },
      { label: 'Entry', width: '36″', height: '80″' },
      { label: 'Double', width: '60″', height: '80″' },
      { label: 'Patio', width: '72″', height: '80″' },
    ],
    window: [
      { label: 'Small', width: '24″', height: '36″' },
      { label: 'Medium', width: '36″', height: '48″' },
      { label: 'Large', width: '72″', height: '60″' },
    ],
    opening: [
      { label: 'Archway', width: '48″', height: '84″' },
      { label: 'Fireplace', width: '48″', height: '42″' },
      { label: 'Built-in', width: '72″', height: '80″' },
    ],
  },
};
