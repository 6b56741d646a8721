export type Sheen = 'flat' | 'eggshell' | 'satin' | 'semi-gloss' | 'gloss';

export type OpeningKind = 'door' | 'window' | 'opening';

export type SurfaceKind = 'wall' | OpeningKind;

export interface SurfaceSize {
  readonly widthM: number;
  readonly heightM: number;
}

export interface Opening extends SurfaceSize {
  readonly kind: OpeningKind;
}

export interface RoomGeometry {
  readonly walls: readonly SurfaceSize[];
  readonly openings: readonly Opening[];
}

export interface Surface extends SurfaceSize {
  readonly kind: SurfaceKind;
}

export interface ListedSurface extends Surface {
  /** Into `walls` for a wall, otherwise into `openings`. */
  readonly index: number;
  /** Such as "Wall 2" or "Door". Unique within a room. */
  readonly label: string;
}

export interface Room extends RoomGeometry {
  readonly id: string;
  readonly createdAt: string;
  readonly name: string;
  readonly projectId?: string;
  readonly colorId?: string;
  readonly sheen: Sheen;
  /** An integer in 1–4. */
  readonly coats: number;
  readonly coverageM2PerL: number;
}

export interface PaintEstimate {
  readonly netAreaM2: number;
  /** Rounded up to a multiple of 0.25. */
  readonly litres: number;
  /** US liquid quarts, rounded up to an integer. */
  readonly quarts: number;
}
