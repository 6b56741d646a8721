/** CIELAB relative to D65 and the 2° observer. */
export interface Lab {
  readonly L: number;
  readonly a: number;
  readonly b: number;
}

/** The polar form of `Lab`; `h` is in degrees, in [0, 360). */
export interface Lch {
  readonly L: number;
  readonly C: number;
  readonly h: number;
}

/** Gamma-encoded sRGB, 0–255 per channel. */
export interface Rgb {
  readonly r: number;
  readonly g: number;
  readonly b: number;
}

export type Vector3 = readonly [number, number, number];

/** Row-major. */
export type Matrix3 = readonly [Vector3, Vector3, Vector3];

/** Linear-light sRGB. White is 1; a channel outside 0–1 is out of gamut. */
export type LinearRgb = Vector3;

/** CIE 1931 tristimulus values. A perfect white has Y = 1. */
export type Xyz = Vector3;

/** One value for each of some evenly spaced wavelengths from 400 to 700 nm. */
export type Spectrum = readonly number[];

/** The spectral sensitivity of each channel of a sensor or of the eye. */
export type Sensitivities = readonly [Spectrum, Spectrum, Spectrum];
