const FALLOFF_PER_SQUARED_CHROMA = 8;

/** Glare shifts the chroma of a saturated wall far more than a neutral one's, so it counts less. */
export function getChromaWeight(redChroma: number, blueChroma: number): number {
  return 1 / (1 + FALLOFF_PER_SQUARED_CHROMA * (redChroma * redChroma + blueChroma * blueChroma));
}
