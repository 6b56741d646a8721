/** Half of a stored photo's side, where Android's bilinear scaling averages every source pixel. */
export const WORKING_SIDE_PX = 800;

/** The light layer at full alpha shows the paint's sRGB channels times this factor. */
export const LIGHT_LAYER_GAIN = 1.6;

/** Each region keeps its own layers for undo, so this bounds memory. */
export const MAX_WALL_COUNT = 40;
