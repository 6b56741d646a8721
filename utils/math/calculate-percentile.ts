/** Interpolates linearly between ranks. `fraction` is in 0–1, and `values` must not be empty. */
export function calculatePercentile(values: ArrayLike<number>, fraction: number): number {
  const sorted = Float64Array.from(values).sort();
  const rank = (sorted.length - 1) * fraction;
  const lower = sorted[Math.floor(rank)];
  return lower + (sorted[Math.ceil(rank)] - lower) * (rank % 1);
}

export function calculateMedian(values: ArrayLike<number>): number {
  return calculatePercentile(values, 0.5);
}
