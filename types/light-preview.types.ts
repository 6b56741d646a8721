import type { Matrix3 } from '@/types/color.types';

export interface PreviewLight {
  readonly id: 'warm-bulb' | 'daylight' | 'cool-led';
  readonly name: string;
  readonly kelvin: number;
  /** Maps a color's [a*, b*, chroma] to its change in [L*, a*, b*] for a fully adapted eye. */
  readonly shiftMatrix: Matrix3;
}

export interface LightAppearance {
  readonly light: PreviewLight;
  readonly paintHex: string;
  /** The ΔE from the paint in daylight that remains after the eye has adapted. */
  readonly shiftDeltaE: number;
  readonly scan?: { readonly hex: string; readonly deltaE: number };
}

export interface LightPreview {
  readonly appearances: readonly LightAppearance[];
  /** The ΔE between scan and paint varies by more than the threshold across the lights. */
  readonly hasMatchWarning: boolean;
  /** The paint's own shift exceeds the threshold under some light. */
  readonly hasShiftWarning: boolean;
}
