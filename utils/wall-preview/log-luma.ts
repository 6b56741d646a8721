/** Added to luma before a ratio is taken, so that sensor noise near black stays small. */
export const BLACK_OFFSET = 32;

export const LOG_BY_LUMA = Float32Array.from({ length: 256 }, (_, luma) =>
  Math.log(luma + BLACK_OFFSET),
);
