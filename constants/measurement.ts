/** Thresholds and assumptions that several measurement steps share. See docs/measurement.md. */

export const WARM_THRESHOLD_KELVIN = 3500;
/** 15% of a 300 lux room. */
export const DIM_THRESHOLD_LUX = 45;
export const SHADOW_THRESHOLD_SPREAD = 0.25;
/** Below this, a torch-off frame is mostly sensor noise. */
export const MIN_AMBIENT_LUX = 2;

/** The torch must add this share of the ambient luminance, or subtraction amplifies frame errors. */
export const MIN_TORCH_GAIN = 0.3;
/** A typical phone torch at 20 cm. */
export const ASSUMED_TORCH_LUX = 325;

/** Folded white office paper. */
export const CARD_REFLECTANCE = 0.85;
/** The whitest paint reflects 1.1 times as much as the card; the rest allows for exposure error. */
export const MAX_SURFACE_TO_CARD_RATIO = 1.3;

/** The white balance of the `daylight` and `torch` frames. */
export const FIXED_WHITE_BALANCE_KELVIN = 5500;
/** Auto white balance takes some of the paint's color for the light's. This factor restores it. */
export const AUTO_CHROMA_GAIN = 1.3;
/** The reflected-light meter constant K of ISO 2720, in cd·s/m². */
export const METER_CONSTANT = 12.5;
/** The linear value that a metered exposure gives the scene's mean luminance. */
export const MIDDLE_GRAY = 0.18;
/** A floor for divisors and logarithms, in cd/m², far below what a phone can record. */
export const MIN_RADIANCE = 1e-6;

/** A channel at or past one of these values is clipped. */
export const MAX_BLACK_BYTE = 2;
export const MIN_WHITE_BYTE = 254;

export const CELLS_PER_SIDE = 4;
/** Deviating pixels up to this share of the reticle are a scuff or a glint; more are a pattern. */
export const MAX_OUTLIER_SHARE = 0.15;
