export const FREE_SCAN_COUNT = 2;

/** Daylight drifts, and a 10% change in brightness costs about ΔE 2.3. */
export const CALIBRATION_LIFETIME_MS = 60_000;
