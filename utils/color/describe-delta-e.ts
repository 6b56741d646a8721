export function formatDeltaE(deltaE: number): string {
  return `ΔE ${deltaE.toFixed(1)}`;
}

/** Follows the value as `formatDeltaE` rounds it, so that the label and the number agree. */
export function describeDeltaE(deltaE: number): string {
  const displayedDeltaE = Number(deltaE.toFixed(1));
  if (displayedDeltaE < 1) return 'Nearly identical';
  if (displayedDeltaE < 2) return 'Very close';
  if (displayedDeltaE < 4) return 'Close';
  return displayedDeltaE <= 8 ? 'Noticeable' : 'Distant';
}
