import type { ComponentType } from 'react';
import type { PaintMaterial } from '@/types/wall-preview.types';

export interface WallArViewProps {
  readonly material: PaintMaterial;
  /** False pauses the session and releases the camera. Detected walls are kept. */
  readonly isActive: boolean;
  readonly onWallCountChange: (wallCount: number) => void;
  /** The session has ended. Mount a new view to start another. */
  readonly onError: () => void;
}

export interface WallAr {
  isSupported(): boolean;
  /** Fills its parent. It requires `isSupported()` and the camera permission. */
  readonly View: ComponentType<WallArViewProps>;
}
