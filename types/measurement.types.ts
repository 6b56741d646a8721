import type { Lab, LinearRgb, Sensitivities, Vector3, Xyz } from '@/types/color.types';

export type LightState = 'good' | 'warm' | 'dim' | 'shadow';

/** The white card at one spot under one light. Keep it in memory only. */
export interface AmbientCalibration {
  readonly ambient: AmbientSignal;
  /** Null when the card had no torch frame. */
  readonly torch: TorchSignal | null;
}

/** The CIE 1931 chromaticity of this phone's torch as its camera records it. JSON-serializable. */
export interface TorchCalibration {
  readonly x: number;
  readonly y: number;
}

export interface Calibrations {
  readonly ambientCalibration: AmbientCalibration | null;
  readonly torchCalibration: TorchCalibration | null;
}

/** `uneven`: the card is partly outside the reticle, or in a shadow that the torch cannot fill. */
export type CardRejectionReason = 'clipped' | 'uneven' | 'colored';

export type CalibrationResult =
  | {
      readonly status: 'calibrated';
      readonly ambientCalibration: AmbientCalibration;
      /** Null without a usable torch signal; keep the stored value then. */
      readonly torchCalibration: TorchCalibration | null;
    }
  | { readonly status: 'rejected'; readonly reason: CardRejectionReason };

export interface LightMetrics {
  readonly cctKelvin: number;
  readonly illuminanceLux: number;
  /** (max − min) / mean of the luminance of 4×4 cells. 0 on a pattern, which hides the light's own. */
  readonly spread: number;
}

export interface LightCheck extends LightMetrics {
  /** When several apply, dim precedes shadow and shadow precedes warm. */
  readonly lightState: LightState;
  /** True in warm or dim light without a shadow, unless it is too dark to record a color. */
  readonly allowsAmbientEstimate: boolean;
}

interface ColorMeasurement {
  readonly status: 'measured';
  readonly lab: Lab;
  /** False when no card was the reference, which makes the result a rough match. */
  readonly isCalibrated: boolean;
}

export type TorchOffResult =
  ColorMeasurement | { readonly status: 'refused'; readonly reason: 'pattern' };

export type FlashRefusalReason =
  /** The torch frame is no brighter than the ambient frame. Retry. */
  | 'no-torch-signal'
  /** The torch adds under 5%. Discard the ambient calibration, since the user will move. */
  | 'too-far'
  /** The torch adds too little, to the surface or to the card. Discard the ambient calibration. */
  | 'move-closer'
  /** The card and the surface were at different distances. Discard the ambient calibration. */
  | 'distance-changed'
  /** The frames of this capture disagree. Retry. */
  | 'hold-still'
  | 'pattern';

export type FlashResult =
  ColorMeasurement | { readonly status: 'refused'; readonly reason: FlashRefusalReason };

export interface MeterState {
  /** The state to display. */
  readonly lightState: LightState;
  /** True when the previous sample disagreed with `lightState`. */
  readonly isChangePending: boolean;
}

/** A square grid of linear sRGB radiances in cd/m², row-major. */
export type RadianceGrid = readonly LinearRgb[];

/** A typical phone's channels after white balance and before its color matrix. */
export type SensorRgb = Vector3;

/** The natural logarithm of each channel of a `SensorRgb`. */
export type LogRgb = Vector3;

/** Both are 0 for gray, and for 5500 K light at the fixed white balance. */
export interface SensorChromaticity {
  /** The logarithm of red over blue. */
  readonly warmth: number;
  /** The logarithm of green over the geometric mean of red and blue. */
  readonly tint: number;
}

/** The reticle's mean radiance, in cd/m². */
export interface SensorResponse {
  readonly rgb: SensorRgb;
  /** How far each independent cause of error moves `rgb` at one standard deviation. */
  readonly errors: readonly SensorRgb[];
}

/** Three weighted means of a surface's reflectance spectrum, as one kind of frame measured them. */
export interface ReflectanceSample {
  /** The weights: the sensor under the frame's light. Each channel sums to 1. */
  readonly sensitivities: Sensitivities;
  readonly logRgb: LogRgb;
  /** How far each independent cause of error moves `logRgb` at one standard deviation. */
  readonly errors: readonly LogRgb[];
}

/** The reticle with the torch off. */
export interface AmbientSignal {
  /** Mean radiance in cd/m², with the chromaticity of the `daylight` frame. */
  readonly xyz: Xyz;
  /** `xyz` with the chromaticity of the `auto` frame. */
  readonly autoXyz: Xyz;
  readonly auto: SensorResponse;
  readonly daylight: SensorResponse;
  /** The luminance of the brightest cells over the mean luminance; 1 without a shadow. */
  readonly peakRatio: number;
  readonly spread: number;
  readonly isPatterned: boolean;
  /** True when the `daylight` frame has a channel at 0 or 255, so `xyz` understates the chroma. */
  readonly isOutOfGamut: boolean;
  /** True when the frames are nearly black, so that nothing can be concluded from them. */
  readonly isUnderexposed: boolean;
  /** True when the `auto` and `daylight` frames show different scenes. */
  readonly hasMotion: boolean;
}

/** The light that the torch adds to the reticle. */
export interface TorchSignal {
  /** Mean radiance in cd/m². */
  readonly xyz: Xyz;
  readonly response: SensorResponse;
  /** The added luminance over the ambient luminance. */
  readonly gain: number;
  /** True when it shows an edge or a pattern. False when `gain` is too low to tell. */
  readonly isUneven: boolean;
}

/** The card or the surface in a capture with a torch frame. */
export interface FlashSignals {
  readonly ambient: AmbientSignal;
  readonly torch: TorchSignal;
}
