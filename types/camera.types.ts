import type { ComponentType } from 'react';
import type { Rect } from '@/types/image.types';

/** `srgb` where the camera applies the plain sRGB curve, `vendor` where it applies its own. */
export type ToneCurve = 'srgb' | 'vendor';

export interface Exposure {
  readonly exposureTimeS: number;
  readonly iso: number;
  readonly fNumber: number;
}

/** The reticle of one auto-exposed picture. */
export interface CameraFrame extends Exposure {
  /** A square grid of sRGB byte triples, row-major. Its side is a multiple of 4, from 8 to 32. */
  readonly rgb: Uint8Array;
  readonly toneCurve: ToneCurve;
}

export interface FrameSet {
  /** Automatic white balance, torch off. */
  readonly auto: CameraFrame;
  /** White balance fixed at about 5500 K, torch off. */
  readonly daylight: CameraFrame;
  /** White balance fixed at about 5500 K, torch on. Absent unless requested and supported. */
  readonly torch?: CameraFrame;
}

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface CameraCapabilities {
  readonly hasTorch: boolean;
  readonly canFixWhiteBalance: boolean;
}

export type CaptureFailure =
  | { readonly status: 'unsupported'; readonly reason: 'no-exposure-tags' | 'no-white-balance' }
  | { readonly status: 'cancelled' }
  | { readonly status: 'failed' };

export type FrameSetResult =
  { readonly status: 'captured'; readonly frames: FrameSet } | CaptureFailure;

export interface MeterSample {
  readonly frame: CameraFrame;
  /** The camera's automatic white balance estimate, or null where the platform has none. */
  readonly whiteBalanceKelvin: number | null;
}

export type MeterResult = ({ readonly status: 'captured' } & MeterSample) | CaptureFailure;

export interface CaptureOptions {
  readonly includesTorch: boolean;
  readonly signal: AbortSignal;
}

export interface CameraPreviewProps {
  /** The sampled square, in points from the preview's top left corner. */
  readonly reticle: Rect;
  readonly onReady: (capabilities: CameraCapabilities) => void;
  readonly onError: () => void;
}

/** Captures run one at a time in call order, need a ready `Preview`, and never reject. */
export interface Camera {
  /** Fills its parent. Mount one at a time; unmounting it cancels a running capture. */
  readonly Preview: ComponentType<CameraPreviewProps>;
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Takes one `auto` frame without changing the white balance or the torch. */
  captureMeterSample(): Promise<MeterResult>;
  /** Restores the torch and the white balance before it resolves, whatever the outcome. */
  captureFrames(options: CaptureOptions): Promise<FrameSetResult>;
}
