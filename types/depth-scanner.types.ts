import type { SurfaceSize } from '@/types/room.types';

/** The surfaces as the sensor measured them. A wall's size includes its doors and windows. */
export interface CapturedRoom {
  readonly walls: readonly SurfaceSize[];
  readonly doors: readonly SurfaceSize[];
  readonly windows: readonly SurfaceSize[];
  readonly openings: readonly SurfaceSize[];
}

export type RoomScanFailure =
  'camera-denied' | 'no-walls' | 'too-large' | 'too-hot' | 'tracking-lost' | 'unknown';

export type DepthScanResult =
  | { readonly status: 'captured'; readonly capturedRoom: CapturedRoom }
  | { readonly status: 'cancelled' }
  | { readonly status: 'failed'; readonly reason: RoomScanFailure };

export interface DepthScanner {
  isSupported(): boolean;
  /** Presents the guided, full-screen scan, and resolves when it closes. */
  scanRoom(): Promise<DepthScanResult>;
}
