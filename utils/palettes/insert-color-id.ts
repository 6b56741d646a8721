/** Returns `colorIds` with `colorId` at `index`, moving it if it is already present. */
export function insertColorId(
  colorIds: readonly string[],
  colorId: string,
  index: number,
): string[] {
  const result = colorIds.filter((id) => id !== colorId);
  result.splice(index, 0, colorId);
  return result;
}
